import { dotted } from '@open-house/contract/core/words';
import { EVENT_TYPES } from '@open-house/contract/events/event';
import { showingSpan } from '@open-house/contract/showing-rules/slots';
import { SHOWING_KINDS } from '@open-house/contract/showings/showing-request';
import { sql, type RawBuilder } from 'kysely';
import type { Named } from '../../access/users';
import { nestedRow } from '../../db/nested';
import { isComing } from '../events/read-events';
import { overlapping } from '../events/schedule';
import { listingBriefOf } from '../listings/brief';
import { isWithheldFrom, withheldIf } from '../listings/withheld';
import { listingsWhere } from '../parties/parties';
import { isRequestOf } from '../showings/own-requests';
import { findRequests, type GuardedRequest } from '../showings/read-requests';
import { calendarSource, MOST_FROM_A_SOURCE } from './sources';

const isAskedBy = (userId: string): RawBuilder<boolean> =>
  sql`(request.buyer_id = ${userId} or ${isRequestOf(userId)})`;

const attends = (
  { id }: { id: string },
  request: Pick<GuardedRequest, 'buyerId' | 'agentId'>,
): boolean => id === request.buyerId || id === request.agentId;

const HOST = nestedRow<Named | null>(
  sql`select id, display_name from users where id = events.host_id and events.host_attends`,
);

/** Only the buying side's own entry names a buyer, and only a home's own people see who visits. */
export const eventEntries = calendarSource(async ({ db, now }, { reader, teamId, span }) => {
  const followed = listingsWhere(reader.id, 'follow');
  const isThen = overlapping(span);
  const eventIds = teamId
    ? sql`select events.id from listings join events on listing_id = listings.id
        where team_id = ${teamId} and ${isThen}`
    : sql`select id from events where listing_id = ${followed} and ${isThen}
        union all select id from events where host_id = ${reader.id} and ${isThen}
        union all select event_id from rsvps where buyer_id = ${reader.id} and not cancelled
        union all select event_id from showing_requests request where ${isAskedBy(reader.id)}`;
  const isOwn = teamId === null;
  const events = await db
    .selectFrom('events')
    .leftJoin('showingRequests as request', 'request.eventId', 'events.id')
    .leftJoin('users as buyer', 'buyer.id', 'request.buyerId')
    .leftJoin('users as agent', 'agent.id', 'request.agentId')
    .select([
      'events.id',
      'type',
      'start',
      'end',
      'kind',
      'request.id as requestId',
      'buyerId',
      'request.agentId',
    ])
    .select([
      HOST.as('host'),
      listingBriefOf('events.listingId').as('home'),
      isWithheldFrom(reader.id, 'events.listingId').as('isWithheld'),
      isComing(now).as('isComing'),
      sql<boolean>`${isOwn} and ${isAskedBy(reader.id)} is true`.as('isBuying'),
      sql<boolean>`${isOwn} and events.listing_id = ${followed}`.as('isFollowing'),
      sql<string | null>`coalesce(buyer.display_name, client_name)`.as('buyerName'),
      sql<string | null>`coalesce(agent.display_name, outside_agent ->> 'name')`.as('agentName'),
    ])
    .where(sql<boolean>`events.id = any(array(${eventIds}))`)
    .where(isThen)
    .where('cancelledAt', 'is', null)
    .orderBy('start')
    .limit(MOST_FROM_A_SOURCE)
    .execute();

  return events.map(({ id, type, start, end, home, host, isBuying, ...request }) => {
    const isForClient = isBuying && request.buyerId !== reader.id;
    const seesAgent = isBuying || request.isFollowing;
    const company = isForClient ? request.buyerName : seesAgent && request.agentName;
    const isOpenHouse = type === 'open_house';
    return {
      id,
      kind: isOpenHouse ? 'open_house' : 'showing',
      title: isOpenHouse ? EVENT_TYPES[type] : SHOWING_KINDS[request.kind ?? 'showing'],
      detail: dotted(
        company && `With ${company}`,
        host && host.id !== reader.id && `Hosted by ${host.displayName}`,
      ),
      when: { start, end },
      home: withheldIf(request.isWithheld && !request.isComing, home),
      host,
      isAttending: isBuying && attends(reader, request),
      route: isBuying ? `/showing-requests/${request.requestId}` : `/events/${id}`,
    };
  });
});

/** The reader's own requests that still wait, each at the time suggested or their first choice. */
export const requestEntries = calendarSource(async (context, { reader, teamId }) => {
  if (teamId) return [];
  const waiting = await findRequests(
    context,
    sql`${isAskedBy(reader.id)} and request.status = 'requested'
      and expires_at > ${context.now}`,
  );
  return waiting.flatMap(
    ({ id, slots, minutes, suggestion, listing, buyerId, agentId, buyerName }) =>
      slots.slice(0, 1).map((slot) => ({
        id,
        kind: 'showing' as const,
        title: 'Showing requested',
        detail: buyerName && buyerId !== reader.id ? `With ${buyerName}` : null,
        when: suggestion ?? showingSpan(slot, minutes),
        home: listing,
        route: `/showing-requests/${id}`,
        isTentative: true,
        isAttending: attends(reader, { buyerId, agentId }),
      })),
  );
});
