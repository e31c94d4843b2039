import { formatSpan } from '@open-house/contract/core/time';
import { EVENT_TYPES } from '@open-house/contract/events/event';
import { sql } from 'kysely';
import { announce } from '../../live/announce';
import type { Context } from '../../services';
import { notify, type Notice } from '../notifications/notify';
import { selectGuardedEvents, sellingSide, type GuardedEvent } from './access';

export interface FollowedEvent extends GuardedEvent {
  /** Those who RSVP'd, and for a private showing their agent too. For fan-out: never show it. */
  guestIds: (string | null)[];
}

export function loadFollowed(context: Context, events: { id: string }[]): Promise<FollowedEvent[]> {
  const guestIds = sql<FollowedEvent['guestIds']>`array(
    select unnest(array[buyer_id, case when events.type = 'private' then profile.agent_id end])
    from rsvps left join buyer_profiles profile on profile.user_id = buyer_id
    where event_id = events.id and not cancelled
  )`;
  return selectGuardedEvents(context)
    .select(guestIds.as('guestIds'))
    .where('events.id', '=', sql<string>`any(${events.map(({ id }) => id)})`)
    .execute();
}

export function announceEvents(context: Context, events: FollowedEvent[]): Promise<void> {
  const followers = events.flatMap((event) => [...sellingSide(event), ...event.guestIds]);
  return announce(context, 'events', followers);
}

const HEADLINES = {
  event_scheduled: 'scheduled',
  event_moved: 'moved',
  event_cancelled: 'cancelled',
  event_reminder: 'coming up',
};

function noticeOf(event: FollowedEvent, type: keyof typeof HEADLINES): Notice {
  const when = formatSpan(event, event.timeZone);
  return {
    type,
    title: `${EVENT_TYPES[event.type]} ${HEADLINES[type]}`,
    body: `${event.address}, ${type === 'event_moved' ? `now ${when}` : when}`,
    route: `/events/${event.id}`,
    data: { listingId: event.listingId, eventId: event.id },
  };
}

/** Tells everyone involved but the listing's agent, who made the change or hears of its cause. */
export async function reportChange(
  context: Context,
  changed: { id: string }[],
  type: 'event_scheduled' | 'event_moved' | 'event_cancelled',
): Promise<void> {
  const events = await loadFollowed(context, changed);
  for (const event of events) {
    const audience = [...sellingSide(event), ...event.guestIds].filter(
      (id) => id !== event.agentId,
    );
    await notify(context, audience, noticeOf(event, type));
  }
  await announceEvents(context, events);
}

export async function remindGuests(context: Context, events: FollowedEvent[]): Promise<void> {
  for (const event of events)
    await notify(context, event.guestIds, noticeOf(event, 'event_reminder'));
}
