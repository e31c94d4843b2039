import { accountsApi } from '@open-house/contract/accounts/endpoints';
import { buyersApi } from '@open-house/contract/buyers/endpoints';
import { consentsApi } from '@open-house/contract/consents/endpoints';
import { contactsApi } from '@open-house/contract/contacts/endpoints';
import { DAY, HOUR, MINUTE } from '@open-house/contract/core/time';
import { hostingApi } from '@open-house/contract/hosting/endpoints';
import { teamsApi } from '@open-house/contract/teams/endpoints';
import { visitsApi } from '@open-house/contract/visits/endpoints';
import { beforeEach, expect, test } from 'vitest';
import { TEST_START, useTestServer } from '../../../test/test-server';
import { consenting, folderOf, timelineOf } from '../contacts/folder.test-data';
import {
  crashWhileSending,
  deliveriesOf,
  mailThroughSmtp,
  statesOf,
} from '../deliveries/deliveries.test-data';
import { agreeingToEmail, POSTAL_ADDRESS, setFollowUps } from './follow-ups.test-data';
import { followUpSending } from './send-follow-up';

const { server, cast } = useTestServer();

beforeEach(async () => {
  server.clock.set(TEST_START);
  await server.db.deleteFrom('deliveries').execute();
});

const UNTIL_EVENING = 6 * HOUR;
const inbox = ({ email }) => server.messageSender.sentTo(email);

async function wait(...spans) {
  for (const span of spans) {
    server.clock.advance(span);
    expect(await server.runJobs()).toEqual([]);
  }
}

async function visited(guest = agreeingToEmail('Gus Guest')) {
  const house = await cast.openHouse();
  await setFollowUps(house.agent);
  await cast.addGuest(house.agent, house.event, guest);
  await wait(0);
  return { ...house, guest };
}

const unsubscribeUrlIn = ({ headers }) => headers['List-Unsubscribe'].slice(1, -1);
const clickOnce = (email) =>
  fetch(unsubscribeUrlIn(email), {
    method: 'POST',
    body: new URLSearchParams(email.headers['List-Unsubscribe-Post']),
    redirect: 'manual',
  });

test('the thank-you goes that evening and one more three days later, with a postal address', async () => {
  const { agent, listing, guest } = await visited(agreeingToEmail('<b>Gus</b> Guest'));
  expect(await deliveriesOf(agent)).toMatchObject([
    { state: 'waiting', at: '2037-03-02T00:00:00.000Z' },
    { state: 'waiting', at: '2037-03-04T15:00:00.000Z' },
  ]);
  await wait(UNTIL_EVENING - MINUTE);
  expect(inbox(guest)).toEqual([]);
  await wait(MINUTE, 3 * DAY, 7 * DAY);

  expect(inbox(guest)).toMatchObject([
    { subject: 'Thank you for visiting 12 Elm Street', fromName: 'Alex Agent' },
    { subject: 'Still thinking about 12 Elm Street?' },
  ]);
  for (const { text, html, ...email } of inbox(guest)) {
    for (const part of [POSTAL_ADDRESS, unsubscribeUrlIn(email), `/homes/${listing.id}`])
      for (const body of [text, html]) expect(body).toContain(part);
    expect(html).not.toContain('<b>');
  }
  const titles = (await timelineOf(agent, (await folderOf(agent))[0])).map(([title]) => title);
  expect(titles.slice(0, 2)).toEqual(['Second email sent', 'Thank-you email sent']);
});

test('nothing goes to earlier, anonymous or represented visitors, nor on consent to texts', async () => {
  const { agent, event } = await cast.openHouse();
  const { email } = agreeingToEmail();
  const add = (facts) =>
    cast.addGuest(agent, event, { ...agreeingToEmail('Gus', email), ...facts });
  await add();
  server.clock.advance(MINUTE);
  await setFollowUps(agent);
  await add({ checkedInAt: TEST_START });
  await add({ anonymous: true });
  await add({ guestName: 'Rae', represented: true });
  await add({ ...consenting('Tex', '617-555-0101'), emailConsent: false });
  await wait(0, UNTIL_EVENING, 3 * DAY);
  expect(inbox({ email })).toEqual([]);
});

test('a template needs a postal address to be on, and knows its placeholders', async () => {
  const agent = await cast.agent();
  for (const wrong of [{ postalAddress: '' }, { body: 'Hi {alert}' }])
    await expect(setFollowUps(agent, wrong)).rejects.toHaveProperty([
      'fields',
      Object.keys(wrong)[0],
    ]);
});

test('someone who signs in twice gets each email once', async () => {
  const { agent, event, guest } = await visited();
  await cast.addGuest(agent, event, agreeingToEmail('Gus G', guest.email));
  await wait(0, UNTIL_EVENING, 3 * DAY);
  expect(inbox(guest)).toHaveLength(2);
});

test('opening the unsubscribe link changes nothing, and one click stops the rest', async () => {
  const { agent, guest } = await visited();
  await wait(UNTIL_EVENING);
  const [email] = inbox(guest);
  expect((await fetch(unsubscribeUrlIn(email))).status).toBe(200);
  expect(await folderOf(agent)).toMatchObject([{ emailing: { block: null } }]);
  expect((await clickOnce(email)).status).toBe(200);
  await wait(3 * DAY);
  expect(await deliveriesOf(agent)).toMatchObject([
    { state: 'sent' },
    { reason: 'Opted out of emails.' },
  ]);
  expect(inbox(guest)).toHaveLength(1);
});

test.each(
  Object.entries({
    'an opt-out': ({ agent, guest }) => agent.call(consentsApi.optOutOfEmail, guest),
    'a deleted account': ({ buyer }) => buyer.call(accountsApi.deleteAccount),
    'a newly linked agent': async ({ buyer }) =>
      buyer.call(buyersApi.saveProfile, { agentCode: (await cast.agent()).agentCode }),
    'a visit left out': ({ agent, event, guest }) =>
      agent.call(visitsApi.leaveOut, { eventId: event.id, visitId: guest.id, leftOut: true }),
    'a deleted contact': async ({ agent }) =>
      agent.call(contactsApi.remove, { contactId: (await folderOf(agent))[0].id }),
    'a rejected license': ({ agent }) => cast.setAgentStatus(agent, 'rejected'),
    'turning them off and on': ({ agent }) =>
      setFollowUps(agent, { isOn: false }).then(() => setFollowUps(agent)),
  }),
)('nothing more goes after %s', async (_, change) => {
  const [{ agent, event }, buyer, guest] = [
    await cast.openHouse(),
    await cast.buyer(),
    agreeingToEmail(),
  ];
  await setFollowUps(agent);
  await cast.checkIn(buyer, event, guest);
  await wait(0, UNTIL_EVENING);
  await change({ agent, event, buyer, guest });
  await wait(3 * DAY);
  expect(inbox(guest)).toHaveLength(1);
});

test('nothing goes for an entry that was removed', async () => {
  const { agent, event, guest } = await visited();
  await agent.call(hostingApi.removeGuest, { eventId: event.id, visitId: guest.id });
  await wait(UNTIL_EVENING);
  expect(inbox(guest)).toEqual([]);
});

test('whoever inherits a lead repeats nothing, and the old link unsubscribes from them too', async () => {
  const { teamLead, agent } = await cast.team();
  for (const member of [teamLead, agent]) await setFollowUps(member);
  const guest = agreeingToEmail('Gus Guest');
  await cast.addGuest(agent, await cast.event(agent, await cast.listing(agent)), guest);
  await wait(0, UNTIL_EVENING);
  await agent.call(teamsApi.leave);
  await wait(0, 3 * DAY);
  expect(inbox(guest).map(({ fromName }) => fromName)).toEqual(['Alex Agent', 'Lee Leader']);
  await clickOnce(inbox(guest)[0]);
  expect(await folderOf(teamLead)).toMatchObject([{ emailing: { block: 'opted_out' } }]);
});

test('an email that left just before a crash is not sent again', async () => {
  const { agent, guest } = await visited();
  server.clock.advance(UNTIL_EVENING);
  await crashWhileSending(server, followUpSending, agent, (dieAfter) => ({
    messageSender: {
      channels: ['email'],
      send: (email) => dieAfter(server.messageSender.send(email)),
    },
  }));
  await wait(0, HOUR);
  expect([inbox(guest).length, await statesOf(agent)]).toEqual([1, ['unconfirmed', 'waiting']]);
});

test('over SMTP it outlasts a throttle and a hang, and gives up on an unknown mailbox', async () => {
  const { agent } = await visited();
  const received = await mailThroughSmtp(server, 451, 'hang', undefined, 550);
  await wait(UNTIL_EVENING, MINUTE);
  expect(received).toEqual([]);
  await wait(5 * MINUTE, 3 * DAY, DAY);
  const [thanks, second] = await deliveriesOf(agent);
  expect([thanks.state, second.state]).toEqual(['sent', 'failed']);
  expect(received).toEqual([expect.stringContaining(`Message-ID: <${thanks.id}@`)]);
});

test('a thank-you that could not go for days is dropped', async () => {
  const { guest } = await visited();
  await wait(3 * DAY);
  expect(inbox(guest)).toMatchObject([{ subject: expect.stringContaining('Still thinking') }]);
});
