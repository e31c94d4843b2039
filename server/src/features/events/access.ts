import { NOT_ALLOWED, NOT_FOUND, refuse } from '@open-house/contract/core/errors';
import type { ListingStatus } from '@open-house/contract/listings/listing';
import { signedIn, verifiedAgent, type SignedIn } from '../../access/roles';
import { param, type AccessRequest } from '../../access/rule';
import type { Caller } from '../../access/sessions';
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

export function findEvent(
  { db }: Context,
  by: 'id' | 'checkInCode',
  value: string,
): Promise<GuardedEvent | undefined> {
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
    ])
    .where(`events.${by}`, '=', value)
    .executeTakeFirst();
}

export async function loadEvent(context: Context, eventId: string): Promise<GuardedEvent> {
  return (await findEvent(context, 'id', eventId)) ?? refuse(NOT_FOUND);
}

/** Those who watch an event from the selling side. */
export function sellingSide({ hostId, agentId, sellerId }: GuardedEvent): (string | null)[] {
  return [hostId, agentId, sellerId];
}

/** Private showings, and any event of a draft, are seen only by those involved. */
export async function maySeeEvent(
  { db }: Context,
  event: GuardedEvent,
  caller: Caller | null,
): Promise<boolean> {
  if (event.type === 'open_house' && event.listingStatus !== 'draft') return true;
  if (!caller) return false;
  if (sellingSide(event).includes(caller.id)) return true;
  const invited = await db
    .selectFrom('rsvps')
    .leftJoin('buyerProfiles', 'buyerProfiles.userId', 'rsvps.buyerId')
    .select('rsvps.id')
    .where('eventId', '=', event.id)
    .where((eb) => eb.or([eb('buyerId', '=', caller.id), eb('agentId', '=', caller.id)]))
    .executeTakeFirst();
  return invited !== undefined;
}

export async function eventViewer(
  request: AccessRequest,
): Promise<{ caller: Caller | null; event: GuardedEvent }> {
  const { caller } = request;
  const event = await loadEvent(request, param(request, 'eventId'));
  return (await maySeeEvent(request, event, caller)) ? { caller, event } : refuse(NOT_FOUND);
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
