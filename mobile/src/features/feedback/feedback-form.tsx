import { opinions, type Opinions } from '@open-house/contract/feedback/feedback';
import { describeReaders, FEEDBACK_THANKS } from '@open-house/contract/feedback/feedback-words';
import { anonymousLabel } from '@open-house/contract/visits/attendee';
import { ALREADY_CHECKED_IN } from '@open-house/contract/visits/check-in-rules';
import { useNavigation } from 'expo-router';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { useFormState } from 'react-hook-form';
import { HomeHeading } from '@/features/listings/home-heading';
import { AskHostButton } from '@/features/messages/thread-button';
import type { Arrival } from '@/features/visits/use-arrival';
import type { Delivery } from '@/outbox/outbox';
import { useQueuedWrite } from '@/outbox/use-queued-write';
import { Button } from '@/ui/button';
import { Submit } from '@/ui/form/form-screen';
import { useForm, type Form } from '@/ui/form/use-form';
import { Notice } from '@/ui/notice';
import { Screen } from '@/ui/screen';
import { toast } from '@/ui/toast';
import { useScreenRouter } from '@/ui/use-screen-router';
import { OpinionFields } from './opinion-fields';
import { useDraft } from './use-draft';
import { useEarlierFeedback } from './use-earlier-feedback';

export const FEEDBACK_TITLE = 'Your feedback';

const THANKS: Record<Delivery, string> = {
  sent: FEEDBACK_THANKS,
  queued: "Feedback saved. It will be sent when there's a signal.",
};

interface FeedbackFormProps extends Arrival {
  /** The visit that was made a moment ago, when check-in led here. */
  newVisitId?: string;
  /** The visit that was chosen, when the history led here. */
  visitId?: string;
}

/** It is the same by a typed code and from the history. With no signal it may be unknown. */
function visitIdOf({
  doorstep,
  unsent,
  newVisitId,
  visitId,
}: FeedbackFormProps): string | undefined {
  const [unsentId] = unsent.flatMap(({ args }) => ('id' in args ? [args.id] : []));
  return newVisitId ?? visitId ?? unsentId ?? doorstep?.visit?.id;
}

function CheckedInNotice({ doorstep, unsent, newVisitId }: FeedbackFormProps): ReactElement {
  if (doorstep?.visit && doorstep.visit.id !== newVisitId) {
    return (
      <Notice
        tone="warning"
        title={ALREADY_CHECKED_IN.message}
        text="Your first check-in stands. Open it in History to leave feedback with it."
      />
    );
  }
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

/** Leaving asks no question, since nothing is lost, but it must not pass for sending. */
function useUnsentReminder({ control, isSaving }: Form<Opinions>): void {
  const navigation = useNavigation();
  const hasChanges = Object.keys(useFormState({ control }).dirtyFields).length > 0;
  useEffect(
    () =>
      navigation.addListener('beforeRemove', () => {
        if (hasChanges && !isSaving.current) toast.info('Kept as a draft. Send it from History.');
      }),
    [navigation, hasChanges, isSaving],
  );
}

export function FeedbackForm(props: FeedbackFormProps): ReactElement {
  const { door, doorstep, isCurrent, unsent, newVisitId } = props;
  const queue = useQueuedWrite();
  const { goBack, dismissTo } = useScreenRouter();
  // Behind a check-in lies the scanner, which would only read the same code again.
  const leave = newVisitId ? () => dismissTo('/buyer/history') : goBack;
  const unsentOpinions = unsent.flatMap(({ args }) => ('overall' in args ? [args] : [])).at(-1);
  const earlier = useEarlierFeedback(props, visitIdOf(props));
  const form = useForm({
    schema: opinions,
    defaults: unsentOpinions ?? earlier ?? {},
    onSubmit: (values) => send(values),
  });
  // A signal that returns must not move what is being typed to another visit, which may bear a name.
  const [openedFor] = useState(visitIdOf(props));
  const visitId = openedFor ?? visitIdOf(props);
  const draft = useDraft(form, { ...door, visitId });
  useUnsentReminder(form);

  // On a weak signal the form opens before the earlier feedback, which must not be blanked, arrives.
  const fillIn = useEffectEvent((saved: Opinions) => {
    if (!unsentOpinions) form.reset(saved, { keepDirtyValues: true });
  });
  useEffect(() => {
    if (earlier) fillIn(earlier);
  }, [earlier]);

  async function send(values: Opinions): Promise<void> {
    const given = {
      ...opinions.cast(values, { stripUnknown: true }),
      visitId,
      createdAt: new Date().toISOString(),
    };
    const delivery = await queue(
      'eventId' in door
        ? { kind: 'feedback', args: { ...given, eventId: door.eventId } }
        : { kind: 'feedbackByCode', args: { ...given, ...door } },
      `Feedback on ${doorstep?.event.listing.address ?? 'an open house'}`,
    );
    await draft.forget();
    toast.success(THANKS[delivery]);
    leave();
  }

  const readers = describeReaders(doorstep?.visit?.anonymous ?? true);

  return (
    <Screen
      title={FEEDBACK_TITLE}
      actions={newVisitId && <Button kind="quiet" compact label="Later" onPress={leave} />}
      footer={<Submit form={form} label="Send feedback" />}
    >
      {draft.isRestored ? (
        <Notice icon={PencilLine} text="This is your draft. It hasn't been sent yet." />
      ) : (
        newVisitId && <CheckedInNotice {...props} />
      )}
      {earlier && !draft.isRestored && !newVisitId && unsent.length === 0 && (
        <Notice text="Your feedback has been sent. To change it, send it again." />
      )}
      {!isCurrent && !earlier && !newVisitId && unsent.length === 0 && (
        <Notice
          tone="warning"
          text="With no signal we can't show any feedback that you sent before. This replaces it."
        />
      )}
      {doorstep && <HomeHeading home={doorstep.event.listing} />}
      <OpinionFields form={form} readers={readers} />
      {visitId !== undefined && <AskHostButton visitId={visitId} />}
    </Screen>
  );
}
