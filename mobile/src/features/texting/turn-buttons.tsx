import { firstNameOf } from '@open-house/contract/contacts/first-name';
import { textingApi } from '@open-house/contract/texting/endpoints';
import type { Turn, TurnState } from '@open-house/contract/texting/run';
import Copy from 'lucide-react-native/icons/copy';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import { useState, type ReactElement } from 'react';
import { useIsOffline } from '@/api/session';
import { useWrite } from '@/api/writes';
import { useDevice } from '@/device/device';
import { Button } from '@/ui/button';
import { Row } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { toast } from '@/ui/toast';

interface TurnButtonsProps {
  runId: string;
  turn: Turn & { phone: string };
  body: string;
}

export function TurnButtons({ runId, turn, body }: TurnButtonsProps): ReactElement {
  const { composer, sharing } = useDevice();
  const isOffline = useIsOffline();
  const mark = useWrite(textingApi.mark);
  // After a copy the agent still needs the number, and a step that failed to save is saved by Next.
  const [outcome, setOutcome] = useState<TurnState>('skipped');
  const moveOn = (state: TurnState): Promise<void> => mark({ runId, recipientId: turn.id, state });

  async function compose(): Promise<void> {
    const opening = await composer.open([turn.phone], body);
    if (opening === 'unavailable') toast.error("This device can't text. Copy the message instead.");
    if (opening !== 'opened') return;
    setOutcome(opening);
    await moveOn(opening);
  }

  async function copy(): Promise<void> {
    if ((await sharing.copy(body)) === 'unavailable')
      return void toast.error("This device can't copy that.");
    setOutcome('copied');
    toast.success('Copied. Paste it into a text.');
  }

  if (isOffline)
    return (
      <Notice
        tone="warning"
        text="Texting needs a connection, to check for opt-outs. Your place is kept."
      />
    );
  return (
    <>
      <Button icon={MessageSquareText} label={`Text ${firstNameOf(turn.name)}`} onPress={compose} />
      <Row wrap gap={2}>
        <Button kind="secondary" compact grow icon={Copy} label="Copy message" onPress={copy} />
        <Button
          kind="secondary"
          compact
          grow
          icon={SkipForward}
          label={outcome === 'skipped' ? 'Skip' : 'Next'}
          onPress={() => moveOn(outcome)}
        />
      </Row>
    </>
  );
}
