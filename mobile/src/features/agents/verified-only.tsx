import { VERIFICATION_REQUIRED } from '@open-house/contract/core/errors';
import { router } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { useUser } from '@/api/session';
import { Button } from '@/ui/button';
import { Screen } from '@/ui/screen';
import { Empty } from '@/ui/states';

/** Wraps an agent tool's screen. It unlocks by itself the moment an admin verifies the agent. */
export function VerifiedOnly({
  title,
  children,
}: {
  title: string;
  children: ReactNode;
}): ReactNode {
  if (useUser().agentProfile?.status === 'verified') return children;
  return (
    <Screen title={title}>
      <Empty
        icon={Lock}
        title={VERIFICATION_REQUIRED.message}
        hint="Agent tools unlock as soon as your license is verified."
        action={
          <Button label="See your verification" onPress={() => router.push('/verification')} />
        }
      />
    </Screen>
  );
}
