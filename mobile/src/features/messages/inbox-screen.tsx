import { dayOf, formatDay, formatTime } from '@open-house/contract/core/time';
import { dotted } from '@open-house/contract/core/words';
import { messagesApi } from '@open-house/contract/messages/endpoints';
import { previewOf } from '@open-house/contract/messages/message';
import type { ThreadSummary } from '@open-house/contract/messages/thread';
import { router } from 'expo-router';
import BellOff from 'lucide-react-native/icons/bell-off';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import VenetianMask from 'lucide-react-native/icons/venetian-mask';
import type { ReactElement } from 'react';
import { usePagedRead } from '@/api/queries';
import { useUser } from '@/api/session';
import { PushPrompt } from '@/features/notifications/push-prompt';
import { Avatar } from '@/ui/avatar';
import { Card } from '@/ui/card';
import { Icon } from '@/ui/icon';
import { Column, Row, Spread } from '@/ui/layout';
import { ListScreen } from '@/ui/list-screen';
import { Empty } from '@/ui/states';
import { Text } from '@/ui/text';
import { space } from '@/ui/theme';
import { UnreadCount, withUnread } from '@/ui/unread-button';
import { useNow } from '@/ui/use-now';
import { ThreadButton } from './thread-button';

const WHERE_TO_START = {
  buyer: "Ask your agent from any home's page, or ask a host from a visit in your history.",
  seller: 'Write to your agents from your dashboard.',
  agent: "Write from a client's page, a visitor's card or one of your listings.",
};

function ThreadRow({ thread }: { thread: ThreadSummary }): ReactElement {
  const { id, title, subtitle, isAnonymous, isMuted, unread, lastMessage: last } = thread;
  const today = dayOf(useNow());
  const [firstNamed] = title.split(/, | and /);
  const preview = last ? `${last.isOwn ? 'You: ' : ''}${previewOf(last)}` : 'No messages';
  const when = last && (dayOf(last.sentAt) === today ? formatTime : formatDay)(last.sentAt);
  return (
    <Card
      aria-label={dotted(withUnread(title, unread), subtitle, isMuted && 'Muted', preview, when)}
      onPress={() => router.push(`/threads/${id}`)}
      style={{ padding: space(3) }}
    >
      <Row>
        <Avatar name={firstNamed} {...(isAnonymous && { icon: VenetianMask, tone: 'neutral' })} />
        <Column gap={0} grow>
          <Spread>
            <Text bold numberOfLines={1}>
              {title}
            </Text>
            <Row gap={2}>
              {isMuted && <Icon of={BellOff} size={14} color="muted" />}
              <Text size="caption" color="muted">
                {when}
              </Text>
            </Row>
          </Spread>
          <Text size="caption" color="muted" numberOfLines={1}>
            {subtitle}
          </Text>
          <Row gap={2} style={{ marginTop: space(1) }}>
            <Text size="small" grow numberOfLines={2} color={unread > 0 ? 'text' : 'muted'}>
              {preview}
            </Text>
            <UnreadCount count={unread} />
          </Row>
        </Column>
      </Row>
    </Card>
  );
}

export function InboxScreen({ title }: { title: string }): ReactElement {
  const { role, buyerProfile } = useUser();
  const threads = usePagedRead(messagesApi.inbox, {}, { keepOffline: true });
  return (
    <ListScreen
      title={title}
      gap={2}
      query={threads}
      renderItem={(thread) => <ThreadRow thread={thread} />}
      empty={
        <Empty
          icon={MessageCircle}
          title="No messages yet"
          hint={WHERE_TO_START[role]}
          action={
            buyerProfile?.agentId && (
              <ThreadButton label="Message my agent" opening={{ with: 'agent' }} />
            )
          }
        />
      }
    >
      {Boolean(threads.data?.pages[0]?.items.length) && (
        <PushPrompt reason="Hear at once when someone writes." />
      )}
    </ListScreen>
  );
}
