import { NOT_ALLOWED } from '@open-house/contract/core/errors';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { useUser } from '@/api/session';
import { MessageScreen } from '@/ui/message-screen';

/** For an admin's screen that reads nothing which the server would refuse to others. */
export function AdminOnly({ children }: { children: ReactNode }): ReactNode {
  if (useUser().isAdmin) return children;
  return (
    <MessageScreen
      title="Admin"
      icon={Lock}
      headline={NOT_ALLOWED.message}
      hint="This screen is for admins."
    />
  );
}
