import {
  ALREADY_ANSWERED,
  NOTHING_TO_ANSWER,
  TOO_LATE_TO_ANSWER,
  type AnswerInput,
} from '@open-house/contract/concerns/concern';
import { concernsApi } from '@open-house/contract/concerns/endpoints';
import { refuse } from '@open-house/contract/core/errors';
import type { Feedback } from '@open-house/contract/feedback/feedback';
import { isOnMarket } from '@open-house/contract/listings/listing';
import { sql } from 'kysely';
import { consumerOrVerifiedAgent } from '../../access/roles';
import { on } from '../../domain-events';
import { defineFeature } from '../../http/feature';
import { fanOut } from '../../jobs/fan-out';
import { enqueue } from '../../jobs/job';
import { announce } from '../../live/announce';
import { atomically, type Context } from '../../services';
import { feedbackSaved } from '../feedback/domain-events';
import { listingAgent, listingSide, ownHomesOnly } from '../listings/access';
import { lockListing } from '../listings/load-listing';
import { whoMay } from '../parties/parties';
import { showingFeedbackGiven } from '../showing-feedback/domain-events';
import { answersHeardBy, readAnswers } from './read-answers';
import { answerDelivery } from './tell-raisers';
import { tellShowingAgents } from './tell-showing-agents';

async function answer(context: Context, listingId: string, input: AnswerInput): Promise<void> {
  const { db, now } = context;
  const listing = await lockListing(context, listingId);
  const earlier = (await readAnswers(context, listingId)).find(({ tag }) => tag === input.tag);
  if (earlier) return earlier.text === input.text ? undefined : refuse(ALREADY_ANSWERED);
  if (!isOnMarket(listing.status)) refuse(TOO_LATE_TO_ANSWER);
  const raisesIt = sql`listing_id = ${listingId} and ${input.tag} = any(tags)`;
  const raisers = sql`select visit_id from feedback where ${raisesIt}`;
  const anyone = sql`${raisers} union all select id from showing_feedback where ${raisesIt} limit 1`;
  if ((await anyone.execute(db)).rows.length === 0) refuse(NOTHING_TO_ANSWER);

  await db
    .insertInto('concernAnswers')
    .values({ ...input, listingId, answeredAt: now })
    .execute();
  await fanOut(context, answerDelivery, { ids: raisers, as: 'visitIds', alongWith: { listingId } });
  await tellShowingAgents(context, { listingId, tag: input.tag });
  await announce(context, 'visits', whoMay(listing, 'follow'), listingId);
}

/** What they raise may have an answer already. */
async function tellLateRaiser(context: Context, feedback: Feedback): Promise<void> {
  const { listingId, visitId, tags } = feedback;
  if (tags.length > 0) await enqueue(context, answerDelivery, { listingId, visitIds: [visitId] });
}

export const concerns = defineFeature(concernsApi, {
  access: { listingSide, listingAgent: ownHomesOnly(listingAgent), consumerOrVerifiedAgent },
  handlers: {
    answers: async (context) => ({ answers: await readAnswers(context, context.listing.id) }),
    answer: (request) =>
      atomically(request, (context) => answer(context, context.listing.id, context.input)),
    heard: async (context) => ({
      answers: await answersHeardBy(context, context.params.listingId, context.caller),
    }),
  },
  jobs: [answerDelivery],
  subscriptions: [on(feedbackSaved, tellLateRaiser), on(showingFeedbackGiven, tellShowingAgents)],
});
