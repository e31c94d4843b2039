import { buyersApi } from '@open-house/contract/buyers/endpoints';
import { links } from '@open-house/contract/core/links';
import { DAY, later } from '@open-house/contract/core/time';
import { hostingApi } from '@open-house/contract/hosting/endpoints';
import { showingsApi } from '@open-house/contract/showings/endpoints';
import { visitsApi } from '@open-house/contract/visits/endpoints';
import { beforeEach, expect, test } from 'vitest';
import { useTestServer } from '../../../test/test-server';
import { proveEmail } from '../accounts/codes.test-data';
import { acceptOffer, joinAsBuyer } from '../closings/closing.test-data';
import { browserOf } from '../door/browser.test-data';

const { server, cast } = useTestServer();

let agent, event, otherHome, buyer;
beforeEach(async () => {
  ({ agent, event } = await cast.openHouse());
  otherHome = await cast.listing(agent, { address: '3 Ash Court' });
  buyer = await cast.buyer();
});

const doorstep = ({ id } = event) => buyer.call(visitsApi.doorstep, { eventId: id });
const requestShowing = () =>
  buyer.call(showingsApi.request, {
    listingId: otherHome.id,
    slots: [later(server.clock.now(), DAY)],
  });

async function writeThroughEcard() {
  const page = await browserOf(server).open(links.ecard(agent.agentCode));
  await page.submit({ name: buyer.displayName, email: buyer.email });
}

test.each(
  Object.entries({
    'a showing request': requestShowing,
    'a withdrawn request': async () =>
      buyer.call(showingsApi.withdraw, { requestId: (await requestShowing()).id }),
    'a closing': async () =>
      joinAsBuyer(buyer, agent, await acceptOffer(server, { agent, listing: otherHome })),
    'a note through the eCard': () => proveEmail(buyer).then(writeThroughEcard),
    'a link that has ended': async () => {
      for (const agentCode of [agent.agentCode, null])
        await buyer.call(buyersApi.saveProfile, { agentCode });
    },
  }),
)('after %s, that agent has met the buyer by name, and no other has', async (_, meet) => {
  expect(await doorstep()).toMatchObject({ metHostByName: false });
  await meet();
  expect(await doorstep()).toMatchObject({
    metHostByName: true,
    metHostAnonymously: false,
    hostIsOwnAgent: false,
  });
  expect(await doorstep((await cast.openHouse()).event)).toMatchObject({ metHostByName: false });
});

test("an agent brings what they know to another agent's home that they host", async () => {
  await requestShowing();
  const other = await cast.openHouse();
  await other.agent.call(hostingApi.handOver, {
    eventId: other.event.id,
    agentCode: agent.agentCode,
  });
  expect(await doorstep(other.event)).toMatchObject({ metHostByName: true });
});

test('an unproved address tells nothing of who has written to an agent', async () => {
  await writeThroughEcard();
  expect(await doorstep()).toMatchObject({ metHostByName: false });
});

test('a buyer who is about to give their name can learn that they came anonymously before', async () => {
  await cast.checkIn(buyer, event);
  expect(await buyer.call(visitsApi.meetings, { listingId: otherHome.id })).toMatchObject({
    metHostByName: false,
    metHostAnonymously: true,
  });
});
