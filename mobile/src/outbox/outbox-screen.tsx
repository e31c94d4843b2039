import { formatMoment } from '@open-house/contract/core/time';
import { dotted } from '@open-house/contract/core/words';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import type { ReactElement, ReactNode } from 'react';
import { useConnection, useObserved } from '@/api/session';
import { Badge } from '@/ui/badge';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { Column, Row } from '@/ui/layout';
import { Screen } from '@/ui/screen';
import { Empty } from '@/ui/states';
import { Text } from '@/ui/text';
import { toast } from '@/ui/toast';
import { RefusedMessageActions } from './message-actions';
import type { OutboxEntry } from './outbox';
import { typedCodeOf } from './queued-writes';
import { RefusalActions } from './refusal-actions';

interface EntryCardProps {
  entry: OutboxEntry<object>;
  detail?: string;
  /** For one that was refused. */
  actions: ReactElement;
  children?: ReactNode;
}

function EntryCard({ entry, detail, actions, children }: EntryCardProps): ReactElement {
  const { label, queuedAt, refusal } = entry;
  return (
    <Card>
      <Column gap={1}>
        <Text bold>{label}</Text>
        <Row wrap gap={2} justify="space-between">
          <Text size="small" color="muted">
            {dotted(formatMoment(queuedAt), detail)}
          </Text>
          <Badge
            tone={refusal ? 'danger' : 'warning'}
            label={refusal ? 'Not accepted' : 'Waiting'}
          />
        </Row>
      </Column>
      {children}
      {refusal && <Text color="danger">{refusal.message}</Text>}
      {refusal && actions}
    </Card>
  );
}

export function OutboxScreen(): ReactElement {
  const { outbox, messageOutbox } = useConnection();
  const entries = useObserved(outbox.entries);
  const messages = useObserved(messageOutbox.entries);
  const isWaiting =
    entries.some((entry) => !entry.refusal && !outbox.awaitedBy(entry)) ||
    messages.some(({ refusal }) => !refusal);

  async function sendNow(): Promise<void> {
    const lines = [outbox, messageOutbox];
    await Promise.all(lines.map((line) => line.flush()));
    if (lines.some(({ isBehind }) => isBehind.get()))
      toast.info("It didn't get through yet. We'll keep trying.");
  }

  return (
    <Screen
      title="Waiting to send"
      footer={isWaiting && <Button label="Send now" onPress={sendNow} />}
    >
      {entries.length + messages.length === 0 && (
        <Empty
          icon={CloudCheck}
          title="Everything is sent"
          hint="Sign-ins, feedback and messages made with no signal wait here."
        />
      )}
      {isWaiting && (
        <Text color="muted">
          These are safe on this device, and go by themselves when there is a signal. A sign-in
          keeps its original time, and waits until its event has started.
        </Text>
      )}
      {entries.map((entry) => (
        <EntryCard
          key={entry.key}
          entry={entry}
          detail={typedCodeOf(entry) && `Code ${typedCodeOf(entry)}`}
          actions={<RefusalActions entry={entry} />}
        >
          {'comment' in entry.args && entry.args.comment ? (
            <Text>“{entry.args.comment}”</Text>
          ) : null}
          {'note' in entry.args && entry.args.note ? <Text>“{entry.args.note}”</Text> : null}
          {!entry.refusal && outbox.awaitedBy(entry)?.refusal && (
            <Text color="muted">Nobody has seen this. It goes only with its check-in.</Text>
          )}
        </EntryCard>
      ))}
      {messages.map((entry) => (
        <EntryCard
          key={entry.key}
          entry={entry}
          detail="Message"
          actions={<RefusedMessageActions entry={entry} />}
        />
      ))}
    </Screen>
  );
}
