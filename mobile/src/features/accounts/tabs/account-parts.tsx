import { formatPhone } from '@open-house/contract/core/phone';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import LogOut from 'lucide-react-native/icons/log-out';
import Settings from 'lucide-react-native/icons/settings';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement, ReactNode } from 'react';
import { useUser } from '@/api/session';
import { PushPrompt } from '@/features/notifications/push-prompt';
import { useUnsent } from '@/outbox/use-unsent';
import { Avatar } from '@/ui/avatar';
import { Badge } from '@/ui/badge';
import { Button } from '@/ui/button';
import { Column, Row } from '@/ui/layout';
import { RowGroup } from '@/ui/list-row';
import { RouteRow } from '@/ui/route-row';
import { Screen } from '@/ui/screen';
import { Text } from '@/ui/text';
import { AccountPrompt } from '../email/account-prompt';
import { useSignOut } from '../sign-out/use-sign-out';

export function OutboxRow(): ReactElement {
  const { length } = useUnsent().entries;
  return (
    <RouteRow
      route="/outbox"
      icon={CloudUpload}
      title="Waiting to send"
      trailing={length > 0 && <Badge tone="warning" label={String(length)} />}
    />
  );
}

/** A confirmed number is what lets an agent's panic alert reach this account. */
export function AlertPushPrompt(): ReactNode {
  return (
    useUser().phone !== null && (
      <PushPrompt reason="Get the alert if an agent lists your number as an emergency contact." />
    )
  );
}

export function SignOutButton(): ReactElement {
  return <Button kind="secondary" icon={LogOut} label="Sign out" onPress={useSignOut()} />;
}

/** Every role's last tab: who is signed in, the role's own rows, then what everyone has. */
export function AccountTab({
  title,
  children,
}: {
  title: string;
  children: ReactNode;
}): ReactElement {
  const { displayName, email, phone, isAdmin, agentProfile } = useUser();
  return (
    <Screen title={title}>
      <Row gap={4}>
        <Avatar name={displayName} photoId={agentProfile?.photoId} size={60} />
        <Column gap={0} grow>
          <Text size="title" numberOfLines={2}>
            {displayName}
          </Text>
          <Text size="small" color="muted" numberOfLines={1}>
            {agentProfile?.brokerage ?? email ?? (phone && formatPhone(phone))}
          </Text>
        </Column>
      </Row>
      <AccountPrompt />
      <AlertPushPrompt />
      {isAdmin && (
        <RowGroup>
          <RouteRow
            route="/admin"
            icon={ShieldCheck}
            title="Admin"
            detail="Verification queue, people and logs"
          />
        </RowGroup>
      )}
      {children}
      <RowGroup>
        <RouteRow route="/settings" icon={Settings} title="Settings" />
      </RowGroup>
      <SignOutButton />
    </Screen>
  );
}
