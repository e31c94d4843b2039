import { formatSpan } from '@open-house/contract/core/time';
import { EVENT_TYPES } from '@open-house/contract/events/event';
import { placeAndTime, type Span } from '@open-house/contract/events/span';
import { sql } from 'kysely';
import { anyOf, idsOf } from '../../db/any-of';
import { emit } from '../../domain-events';
import { announceEach, distinctUsers, type Audience } from '../../live/announce';
import type { Context } from '../../services';
import { verifiedAgentOf } from '../buyers/buyers-agents';
import { emailGuests } from '../guest-emails/email-guests';
import { notifyEach, type Notice } from '../notifications/notify';
import { partOf, whoMay } from '../parties/parties';
import { selectGuardedEvents, watchersOf, type GuardedEvent } from './access';
import { openHousesChanged } from './domain-events';

export interface FollowedEvent extends GuardedEvent {
  /** Those who RSVP'd, and for a private showing their agent too. For fan-out: never show it. */
  guestIds: (string | null)[];
  /** The same of those who RSVP'd by email. */
  guestEmailIds: string[];
}

export function loadFollowed(context: Context, events: { id: string }[]): Promise<FollowedEvent[]> {
  const guestIds = sql<FollowedEvent['guestIds']>`array(
    select unnest(array[
      buyer_id, case when events.type = 'private' then ${verifiedAgentOf('rsvps.buyerId')} end
    ])
    from rsvps where event_id = events.id and not cancelled
    union all select agent_id from showing_requests where event_id = events.id and status = 'confirmed'
  )`;
  const guestEmailIds = sql<string[]>`array(
    select guest_email_id from rsvps
    where event_id = events.id and not cancelled and guest_email_id is not null
  )`;
  return selectGuardedEvents(context)
    .select([guestIds.as('guestIds'), guestEmailIds.as('guestEmailIds')])
    .where('events.id', '=', anyOf(idsOf(events)))
    .execute();
}

const followersOf = (event: FollowedEvent): Audience => [...watchersOf(event), ...event.guestIds];

export async function announceEvents(context: Context, events: FollowedEvent[]): Promise<void> {
  const listingIds = events.flatMap(({ type, listingId }) =>
    type === 'open_house' ? listingId : [],
  );
  if (listingIds.length > 0) await emit(context, openHousesChanged, { listingIds });
  await announceEach(
    context,
    'events',
    events.map((event) => ({
      listingId: event.listingId,
      audience: [...followersOf(event), ...whoMay(event, 'view')],
    })),
  );
}

const NEWS = {
  scheduled: { type: 'event_scheduled', words: 'scheduled' },
  moved: { type: 'event_moved', words: 'has a new time' },
  endedEarly: { type: 'event_moved', words: 'ended early' },
  cancelled: { type: 'event_cancelled', words: 'cancelled' },
  near: { type: 'event_reminder', words: 'coming up' },
} as const;

function noticeOf(event: FollowedEvent, news: keyof typeof NEWS, movedFrom?: Span): Notice {
  const formerly = movedFrom ? `. It was ${formatSpan(movedFrom, event.timeZone)}.` : '';
  const { type, words } = NEWS[news];
  return {
    type,
    title: `${EVENT_TYPES[event.type]} ${words}`,
    body: placeAndTime(event, event) + formerly,
    route: `/events/${event.id}`,
    data: { listingId: event.listingId, eventId: event.id },
  };
}

/** Those who RSVP'd by email hear all of it. */
async function spreadNews(
  context: Context,
  news: { event: FollowedEvent; audience: Audience; notice: Notice }[],
): Promise<void> {
  await notifyEach(
    context,
    news.flatMap(({ audience, notice }) =>
      distinctUsers(audience).map((userId) => ({ userId, ...notice })),
    ),
  );
  for (const { event, notice } of news)
    if (event.guestEmailIds.length > 0)
      await emailGuests(context, sql`id = ${anyOf(event.guestEmailIds)}`, notice);
}

/** A change from outside, such as a withdrawn showing, reaches the agents as news of its cause. */
function whoKnows({ caller }: Context, event: FollowedEvent): Audience {
  // The feed's doing has no other cause to tell of.
  if (!caller && event.type === 'open_house') return [];
  const isFromInside = caller && (caller.id === event.hostId || partOf(event, caller, 'prepare'));
  return isFromInside ? [caller.id] : whoMay(event, 'manage');
}

/** Tells everyone involved who does not know already. */
export async function tellOfChange(
  context: Context,
  changed: { id: string }[],
  change: Exclude<keyof typeof NEWS, 'near'>,
  { movedFrom, alreadyTold = [] }: { movedFrom?: Span; alreadyTold?: Audience } = {},
): Promise<void> {
  const events = await loadFollowed(context, changed);
  const others = (event: FollowedEvent): Audience =>
    followersOf(event).filter((id) => ![...whoKnows(context, event), ...alreadyTold].includes(id));
  await spreadNews(
    context,
    events.map((event) => ({
      event,
      audience: others(event),
      notice: noticeOf(event, change, movedFrom),
    })),
  );
  await announceEvents(context, events);
}

export async function remindGuests(context: Context, events: FollowedEvent[]): Promise<void> {
  await spreadNews(
    context,
    events.map((event) => ({ event, audience: event.guestIds, notice: noticeOf(event, 'near') })),
  );
}
