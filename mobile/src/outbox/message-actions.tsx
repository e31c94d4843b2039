import type { ReactElement } from 'react';
import { useConnection } from '@/api/session';
import { useDevice } from '@/device/device';
import { Button } from '@/ui/button';
import { useConfirm } from '@/ui/confirm';
import { Row } from '@/ui/layout';
import type { OutboxEntry } from './outbox';
import { discardMessage, type QueuedMessage } from './queued-messages';

export function RefusedMessageActions({
  entry,
}: {
  entry: OutboxEntry<QueuedMessage>;
}): ReactElement {
  const { messageOutbox } = useConnection();
  const device = useDevice();
  const confirm = useConfirm();

  async function discard(): Promise<void> {
    const message = 'Nobody has seen it, and it will never be sent.';
    if (await confirm({ title: 'Delete this message?', message, action: 'Delete' }))
      await discardMessage(device, messageOutbox, entry);
  }

  return (
    <Row wrap gap={2}>
      <Button
        kind="secondary"
        compact
        label="Try again"
        onPress={() => messageOutbox.resend(entry)}
      />
      <Button kind="quiet" compact label="Delete" onPress={discard} />
    </Row>
  );
}
