// What becomes of a request when someone in it goes.
import { sql, type RawBuilder } from 'kysely';
import { announce } from '../../live/announce';
import type { Context } from '../../services';
import { haveSellersToAsk } from './approval';
import { setAgentAttends } from './attendance';
import { unbook } from './book';
import { changeAll, defineStep, NOT_WITH_SELLERS } from './change-request';
import { announceRequests } from './notices';
import { findRequests, type GuardedRequest } from './read-requests';
import { WITHDRAWN } from './steps';

/** Those that still wait, and those that are booked and have not started. */
function findAhead(context: Context, whose: RawBuilder<boolean>): Promise<GuardedRequest[]> {
  return findRequests(
    context,
    sql`${whose} and (request.status = 'requested' or request.status = 'confirmed' and events.start > ${context.now})`,
  );
}

const abandon = defineStep(async (context, request) => {
  await unbook(context, request, WITHDRAWN);
  return 'abandoned';
});

export async function withdrawRequestsOf(context: Context, buyerId: string): Promise<void> {
  for (const request of await findAhead(context, sql`request.buyer_id = ${buyerId}`))
    await abandon(context, request);
}

/** Just before an account is deleted, so that no agent waits at a door for it. Nobody is named. */
export async function forgetBuyer(context: Context, buyerId: string): Promise<void> {
  await withdrawRequestsOf(context, buyerId);
  await announceRequests(context, await findRequests(context, sql`request.buyer_id = ${buyerId}`));
  // A showing that took place stays, or its going would tell the sellers whose it was.
  await context.db
    .updateTable('showingRequests')
    .set({ buyerId: null, note: '', sharesContact: false, declineReason: null })
    .where((eb) => eb.and({ buyerId, status: 'confirmed' }))
    .execute();
}

/** For an agent who may no longer act, at all or for these buyers. */
export async function dropAgent(
  asked: Context,
  agentId: string,
  buyerIds?: string[],
): Promise<void> {
  // Whoever caused it was not thinking of the showing, so they are told too.
  const context = { ...asked, caller: null };
  const isForThem = buyerIds ? sql`request.buyer_id = any(${buyerIds})` : sql`true`;
  for (const request of await findAhead(
    context,
    sql`request.agent_id = ${agentId} and ${isForThem}`,
  ))
    await (request.buyerId
      ? setAgentAttends(context, request, { agentAttends: false })
      : abandon(context, request));
  for (const topic of ['requests', 'events'] as const) await announce(context, topic, [agentId]);
}

/** Of the requests at these listings, those with no seller left to ask go to the agent. */
export async function dropSeller(
  context: Context,
  listingIds: RawBuilder<string>,
  leaverId?: string,
): Promise<void> {
  const asked = await findRequests(
    context,
    sql`request.listing_id = ${listingIds} and sellers_until is not null`,
  );
  for (const request of asked) {
    if (!(await haveSellersToAsk(context, request, leaverId)))
      await changeAll(context, sql`id = ${request.id}`, NOT_WITH_SELLERS, 'passed_to_agent');
  }
}
