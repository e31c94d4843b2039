import { links } from '@open-house/contract/core/links';
import { mapPage, type Page } from '@open-house/contract/core/reply';
import { later, type Instant } from '@open-house/contract/core/time';
import { EVENT_GRACE, eventStatusAt, isOpen, type Event } from '@open-house/contract/events/event';
import { sql, type InferResult, type RawBuilder } from 'kysely';
import { isVerifiedAgent } from '../../access/roles';
import type { Caller } from '../../access/sessions';
import { readPage } from '../../db/paging';
import type { Context } from '../../services';
import { listingBriefOf } from '../listings/brief';
import { isForDisplay, withheldIf } from '../listings/withheld';
import { actingPartOf, partiesOf, partOf } from '../parties/parties';
import { isVisibleTo } from './access';

/** True of a row named `events` that is scheduled or live. */
export function isComing(now: Instant): RawBuilder<boolean> {
  return sql`(events.cancelled_at is null and events."end" > ${later(now, -EVENT_GRACE)})`;
}

/** True of a row named `events` that this person has RSVP'd to. */
export function hasRsvpFrom(userId: string | null): RawBuilder<boolean> {
  return sql`exists (select from rsvps where event_id = events.id and buyer_id = ${userId} and not cancelled)`;
}

function selectEvents({ db }: Context, viewer: Caller | null) {
  return db
    .selectFrom('events')
    .innerJoin('listings', 'listings.id', 'events.listingId')
    .leftJoin('users as host', (host) =>
      host.on(sql<boolean>`host.id = coalesce(events.host_id, events.former_host_id)`),
    )
    .leftJoin('showingRequests as request', 'request.eventId', 'events.id')
    .selectAll('events')
    .select([
      partiesOf('listings.id').as('parties'),
      sql<
        Event['listedBy']
      >`coalesce(listed_by, case when listings.agent_id is null then feed_credit end)`.as(
        'listedBy',
      ),
      'listings.hiddenFor',
      'host.displayName as hostName',
      'request.id as requestId',
      sql<(string | null)[]>`array[request.buyer_id, request.agent_id]`.as('requesterIds'),
      listingBriefOf('events.listingId').as('listing'),
      hasRsvpFrom(viewer?.id ?? null).as('hasRsvp'),
      sql<number>`(select count(*) from rsvps where event_id = events.id and not cancelled)`.as(
        'rsvpCount',
      ),
    ]);
}

type SelectedEvent = InferResult<ReturnType<typeof selectEvents>>[number];

function viewerPartOf(viewer: Caller | null, row: SelectedEvent): Event['viewerPart'] {
  if (partOf(row, viewer, 'sell')) return 'seller';
  if (actingPartOf(row, viewer, 'manage')) return 'agent';
  if (isVerifiedAgent(viewer) && viewer?.id === row.hostId) return 'host';
  return actingPartOf(row, viewer, 'view') ? 'team' : 'guest';
}

/** The one place that decides who gets an event's QR token and short code. */
function toEvent({ now, publicUrl }: Context, row: SelectedEvent, viewer: Caller | null): Event {
  const { qrToken, checkInCode, requestId, requesterIds, ...event } = row;
  const viewerPart = viewerPartOf(viewer, row);
  const keepsDoor = viewerPart === 'agent' || viewerPart === 'host';
  const mayChange = actingPartOf(row, viewer, 'prepare') !== null;
  const status = eventStatusAt(event, now);
  const isWithheld = !isForDisplay(row) && viewerPart === 'guest' && !isOpen({ status });
  return {
    ...event,
    status,
    listing: withheldIf(isWithheld, event.listing),
    hostName: event.hostAttends ? event.hostName : null,
    viewerPart,
    mayChange,
    keepsLeads: actingPartOf(row, viewer, 'host') !== null,
    requestId: mayChange || (viewer && requesterIds.includes(viewer.id)) ? requestId : null,
    ...(keepsDoor && {
      qrToken,
      checkInCode,
      checkInUrl: publicUrl + links.door(event.id, qrToken),
    }),
  };
}

export async function readEvent(
  context: Context,
  eventId: string,
  viewer: Caller | null,
): Promise<Event> {
  const row = await selectEvents(context, viewer)
    .where('events.id', '=', eventId)
    .executeTakeFirstOrThrow();
  return toEvent(context, row, viewer);
}

interface EventQuery {
  /** A condition on rows named `events` and `listings`. */
  where: RawBuilder<unknown>;
  cursor?: string | null;
  direction?: 'asc' | 'desc';
  size?: number;
}

/** Those of the events that the viewer may see, by their start. */
export async function pageOfEvents(
  context: Context,
  viewer: Caller | null,
  { where, cursor, direction = 'asc', size }: EventQuery,
): Promise<Page<Event>> {
  const page = await readPage(
    selectEvents(context, viewer).where(sql<boolean>`(${where}) and ${isVisibleTo(viewer)}`),
    { by: 'events.start', id: 'events.id', direction, cursor, size },
  );
  return mapPage(page, (row) => toEvent(context, row, viewer));
}

/** A listing's next events, live ones included. */
export async function comingEventsOf(
  context: Context,
  listingId: string,
  viewer: Caller | null,
): Promise<Event[]> {
  const where = sql`events.listing_id = ${listingId} and ${isComing(context.now)}`;
  return (await pageOfEvents(context, viewer, { where })).items;
}
