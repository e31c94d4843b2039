import { formatMoment } from '@open-house/contract/core/time';
import { WRONG_CODE } from '@open-house/contract/visits/check-in-rules';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import { useState, type ReactElement } from 'react';
import { useConnection, useObserved } from '@/api/session';
import { CodeSheet } from '@/features/visits/code-entry';
import { Badge } from '@/ui/badge';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { useConfirm } from '@/ui/confirm';
import { Column, Row } from '@/ui/layout';
import { Screen } from '@/ui/screen';
import { Empty } from '@/ui/states';
import { Text } from '@/ui/text';
import { toast } from '@/ui/toast';
import type { OutboxEntry } from './outbox';

const typedCodeOf = ({ args }: OutboxEntry): string | undefined =>
  'checkInCode' in args ? args.checkInCode : undefined;

function RefusalActions({ entry }: { entry: OutboxEntry }): ReactElement {
  const { outbox } = useConnection();
  const confirm = useConfirm();
  const [isCorrecting, setCorrecting] = useState(false);

  // Feedback that was written after a mistyped check-in carries the same wrong code.
  async function correctCode(checkInCode: string): Promise<void> {
    setCorrecting(false);
    for (const mistyped of outbox.entries
      .get()
      .filter((other) => typedCodeOf(other) === typedCodeOf(entry))) {
      await outbox.resend({ ...mistyped, args: { ...mistyped.args, checkInCode } } as OutboxEntry);
    }
  }

  async function dismiss(): Promise<void> {
    const message = 'It will be removed from this device and never sent.';
    if (await confirm({ title: 'Dismiss this entry?', message, action: 'Dismiss' }))
      await outbox.dismiss(entry);
  }

  return (
    <Row wrap gap={2}>
      {typedCodeOf(entry) && entry.refusal?.code === WRONG_CODE.code ? (
        <Button
          kind="secondary"
          compact
          label="Correct the code"
          onPress={() => setCorrecting(true)}
        />
      ) : (
        <Button kind="secondary" compact label="Try again" onPress={() => outbox.resend(entry)} />
      )}
      <Button kind="quiet" compact label="Dismiss" onPress={dismiss} />
      {isCorrecting && <CodeSheet onCode={correctCode} onClose={() => setCorrecting(false)} />}
    </Row>
  );
}

export function OutboxScreen(): ReactElement {
  const { outbox } = useConnection();
  const entries = useObserved(outbox.entries);
  const isWaiting = entries.some(({ refusal }) => !refusal);

  async function sendNow(): Promise<void> {
    await outbox.flush();
    if (outbox.isBehind.get()) toast.info("It didn't get through yet. We'll keep trying.");
  }

  return (
    <Screen
      title="Waiting to send"
      footer={isWaiting && <Button label="Send now" onPress={sendNow} />}
    >
      {entries.length === 0 && (
        <Empty
          icon={CloudCheck}
          title="Everything is sent"
          hint="Sign-ins and feedback made with no signal wait here."
        />
      )}
      {isWaiting && (
        <Text color="muted">
          These are safe on this device. They go by themselves, with their original times, when
          there is a signal.
        </Text>
      )}
      {entries.map((entry) => (
        <Card key={entry.key}>
          <Column gap={1}>
            <Text bold>{entry.label}</Text>
            <Row wrap gap={2} justify="space-between">
              <Text size="small" color="muted">
                {formatMoment(entry.queuedAt)}
              </Text>
              <Badge
                tone={entry.refusal ? 'danger' : 'warning'}
                label={entry.refusal ? 'Not accepted' : 'Waiting'}
              />
            </Row>
          </Column>
          {'comment' in entry.args && entry.args.comment ? (
            <Text>“{entry.args.comment}”</Text>
          ) : null}
          {entry.refusal && <Text color="danger">{entry.refusal.message}</Text>}
          {entry.refusal && <RefusalActions entry={entry} />}
        </Card>
      ))}
    </Screen>
  );
}
