import { NOT_FOUND, refuse } from '@open-house/contract/core/errors';
import type { ListedBy, ListingStatus } from '@open-house/contract/listings/listing';
import type { Part, Right } from '@open-house/contract/parties/parts';
import { sql, type RawBuilder, type SelectQueryBuilder } from 'kysely';
import { isVerifiedAgent, signedIn, type SignedIn } from '../../access/roles';
import { param, type AccessRequest } from '../../access/rule';
import type { Caller } from '../../access/sessions';
import type { Tables } from '../../db/database';
import { lookUp } from '../../db/look-up';
import type { Audience } from '../../live/announce';
import type { Context } from '../../services';
import {
  partiesOf,
  partOf,
  requireRight,
  takesPart,
  whoMay,
  type WithParties,
} from '../parties/parties';
import type { EventRow } from './tables';

/** An event with the facts of its listing that rules turn on. */
export interface GuardedEvent extends EventRow, WithParties {
  /** The listing's lead agent. */
  agentId: string | null;
  listingStatus: ListingStatus;
  isListingPublic: boolean;
  listedBy: ListedBy | null;
  address: string;
  state: string;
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
      partiesOf('listings.id').as('parties'),
      'listings.status as listingStatus',
      'isPublic as isListingPublic',
      'listedBy',
      'address',
      'state',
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

/** Those who see the event's visitors now. */
export function watchersOf(event: GuardedEvent): Audience {
  return [event.hostId, ...whoMay(event, 'follow')];
}

/**
 * True of rows named `events` and `listings` that the viewer may see. Private showings, and any
 * event of an unpublished home, are seen only by those involved.
 */
export function isVisibleTo(viewer: Caller | null): RawBuilder<boolean> {
  const isPublic = sql<boolean>`(events.type = 'open_house' and listings.is_public)`;
  if (!viewer) return isPublic;
  return sql`(${isPublic}
    or events.host_id = ${viewer.id} or ${takesPart(viewer.id, 'listings.id')}
    or exists (select from showing_requests where event_id = events.id and agent_id = ${viewer.id})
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
  if (event.type === 'open_house' && event.isListingPublic) return true;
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

/** Lets in those who have the right on the event's listing and, if asked, the event's host. */
function eventRight(
  right: Right,
  { orHost = false } = {},
): (request: AccessRequest) => Promise<EventGrant & { part: Part | 'host' }> {
  return async (request) => {
    const { caller } = signedIn(request);
    const event = await loadEvent(request, param(request, 'eventId'));
    const isHost = orHost && event.hostId === caller.id && isVerifiedAgent(caller);
    const part = isHost
      ? (partOf(event, caller, right) ?? 'host')
      : requireRight(request, event, right);
    return { caller, event, part };
  };
}

export const eventPreparer = eventRight('prepare');
export const eventAgent = eventRight('manage');
export const eventHost = eventRight('manage', { orHost: true });
export const eventSide = eventRight('follow', { orHost: true });
