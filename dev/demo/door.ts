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

/** A colleague asks the demo agent to stand in at one coming open house. */
async function addStandIn({ people, homes, comingEvents }: Demo): Promise<void> {
  for (const { listing, agent } of homes.all) {
    const event = comingEvents.find(({ listingId }) => listingId === listing.id);
    if (event && agent.id !== people.agent.id) {
      const { agentCode } = people.agent;
      return agent.call(hostingApi.handOver, { eventId: event.id, agentCode });
    }
  }
}

export async function addDoor(demo: Demo): Promise<void> {
  const { call } = demo.people.agent;
  const file = new File([new Uint8Array(await drawLogo())], 'logo.png');
  const logo = await call(photosApi.upload, { file });
  await call(brandsApi.save, { color: DEMO_BRAND_COLOR, logoId: logo.id });
  await call(doorQuestionsApi.save, { questions: QUESTIONS });
  await addStandIn(demo);
}
