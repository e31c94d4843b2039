import { router } from 'expo-router';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactElement } from 'react';
import { useUser } from '@/api/session';
import { LicenseForm } from '@/features/agents/license-form';
import { BuyerSetup } from '@/features/buyers/buyer-setup';
import { IconButton } from '@/ui/button';
import { TabHeaderContext } from '@/ui/screen';
import { useScreenRouter } from '@/ui/use-screen-router';
import { useNext } from '../use-next';
import { SellerIntroduction } from './seller-introduction';

// There is nothing to go back to. Settings is the way out: it signs out and deletes the account.
const HEADER = {
  accessory: (
    <IconButton label="Settings" icon={Settings} onPress={() => router.push('/settings')} />
  ),
};

export function OnboardingScreen(): ReactElement {
  const { role } = useUser();
  const { replace } = useScreenRouter();
  const next = useNext();
  const [, invitingAgentCode] = /^\/link-agent\?code=(\w+)/.exec(next ?? '') ?? [];
  return (
    <TabHeaderContext value={HEADER}>
      {role === 'buyer' && (
        <BuyerSetup
          agentCode={invitingAgentCode}
          onDone={() => replace(next && !invitingAgentCode ? next : '/buyer')}
        />
      )}
      {role === 'seller' && <SellerIntroduction />}
      {role === 'agent' && <LicenseForm next={next ?? '/verification'} />}
    </TabHeaderContext>
  );
}
