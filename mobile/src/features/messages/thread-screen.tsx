import { isTemporary } from '@open-house/contract/core/errors';
import { messagesApi } from '@open-house/contract/messages/endpoints';
import MessageCircleOff from 'lucide-react-native/icons/message-circle-off';
import type { ReactElement } from 'react';
import { useRead } from '@/api/queries';
import { useConnection, useObserved } from '@/api/session';
import { MessageScreen } from '@/ui/message-screen';
import { ScreenFrame } from '@/ui/screen';
import { messageOf } from '@/ui/use-action';
import { MessageList } from './message-list';
import { ThreadFooter } from './thread-footer';
import { ThreadMenu } from './thread-menu';
import { useLog, useMarkRead } from './use-log';
import { useRouteThread } from './use-route-thread';

export function ThreadScreen({ title }: { title: string }): ReactElement {
  const { threadId, to, isMeant, refusal } = useRouteThread();
  const { data: thread, error } = useRead(messagesApi.get, threadId ? { threadId } : null, {
    keepOffline: true,
  });
  const log = useLog(threadId);
  const unsent = useObserved(useConnection().messageOutbox.entries).filter(
    (entry) => isMeant(entry.to) && !log.messages.some(({ id }) => id === entry.id),
  );
  useMarkRead(log.messages[0], thread?.unread ?? 0);

  const problem = refusal ?? (isTemporary(error) ? null : error);
  if (problem) {
    return (
      <MessageScreen
        title={title}
        icon={MessageCircleOff}
        headline="This conversation isn't open to you"
        hint={messageOf(problem)}
      />
    );
  }
  return (
    <ScreenFrame
      title={thread?.title ?? title}
      actions={thread && <ThreadMenu thread={thread} />}
      footer={<ThreadFooter thread={thread} to={to} />}
    >
      <MessageList {...log} thread={thread} unsent={unsent} />
    </ScreenFrame>
  );
}
