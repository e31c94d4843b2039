import { NOT_ALLOWED } from '@open-house/contract/core/errors';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { useUser } from '@/api/session';
import { Screen } from '@/ui/screen';
import { Empty } from '@/ui/states';

/** For an admin's screen that reads nothing which the server would refuse to others. */
export function AdminOnly({ children }: { children: ReactNode }): ReactNode {
  if (useUser().isAdmin) return children;
  return (
    <Screen title="Admin">
      <Empty icon={Lock} title={NOT_ALLOWED.message} hint="This screen is for admins." />
    </Screen>
  );
}
