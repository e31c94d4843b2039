// The only way that a host or a seller sees a visit.
import type { Page } from '@open-house/contract/core/reply';
import { millisecondsBetween, MINUTE, type Instant } from '@open-house/contract/core/time';
import type { Part } from '@open-house/contract/parties/parts';
import { anonymousLabel, type Attendee } from '@open-house/contract/visits/attendee';
import { sql, type Expression, type InferResult, type RawBuilder } from 'kysely';
import type { SignedIn } from '../../access/roles';
import type { Database } from '../../db/database';
import { readPage } from '../../db/paging';
import { readInBatches, type MapBatch } from '../../db/read-in-batches';
import type { Context } from '../../services';
import { agentContactOf } from '../agents/agent-contact';
import { isOnSellingSide, onSellingSideSince } from '../parties/selling-side';
import { moderatedFeedbackOf } from './feedback-of';
import { ownedVisits } from './owners';
import type { VisitRow } from './tables';

const LATE_AFTER = 2 * MINUTE;
export const DELETED_ACCOUNT_LABEL = 'Former user';

/** One event's visits, or a listing's from an instant up to but not including another. */
export type VisitScope =
  { eventId: string } | { listingId: string | Expression<string>; from?: Instant; until?: Instant };

export function isInScope(scope: VisitScope): RawBuilder<boolean> {
  if ('eventId' in scope) return sql`visits.event_id = ${scope.eventId}`;
  const { listingId, from = '-infinity', until = 'infinity' } = scope;
  return sql`(visits.listing_id = ${listingId} and visits.checked_in_at >= ${from} and visits.checked_in_at < ${until})`;
}

/** Whose eyes a reply is for. */
export interface Viewer {
  /** An agent, who may have joined late. Null for the sellers, who see every visit. */
  agentId: string | null;
  seesContact: boolean;
}

export const SELLERS: Viewer = { agentId: null, seesContact: false };

export function viewerOf({ caller, part }: SignedIn & { part: Part | 'host' }): Viewer {
  return part === 'seller' ? SELLERS : { agentId: caller.id, seesContact: true };
}

/**
 * An agent sees no anonymous visit from before they joined the selling side. One could be their
 * client's, of which they have heard by name, and leaving out only that one would give it away too.
 */
export function isShownTo(
  { agentId }: Pick<Viewer, 'agentId'>,
  scope: VisitScope,
): RawBuilder<boolean> {
  if (!agentId) return sql`true`;
  const since =
    'eventId' in scope
      ? sql`(
          select least(
            ${onSellingSideSince(agentId, sql.ref('own.listingId'))},
            case when own.host_id = ${agentId} then own.handed_over_at end
          ) from events own where own.id = ${scope.eventId}
        )`
      : onSellingSideSince(agentId, scope.listingId);
  return sql`(not visits.anonymous or visits.arrived_at >= ${since})`;
}

function selectVisits(db: Database, scope: VisitScope, viewer: Viewer) {
  return db
    .selectFrom('visits')
    .leftJoin('users as buyer', 'buyer.id', 'visits.buyerId')
    .selectAll('visits')
    .select([
      'buyer.displayName as buyerName',
      agentContactOf('visits.buyerAgentId').as('buyerAgent'),
      sql<boolean>`visits.anonymous and visits.buyer_agent_id is not null
        and ${isOnSellingSide(sql.ref('visits.buyerAgentId'), sql.ref('visits.listingId'))}`.as(
        'hidesAgent',
      ),
      moderatedFeedbackOf('visits.id').as('feedback'),
    ])
    .where(isInScope(scope))
    .where(isShownTo(viewer, scope));
}

type VisitToShow = InferResult<ReturnType<typeof selectVisits>>[number];

function toAttendee(visit: VisitToShow, viewer: Viewer): Attendee {
  return {
    id: visit.id,
    eventId: visit.eventId,
    label: visit.anonCode
      ? anonymousLabel(visit.anonCode)
      : (visit.guestName ?? visit.buyerName ?? DELETED_ACCOUNT_LABEL),
    anonymous: visit.anonymous,
    anonCode: visit.anonCode,
    profileSnapshot: visit.profileSnapshot,
    kind: visit.kind,
    partySize: visit.partySize,
    represented: visit.represented,
    // "Your own client" would all but name an anonymous buyer to an agent with few clients.
    buyerAgent: visit.hidesAgent ? null : visit.buyerAgent,
    phone: viewer.seesContact ? visit.phone : null,
    textConsent: viewer.seesContact && visit.consentWording !== null,
    email: viewer.seesContact ? visit.email : null,
    emailConsent: viewer.seesContact && visit.emailConsentWording !== null,
    hasHomeToSell: viewer.seesContact && visit.hasHomeToSell,
    doorAnswers: viewer.seesContact ? visit.doorAnswers : [],
    guest: visit.enteredByHost,
    leftOut: visit.leftOut,
    checkedInAt: visit.checkedInAt,
    arrivedAt: visit.arrivedAt,
    arrivedLate: millisecondsBetween(visit.checkedInAt, visit.arrivedAt) > LATE_AFTER,
    feedback: visit.feedback,
  };
}

interface AttendeeCounts {
  /** Those that the viewer is shown. */
  total: number;
  onlyInTotals: number;
}

export function countAttendees(
  { db }: Context,
  scope: VisitScope,
  viewer: Viewer,
  among: RawBuilder<boolean> = sql`true`,
): Promise<AttendeeCounts> {
  const isShown = isShownTo(viewer, scope);
  return db
    .selectFrom('visits')
    .select([
      sql<number>`count(*) filter (where ${isShown})`.as('total'),
      sql<number>`count(*) filter (where not ${isShown})`.as('onlyInTotals'),
    ])
    .where(isInScope(scope))
    .where(among)
    .executeTakeFirstOrThrow();
}

export async function pageOfAttendees(
  context: Context,
  scope: VisitScope,
  viewer: Viewer,
  cursor?: string | null,
): Promise<Page<Attendee> & AttendeeCounts> {
  const page = await readPage(selectVisits(context.db, scope, viewer), {
    by: 'visits.checkedInAt',
    id: 'visits.id',
    direction: 'desc',
    cursor,
    size: 50,
  });
  const counts = await countAttendees(context, scope, viewer);
  return { ...page, ...counts, items: page.items.map((visit) => toAttendee(visit, viewer)) };
}

/** In order of arrival at the door, for a report or an export. */
export function attendeesInBatches<Item>(
  request: Context,
  scope: VisitScope,
  viewer: Viewer,
  map: MapBatch<Attendee, Item>,
): Promise<Item[]> {
  const visits = selectVisits(request.db, scope, viewer)
    .orderBy('visits.checkedInAt')
    .orderBy('visits.id');
  const show = (visit: VisitToShow): Attendee => toAttendee(visit, viewer);
  return readInBatches(request, visits, (some, context) => map(some.map(show), context));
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

/** Named visits with a phone number, to select from. Each is only for `agentId`, whose lead it is. */
export const visitorNumbers: RawBuilder<VisitorNumber> = sql`(
  select visits.id, visits.event_id, visits.listing_id, visits.consent_wording, visits.checked_in_at,
    visits.anonymous, visits.arrived_at, visits.phone,
    coalesce(visits.guest_name, buyer.display_name) as name,
    exists (select from ${ownedVisits} owned where owned.id = visits.id) as has_account,
    exists (
      select from ${ownedVisits} owned join buyer_profiles profile on user_id = owner_id
      where owned.id = visits.id and num_nonnulls(profile.agent_id, profile.outside_agent_name) > 0
    ) as has_agent_now,
    listings.address, events.start, events."end", leads.agent_id
  from visits
  left join leads on leads.visit_id = visits.id
  join events on events.id = visits.event_id
  join listings on listings.id = visits.listing_id
  left join users buyer on buyer.id = visits.buyer_id
  where visits.phone is not null and not visits.anonymous
)`;
