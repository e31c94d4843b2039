import type { Input } from '@open-house/contract/core/endpoint';
import { formatMoment, formatSpan } from '@open-house/contract/core/time';
import { usualOpenHouse } from '@open-house/contract/events/days';
import { showingsApi } from '@open-house/contract/showings/endpoints';
import type { ShowingRequest } from '@open-house/contract/showings/showing-request';
import { SHOWING_MINUTES, showingSpan } from '@open-house/contract/showings/showing-rules';
import type { ReactElement } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { useWrite } from '@/api/writes';
import { ClashWarning } from '@/features/events/clash-warning';
import { HomeTimeField } from '@/features/events/home-time-field';
import { HomeHeading } from '@/features/listings/home-heading';
import { TileField } from '@/features/listings/tile-field';
import { ChoiceField } from '@/ui/form/choice-field';
import { FormButton } from '@/ui/form/form-button';
import { Submit } from '@/ui/form/form-screen';
import { TextField } from '@/ui/form/text-field';
import { useForm, type Form } from '@/ui/form/use-form';
import { Column, Row } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { Pane, Panes } from '@/ui/panes';
import { Screen } from '@/ui/screen';
import { Text } from '@/ui/text';
import { toast } from '@/ui/toast';
import { useNow } from '@/ui/use-now';
import { BuyerCard } from './buyer-card';

const LENGTHS = [15, 30, 45, 60].map((minutes) => [minutes, `${minutes} min`] as const);

interface Props {
  request: ShowingRequest;
}

type TimeProps = Props & { form: Form<Input<typeof showingsApi.confirm>> };

function LengthField({ request, form }: TimeProps): ReactElement {
  const { control } = form;
  const { slot, minutes } = useWatch({ control });
  // Once it is booked, the showing would clash with itself.
  const { isSubmitting } = useFormState({ control });
  return (
    <>
      {slot && !isSubmitting && (
        <ClashWarning listing={request.listing} span={showingSpan(slot, minutes)} />
      )}
      <TileField form={form} name="minutes" label="Length" tiles={LENGTHS} />
    </>
  );
}

/** Repeats the time, since on a small phone the choice can be out of view. */
function ConfirmButton({ request, form }: TimeProps): ReactElement {
  const { slot, minutes } = useWatch({ control: form.control });
  return (
    <Column gap={2}>
      {slot && (
        <Text size="small" bold center>
          {formatSpan(showingSpan(slot, minutes), request.listing.timeZone)}
        </Text>
      )}
      <Submit form={form} label="Confirm showing" />
    </Column>
  );
}

function SuggestButton({ request }: Props): ReactElement {
  const { timeZone } = request.listing;
  const suggest = useWrite(showingsApi.suggest);
  const now = useNow();
  const slot = request.slots.find((asked) => asked > now) ?? usualOpenHouse(now, timeZone).start;
  return (
    <FormButton
      label="Suggest another time"
      title="Suggest another time"
      submitLabel="Send suggestion"
      schema={showingsApi.suggest.input}
      defaults={{ slot, minutes: SHOWING_MINUTES }}
      onSubmit={async (time) => {
        await suggest({ requestId: request.id, ...time });
        toast.success("Suggestion sent. It's booked once the buyer accepts.");
      }}
    >
      {(form) => (
        <>
          <HomeTimeField form={form} name="slot" label="Starts" timeZone={timeZone} />
          <LengthField request={request} form={form} />
        </>
      )}
    </FormButton>
  );
}

function DeclineButton({ request }: Props): ReactElement {
  const decline = useWrite(showingsApi.decline);
  return (
    <FormButton
      label="Decline"
      title="Decline this request?"
      submitLabel="Decline request"
      schema={showingsApi.decline.input}
      onSubmit={async ({ reason }) => {
        await decline({ requestId: request.id, reason });
        toast.success('Request declined.');
      }}
    >
      {(form) => (
        <TextField
          form={form}
          name="reason"
          kind="paragraph"
          label="Reason (optional)"
          hint="The buyer reads this."
        />
      )}
    </FormButton>
  );
}

/** An open request, for the listing's agent to answer. */
export function AnswerRequest({ request, title }: Props & { title: string }): ReactElement {
  const { listing, suggestion } = request;
  const confirm = useWrite(showingsApi.confirm);
  const now = useNow();
  const slots = request.slots.filter((slot) => showingSpan(slot).end > now);
  const form = useForm({
    schema: showingsApi.confirm.input,
    defaults: { slot: slots[0], minutes: SHOWING_MINUTES },
    async onSubmit(time) {
      await confirm({ requestId: request.id, ...time });
      toast.success('Showing confirmed. Everyone has been told.');
    },
  });

  return (
    <Screen
      wide
      title={title}
      footer={slots.length > 0 && <ConfirmButton request={request} form={form} />}
    >
      <Panes>
        <Pane>
          <HomeHeading home={listing} />
          <BuyerCard request={request} />
        </Pane>
        <Pane>
          {suggestion && (
            <Notice
              tone="warning"
              title="Waiting for the buyer"
              text={`You suggested ${formatSpan(suggestion, listing.timeZone)}.`}
            />
          )}
          {slots.length > 0 ? (
            <>
              <ChoiceField
                form={form}
                name="slot"
                label="Requested times"
                options={slots.map((slot) => [slot, formatMoment(slot, listing.timeZone)] as const)}
              />
              <LengthField request={request} form={form} />
            </>
          ) : (
            <Notice text="The requested times have passed. Suggest another, or decline." />
          )}
          <Row wrap gap={2}>
            <SuggestButton request={request} />
            <DeclineButton request={request} />
          </Row>
        </Pane>
      </Panes>
    </Screen>
  );
}
