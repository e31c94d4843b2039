import { countCharacters } from '@open-house/contract/core/fields';
import {
  FEEDBACK_LOCKED,
  INTERESTS,
  isEditableAt,
  MAX_COMMENT_CHARACTERS,
  NOT_CHECKED_IN,
  opinions,
  PRICE_OPINIONS,
  type Opinions,
} from '@open-house/contract/feedback/feedback';
import { anonymousLabel } from '@open-house/contract/visits/attendee';
import { useLocalSearchParams } from 'expo-router';
import DoorClosed from 'lucide-react-native/icons/door-closed';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useConnection } from '@/api/session';
import { HomeHeading } from '@/features/listings/home-heading';
import { useArrival, type Arrival } from '@/features/visits/use-arrival';
import type { Delivery } from '@/outbox/outbox';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { ChoiceField } from '@/ui/form/choice-field';
import { FormScreen } from '@/ui/form/form-screen';
import { StarsField } from '@/ui/form/stars-field';
import { TextField } from '@/ui/form/text-field';
import { useForm } from '@/ui/form/use-form';
import { MessageScreen } from '@/ui/message-screen';
import { Notice } from '@/ui/notice';
import { goBack, LoadedScreen, Screen } from '@/ui/screen';
import { toast } from '@/ui/toast';
import { useNow } from '@/ui/use-now';
import { FeedbackSummary } from './feedback-summary';

const TITLE = 'Your feedback';

const THANKS: Record<Delivery, string> = {
  sent: 'Thanks! Your feedback is in.',
  queued: "Feedback saved. It will be sent when there's a signal.",
};

function CheckedInNotice({ doorstep, unsent }: Arrival): ReactElement {
  const anonCode = doorstep?.visit?.anonCode;
  if (unsent.length > 0 && !doorstep?.visit) {
    return (
      <Notice
        tone="positive"
        title="Check-in saved on this phone"
        text="It goes to the host, with this time, when there's a signal. Feedback will wait with it."
      />
    );
  }
  return (
    <Notice
      tone="positive"
      title={anonCode ? `You're checked in as ${anonymousLabel(anonCode)}` : "You're checked in"}
      text="Have a look around, then say what you think."
    />
  );
}

function FeedbackForm({
  justArrived,
  ...arrival
}: Arrival & { justArrived: boolean }): ReactElement {
  const { door, doorstep, unsent } = arrival;
  const { outbox } = useConnection();
  const unsentOpinions = unsent.flatMap(({ args }) => ('overall' in args ? [args] : [])).at(-1);

  async function send({
    overall,
    condition,
    priceOpinion,
    interest,
    comment,
  }: Opinions): Promise<void> {
    const given = {
      overall,
      condition,
      priceOpinion,
      interest,
      comment,
      createdAt: new Date().toISOString(),
    };
    const delivery = await outbox.submit(
      'eventId' in door
        ? { kind: 'feedback', args: { ...given, eventId: door.eventId } }
        : { kind: 'feedbackByCode', args: { ...given, ...door } },
      `Feedback on ${doorstep?.event.listing.address ?? 'an open house'}`,
    );
    toast.success(THANKS[delivery]);
    goBack();
  }

  const form = useForm({
    schema: opinions,
    defaults: unsentOpinions ?? doorstep?.feedback ?? {},
    onSubmit: send,
  });
  const comment = useWatch({ control: form.control, name: 'comment' }) ?? '';
  const audience =
    doorstep?.visit?.anonymous === false
      ? 'The host and the seller read this.'
      : 'The host and the seller read this, so leave out anything that says who you are.';

  return (
    <FormScreen
      title={TITLE}
      form={form}
      submitLabel="Send feedback"
      actions={justArrived && <Button kind="quiet" compact label="Later" onPress={goBack} />}
    >
      {justArrived && <CheckedInNotice {...arrival} />}
      {doorstep && <HomeHeading home={doorstep.event.listing} />}
      <StarsField form={form} name="overall" label="Overall" />
      <StarsField form={form} name="condition" label="Condition" />
      <ChoiceField
        form={form}
        name="priceOpinion"
        label="The price seems"
        options={PRICE_OPINIONS}
      />
      <ChoiceField form={form} name="interest" label="Your interest" options={INTERESTS} />
      <TextField
        form={form}
        name="comment"
        kind="paragraph"
        label="Comment (optional)"
        hint={`${countCharacters(comment)} of ${MAX_COMMENT_CHARACTERS}. ${audience}`}
      />
    </FormScreen>
  );
}

export function FeedbackScreen(): ReactElement {
  const justArrived = useLocalSearchParams().checkIn !== undefined;
  const arrivalQuery = useArrival();
  const now = useNow();

  function content(arrival: Arrival): ReactElement {
    const { doorstep, isCurrent, unsent } = arrival;
    if (isCurrent && !justArrived && !doorstep?.visit && unsent.length === 0) {
      return (
        <MessageScreen
          title={TITLE}
          icon={DoorClosed}
          headline="No visit yet"
          hint={NOT_CHECKED_IN.message}
        />
      );
    }
    if (doorstep?.feedback && !isEditableAt(doorstep.feedback, now)) {
      return (
        <Screen title={TITLE}>
          <HomeHeading home={doorstep.event.listing} />
          <Card>
            <FeedbackSummary feedback={doorstep.feedback} />
          </Card>
          <Notice text={FEEDBACK_LOCKED.message} />
        </Screen>
      );
    }
    return <FeedbackForm {...arrival} justArrived={justArrived} />;
  }
  return (
    <LoadedScreen title={TITLE} query={arrivalQuery}>
      {content}
    </LoadedScreen>
  );
}
