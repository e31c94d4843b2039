import { formatMoment } from '@open-house/contract/core/time';
import { messagesApi } from '@open-house/contract/messages/endpoints';
import { previewOf, type Message } from '@open-house/contract/messages/message';
import Copy from 'lucide-react-native/icons/copy';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Flag from 'lucide-react-native/icons/flag';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useConnection, useObserved } from '@/api/session';
import { useWrite } from '@/api/writes';
import { useDevice } from '@/device/device';
import { ReportSheet } from '@/features/moderation/report-sheet';
import { RefusedMessageActions } from '@/outbox/message-actions';
import type { OutboxEntry } from '@/outbox/outbox';
import type { QueuedMessage } from '@/outbox/queued-messages';
import { IconButton } from '@/ui/button';
import { Column, Row } from '@/ui/layout';
import { ListRow, RowGroup } from '@/ui/list-row';
import { Sheet } from '@/ui/sheet';
import { Tappable } from '@/ui/tappable';
import { Text } from '@/ui/text';
import { space, useColors } from '@/ui/theme';
import { toast } from '@/ui/toast';
import { Enclosure } from './enclosure';

interface SideProps {
  isOwn: boolean;
  children: ReactNode;
}

function Side({ isOwn, children }: SideProps): ReactElement {
  const side = isOwn ? 'flex-end' : 'flex-start';
  return (
    <Column role="article" gap={1} align={side} style={[styles.side, { alignSelf: side }]}>
      {children}
    </Column>
  );
}

function Bubble({ isOwn, children }: SideProps): ReactElement {
  const { action, sunken } = useColors();
  const look = isOwn
    ? { backgroundColor: action, borderBottomRightRadius: space(1.5) }
    : { backgroundColor: sunken, borderBottomLeftRadius: space(1.5) };
  return (
    <View style={[styles.bubble, look]}>
      <Text color={isOwn ? 'onAction' : 'text'}>{children}</Text>
    </View>
  );
}

function MessageSheet({
  message: { id: messageId, threadId, text, isOwn, sentAt },
  onClose,
}: {
  message: Message;
  onClose: () => void;
}): ReactElement {
  const { sharing } = useDevice();
  const reportAbuse = useWrite(messagesApi.reportAbuse);
  const [isReporting, setReporting] = useState(false);

  async function copy(): Promise<void> {
    if ((await sharing.copy(text)) === 'copied') toast.success('Copied');
    onClose();
  }

  return isReporting ? (
    <ReportSheet
      noun="message"
      send={(report) => reportAbuse({ ...report, threadId, messageId })}
      onClose={onClose}
    />
  ) : (
    <Sheet title={formatMoment(sentAt)} onClose={onClose}>
      <RowGroup>
        {text !== '' && <ListRow icon={Copy} title="Copy" onPress={copy} />}
        {!isOwn && <ListRow icon={Flag} title="Report" onPress={() => setReporting(true)} />}
      </RowGroup>
    </Sheet>
  );
}

export function MessageRow({
  message,
  showsSender,
}: {
  message: Message;
  showsSender: boolean;
}): ReactElement {
  const { isOwn, senderName, text, home, attachment } = message;
  const [isOpen, setOpen] = useState(false);
  const open = (): void => setOpen(true);
  const hasEnclosure = home !== null || attachment !== null;
  return (
    <Side isOwn={isOwn}>
      {showsSender && senderName !== null && (
        <Text size="caption" color="muted">
          {senderName}
        </Text>
      )}
      {hasEnclosure && (
        <Row gap={0} style={styles.fit}>
          <Enclosure message={message} />
          {!isOwn && text === '' && (
            <IconButton
              label="More for this message"
              icon={Ellipsis}
              color="muted"
              onPress={open}
            />
          )}
        </Row>
      )}
      {text !== '' && (
        <Tappable onPress={open} onLongPress={open} style={styles.fit}>
          <Bubble isOwn={isOwn}>{text}</Bubble>
        </Tappable>
      )}
      {text === '' && !hasEnclosure && (
        <Text size="small" color="muted">
          {previewOf(message)}
        </Text>
      )}
      {isOpen && <MessageSheet message={message} onClose={() => setOpen(false)} />}
    </Side>
  );
}

export function UnsentRow({ entry }: { entry: OutboxEntry<QueuedMessage> }): ReactElement {
  const { label, refusal } = entry;
  const isBehind = useObserved(useConnection().messageOutbox.isBehind);
  const progress = isBehind ? 'Waiting for a signal' : 'Sending…';
  return (
    <Side isOwn>
      <Bubble isOwn>{label}</Bubble>
      <Text size="caption" color={refusal ? 'danger' : 'muted'}>
        {refusal ? `Not sent. ${refusal.message}` : progress}
      </Text>
      {refusal && <RefusedMessageActions entry={entry} />}
    </Side>
  );
}

const styles = StyleSheet.create({
  side: { maxWidth: '85%', paddingTop: space(1) },
  fit: { maxWidth: '100%' },
  bubble: {
    maxWidth: '100%',
    borderRadius: space(5),
    paddingHorizontal: space(3.5),
    paddingVertical: space(2.5),
  },
});
