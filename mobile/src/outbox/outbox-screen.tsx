import { formatMoment } from '@open-house/contract/core/time';
import { dotted } from '@open-house/contract/core/words';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import type { ReactElement } from 'react';
import { useConnection, useObserved } from '@/api/session';
import { Badge } from '@/ui/badge';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { Column, Row } from '@/ui/layout';
import { Screen } from '@/ui/screen';
import { Empty } from '@/ui/states';
import { Text } from '@/ui/text';
import { toast } from '@/ui/toast';
import { typedCodeOf } from './queued-writes';
import { RefusalActions } from './refusal-actions';

export function OutboxScreen(): ReactElement {
  const { outbox } = useConnection();
  const entries = useObserved(outbox.entries);
  const isWaiting = entries.some((entry) => !entry.refusal && !outbox.awaitedBy(entry));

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
          there is a signal and the event has started.
        </Text>
      )}
      {entries.map((entry) => (
        <Card key={entry.key}>
          <Column gap={1}>
            <Text bold>{entry.label}</Text>
            <Row wrap gap={2} justify="space-between">
              <Text size="small" color="muted">
                {dotted(
                  formatMoment(entry.queuedAt),
                  typedCodeOf(entry) && `Code ${typedCodeOf(entry)}`,
                )}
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
          {!entry.refusal && outbox.awaitedBy(entry)?.refusal && (
            <Text color="muted">Nobody has seen this. It goes only with its check-in.</Text>
          )}
          {entry.refusal && <Text color="danger">{entry.refusal.message}</Text>}
          {entry.refusal && <RefusalActions entry={entry} />}
        </Card>
      ))}
    </Screen>
  );
}
