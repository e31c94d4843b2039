import { router } from 'expo-router';
import Settings from 'lucide-react-native/icons/settings';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { useUser } from '@/api/session';
import { LicenseForm } from '@/features/agents/license-form';
import { BuyerSetup } from '@/features/buyers/buyer-setup';
import { IconButton } from '@/ui/button';
import { TabHeaderContext } from '@/ui/screen';
import { useScreenRouter } from '@/ui/use-screen-router';
import { useNext } from '../use-next';
import { StreetFrame } from '../welcome/street-frame';
import { SellerIntroduction } from './seller-introduction';

// There is nothing to go back to. Settings is the way out: it signs out and deletes the account.
function WaysOut(): ReactElement {
  return (
    <>
      {useUser().isAdmin && (
        <IconButton label="Admin" icon={ShieldCheck} onPress={() => router.push('/admin')} />
      )}
      <IconButton label="Settings" icon={Settings} onPress={() => router.push('/settings')} />
    </>
  );
}

const HEADER = { accessory: <WaysOut /> };

export function OnboardingScreen(): ReactElement {
  const { role } = useUser();
  const { replace } = useScreenRouter();
  const next = useNext();
  const [, invitingAgentCode] = /^\/link-agent\?code=(\w+)/.exec(next ?? '') ?? [];
  return (
    <StreetFrame>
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
    </StreetFrame>
  );
}
