import { NOT_ALLOWED, VERIFICATION_REQUIRED } from '@open-house/contract/core/errors';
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
  const { role, agentProfile } = useUser();
  if (agentProfile?.status === 'verified') return children;
  return (
    <Screen title={title}>
      {role === 'agent' ? (
        <Empty
          icon={Lock}
          title={VERIFICATION_REQUIRED.message}
          hint={
            agentProfile?.status === 'rejected'
              ? "We couldn't verify your license. See why, and apply again."
              : 'Agent tools unlock as soon as your license is verified.'
          }
          action={
            <Button label="See your verification" onPress={() => router.push('/verification')} />
          }
        />
      ) : (
        <Empty icon={Lock} title={NOT_ALLOWED.message} hint="This tool is for verified agents." />
      )}
    </Screen>
  );
}
