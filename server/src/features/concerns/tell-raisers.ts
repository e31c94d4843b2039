import type { AnswerInput, ConcernAnswer } from '@open-house/contract/concerns/concern';
import { TAG_LABELS } from '@open-house/contract/feedback/tags';
import { isOnMarket } from '@open-house/contract/listings/listing';
import { sql } from 'kysely';
import type { Named } from '../../access/users';
import { lockName } from '../../db/locks';
import type { Job } from '../../jobs/job';
import { atomically, type Context } from '../../services';
import { verifiedAgentOf } from '../buyers/buyers-agents';
import { loadListing, type GuardedListing } from '../listings/load-listing';
import { notify, type Notice } from '../notifications/notify';
import { maySeeActivity } from '../parties/selling-side';
import { lockVisit } from '../visits/lock-visit';
import { findClaim, visitIdsOf } from '../visits/owners';
import { tellVisitors } from '../visits/tell-visitors';
import { answersTo } from './read-answers';

export function noticeOf(
  { id: listingId, address }: { id: string; address: string },
  answer: AnswerInput,
  client?: Named,
): Notice {
  return {
    type: 'concern_answered',
    title: `${TAG_LABELS[answer.tag]} at ${address}: an answer for ${client?.displayName ?? 'you'}`,
    body: answer.text,
    route: `/listings/${listingId}`,
    data: { listingId },
    aboutUserId: client?.id,
  };
}

/** The buyer, if they have an agent on the app who is not on the home's selling side. */
function findRepresented(
  { db }: Context,
  buyerId: string,
  listingId: string,
): Promise<(Named & { agentId: string | null }) | undefined> {
  const agentId = verifiedAgentOf('users.id');
  return db
    .selectFrom('users')
    .select(['id', 'displayName', agentId.as('agentId')])
    .where('id', '=', buyerId)
    .where(agentId, 'is not', null)
    .where(maySeeActivity(agentId, listingId))
    .executeTakeFirst();
}

/** False if they have been told, for this visit or another of theirs. */
async function recordTelling(
  { db }: Context,
  visit: { id: string; listingId: string; ownerId?: string },
  { tag }: ConcernAnswer,
): Promise<boolean> {
  const theirs = visit.ownerId ? visitIdsOf(visit.ownerId) : [visit.id];
  const { numAffectedRows } = await sql`
    insert into answers_told (visit_id, tag) select ${visit.id}, ${tag} where not exists (
      select from answers_told told join visits on visits.id = told.visit_id
      where told.visit_id = any(${theirs}) and told.tag = ${tag} and visits.listing_id = ${visit.listingId}
    )
  `.execute(db);
  return Boolean(numAffectedRows);
}

async function tellRaiser(context: Context, home: GuardedListing, visitId: string): Promise<void> {
  const listingId = home.id;
  await lockName(context, `answers:${listingId}`);
  if (!(await lockVisit(context, visitId))) return;
  const ownerId = (await findClaim(context, visitId))?.buyerId;
  const client = ownerId ? await findRepresented(context, ownerId, listingId) : undefined;

  for (const answer of await answersTo(context, listingId, [visitId])) {
    if (!(await recordTelling(context, { id: visitId, listingId, ownerId }, answer))) continue;
    const notice = noticeOf(home, answer, client);
    if (client) await notify(context, [client.agentId], notice);
    else await tellVisitors(context, [visitId], notice);
  }
}

/** A job, so that not even the time that answering takes tells the agent whom it reached. */
export const answerDelivery: Job<{ listingId: string; visitIds: string[] }> = {
  name: 'concern-answer-delivery',
  lane: 'bulk',
  async run(job, { listingId, visitIds }) {
    const home = await loadListing(job, listingId);
    if (!isOnMarket(home.status)) return;
    for (const visitId of visitIds)
      await atomically(job, (context) => tellRaiser(context, home, visitId));
  },
};
