import { showingsApi } from '@open-house/contract/showings/endpoints';
import { choicesAt, LATE_CHOICES } from '@open-house/contract/showings/request-rules';
import type { ShowingRequest } from '@open-house/contract/showings/showing-request';
import type { ReactElement } from 'react';
import { useWrite } from '@/api/writes';
import { TileField } from '@/features/listings/tile-field';
import { Button } from '@/ui/button';
import { useConfirm } from '@/ui/confirm';
import { FormButton } from '@/ui/form/form-button';
import { Row } from '@/ui/layout';
import { toast } from '@/ui/toast';
import { useNow } from '@/ui/use-now';

const DELAYS = LATE_CHOICES.map((minutes) => [minutes, `${minutes} min`] as const);

const NO_SHOW = {
  title: 'Say that nobody came?',
  message: 'The sellers are told, and it cannot be taken back.',
  action: 'Tell them',
};

/** Running late, and how it ended. Draws nothing before or after those can be said. */
export function OnTheDay({ request }: { request: ShowingRequest }): ReactElement | null {
  const { id: requestId, mayAnswer } = request;
  const confirm = useConfirm();
  const sayLate = useWrite(showingsApi.sayLate);
  const reportOutcome = useWrite(showingsApi.reportOutcome);
  const { maySayLate, mayReport } = choicesAt(request, useNow());
  const offersLate = maySayLate && !mayAnswer;
  if (!offersLate && !mayReport) return null;

  async function report(outcome: 'left' | 'no_show'): Promise<void> {
    if (outcome === 'no_show' && !(await confirm(NO_SHOW))) return;
    await reportOutcome({ requestId, outcome });
    toast.success('The sellers have been told.');
  }

  return (
    <Row wrap gap={2}>
      {offersLate && (
        <FormButton
          label="Running late"
          title="Running late"
          submitLabel="Tell them"
          schema={showingsApi.sayLate.input}
          onSubmit={async (delay) => {
            await sayLate({ requestId, ...delay });
            toast.success('The listing agent and the sellers have been told.');
          }}
        >
          {(form) => <TileField form={form} name="lateMinutes" label="By about" tiles={DELAYS} />}
        </FormButton>
      )}
      {mayReport && (
        <>
          <Button
            grow
            compact
            kind="secondary"
            label={mayAnswer ? 'Nobody came' : "We didn't go"}
            onPress={() => report('no_show')}
          />
          <Button
            grow
            compact
            label={mayAnswer ? 'They have left' : "We've left"}
            onPress={() => report('left')}
          />
        </>
      )}
    </Row>
  );
}
