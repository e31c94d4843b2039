import { showingFeedbackApi } from '@open-house/contract/showing-feedback/endpoints';
import { showingsApi } from '@open-house/contract/showings/endpoints';
import { OPINIONS } from '../../../test/cast';
import { bookShowing } from '../showings/booked.test-data';

export async function scene(world) {
  const { server, buyersAgent } = world;
  const { id: requestId } = await bookShowing(world, buyersAgent, 1);
  server.clock.advance(1);
  await buyersAgent.call(showingsApi.reportOutcome, { requestId, outcome: 'left' });
  await buyersAgent.call(showingFeedbackApi.give, { requestId, ...OPINIONS });
  return {
    allowed: { attendingAgent: ['buyersAgent'] },
    params: { requestId },
    inputs: { give: OPINIONS },
  };
}
