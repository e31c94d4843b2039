import { refuse } from '@open-house/contract/core/errors';
import { CHOOSE_ONE, id } from '@open-house/contract/core/fields';
import { formatSpan } from '@open-house/contract/core/time';
import type { Event } from '@open-house/contract/events/event';
import { EVENT_ENDED } from '@open-house/contract/events/event-rules';
import { mailbox } from '@open-house/contract/guest-emails/mailbox';
import { EVENT_FULL, rsvpRefusal } from '@open-house/contract/rsvps/rsvp-rules';
import type { VNode } from 'preact';
import { validate } from '../../http/read-request';
import type { PageContext } from '../../pages/define-pages';
import { ChoiceField, Form, TextField, useSentForm, type FormValues } from '../../pages/form';
import { LinkButton, Notice } from '../../pages/parts';
import { canSend } from '../../senders/send-message';
import { askToRsvp } from '../rsvps/guest-rsvps';

const rsvpInput = mailbox.shape({ eventId: id.required(CHOOSE_ONE) });
const NO_LONGER_ON = { ...EVENT_ENDED, message: 'That open house has ended or was cancelled.' };

export async function takeRsvp(
  context: PageContext,
  events: Event[],
  form: FormValues,
): Promise<string> {
  const { eventId, email } = validate(rsvpInput, form);
  await askToRsvp(
    context,
    events.find((event) => event.id === eventId) ?? refuse(NO_LONGER_ON),
    email,
  );
  return '?sent#rsvp';
}

export function RsvpForm({
  context,
  events,
}: {
  context: PageContext;
  events: Event[];
}): VNode | null {
  const { now, query } = context;
  const { refusal } = useSentForm('rsvp');
  const coming = events.filter(
    ({ type, status }) => type === 'open_house' && status === 'scheduled',
  );
  const withRoom = coming.filter((event) => !rsvpRefusal(event, now));
  const [first] = withRoom;
  if (!first) {
    const reason = refusal ?? (coming.length > 0 ? EVENT_FULL : null);
    return reason && <Notice tone="warning">{reason.message}</Notice>;
  }
  const inApp = withRoom.length > 1 ? `/listings/${first.listingId}` : `/events/${first.id}`;
  if (!canSend(context, 'email')) return <LinkButton href={inApp} label="RSVP" />;
  if ('sent' in query && !refusal) {
    return (
      <section id="rsvp" class="card">
        <h2>Check your email</h2>
        <p>Your place is held once you confirm from there.</p>
        <LinkButton kind="secondary" href="?#rsvp" label="RSVP again" />
      </section>
    );
  }
  const days = withRoom.map((event): [string, string] => [
    event.id,
    formatSpan(event, event.listing.timeZone),
  ]);
  return (
    <section id="rsvp" class="card">
      <h2>Save your place</h2>
      <Form
        name="rsvp"
        submitLabel="RSVP"
        defaults={{ eventId: days.length === 1 ? first.id : undefined }}
      >
        {events.length > 1 ? (
          <ChoiceField required name="eventId" label="Which day?" options={days} />
        ) : (
          <input type="hidden" name="eventId" value={first.id} />
        )}
        <TextField
          name="email"
          kind="email"
          label="Email"
          hint="The host and seller see only how many are coming."
        />
      </Form>
      <p class="small muted">
        Have an account? <a href={inApp}>RSVP with it</a>
      </p>
    </section>
  );
}
