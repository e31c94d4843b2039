import type { Input } from '@open-house/contract/core/endpoint';
import { refuse, refuseField } from '@open-house/contract/core/errors';
import { ALREADY_OVER } from '@open-house/contract/events/event-rules';
import { isSameSpan, placeAndTime } from '@open-house/contract/events/span';
import { NO_AGENT_TO_ANSWER } from '@open-house/contract/listings/endpoints';
import {
  MAX_OPEN_PROPOSALS,
  PROPOSAL_ANSWERED,
  TOO_MANY_PROPOSALS,
  type proposalsApi,
} from '@open-house/contract/proposals/endpoints';
import type { SignedIn } from '../../access/roles';
import { anyOf } from '../../db/any-of';
import { announce } from '../../live/announce';
import type { Context } from '../../services';
import { refuseIfOffMarket, type Scheduling } from '../events/schedule';
import { refuseIfNobodyAnswers } from '../listings/takes-requests';
import { notify } from '../notifications/notify';
import { whoAnswers, whoMay } from '../parties/parties';
import type { ProposalGrant } from './access';

/** A draft is not withdrawn when its agent deletes their account, or stops being an agent. */
async function hasAgent({ db, listing }: Scheduling): Promise<boolean> {
  const lead = await db
    .selectFrom('users')
    .select('id')
    .where('id', '=', listing.agentId)
    .where('role', '=', 'agent')
    .executeTakeFirst();
  return lead !== undefined;
}

/** Gives the proposal's id. The same proposal again gives the first, and tells nobody twice. */
export async function propose(
  context: Scheduling & SignedIn,
  { note: typedNote, ...span }: Input<typeof proposalsApi.propose>,
): Promise<string> {
  const { db, now, caller, listing } = context;
  const note = typedNote ?? '';
  refuseIfOffMarket(listing);
  refuseIfNobodyAnswers(listing);
  if (!(await hasAgent(context))) refuse(NO_AGENT_TO_ANSWER);
  if (span.start <= now) refuseField('start', ALREADY_OVER);

  const waiting = await db
    .selectFrom('openHouseProposals')
    .select(['id', 'start', 'end', 'note'])
    .where('listingId', '=', listing.id)
    .where('sellerId', '=', caller.id)
    .where('status', '=', 'proposed')
    .execute();
  const earlier = waiting.find((proposal) => isSameSpan(proposal, span) && proposal.note === note);
  if (earlier) return earlier.id;
  if (waiting.length >= MAX_OPEN_PROPOSALS) refuse(TOO_MANY_PROPOSALS);

  const { id } = await db
    .insertInto('openHouseProposals')
    .values({
      ...span,
      listingId: listing.id,

      sellerId: caller.id,
      note,
      createdAt: now,
    })
    .returning('id')
    .executeTakeFirstOrThrow();
  await notify(context, whoAnswers(listing), {
    type: 'proposal_received',
    title: 'Your seller proposed an open house',
    body: placeAndTime(listing, span),
    route: '/agent/requests',
    data: { listingId: listing.id },
  });
  await announce(context, 'requests', whoMay(listing, 'view'), listing.id);
  return id;
}

export async function withdrawProposal(context: Scheduling & ProposalGrant): Promise<void> {
  const { id, listingId } = context.proposal;
  const { numDeletedRows } = await context.db
    .deleteFrom('openHouseProposals')
    .where('id', '=', id)
    .where('status', '=', 'proposed')
    .executeTakeFirstOrThrow();
  if (!numDeletedRows) refuse(PROPOSAL_ANSWERED);
  await announce(context, 'requests', whoMay(context.listing, 'view'), listingId);
}

/** Someone who no longer sells the home is waiting for no answer. */
export async function dropProposalsOf(
  { db }: Context,
  listingId: string,
  sellerIds: string[],
): Promise<void> {
  await db
    .deleteFrom('openHouseProposals')
    .where((eb) => eb.and({ listingId, status: 'proposed' }))
    .where('sellerId', '=', anyOf(sellerIds))
    .execute();
}
