import { NOT_FOUND } from '@open-house/contract/core/errors';
import { DAY, HOUR, MINUTE } from '@open-house/contract/core/time';
import { safetyApi } from '@open-house/contract/safety/endpoints';
import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';
import { expectRefusal, useTestServer } from '../../../test/test-server';
import {
  GARDEN,
  guardedOpenHouse,
  noticesOf,
  panicsPushedTo,
  raise,
  relative,
} from './safety.test-data';

const { server, cast } = useTestServer({ logLevel: 'silent' });

let agent, event, dana, lee;
beforeEach(async () => {
  setServices('up');
  ({ agent, event, dana, lee } = await guardedOpenHouse(cast));
});
afterEach(async () => {
  vi.restoreAllMocks();
  setServices('up');
  await after(5 * MINUTE);
});

function setServices(state) {
  server.pushSender.outcomeOf = () => (state === 'up' ? 'accepted' : 'failed');
  server.messageSender.outcomeOf = () => (state === 'up' ? 'accepted' : 'try_again');
}

function after(milliseconds) {
  server.clock.advance(milliseconds);
  return server.runJobs();
}

const textsTo = ({ phone }) => server.messageSender.sentTo(phone).map(({ text }) => text);
const pushedTo = ({ id }) =>
  server.pushSender.attempts
    .filter(({ deviceToken, outcome }) => deviceToken === id && outcome === 'accepted')
    .map(({ notification }) => notification.title);
const openLinkIn = (text) => fetch(/http\S+/.exec(text)[0]);
const statesOf = ({ recipients }) => recipients.map(({ push, text }) => `${push}, ${text}`);
const states = async () => statesOf((await agent.call(safetyApi.plan)).alert);

const [HELP, SAFE] = ['needs help', 'is safe'].map((words) =>
  expect.stringContaining(`Alex Agent ${words}`),
);

test('each contact is texted once with a link to the alert, and once with the all-clear', async () => {
  const { id, token, plan } = await raise(agent, event);
  expect(statesOf(plan.alert)).toEqual(['sending, sending', 'none, sending']);
  await raise(agent, event, { id, token });
  await after(0);
  expect(await states()).toEqual(['sent, sent', 'none, sent']);
  const [text] = textsTo(lee);
  expect(text).toMatch(/^[ -~\n]*12 Elm Street, Cambridge[ -~\n]*$/);
  expect(await (await openLinkIn(text)).text()).toEqual(HELP);

  for (let repeat = 0; repeat < 2; repeat += 1) await agent.call(safetyApi.saySafe);
  await after(HOUR);
  expect([textsTo(dana), textsTo(lee)]).toEqual(Array(2).fill([HELP, SAFE]));
});

test('two alerts end with one all-clear', async () => {
  await raise(agent, event);
  await raise(agent, event);
  await after(0);
  await agent.call(safetyApi.saySafe);
  await after(0);
  expect(textsTo(lee)).toEqual([HELP, HELP, SAFE]);
});

test('a text that is refused for good is not tried again, and the agent sees why', async () => {
  const outcomeOf = vi.fn(({ to }) => (to === lee.phone ? 'opted_out' : 'refused'));
  server.messageSender.outcomeOf = outcomeOf;
  await raise(agent, event);
  await after(0);
  await after(MINUTE);
  expect(outcomeOf).toHaveBeenCalledTimes(2);
  expect(await states()).toEqual(['sent, failed', 'none, opted_out']);
});

test('three tests a day are texted, and they cost a real alert nothing', async () => {
  async function textsAfter(choices, wait) {
    await after(wait);
    await raise(agent, event, choices);
    await after(0);
    return textsTo(lee).length;
  }
  for (const texts of [1, 2, 3, 3]) expect(await textsAfter({ isTest: true }, HOUR)).toBe(texts);
  expect(pushedTo(dana)).toHaveLength(4);
  expect(textsTo(lee)[0]).toMatch(/TEST from Alex Agent/);
  expect(textsTo(lee)[0]).not.toMatch(/Elm Street|call 911/);
  expect(await textsAfter({}, 0)).toBe(4);
  expect(await textsAfter({ isTest: true }, DAY)).toBe(5);
});

describe.each([
  ['push', 'pushSender', pushedTo],
  ['text', 'messageSender', textsTo],
])('a %s', (_, senderName, receivedBy) => {
  test('is tried for as long as the alert is open', async () => {
    setServices('down');
    await raise(agent, event);
    for (let round = 0; round < 6; round += 1) await after(HOUR);
    setServices('up');
    await after(30_000);
    expect(receivedBy(dana)).toEqual([HELP]);
  });

  test('is given up once the alert has expired', async () => {
    setServices('down');
    await raise(agent, event);
    await after(0);
    setServices('up');
    await after(DAY);
    expect(receivedBy(dana)).toEqual([]);
  });

  test('never says "needs help" after "is safe"', async () => {
    setServices('down');
    await raise(agent, event);
    await after(0);
    setServices('up');
    await agent.call(safetyApi.saySafe);
    await after(0);
    await after(MINUTE);
    expect(receivedBy(dana)).toEqual([SAFE]);
  });

  test('never says "is safe" after a new "needs help"', async () => {
    await raise(agent, event);
    await after(0);
    setServices('down');
    await agent.call(safetyApi.saySafe);
    await after(0);
    setServices('up');
    await raise(agent, event);
    await after(0);
    await after(MINUTE);
    expect(receivedBy(dana)).toEqual([HELP, HELP]);
  });

  test('that is on its way is not overtaken by the all-clear', async () => {
    const sender = server[senderName];
    const send = sender.send.bind(sender);
    let release;
    const slow = new Promise((resolve) => (release = resolve));
    const spy = vi.spyOn(sender, 'send').mockImplementation(async (sent) => {
      if (JSON.stringify(sent).includes('needs help')) await slow;
      return send(sent);
    });
    await raise(agent, event);
    const sending = after(0);
    await expect.poll(() => spy).toHaveBeenCalled();
    await agent.call(safetyApi.saySafe);
    await after(0);
    release();
    await sending;
    await after(3_000);
    expect(receivedBy(dana)).toEqual([HELP, SAFE]);
  });
});

test('a contact who is added during an alert gets it once, and then its all-clear', async () => {
  const { id } = await raise(agent, event);
  const sam = await relative(cast);
  for (let repeat = 0; repeat < 2; repeat += 1)
    await agent.call(safetyApi.addContact, { name: 'Sam', phone: sam.phone });
  await after(0);
  expect(await states()).toEqual(['sent, sent', 'none, sent', 'sent, sent']);
  expect(await sam.call(safetyApi.incoming)).toMatchObject({ alertId: id });
  await agent.call(safetyApi.saySafe);
  await after(0);
  expect([pushedTo(sam), textsTo(sam), textsTo(dana)]).toEqual(Array(3).fill([HELP, SAFE]));
});

test('a contact who is removed during an alert loses it, with its link and its position', async () => {
  server.pushSender.outcomeOf = () => 'failed';
  const point = { ...GARDEN, takenAt: server.clock.now() };
  const { id: alertId, plan } = await raise(agent, event, { point });
  await after(0);
  await agent.call(safetyApi.removeContact, { emergencyContactId: plan.contacts[0].id });
  await after(MINUTE);

  expect(await states()).toEqual(['none, sent']);
  expect(panicsPushedTo(server, dana)).toHaveLength(1);
  await expectRefusal(dana.call(safetyApi.alert, { alertId }), NOT_FOUND);
  expect((await noticesOf(dana, 'panic'))[0].data.location).toBeUndefined();
  expect((await openLinkIn(textsTo(dana)[0])).status).toBe(404);
  expect((await openLinkIn(textsTo(lee)[0])).status).toBe(200);
});
