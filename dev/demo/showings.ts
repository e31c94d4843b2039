import { DAY, later, MINUTE } from '@open-house/contract/core/time';
import { entryCodesApi } from '@open-house/contract/entry-codes/endpoints';
import { showingFeedbackApi } from '@open-house/contract/showing-feedback/endpoints';
import { showingRulesApi } from '@open-house/contract/showing-rules/endpoints';
import { showingsApi } from '@open-house/contract/showings/endpoints';
import type { Demo } from './demo';
import { inDays } from './scheduling';

async function addPastShowing(demo: Demo): Promise<void> {
  const {
    clock,
    homes,
    people: { buyerAgent },
  } = demo;
  const { agent, listing } = homes.showcase;
  const slot = later(inDays(demo, 0, '17:00'), -3 * DAY);
  clock.set(later(slot, -DAY));
  const wish = { listingId: listing.id, slots: [slot], clientName: 'The Castellanos' };
  const { id: requestId } = await buyerAgent.call(showingsApi.requestAsAgent, wish);
  await agent.call(showingsApi.confirm, { requestId, slot });
  clock.set(slot);
  await buyerAgent.call(entryCodesApi.look, { requestId });
  clock.advance(25 * MINUTE);
  await buyerAgent.call(showingsApi.reportOutcome, { requestId, outcome: 'left' });
  await buyerAgent.call(showingFeedbackApi.give, {
    requestId,
    overall: 4,
    condition: 4,
    priceOpinion: 'fair',
    interest: 'maybe',
    comment: 'They loved the kitchen, and are weighing the commute.',
  });
}

/** The showcase gets its rules, a showing with feedback, and requests for its sellers to approve. */
export async function addShowings(demo: Demo): Promise<void> {
  const { clock, now, homes, people } = demo;
  const {
    agent,
    listing: { id: listingId },
  } = homes.showcase;
  await agent.call(showingRulesApi.save, {
    listingId,
    noticeHours: 2,
    hours: { from: '09:00', to: '19:00' },
    instructions: 'The lockbox is on the side rail. Please keep the cat in.',
    entryCode: '4821',
  });
  await people.seller.call(showingRulesApi.saveWeeklyBlocks, {
    listingId,
    weeklyBlocks: [{ weekdays: [2, 4], from: '13:00', to: '14:00' }],
  });
  await addPastShowing(demo);

  clock.set(now);
  await agent.call(showingRulesApi.save, { listingId, approval: 'sellers' });
  await people.buyerAgent.call(showingsApi.requestAsAgent, {
    listingId,
    slots: [inDays(demo, 4, '11:00')],
    clientName: 'The Castellanos',
    note: 'A second look.',
  });
}
