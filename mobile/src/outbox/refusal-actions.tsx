import { FOR_ANOTHER_VISIT } from '@open-house/contract/feedback/feedback';
import {
  ALREADY_CHECKED_IN,
  OWN_HOME,
  WRONG_CODE,
} from '@open-house/contract/visits/check-in-rules';
import { useState, type ReactElement } from 'react';
import { useConnection } from '@/api/session';
import { CodeSheet } from '@/features/visits/code-entry';
import { Button } from '@/ui/button';
import { useConfirm } from '@/ui/confirm';
import { Row } from '@/ui/layout';
import type { OutboxEntry } from './outbox';
import { typedCodeOf } from './queued-writes';

interface EntryProps {
  entry: OutboxEntry;
}

const NOT_WORTH_RETRYING = [WRONG_CODE, ALREADY_CHECKED_IN, OWN_HOME, FOR_ANOTHER_VISIT];

const corrected = (entry: OutboxEntry, args: object): OutboxEntry =>
  ({ ...entry, args: { ...entry.args, ...args } }) as OutboxEntry;

function CorrectCodeButton({ typed }: { typed: string }): ReactElement {
  const { outbox } = useConnection();
  const [isCorrecting, setCorrecting] = useState(false);

  // Feedback that was written after a mistyped check-in carries the same wrong code.
  async function correctCode(checkInCode: string): Promise<void> {
    setCorrecting(false);
    const mistyped = outbox.entries.get().filter((entry) => typedCodeOf(entry) === typed);
    await outbox.resend(...mistyped.map((entry) => corrected(entry, { checkInCode })));
  }

  return (
    <>
      <Button
        kind="secondary"
        compact
        label="Correct the code"
        onPress={() => setCorrecting(true)}
      />
      {isCorrecting && (
        <CodeSheet typed={typed} onCode={correctCode} onClose={() => setCorrecting(false)} />
      )}
    </>
  );
}

function SendAnywayButton({ entry }: EntryProps): ReactElement {
  const { outbox } = useConnection();
  const confirm = useConfirm();

  async function send(): Promise<void> {
    const isConfirmed = await confirm({
      title: 'Add it to your other check-in?',
      message:
        'If you checked in by name, the host and the seller will see your name beside this feedback.',
      action: 'Send feedback',
    });
    if (isConfirmed) await outbox.resend(corrected(entry, { visitId: undefined }));
  }

  return <Button kind="secondary" compact label="Send anyway" onPress={send} />;
}

export function RefusalActions({ entry }: EntryProps): ReactElement {
  const { outbox } = useConnection();
  const confirm = useConfirm();
  const typed = typedCodeOf(entry);
  const reason = entry.refusal?.code;
  const isRetryable = !NOT_WORTH_RETRYING.some(({ code }) => code === reason);

  async function dismiss(): Promise<void> {
    const message = 'It will be removed from this device and never sent.';
    if (await confirm({ title: 'Dismiss this entry?', message, action: 'Dismiss' }))
      await outbox.dismiss(entry);
  }

  return (
    <Row wrap gap={2}>
      {typed && (isRetryable || reason === WRONG_CODE.code) && <CorrectCodeButton typed={typed} />}
      {reason === FOR_ANOTHER_VISIT.code && <SendAnywayButton entry={entry} />}
      {isRetryable && (
        <Button kind="secondary" compact label="Try again" onPress={() => outbox.resend(entry)} />
      )}
      <Button kind="quiet" compact label="Dismiss" onPress={dismiss} />
    </Row>
  );
}
