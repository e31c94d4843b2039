import { showingFeedbackApi } from '@open-house/contract/showing-feedback/endpoints';
import { showingsApi } from '@open-house/contract/showings/endpoints';
import { OPINIONS } from '../../../test/cast';
import { LISTING_AGENTS, LISTING_SIDE } from '../../../test/world';
import { bookShowing } from '../showings/booked.test-data';

export async function scene(world) {
  const { server, buyersAgent } = world;
  const { id: requestId } = await bookShowing(world, buyersAgent, 1);
  server.clock.advance(1);
  await buyersAgent.call(showingsApi.reportOutcome, { requestId, outcome: 'left' });
  await buyersAgent.call(showingFeedbackApi.give, { requestId, ...OPINIONS });
  const { feedback } = await buyersAgent.call(showingFeedbackApi.get, { requestId });
  return {
    allowed: {
      attendingAgent: ['buyersAgent'],
      feedbackReader: LISTING_SIDE,
      feedbackManager: LISTING_AGENTS,
    },
    params: { requestId, showingFeedbackId: feedback.id },
    inputs: { give: OPINIONS, annotate: { context: 'They came in the rain.' } },
  };
}
