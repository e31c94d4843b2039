import { formatTime } from '@open-house/contract/core/time';
import { KIND_OF, type NotificationKind } from '@open-house/contract/notifications/kinds';
import type { Notification } from '@open-house/contract/notifications/notification';
import Bell from 'lucide-react-native/icons/bell';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import CircleUser from 'lucide-react-native/icons/circle-user-round';
import FileText from 'lucide-react-native/icons/file-text';
import Heart from 'lucide-react-native/icons/heart';
import KeyRound from 'lucide-react-native/icons/key-round';
import Megaphone from 'lucide-react-native/icons/megaphone';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Search from 'lucide-react-native/icons/search';
import Shield from 'lucide-react-native/icons/shield';
import Signature from 'lucide-react-native/icons/signature';
import Star from 'lucide-react-native/icons/star';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { ApproveFromNotice } from '@/features/showing-approvals/approve-from-notice';
import { Avatar } from '@/ui/avatar';
import { Card } from '@/ui/card';
import type { IconType } from '@/ui/icon';
import { Column, Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { useOpenNotification } from './use-open-notification';

const ICONS: Record<NotificationKind, IconType> = {
  messages: MessageCircle,
  home_news: Heart,
  saved_searches: Search,
  offers: Megaphone,
  events: CalendarDays,
  showings: KeyRound,
  agreements: Signature,
  feedback: Star,
  clients: Users,
  reports: ChartColumn,
  closing: FileText,
  account: CircleUser,
};

function iconOf(type: Notification['type']): IconType {
  // A newer server sends types that this version has never heard of.
  if (!(type in KIND_OF)) return Bell;
  const kind = KIND_OF[type];
  return kind ? ICONS[kind] : Shield;
}

export function NotificationCard({ notification }: { notification: Notification }): ReactElement {
  const { type, title, body, createdAt, readAt } = notification;
  const { listingId, requestId } = notification.data;
  const open = useOpenNotification();
  const unreadTone = type === 'panic' ? 'danger' : 'positive';
  return (
    <Column gap={2}>
      <Card onPress={() => open(notification)}>
        <Row align="flex-start">
          <Avatar icon={iconOf(type)} tone={readAt ? 'neutral' : unreadTone} />
          <Column gap={1} grow>
            <Text bold={!readAt}>{title}</Text>
            <Text size="small" color="muted">
              {body}
            </Text>
            <Text size="caption" color="muted">
              {!readAt && (
                <Text size="caption" bold color="action">
                  New ·{' '}
                </Text>
              )}
              {formatTime(createdAt)}
            </Text>
          </Column>
        </Row>
      </Card>
      {listingId && requestId && <ApproveFromNotice listingId={listingId} requestId={requestId} />}
    </Column>
  );
}
