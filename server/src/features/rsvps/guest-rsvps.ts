// An RSVP by email alone. Nothing is held, counted or announced until the address is confirmed.
import { refuse } from '@open-house/contract/core/errors';
import type { Event } from '@open-house/contract/events/event';
import { closedRefusal } from '@open-house/contract/events/event-rules';
import { rsvpRefusal } from '@open-house/contract/rsvps/rsvp-rules';
import { lockRow } from '../../db/locks';
import { atomically, type Context } from '../../services';
import { loadEvent } from '../events/access';
import { readEvent } from '../events/read-events';
import { confirmEmail } from '../guest-emails/guest-emails';
import { leaveEmail } from '../guest-emails/leave-email';
import type { GuestEmail } from '../guest-emails/tables';
import { announceRsvp } from './announce-rsvp';

export async function askToRsvp(
  context: Context & { ip: string },
  event: Event,
  address: string,
): Promise<void> {
  const problem = rsvpRefusal(event, context.now);
  if (problem) refuse(problem);
  await leaveEmail(context, {
    address,
    subjectId: event.id,
    listingId: event.listingId,
    visitId: null,
  });
}

export async function isGuestGoing({ db }: Context, { id }: GuestEmail): Promise<boolean> {
  const rsvp = await db
    .selectFrom('rsvps')
    .select('cancelled')
    .where('guestEmailId', '=', id)
    .executeTakeFirst();
  return rsvp?.cancelled === false;
}

export function answerAsGuest(
  request: Context,
  email: GuestEmail,
  isGoing: boolean,
): Promise<void> {
  const eventId = email.subjectId;
  return atomically(request, async (context) => {
    const { db, now } = context;
    await lockRow(context, 'events', eventId);
    if ((await isGuestGoing(context, email)) === isGoing) return;
    const event = await readEvent(context, eventId, null);
    const problem = isGoing ? rsvpRefusal(event, now) : closedRefusal(event, now);
    if (problem) refuse(problem);
    await confirmEmail(context, email);
    await db
      .insertInto('rsvps')
      .values({ eventId, guestEmailId: email.id, createdAt: now })
      .onConflict((conflict) =>
        conflict.column('guestEmailId').doUpdateSet({ cancelled: !isGoing, changedAt: now }),
      )
      .execute();
    await announceRsvp(context, await loadEvent(context, eventId), { places: event, isGoing });
  });
}
