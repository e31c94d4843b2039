import { randomUUID } from 'node:crypto';
import { links } from '@open-house/contract/core/links';
import { DAY, HOUR, later, MINUTE } from '@open-house/contract/core/time';
import { eventsApi } from '@open-house/contract/events/endpoints';
import { feedbackApi } from '@open-house/contract/feedback/endpoints';
import { hostingApi } from '@open-house/contract/hosting/endpoints';
import {
  NOT_YOUR_OPEN_HOUSE,
  standingCodesApi,
} from '@open-house/contract/standing-codes/endpoints';
import { stampStandingCode } from '@open-house/contract/standing-codes/stamped-code';
import { WRONG_CODE } from '@open-house/contract/visits/check-in-rules';
import { visitsApi } from '@open-house/contract/visits/endpoints';
import { extractText } from 'unpdf';
import { beforeEach, expect, test } from 'vitest';
import { OPINIONS } from '../../../test/cast';
import { expectRefusal, useTestServer } from '../../../test/test-server';
import { browserOf } from '../door/browser.test-data';

const { server, cast } = useTestServer();

let agent, listing, event, url;
beforeEach(async () => {
  agent = await cast.agent();
  listing = await cast.listing(agent);
  event = await cast.event(agent, listing);
  ({ url } = await agent.call(standingCodesApi.mine));
});

const switchFor = ({ id }, isOn = true) =>
  agent.call(standingCodesApi.switchFor, { eventId: id, isOn });
const scan = (scanned = url) => browserOf(server).open(scanned);
const doorOf = ({ id, qrToken }) => links.door(id, qrToken);

async function addSwitchedOn(plan, facts) {
  const added = await cast.event(
    agent,
    await cast.listing(agent, { address: '9 Oak Lane', ...facts }),
    plan,
  );
  await switchFor(added);
  return added;
}

test('one code opens each open house that it is switched on for, in its turn', async () => {
  expect((await scan()).html).toContain("Sign-in isn't open");
  await switchFor(event);
  const next = await addSwitchedOn({ start: event.end });
  expect((await scan()).url).toBe(doorOf(event));
  server.clock.set(next.start);
  expect((await scan()).url).toBe(doorOf(next));
  expect(await agent.call(standingCodesApi.mine)).toMatchObject({ url, eventIds: { length: 2 } });
});

test.each([
  ['switched off', () => switchFor(event, false)],
  ['over', () => server.clock.advance(3 * HOUR)],
  ['cancelled', () => agent.call(eventsApi.cancel, { eventId: event.id })],
  [
    'handed over',
    async () =>
      agent.call(hostingApi.handOver, {
        eventId: event.id,
        agentCode: (await cast.agent()).agentCode,
      }),
  ],
  ["a rejected agent's", () => cast.setAgentStatus(agent, 'rejected')],
])('it gives away nothing of an event that is %s', async (_, change) => {
  await switchFor(event);
  await change();
  const page = await scan();
  expect(page.url).toBe(url);
  for (const secret of [event.qrToken, 'Elm']) expect(page.html).not.toContain(secret);
});

test("it opens no private showing, no draft's open house and nobody else's", async () => {
  await expectRefusal(
    switchFor(await cast.event(agent, listing, { type: 'private' })),
    NOT_YOUR_OPEN_HOUSE,
  );
  const coAgent = await cast.coAgent(agent, listing);
  await expectRefusal(
    coAgent.call(standingCodesApi.switchFor, { eventId: event.id, isOn: true }),
    NOT_YOUR_OPEN_HOUSE,
  );
  await addSwitchedOn({}, { status: 'draft' });
  expect((await scan()).html).toContain("Sign-in isn't open");
});

test('a replaced code is dead, and the new one opens the same doors', async () => {
  await switchFor(event);
  const replaced = await agent.call(standingCodesApi.replace);
  expect(await scan()).toMatchObject({ status: 404 });
  expect((await scan(replaced.url)).url).toBe(doorOf(event));
});

test('between two that are on at once, the page asks and the app does not guess', async () => {
  await switchFor(event);
  const other = await addSwitchedOn();
  const { html } = await scan();
  for (const each of [event, other]) expect(html).toContain(doorOf(each));
  const checkInCode = stampStandingCode(url, server.clock.now());
  await expectRefusal(
    (await cast.buyer()).call(visitsApi.doorstepByCode, { checkInCode }),
    WRONG_CODE,
  );
});

test("a scan in the app, made a little early with no signal and sent during the next day's event, finds its own", async () => {
  await switchFor(event);
  const buyer = await cast.buyer();
  const checkedInAt = later(event.start, -5 * MINUTE);
  const checkInCode = stampStandingCode(url, checkedInAt);
  server.clock.advance(DAY);
  await addSwitchedOn();
  const queued = { id: randomUUID(), anonymous: true, checkInCode, checkedInAt };
  expect(await buyer.call(visitsApi.checkInByCode, queued)).toMatchObject({ eventId: event.id });
  expect(await buyer.call(feedbackApi.saveByCode, { checkInCode, ...OPINIONS })).toMatchObject({
    visitId: queued.id,
  });
});

test('its sign is one page that names the agent and no home', async () => {
  await switchFor(event);
  const { text, totalPages } = await extractText((await agent.call(standingCodesApi.sign)).bytes, {
    mergePages: true,
  });
  expect(totalPages).toBe(1);
  expect(text).toContain('Hosted by Alex Agent');
  expect(text).not.toContain('Elm');
});
