import { notificationsApi } from '@open-house/contract/notifications/endpoints';
import Bell from 'lucide-react-native/icons/bell';
import type { ReactElement } from 'react';
import { useRead } from '@/api/queries';
import { UnreadButton } from '@/ui/unread-button';

export function ActivityBell(): ReactElement {
  const count = useRead(notificationsApi.unread, {}).data?.count;
  return <UnreadButton label="Activity" icon={Bell} route="/activity" count={count} />;
}
