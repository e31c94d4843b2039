import { links } from '@open-house/contract/core/links';
import { eventStatusAt, type Event } from '@open-house/contract/events/event';
import { sql } from 'kysely';
import { isVerifiedAgent } from '../../access/roles';
import type { Caller } from '../../access/sessions';
import type { Context } from '../../services';
import { listingBriefOf } from '../listings/brief';

/** The one place that decides who gets an event's QR token and short code. */
export async function readEvent(
  { db, now, publicUrl }: Context,
  eventId: string,
  viewer: Caller | null,
): Promise<Event> {
  const { qrToken, checkInCode, hostId, agentId, ...event } = await db
    .selectFrom('events')
    .innerJoin('listings', 'listings.id', 'events.listingId')
    .leftJoin('users as host', 'host.id', 'events.hostId')
    .selectAll('events')
    .select([
      'listings.agentId',
      'host.displayName as hostName',
      listingBriefOf('events.listingId').as('listing'),
      sql<number>`(select count(*) from rsvps where event_id = events.id and not cancelled)`.as(
        'rsvpCount',
      ),
    ])
    .where('events.id', '=', eventId)
    .executeTakeFirstOrThrow();
  const isHost =
    viewer !== null && isVerifiedAgent(viewer) && [hostId, agentId].includes(viewer.id);
  return {
    ...event,
    status: eventStatusAt(event, now),
    ...(isHost && { qrToken, checkInCode, checkInUrl: publicUrl + links.door(event.id, qrToken) }),
  };
}
