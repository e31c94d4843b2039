import { notificationsApi } from '@open-house/contract/notifications/endpoints';
import { router } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import Check from 'lucide-react-native/icons/check';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactElement } from 'react';
import { usePagedRead, useRead } from '@/api/queries';
import { useWrite } from '@/api/writes';
import { Button, IconButton } from '@/ui/button';
import { DayHeading } from '@/ui/day-heading';
import { ListScreen } from '@/ui/list-screen';
import { Empty } from '@/ui/states';
import { useIsCramped } from '@/ui/theme';
import { NotificationCard } from './notification-card';
import { PushPrompt } from './push-prompt';

function MarkAllButton(): ReactElement {
  const markAllRead = useWrite(notificationsApi.markAllRead);
  const press = { label: 'Mark all read', onPress: () => markAllRead({}) };
  return useIsCramped() ? (
    <IconButton icon={Check} {...press} />
  ) : (
    <Button kind="quiet" compact {...press} />
  );
}

export function ActivityScreen(): ReactElement {
  const notifications = usePagedRead(notificationsApi.list, {}, { keepOffline: true });
  const hasUnread = Boolean(useRead(notificationsApi.unread, {}).data?.count);
  return (
    <ListScreen
      title="Activity"
      actions={
        <>
          {hasUnread && <MarkAllButton />}
          <IconButton
            label="Notification settings"
            icon={Settings}
            onPress={() => router.push('/settings/notifications')}
          />
        </>
      }
      query={notifications}
      renderItem={(notification, { index, items }) => (
        <>
          <DayHeading at={notification.createdAt} previous={items[index - 1]?.createdAt} />
          <NotificationCard notification={notification} />
        </>
      )}
      empty={
        <Empty
          icon={Bell}
          title="Nothing yet"
          hint="News about your homes, showings and offers will land here."
        />
      }
    >
      <PushPrompt reason="Get these on your lock screen, the moment they happen." />
    </ListScreen>
  );
}
