import { formatPhone } from '@open-house/contract/core/phone';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Bell from 'lucide-react-native/icons/bell';
import Mail from 'lucide-react-native/icons/mail';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Trash from 'lucide-react-native/icons/trash';
import UserRound from 'lucide-react-native/icons/user-round';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useUser } from '@/api/session';
import { LegalRows } from '@/features/legal/legal-rows';
import { BackgroundLocationToggle } from '@/features/safety/background-location-toggle';
import { Card } from '@/ui/card';
import { RowGroup } from '@/ui/list-row';
import { RouteRow } from '@/ui/route-row';
import { Screen } from '@/ui/screen';
import { useSendsCodes } from '../codes/use-sends-codes';
import { AccountPrompt } from '../email/account-prompt';
import { AlertPushPrompt, OutboxRow, SignOutButton } from '../tabs/account-parts';

export function SettingsScreen(): ReactElement {
  const { displayName, email, phone, agentProfile, team } = useUser();
  const canProvePhone = useSendsCodes('sms');
  return (
    <Screen title="Settings">
      <RowGroup>
        <RouteRow route="/settings/profile" icon={UserRound} title="Name" value={displayName} />
        <RouteRow
          route="/settings/password"
          icon={Mail}
          title="Email and password"
          value={email}
          detail={email ? null : 'Add another way to sign in'}
        />
        {(phone !== null || canProvePhone) && (
          <RouteRow
            route="/settings/phone"
            icon={Smartphone}
            title="Phone number"
            detail={phone ? formatPhone(phone) : 'Add one to sign in by text'}
          />
        )}
        {agentProfile && (
          <RouteRow
            route="/settings/license"
            icon={BadgeCheck}
            title="License and brokerage"
            value={agentProfile.brokerage}
          />
        )}
        {agentProfile && !team && (
          <RouteRow
            route="/team"
            icon={Users}
            title="Start a team"
            detail="Or join one with a code"
          />
        )}
      </RowGroup>
      <AccountPrompt />
      <AlertPushPrompt />
      <RowGroup>
        <RouteRow route="/settings/notifications" icon={Bell} title="Notifications" />
        <OutboxRow />
      </RowGroup>
      {agentProfile && (
        <Card>
          <BackgroundLocationToggle />
        </Card>
      )}
      <LegalRows />
      <RowGroup>
        <RouteRow route="/delete-account" icon={Trash} title="Delete account" />
      </RowGroup>
      <SignOutButton />
    </Screen>
  );
}
