import { brandsApi } from '@open-house/contract/brands/endpoints';
import { doorQuestionsApi } from '@open-house/contract/door-questions/endpoints';
import { hostingApi } from '@open-house/contract/hosting/endpoints';
import { photosApi } from '@open-house/contract/photos/endpoints';
import type { Demo } from './demo';
import { DEMO_BRAND_COLOR, drawLogo } from './pictures/logo';

const QUESTIONS = [
  {
    prompt: 'How did you hear about this open house?',
    choices: ['A sign', 'Online', 'A friend'],
    required: false,
  },
  { prompt: 'What matters most in your next home?', choices: [], required: false },
];

/** A colleague asks the demo agent to stand in at a coming open house, in their state and free time. */
async function addStandIn({ people, homes, comingEvents }: Demo): Promise<void> {
  const { agentCode } = people.agent;
  const planned = homes.all.flatMap(({ listing, agent }) =>
    comingEvents
      .filter(({ listingId }) => listingId === listing.id)
      .map(({ id, start }) => ({ eventId: id, start, agent, state: listing.state })),
  );
  const taken = planned.filter(({ agent }) => agent === people.agent).map(({ start }) => start);
  const free = planned.find(
    ({ start, state }) => state === homes.showcase.listing.state && !taken.includes(start),
  );
  await free?.agent.call(hostingApi.handOver, { eventId: free.eventId, agentCode });
}

export async function addDoor(demo: Demo): Promise<void> {
  const { call } = demo.people.agent;
  const file = new File([new Uint8Array(await drawLogo())], 'logo.png');
  const logo = await call(photosApi.upload, { file });
  await call(brandsApi.save, { color: DEMO_BRAND_COLOR, logoId: logo.id });
  await call(doorQuestionsApi.save, { questions: QUESTIONS });
  await addStandIn(demo);
}
