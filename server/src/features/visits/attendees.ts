// The only way that a host or a seller sees a visit.
import type { Page } from '@open-house/contract/core/reply';
import { millisecondsBetween, MINUTE, type Instant } from '@open-house/contract/core/time';
import { anonymousLabel, type Attendee } from '@open-house/contract/visits/attendee';
import { sql, type Expression, type InferResult, type RawBuilder } from 'kysely';
import type { Database } from '../../db/database';
import { readPage } from '../../db/paging';
import { readInSteps, type Digest } from '../../jobs/steps';
import type { Context } from '../../services';
import { agentContactOf } from '../agents/agent-contact';
import type { EventGrant } from '../events/access';
import { feedbackOf } from '../feedback/feedback-of';
import type { Side } from '../listings/access';
import { ownedVisits } from './owners';
import type { VisitRow } from './tables';

const LATE_AFTER = 2 * MINUTE;
const DELETED_ACCOUNT_LABEL = 'Former user';

/** One event's visits, or a listing's from an instant up to but not including another. */
export type VisitScope =
  | { eventId: string; standInSince?: Instant | null }
  | { listingId: string | Expression<string>; from?: Instant; until?: Instant };

/**
 * A stand-in host sees no anonymous visit from before they took over. One could be their client's,
 * of which they have heard by name, and leaving out only that one would give it away too.
 */
export function eventScopeFor({ event, caller }: EventGrant): VisitScope {
  const isStandIn = ![event.agentId, event.sellerId].includes(caller.id);
  return { eventId: event.id, standInSince: isStandIn ? event.handedOverAt : null };
}

export function isInScope(scope: VisitScope): RawBuilder<boolean> {
  if ('eventId' in scope) {
    const since = scope.standInSince ?? '-infinity';
    return sql`(visits.event_id = ${scope.eventId} and (not visits.anonymous or visits.arrived_at >= ${since}))`;
  }
  const { listingId, from = '-infinity', until = 'infinity' } = scope;
  return sql`(visits.listing_id = ${listingId} and visits.checked_in_at >= ${from} and visits.checked_in_at < ${until})`;
}

function selectVisits(db: Database, scope: VisitScope) {
  return db
    .selectFrom('visits')
    .innerJoin('events', 'events.id', 'visits.eventId')
    .innerJoin('listings', 'listings.id', 'visits.listingId')
    .leftJoin('users as buyer', 'buyer.id', 'visits.buyerId')
    .selectAll('visits')
    .select([
      'buyer.displayName as buyerName',
      agentContactOf('visits.buyerAgentId').as('buyerAgent'),
      sql<boolean | null>`visits.buyer_agent_id in (events.host_id, listings.agent_id)`.as(
        'isHostsClient',
      ),
      feedbackOf('visits.id').as('feedback'),
    ])
    .where(isInScope(scope));
}

type VisitToShow = InferResult<ReturnType<typeof selectVisits>>[number];

function toAttendee(visit: VisitToShow, side: Side): Attendee {
  return {
    id: visit.id,
    eventId: visit.eventId,
    label: visit.anonCode
      ? anonymousLabel(visit.anonCode)
      : (visit.guestName ?? visit.buyerName ?? DELETED_ACCOUNT_LABEL),
    anonymous: visit.anonymous,
    anonCode: visit.anonCode,
    profileSnapshot: visit.profileSnapshot,
    represented: visit.represented,
    // "Your own client" would all but name an anonymous buyer to an agent with few clients.
    buyerAgent: visit.anonymous && visit.isHostsClient ? null : visit.buyerAgent,
    phone: side === 'agent' ? visit.phone : null,
    textConsent: side === 'agent' && visit.consentWording !== null,
    guest: visit.guest,
    checkedInAt: visit.checkedInAt,
    arrivedAt: visit.arrivedAt,
    arrivedLate: millisecondsBetween(visit.checkedInAt, visit.arrivedAt) > LATE_AFTER,
    feedback: visit.feedback,
  };
}

export async function pageOfAttendees(
  { db }: Context,
  scope: VisitScope,
  side: Side,
  cursor?: string | null,
): Promise<Page<Attendee> & { total: number }> {
  const page = await readPage(selectVisits(db, scope), {
    by: 'visits.checkedInAt',
    id: 'visits.id',
    direction: 'desc',
    cursor,
    size: 50,
  });
  const { total } = await db
    .selectFrom('visits')
    .select(sql<number>`count(*)`.as('total'))
    .where(isInScope(scope))
    .executeTakeFirstOrThrow();
  return { ...page, total, items: page.items.map((visit) => toAttendee(visit, side)) };
}

/** In order of arrival at the door, for a report or an export. */
export function attendeesInSteps<Item>(
  request: Context,
  scope: VisitScope,
  side: Side,
  digest: Digest<Attendee, Item>,
): Promise<Item[]> {
  const visits = selectVisits(request.db, scope).orderBy('visits.checkedInAt').orderBy('visits.id');
  const show = (visit: VisitToShow): Attendee => toAttendee(visit, side);
  return readInSteps(request, visits, (some, context) => digest(some.map(show), context));
}

export interface VisitorNumber extends Pick<
  VisitRow,
  'id' | 'eventId' | 'listingId' | 'consentWording' | 'checkedInAt'
> {
  name: string;
  phone: string;
  hasAccount: boolean;
  hasAgentNow: boolean;
  address: string;
  start: Instant;
  end: Instant;
  agentId: string | null;
}

/** Named visits with a phone number, to select from. Each is only for its listing's `agentId`. */
export const visitorNumbers: RawBuilder<VisitorNumber> = sql`(
  select visits.id, visits.event_id, visits.listing_id, visits.consent_wording, visits.checked_in_at,
    visits.anonymous, visits.arrived_at, visits.phone,
    coalesce(visits.guest_name, buyer.display_name) as name,
    exists (select from ${ownedVisits} owned where owned.id = visits.id) as has_account,
    exists (
      select from ${ownedVisits} owned join buyer_profiles profile on user_id = owner_id
      where owned.id = visits.id and num_nonnulls(profile.agent_id, profile.outside_agent_name) > 0
    ) as has_agent_now,
    listings.address, events.start, events."end", listings.agent_id
  from visits
  join events on events.id = visits.event_id
  join listings on listings.id = visits.listing_id
  left join users buyer on buyer.id = visits.buyer_id
  where visits.phone is not null and not visits.anonymous
)`;
