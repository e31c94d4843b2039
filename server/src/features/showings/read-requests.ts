import type { Input } from '@open-house/contract/core/endpoint';
import { NOT_FOUND, refuse } from '@open-house/contract/core/errors';
import type { Page } from '@open-house/contract/core/reply';
import type { Instant } from '@open-house/contract/core/time';
import type { Span } from '@open-house/contract/events/span';
import type { showingsApi } from '@open-house/contract/showings/endpoints';
import type { ShowingRequest } from '@open-house/contract/showings/showing-request';
import { sql, type InferResult, type RawBuilder } from 'kysely';
import type { SignedIn } from '../../access/roles';
import { readPage } from '../../db/paging';
import type { Context } from '../../services';
import { agentContactOf } from '../agents/agent-contact';
import { verifiedAgentOf } from '../buyers/buyers-agents';
import { listingBriefOf } from '../listings/brief';
import { listingsWhere, partiesOf, partOf, type WithParties } from '../parties/parties';

/** A request with the people who may know of it. */
export interface GuardedRequest extends Omit<ShowingRequest, 'mayAnswer'>, WithParties {
  /** The agent linked now, while they are verified. */
  buyerAgentId: string | null;
}

function selectRequests({ db }: Context) {
  return db
    .selectFrom('showingRequests as request')
    .innerJoin('users as buyer', 'buyer.id', 'request.buyerId')
    .leftJoin('buyerProfiles', 'buyerProfiles.userId', 'request.buyerId')
    .leftJoin('events', 'events.id', 'request.eventId')
    .selectAll('request')
    .select([
      'buyer.displayName as buyerName',
      'buyer.phone',
      'buyer.email',
      verifiedAgentOf('request.buyerId').as('buyerAgentId'),
      partiesOf('request.listingId').as('parties'),
      'events.start',
      'events.end',
      agentContactOf('buyerProfiles.agentId').as('buyerAgent'),
      listingBriefOf('request.listingId').as('listing'),
    ]);
}

const spanOrNull = (start: Instant | null, end: Instant | null): Span | null =>
  start && end ? { start, end } : null;

/** A buyer's phone and email show on their request only while they have no agent. */
function toRequest({
  phone,
  email,
  ...row
}: InferResult<ReturnType<typeof selectRequests>>[number]): GuardedRequest {
  return {
    ...row,
    buyerContact: row.sharesContact && !row.buyerAgent ? { phone, email } : null,
    suggestion: spanOrNull(row.suggestedStart, row.suggestedEnd),
    showing: spanOrNull(row.start, row.end),
  };
}

export function shownTo(viewer: { id: string }, request: GuardedRequest): ShowingRequest {
  const part = partOf(request, viewer, 'prepare');
  const buyerContact = part === 'assistant' ? null : request.buyerContact;
  return { ...request, buyerContact, mayAnswer: part !== null };
}

/** Takes a condition on a row named `request`. */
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

export async function pageOfInbox(
  context: Context & SignedIn,
  { box, cursor }: Input<typeof showingsApi.inbox>,
): Promise<Page<ShowingRequest>> {
  const waits = sql<boolean>`(
    request.status = 'requested' and expires_at > ${context.now} and suggested_start is null
  )`;
  const wantsAnswered = box === 'answered';
  const page = await readPage(
    selectRequests(context)
      .where('request.listingId', '=', listingsWhere(context.caller.id, 'prepare'))
      .where(wantsAnswered ? sql<boolean>`not ${waits}` : waits),
    {
      by: 'request.createdAt',
      id: 'request.id',
      direction: wantsAnswered ? 'desc' : 'asc',
      cursor,
    },
  );
  return { ...page, items: page.items.map((row) => shownTo(context.caller, toRequest(row))) };
}
