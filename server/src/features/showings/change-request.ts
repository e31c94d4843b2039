import type { ShowingRequest } from '@open-house/contract/showings/showing-request';
import type { Updateable } from 'kysely';
import type { Tables } from '../../db/database';
import type { Context } from '../../services';
import { changeSchedule, type Scheduling } from '../events/schedule';
import type { RequestGrant } from './access';
import { tellParties, type News } from './notices';
import { loadRequest, shownTo, type GuardedRequest } from './read-requests';

/** What a step does to a request, and how the others hear of it. */
export interface Outcome {
  changes: Updateable<Tables['showingRequests']>;
  news: News;
}

export const ANSWERED = { expiresAt: null, suggestedStart: null, suggestedEnd: null };

type Step<Given> = (
  context: Scheduling,
  request: GuardedRequest,
  input: Given,
) => Outcome | Promise<Outcome>;

/** Makes a handler of a step. Two steps on one request take turns, and the second sees the first. */
export function changeRequest<Given>(
  step: Step<Given>,
): (asked: Context & RequestGrant & { input: Given }) => Promise<ShowingRequest> {
  return (asked) =>
    changeSchedule(asked, asked.showingRequest.listingId, async (context) => {
      const { db, caller, input } = context;
      const { id } = context.showingRequest;
      const { changes, news } = await step(context, await loadRequest(context, id), input);
      await db
        .updateTable('showingRequests')
        .set({ ...ANSWERED, ...changes })
        .where('id', '=', id)
        .execute();
      const request = await loadRequest(context, id);
      await tellParties(context, [{ request, news }]);
      return shownTo(caller, request);
    });
}
