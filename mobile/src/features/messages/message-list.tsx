import { formatMoment, HOUR, millisecondsBetween } from '@open-house/contract/core/time';
import { previewOf, type Message } from '@open-house/contract/messages/message';
import { describeOwnVisit } from '@open-house/contract/messages/message-words';
import { mayShareName, type Thread } from '@open-house/contract/messages/thread';
import { router } from 'expo-router';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useEffect, useRef, type ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { useIsOffline } from '@/api/session';
import type { OutboxEntry } from '@/outbox/outbox';
import type { QueuedMessage } from '@/outbox/queued-messages';
import { Button } from '@/ui/button';
import { Column } from '@/ui/layout';
import { LiveText } from '@/ui/live-text';
import { Notice } from '@/ui/notice';
import { contentWidth, GUTTER } from '@/ui/screen';
import { Skeleton } from '@/ui/states';
import { Text } from '@/ui/text';
import { space } from '@/ui/theme';
import { MessageRow, UnsentRow } from './message-row';

type Unsent = OutboxEntry<QueuedMessage>;

/** Keeps someone's place as they read back, and follows new messages once they are at the end. */
const KEEP_PLACE = { minIndexForVisible: 0, autoscrollToTopThreshold: space(20) };

function ShareNameButton({ threadId }: { threadId: string }): ReactElement {
  return (
    <Button
      kind="secondary"
      compact
      label="Share my name"
      onPress={() => router.push(`/threads/${threadId}/share-name`)}
    />
  );
}

function Introduction({ thread }: { thread: Thread | undefined }): ReactElement {
  const isOffline = useIsOffline();
  if (!thread && !isOffline) return <Skeleton />;
  if (!thread)
    return <Notice text="Earlier messages need a signal. What you write goes once there is one." />;
  const { id, subtitle, ownVisit, closedBecause } = thread;
  return (
    <Column>
      <Text size="small" color="muted" center>
        {subtitle}
      </Text>
      {ownVisit && (
        <Notice
          icon={ShieldCheck}
          text={describeOwnVisit(ownVisit)}
          action={mayShareName(ownVisit) && !closedBecause && <ShareNameButton threadId={id} />}
        />
      )}
    </Column>
  );
}

interface MessageListProps {
  thread: Thread | undefined;
  messages: Message[];
  unsent: Unsent[];
  loadEarlier?: () => Promise<unknown>;
}

export function MessageList({
  thread,
  messages,
  unsent,
  loadEarlier,
}: MessageListProps): ReactElement {
  const list = useRef<FlatList<Message | Unsent>>(null);
  const [newest] = messages;
  const lastWritten = unsent.at(-1)?.id;
  useEffect(() => {
    if (lastWritten) list.current?.scrollToOffset({ offset: 0 });
  }, [lastWritten]);

  function renderMessage(message: Message, previous: Message | undefined): ReactElement {
    const { isOwn, senderName, sentAt } = message;
    const followsPause = !previous || millisecondsBetween(previous.sentAt, sentAt) > HOUR;
    const startsTurn =
      followsPause || previous.isOwn !== isOwn || previous.senderName !== senderName;
    return (
      <Column gap={2} style={startsTurn && styles.turn}>
        {followsPause && (
          <Text size="caption" color="muted" center>
            {formatMoment(sentAt)}
          </Text>
        )}
        <MessageRow
          message={message}
          showsSender={startsTurn && !isOwn && senderName !== thread?.title}
        />
      </Column>
    );
  }

  return (
    <>
      <FlatList
        ref={list}
        inverted
        data={[...[...unsent].reverse(), ...messages]}
        keyExtractor={({ id }) => id}
        renderItem={({ item, index }) =>
          'to' in item ? (
            <UnsentRow entry={item} />
          ) : (
            renderMessage(item, messages[index - unsent.length + 1])
          )
        }
        ListFooterComponent={
          loadEarlier ? (
            <Button kind="quiet" label="Earlier messages" onPress={loadEarlier} />
          ) : (
            <Introduction thread={thread} />
          )
        }
        onEndReached={() => void loadEarlier?.()}
        maintainVisibleContentPosition={KEEP_PLACE}
        keyboardDismissMode="interactive"
        keyboardShouldPersistTaps="handled"
        tabIndex={0}
        style={styles.list}
        contentContainerStyle={[styles.content, contentWidth()]}
      />
      <LiveText style={styles.onlySpoken}>
        {newest && !newest.isOwn
          ? `${newest.senderName ?? thread?.title}: ${previewOf(newest)}`
          : ''}
      </LiveText>
    </>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  content: { flexGrow: 1, justifyContent: 'flex-end', padding: GUTTER, paddingVertical: space(2) },
  turn: { paddingTop: space(3) },
  onlySpoken: { position: 'absolute', width: 1, height: 1, overflow: 'hidden' },
});
