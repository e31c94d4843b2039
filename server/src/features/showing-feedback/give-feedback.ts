import { isDeepStrictEqual } from 'node:util';
import { refuse } from '@open-house/contract/core/errors';
import { completed, type Opinions } from '@open-house/contract/feedback/feedback';
import {
  FEEDBACK_GIVEN,
  hasTakenPlace,
  NO_FEEDBACK_WANTED,
} from '@open-house/contract/showing-feedback/showing-feedback';
import { emit } from '../../domain-events';
import { announce } from '../../live/announce';
import type { Context } from '../../services';
import { changeSchedule } from '../events/schedule';
import { notify } from '../notifications/notify';
import { whoMay } from '../parties/parties';
import type { GuardedRequest } from '../showings/read-requests';
import { signatureOf } from '../showings/signature';
import { showingFeedbackGiven } from './domain-events';
import { feedbackOn } from './read-feedback';

/** The listing's own side does not rate it. */
export function wantsFeedback({ now }: Context, request: GuardedRequest): boolean {
  const isInsider = whoMay(request, 'view').some((userId) => userId === request.agentId);
  return request.agent !== null && !isInsider && hasTakenPlace(request, now);
}

/** It never changes, so a report that was sent needs no copy of it. The same again is no fault. */
export function giveFeedback(
  asked: Context,
  request: GuardedRequest,
  opinions: Opinions,
): Promise<void> {
  const { listingId, listing, eventId } = request;
  if (!eventId || !wantsFeedback(asked, request)) refuse(NO_FEEDBACK_WANTED);
  const given = completed(opinions);
  return changeSchedule(asked, listingId, async (context) => {
    const earlier = await feedbackOn(context, request);
    if (earlier) {
      const isSame = (Object.keys(given) as (keyof Opinions)[]).every((name) =>
        isDeepStrictEqual(given[name], earlier[name]),
      );
      return isSame ? undefined : refuse(FEEDBACK_GIVEN);
    }
    await context.db
      .insertInto('showingFeedback')
      .values({ ...given, ...signatureOf(request), listingId, eventId, createdAt: context.now })
      .execute();
    await emit(context, showingFeedbackGiven, { listingId, eventId });
    await notify(context, whoMay(request, 'follow'), {
      type: 'showing_progress',
      title: 'Feedback from a showing is in',
      body: listing.address,
      route: `/listings/${listingId}/activity`,
      data: { listingId },
    });
    await announce(context, 'visits', whoMay(request, 'follow'), listingId);
  });
}
