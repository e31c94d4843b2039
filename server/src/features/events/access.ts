import { NOT_ALLOWED, NOT_FOUND, refuse } from '@open-house/contract/core/errors';
import type { ListingStatus } from '@open-house/contract/listings/listing';
import { sql, type RawBuilder, type SelectQueryBuilder } from 'kysely';
import { signedIn, verifiedAgent, type SignedIn } from '../../access/roles';
import { param, type AccessRequest } from '../../access/rule';
import type { Caller } from '../../access/sessions';
import type { Tables } from '../../db/database';
import { lookUp } from '../../db/look-up';
import type { Context } from '../../services';
import { sideOf, type Side } from '../listings/access';
import type { EventRow } from './tables';

/** An event with the facts of its listing that rules turn on. */
export interface GuardedEvent extends EventRow {
  agentId: string | null;
  sellerId: string | null;
  listingStatus: ListingStatus;
  address: string;
  timeZone: string;
  lat: number | null;
  lng: number | null;
}

export interface EventGrant extends SignedIn {
  event: GuardedEvent;
}

export function selectGuardedEvents({
  db,
}: Pick<Context, 'db'>): SelectQueryBuilder<Tables, 'events' | 'listings', GuardedEvent> {
  return db
    .selectFrom('events')
    .innerJoin('listings', 'listings.id', 'events.listingId')
    .selectAll('events')
    .select([
      'agentId',
      'sellerId',
      'listings.status as listingStatus',
      'address',
      'timeZone',
      'lat',
      'lng',
    ]);
}

export function findEventByCode(
  context: Context,
  checkInCode: string,
): Promise<GuardedEvent | undefined> {
  return selectGuardedEvents(context).where('checkInCode', '=', checkInCode).executeTakeFirst();
}

export const findEvent = lookUp((wanted, db) =>
  selectGuardedEvents({ db }).where('events.id', '=', wanted),
);

export async function loadEvent(context: Context, eventId: string): Promise<GuardedEvent> {
  return (await findEvent(context, eventId)) ?? refuse(NOT_FOUND);
}

/** Those who watch an event from the selling side. */
export function sellingSide({ hostId, agentId, sellerId }: GuardedEvent): (string | null)[] {
  return [hostId, agentId, sellerId];
}

/**
 * True of rows named `events` and `listings` that the viewer may see. Private showings, and any
 * event of a draft, are seen only by those involved.
 */
export function isVisibleTo(viewer: Caller | null): RawBuilder<boolean> {
  const isPublic = sql<boolean>`(events.type = 'open_house' and listings.status <> 'draft')`;
  if (!viewer) return isPublic;
  return sql`(${isPublic}
    or ${viewer.id} in (events.host_id, listings.agent_id, listings.seller_id)
    or exists (
      select from rsvps left join buyer_profiles on user_id = rsvps.buyer_id
      where rsvps.event_id = events.id and ${viewer.id} in (rsvps.buyer_id, buyer_profiles.agent_id)
    ))`;
}

export async function maySeeEvent(
  context: Context,
  event: GuardedEvent,
  caller: Caller | null,
): Promise<boolean> {
  // Nearly every event is public, and needs no second query.
  if (event.type === 'open_house' && event.listingStatus !== 'draft') return true;
  const visible = await selectGuardedEvents(context)
    .where('events.id', '=', event.id)
    .where(isVisibleTo(caller))
    .executeTakeFirst();
  return visible !== undefined;
}

export async function eventViewer(
  request: AccessRequest,
): Promise<{ caller: Caller | null; event: GuardedEvent }> {
  const { caller } = request;
  const event = await loadEvent(request, param(request, 'eventId'));
  return (await maySeeEvent(request, event, caller)) ? { caller, event } : refuse(NOT_FOUND);
}

/** The agent of the event's listing, whoever hosts it. */
export async function eventAgent(request: AccessRequest): Promise<EventGrant> {
  const { caller, event } = await eventHost(request);
  return event.agentId === caller.id ? { caller, event } : refuse(NOT_ALLOWED);
}

/** The agent at the door, or the listing's agent who handed the event to them. */
export async function eventHost(request: AccessRequest): Promise<EventGrant> {
  const { caller } = verifiedAgent(request);
  const event = await loadEvent(request, param(request, 'eventId'));
  return [event.hostId, event.agentId].includes(caller.id)
    ? { caller, event }
    : refuse(NOT_ALLOWED);
}

/** The event's host, the listing's agent or its seller. */
export async function eventSide(request: AccessRequest): Promise<EventGrant & { side: Side }> {
  const { caller } = signedIn(request);
  const event = await loadEvent(request, param(request, 'eventId'));
  return { caller, event, side: sideOf(request, event.sellerId, [event.hostId, event.agentId]) };
}
