import type { Input } from '@open-house/contract/core/endpoint';
import { formatMoment, formatSpan, formatTime } from '@open-house/contract/core/time';
import { usualOpenHouse } from '@open-house/contract/events/days';
import { showingSpan } from '@open-house/contract/showing-rules/slots';
import { showingsApi } from '@open-house/contract/showings/endpoints';
import type { ShowingRequest } from '@open-house/contract/showings/showing-request';
import type { ReactElement } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { useWrite } from '@/api/writes';
import { ClashWarning } from '@/features/events/clash-warning';
import { HomeTimeField } from '@/features/events/home-time-field';
import { HomeHeading } from '@/features/listings/home-heading';
import { TileField } from '@/features/listings/tile-field';
import { CheckboxField, ChoiceField } from '@/ui/form/choice-field';
import { FormButton } from '@/ui/form/form-button';
import { Submit } from '@/ui/form/form-screen';
import { useForm, type Form } from '@/ui/form/use-form';
import { Column, Row } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { Pane, Panes } from '@/ui/panes';
import { Screen } from '@/ui/screen';
import { Text } from '@/ui/text';
import { toast } from '@/ui/toast';
import { useNow } from '@/ui/use-now';
import { DeclineButton } from './decline-button';
import { HOST_ATTENDS } from './host-attends';
import { lengthTiles } from './length-tiles';
import { VisitorCard } from './visitor-card';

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
        <ClashWarning
          listing={request.listing}
          span={showingSpan(slot, minutes ?? request.minutes)}
          exceptEventId={request.eventId ?? undefined}
        />
      )}
      <TileField form={form} name="minutes" label="Length" tiles={lengthTiles(request.minutes)} />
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
          {formatSpan(showingSpan(slot, minutes ?? request.minutes), request.listing.timeZone)}
        </Text>
      )}
      <Submit form={form} label="Confirm showing" />
    </Column>
  );
}

export function SuggestButton({ request }: Props): ReactElement {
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
      defaults={{ slot, minutes: request.minutes }}
      onSubmit={async (time) => {
        await suggest({ requestId: request.id, ...time });
        toast.success("Suggestion sent. It's booked once they accept.");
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

/** An open request, for the listing's agent to answer. */
export function AnswerRequest({ request, title }: Props & { title: string }): ReactElement {
  const { listing, suggestion, showing, sellersUntil, minutes } = request;
  const confirm = useWrite(showingsApi.confirm);
  const decline = useWrite(showingsApi.decline);
  const now = useNow();
  const slots = request.slots.filter((slot) => showingSpan(slot, minutes).end > now);
  const form = useForm({
    schema: showingsApi.confirm.input,
    defaults: { slot: slots[0], minutes, hostAttends: !request.agent || request.isAttending },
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
          <VisitorCard request={request} />
        </Pane>
        <Pane>
          {showing && (
            <Notice
              title="They ask to move it"
              text={`It stays at ${formatSpan(showing, listing.timeZone)} if you decline.`}
            />
          )}
          {sellersUntil && (
            <Notice
              title="The sellers have been asked"
              text={`It comes to you at ${formatTime(sellersUntil, listing.timeZone)}. You can answer for them sooner.`}
            />
          )}
          {suggestion && (
            <Notice
              tone="warning"
              title="Waiting for their answer"
              text={`${formatSpan(suggestion, listing.timeZone)} was suggested.`}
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
              {!showing && <CheckboxField form={form} name="hostAttends" {...HOST_ATTENDS} />}
            </>
          ) : (
            <Notice text="The requested times have passed. Suggest another, or decline." />
          )}
          <Row wrap gap={2}>
            <SuggestButton request={request} />
            <DeclineButton decline={(reason) => decline({ requestId: request.id, reason })} />
          </Row>
        </Pane>
      </Panes>
    </Screen>
  );
}
