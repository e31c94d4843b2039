import type { Input } from '@open-house/contract/core/endpoint';
import { NOT_FOUND, refuse } from '@open-house/contract/core/errors';
import { mapPage, type Page } from '@open-house/contract/core/reply';
import type { Instant } from '@open-house/contract/core/time';
import type { Span } from '@open-house/contract/events/span';
import type { Approval } from '@open-house/contract/showing-rules/rules';
import type { showingsApi } from '@open-house/contract/showings/endpoints';
import type { ShowingAgent, ShowingRequest } from '@open-house/contract/showings/showing-request';
import { sql, type InferResult, type RawBuilder } from 'kysely';
import type { SignedIn } from '../../access/roles';
import { nestedRow } from '../../db/nested';
import { readPage } from '../../db/paging';
import type { Context } from '../../services';
import { agentContactOf } from '../agents/agent-contact';
import { verifiedAgentOf } from '../buyers/buyers-agents';
import { isComing } from '../events/read-events';
import { listingBriefOf } from '../listings/brief';
import { isWithheld, withheldIf } from '../listings/withheld';
import { listingsWhere, partiesOf, partOf, type WithParties } from '../parties/parties';
import { isRequestOf } from './own-requests';

/** A request with the people who may know of it. */
export interface GuardedRequest
  extends Omit<ShowingRequest, 'mayAnswer' | 'isAttending'>, WithParties {
  /** The buyer's agent who is linked now, while they are verified. */
  buyerAgentId: string | null;
  /** `agent`, when they are on the app. */
  agentId: string | null;
  /** Where `agent` is told, when they are not. */
  sendTo: string | null;
  /** Null for a home that has set no rules. */
  approval: Approval | null;
  /** Its home may not be shown, and nobody has to find it any more. */
  isWithheld: boolean;
}

const APP_AGENT = nestedRow<ShowingAgent | null>(sql`
  select display_name as name, brokerage, profile.phone, email, license_no,
    profile.status = 'verified' as is_verified
  from agent_profiles profile join users on users.id = user_id where user_id = request.agent_id
`);

const isAheadAt = (now: Instant): RawBuilder<boolean> =>
  sql`(expires_at > ${now} or ${isComing(now)})`;

function selectRequests({ db, now }: Context) {
  return db
    .selectFrom('showingRequests as request')
    .leftJoin('users as buyer', 'buyer.id', 'request.buyerId')
    .leftJoin('buyerProfiles', 'buyerProfiles.userId', 'request.buyerId')
    .leftJoin('events', 'events.id', 'request.eventId')
    .leftJoin('showingRules as rules', 'rules.listingId', 'request.listingId')
    .selectAll('request')
    .select(['buyer.displayName', 'buyer.phone', 'buyer.email'])
    .select(['events.start', 'events.end', 'events.hostAttends'])
    .select(['rules.approval', 'rules.instructions'])
    .select([
      verifiedAgentOf('request.buyerId').as('buyerAgentId'),
      partiesOf('request.listingId').as('parties'),
      agentContactOf('buyerProfiles.agentId').as('buyerAgent'),
      APP_AGENT.as('appAgent'),
      listingBriefOf('request.listingId').as('listing'),
      sql<boolean>`${isWithheld('request.listingId')} and ${isAheadAt(now)} is not true`.as(
        'isWithheld',
      ),
    ]);
}

type SelectedRequest = InferResult<ReturnType<typeof selectRequests>>[number];

const spanOrNull = (start: Instant | null, end: Instant | null): Span | null =>
  start && end ? { start, end } : null;

/** A buyer's phone and email show on their request only while they have no agent. */
function toRequest({
  phone,
  email,
  appAgent,
  outsideAgent,
  ...row
}: SelectedRequest): GuardedRequest {
  return {
    ...row,
    buyerName: row.displayName ?? row.clientName,
    buyerContact: row.sharesContact && !row.buyerAgent ? { phone, email } : null,
    agent: outsideAgent ? { ...outsideAgent, isVerified: false } : appAgent,
    suggestion: spanOrNull(row.suggestedStart, row.suggestedEnd),
    showing: spanOrNull(row.start, row.end),
    instructions: row.status === 'confirmed' && !row.outcome ? row.instructions : null,
  };
}

export function shownTo(viewer: { id: string }, request: GuardedRequest): ShowingRequest {
  const part = partOf(request, viewer, 'prepare');
  const isAttending = viewer.id === request.agentId;
  return {
    ...request,
    listing: withheldIf(request.isWithheld && !partOf(request, viewer), request.listing),
    buyerContact: part === 'assistant' ? null : request.buyerContact,
    // A phoned request's note is its buyer's number.
    note: part === 'assistant' && request.askedBy === 'phone' ? '' : request.note,
    instructions: isAttending ? request.instructions : null,
    mayAnswer: part !== null,
    isAttending,
  };
}

/** Takes a condition on rows named `request` and `events`. */
export async function findRequests(
  context: Context,
  where: RawBuilder<boolean>,
): Promise<GuardedRequest[]> {
  return (await selectRequests(context).where(where).execute()).map(toRequest);
}

export async function loadRequest(context: Context, requestId: string): Promise<GuardedRequest> {
  const [request = refuse(NOT_FOUND)] = await findRequests(context, sql`request.id = ${requestId}`);
  return request;
}

function pageShownTo({ caller }: SignedIn, page: Page<SelectedRequest>): Page<ShowingRequest> {
  return mapPage(page, (row) => shownTo(caller, toRequest(row)));
}

export async function pageOfInbox(
  context: Context & SignedIn,
  { box, cursor }: Input<typeof showingsApi.inbox>,
): Promise<Page<ShowingRequest>> {
  const waits = sql<boolean>`(expires_at > ${context.now} and suggested_start is null)`;
  const wantsAnswered = box === 'answered';
  const requests = selectRequests(context)
    .where('request.listingId', '=', listingsWhere(context.caller.id, 'prepare'))
    .where(wantsAnswered ? sql<boolean>`${waits} is not true` : waits);
  const direction = wantsAnswered ? 'desc' : 'asc';
  return pageShownTo(
    context,
    await readPage(requests, { by: 'request.createdAt', id: 'request.id', direction, cursor }),
  );
}

export async function pageOfOwnShowings(
  context: Context & SignedIn,
  { when, cursor }: Input<typeof showingsApi.mine>,
): Promise<Page<ShowingRequest>> {
  const isAhead = isAheadAt(context.now);
  const wantsPast = when === 'past';
  const requests = selectRequests(context)
    .where(isRequestOf(context.caller.id))
    .where(wantsPast ? sql<boolean>`${isAhead} is not true` : isAhead);
  const page = await readPage(requests, {
    by: sql`coalesce(events.start, (slots ->> 0)::timestamptz)`,
    keyType: 'instant',
    id: 'request.id',
    direction: wantsPast ? 'desc' : 'asc',
    cursor,
  });
  return pageShownTo(context, page);
}
