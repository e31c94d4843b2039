import { NOT_ALLOWED, VERIFICATION_REQUIRED } from '@open-house/contract/core/errors';
import { router } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { useUser } from '@/api/session';
import { Button } from '@/ui/button';
import { MessageScreen } from '@/ui/message-screen';
import { isOnlyAssistant, isVerified } from './agent-status';

/** Wraps an agent tool's screen. It unlocks by itself the moment an admin verifies the agent. */
export function VerifiedOnly({
  title,
  orAssistant,
  children,
}: {
  title: string;
  /** A team's assistant may use it too. */
  orAssistant?: boolean;
  children: ReactNode;
}): ReactNode {
  const user = useUser();
  const { role, agentProfile } = user;
  if (isVerified(user) || (orAssistant && isOnlyAssistant(user))) return children;
  if (role !== 'agent' || isOnlyAssistant(user))
    return (
      <MessageScreen
        title={title}
        icon={Lock}
        headline={NOT_ALLOWED.message}
        hint="This tool is for verified agents."
      />
    );
  return (
    <MessageScreen
      title={title}
      icon={Lock}
      headline={VERIFICATION_REQUIRED.message}
      hint={
        agentProfile?.status === 'rejected'
          ? "We couldn't verify your license. See why, and apply again."
          : 'Agent tools unlock as soon as your license is verified.'
      }
      action={<Button label="See your verification" onPress={() => router.push('/verification')} />}
    />
  );
}
