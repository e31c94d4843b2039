// The only way that a host or a seller sees a visit.
import type { Page } from '@open-house/contract/core/reply';
import { millisecondsBetween, MINUTE, type Instant } from '@open-house/contract/core/time';
import type { Part } from '@open-house/contract/parties/parts';
import { anonymousLabel, type Attendee } from '@open-house/contract/visits/attendee';
import { sql, type InferResult, type RawBuilder } from 'kysely';
import type { SignedIn } from '../../access/roles';
import type { Database } from '../../db/database';
import { readPage, type Paging } from '../../db/paging';
import { readInBatches, type MapBatch } from '../../db/read-in-batches';
import type { SqlId } from '../../db/sql-id';
import type { Context } from '../../services';
import { agentContactOf } from '../agents/agent-contact';
import { isOnSellingSide, onSellingSideSince } from '../parties/selling-side';
import { COMMENT_NOTES } from './comments';
import { moderatedFeedbackOf } from './feedback-of';

const LATE_AFTER = 2 * MINUTE;
export const DELETED_ACCOUNT_LABEL = 'Former user';

/** One event's visits, or a listing's from an instant up to but not including another. */
export type VisitScope =
  { eventId: string } | { listingId: SqlId; from?: Instant; until?: Instant };

export function isInScope(scope: VisitScope, table = 'visits'): RawBuilder<boolean> {
  const visit = sql.table(table);
  if ('eventId' in scope) return sql`${visit}.event_id = ${scope.eventId}`;
  const { listingId, from = '-infinity', until = 'infinity' } = scope;
  return sql`(${visit}.listing_id = ${listingId} and ${visit}.checked_in_at >= ${from} and ${visit}.checked_in_at < ${until})`;
}

/** Whose eyes a reply is for. */
export interface Viewer {
  /** Someone on the selling side, who may have joined it late. Null sees every visit. */
  userId: string | null;
  seesContact: boolean;
}

export function viewerOf({ caller, part }: SignedIn & { part: Part | 'host' }): Viewer {
  return { userId: caller.id, seesContact: part !== 'seller' };
}

/**
 * An agent sees no anonymous visit from before they joined the selling side. One could be their
 * client's, of which they have heard by name, and leaving out only that one would give it away too.
 * A seller sees no further back than the agent who invited them.
 */
export function isShownTo(
  { userId }: Pick<Viewer, 'userId'>,
  scope: VisitScope,
): RawBuilder<boolean> {
  if (!userId) return sql`true`;
  const since =
    'eventId' in scope
      ? sql`(
          select least(
            ${onSellingSideSince(userId, sql.ref('own.listingId'))},
            case when own.host_id = ${userId} then own.handed_over_at end
          ) from events own where own.id = ${scope.eventId}
        )`
      : onSellingSideSince(userId, scope.listingId);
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
      COMMENT_NOTES.as('commentNotes'),
    ])
    .where(isInScope(scope))
    .where(isShownTo(viewer, scope));
}

type VisitToShow = InferResult<ReturnType<typeof selectVisits>>[number];

export type Labelled = Pick<VisitToShow, 'anonCode' | 'guestName' | 'buyerName'>;

export function labelOf({ anonCode, guestName, buyerName }: Labelled): string {
  return anonCode ? anonymousLabel(anonCode) : (guestName ?? buyerName ?? DELETED_ACCOUNT_LABEL);
}

function toAttendee(visit: VisitToShow, viewer: Viewer): Attendee {
  return {
    id: visit.id,
    eventId: visit.eventId,
    listingId: visit.listingId,
    label: labelOf(visit),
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
    commentNotes: visit.commentNotes,
    checkedInAt: visit.checkedInAt,
    arrivedAt: visit.arrivedAt,
    arrivedLate: millisecondsBetween(visit.checkedInAt, visit.arrivedAt) > LATE_AFTER,
    feedback: visit.feedback,
  };
}

export async function findAttendee(
  { db }: Context,
  { id, eventId }: Pick<Attendee, 'id' | 'eventId'>,
  viewer: Viewer,
): Promise<Attendee | undefined> {
  const visit = await selectVisits(db, { eventId }, viewer)
    .where('visits.id', '=', id)
    .executeTakeFirst();
  return visit && toAttendee(visit, viewer);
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

/** A sort key for paging: by a rank from -100 to 100, highest first, and then by the time of the visit. */
export function rankedThenNewest(
  rank: RawBuilder<number>,
  table = 'visits',
): Paging & { keyType: 'text' } {
  const time = sql`to_char(${sql.ref(`${table}.checkedInAt`)} at time zone 'UTC', 'YYYYMMDDHH24MISSMS')`;
  return {
    by: sql`(500 + ${rank}) || ${time}`,
    keyType: 'text',
    id: `${table}.id`,
    direction: 'desc',
  };
}

const NEWEST_FIRST = { by: 'visits.checkedInAt', id: 'visits.id', direction: 'desc' } as const;

/** Each may go only by what the viewer is shown. */
interface Selection {
  among?: RawBuilder<boolean>;
  rank?: RawBuilder<number>;
}

/** The counts ignore `among`, or a search would tell of visits that the viewer may not see. */
export async function pageOfAttendees(
  context: Context,
  scope: VisitScope,
  viewer: Viewer,
  cursor?: string | null,
  { among = sql`true`, rank }: Selection = {},
): Promise<Page<Attendee> & AttendeeCounts> {
  const page = await readPage(selectVisits(context.db, scope, viewer).where(among), {
    ...(rank ? rankedThenNewest(rank) : NEWEST_FIRST),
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
