import { accountsApi } from '@open-house/contract/accounts/endpoints';
import { buyersApi } from '@open-house/contract/buyers/endpoints';
import { contactsApi } from '@open-house/contract/contacts/endpoints';
import { NOT_ALLOWED } from '@open-house/contract/core/errors';
import { DAY, later, MINUTE } from '@open-house/contract/core/time';
import { eventsApi } from '@open-house/contract/events/endpoints';
import { hostingApi } from '@open-house/contract/hosting/endpoints';
import { offerAlertsApi } from '@open-house/contract/offer-alerts/endpoints';
import { textingApi } from '@open-house/contract/texting/endpoints';
import { CANNOT_BE_TEXTED, NOTHING_TO_FILL } from '@open-house/contract/texting/run';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { expectRefusal, useTestServer } from '../../../test/test-server';
import { consenting, folderOf, importFile } from '../contacts/folder.test-data';
import { loadListing } from '../listings/load-listing';
import { firstTextable } from './recipients';

const { server, cast } = useTestServer();

const GUS = consenting('Gus Guest', '617-555-0131');
const wait = (time) => server.clock.set(later(server.clock.now(), time));

const peopleOf = async (agent, { id }, audience) =>
  (await agent.call(textingApi.recipients, { subjectId: id, audience })).items;
const blocksOf = async (...args) =>
  Object.fromEntries((await peopleOf(...args)).map(({ name, block }) => [name, block]));
const start = (agent, { id: subjectId }, people, message = 'Hi {firstName}') =>
  agent.call(textingApi.start, {
    subjectId,
    kind: 'thank_you',
    message,
    recipientIds: people.map(({ id }) => id),
  });

test('the picker says why each visitor cannot be texted, and no run takes them', async () => {
  const { agent, event } = await cast.openHouse();
  const [hidden, linking] = [await cast.buyer(), await cast.buyer({ displayName: 'Lin Later' })];
  await cast.checkIn(hidden, event, { phone: '617-555-0132', textConsent: true });
  await cast.checkIn(linking, event, consenting(undefined, '617-555-0133'));
  await cast.addGuest(agent, event, GUS);
  await cast.addGuest(agent, event, { guestName: 'Rae Rep', represented: true });
  await cast.addGuest(agent, event, { guestName: 'Nia None' });
  await cast.addGuest(agent, event, { guestName: 'Una Unticked', phone: '617-555-0134' });
  await linking.call(buyersApi.saveProfile, { agentCode: (await cast.agent()).agentCode });
  await server.runJobs();

  expect(await blocksOf(agent, event)).toEqual({
    [`Buyer #${hidden.anonCode}`]: 'anonymous',
    'Lin Later': 'represented',
    'Gus Guest': null,
    'Rae Rep': 'represented',
    'Nia None': 'no_phone',
    'Una Unticked': 'declined',
  });
  expect(await blocksOf(agent, event, 'contacts')).toEqual({
    'Gus Guest': null,
    'Lin Later': 'represented',
    'Una Unticked': 'declined',
  });
  expect(await agent.call(textingApi.everyone, { subjectId: event.id })).toMatchObject({
    recipients: [{ name: 'Gus Guest' }],
  });
  for (const person of (await peopleOf(agent, event)).filter(({ block }) => block))
    await expectRefusal(start(agent, event, [person]), CANNOT_BE_TEXTED);
});

test("an opt-out outlasts deletion, import, the agent's word and any guest entry", async () => {
  const { agent, event } = await cast.openHouse();
  const before = server.clock.now();
  await cast.addGuest(agent, event, GUS);
  await server.runJobs();
  await agent.call(textingApi.optOut, { phone: '(617) 555-0131' });
  wait(MINUTE);

  await agent.call(contactsApi.remove, { contactId: (await folderOf(agent))[0].id });
  await importFile(agent, 'Name,Phone,Text Consent\nGus Again,6175550131,Yes');
  const contactId = (await folderOf(agent))[0].id;
  await expectRefusal(agent.call(textingApi.recordConsent, { contactId }), CANNOT_BE_TEXTED);
  await cast.addGuest(agent, event, { ...GUS, checkedInAt: before });
  await cast.addGuest(agent, event, GUS);
  expect(await blocksOf(agent, event, 'contacts')).toEqual({ 'Gus Again': 'opted_out' });
});

test("an agent may record their own contact's consent, but not against an unticked box", async () => {
  const { agent, event, listing } = await cast.openHouse();
  const cora = await agent.call(contactsApi.create, { name: 'Cora', phone: '617-555-0135' });
  expect(await blocksOf(agent, listing, 'contacts')).toEqual({ Cora: 'no_consent' });
  await agent.call(textingApi.recordConsent, { contactId: cora.id });
  expect(await blocksOf(agent, listing, 'contacts')).toEqual({ Cora: null });
  await expectRefusal(start(agent, listing, [cora], 'On {eventTime}'), NOTHING_TO_FILL);

  await cast.addGuest(agent, event, { guestName: 'Cora', phone: cora.phone });
  expect(await blocksOf(agent, listing, 'contacts')).toEqual({ Cora: 'declined' });
});

test("consent to one agent is not another's, who cannot borrow their people either", async () => {
  const [own, other] = [await cast.openHouse(), await cast.openHouse()];
  await cast.addGuest(own.agent, own.event, GUS);
  await server.runJobs();
  await other.agent.call(contactsApi.create, { name: 'Gus', phone: GUS.phone });
  expect(await blocksOf(other.agent, other.event, 'contacts')).toEqual({ Gus: 'no_consent' });
  for (const audience of ['visitors', 'contacts'])
    await expectRefusal(
      start(other.agent, other.event, await peopleOf(own.agent, own.event, audience)),
      CANNOT_BE_TEXTED,
    );
});

test('a run has each number once, keeps its place, and follows opt-outs and deletions', async () => {
  const { agent, event } = await cast.openHouse();
  const buyer = await cast.buyer();
  await cast.checkIn(buyer, event, consenting(undefined, '617-555-0136'));
  for (const guest of [GUS, GUS, consenting('Opal Out', '617-555-0137')])
    await cast.addGuest(agent, event, guest);
  const people = (await peopleOf(agent, event)).sort((a, b) => a.name.localeCompare(b.name));
  const { id: runId } = await start(agent, event, people);

  await expect(
    agent.call(textingApi.mark, { runId, recipientId: people[1].id, state: 'sent' }),
  ).rejects.toMatchObject({ status: 400 });
  await agent.call(textingApi.mark, { runId, recipientId: people[1].id, state: 'opened' });
  expect((await agent.call(textingApi.unfinished)).items).toMatchObject([
    { id: runId, waiting: 2 },
  ]);

  await buyer.call(accountsApi.deleteAccount);
  await agent.call(textingApi.optOut, { phone: '617-555-0137' });
  expect((await agent.call(textingApi.run, { runId })).turns).toMatchObject([
    { name: 'Gus Guest', state: 'opened', block: null },
    { name: 'Opal Out', block: 'opted_out' },
  ]);
  await agent.call(textingApi.discard, { runId });
  await expect(agent.call(textingApi.run, { runId })).rejects.toMatchObject({ status: 404 });
});

test("an invitation has the agent's wording and the public link, and offers the home's past visitors", async () => {
  const { agent, listing, event } = await cast.openHouse();
  await cast.addGuest(agent, event, GUS);
  const coming = await cast.event(agent, listing, { start: '2037-03-08T17:00:00.000Z' });
  await agent.call(textingApi.saveTemplate, { kind: 'invitation', message: 'Come! {link}' });
  expect(await agent.call(textingApi.subject, { subjectId: coming.id })).toMatchObject({
    templates: [{ kind: 'invitation', message: 'Come! {link}' }],
    facts: { eventTime: 'Sun, Mar 8, 1-3 PM', link: `${server.url}/invitation/${coming.id}` },
  });
  expect(await blocksOf(agent, coming)).toEqual({ 'Gus Guest': null });

  const firstWhileLive = async (template) =>
    (await agent.call(textingApi.subject, { subjectId: event.id, template })).templates[0].kind;
  expect([await firstWhileLive(), await firstWhileLive('invitation')]).toEqual([
    'thank_you',
    'invitation',
  ]);
});

test('a resumed invitation stops once its event is cancelled', async () => {
  const { agent, listing, event } = await cast.openHouse();
  await cast.addGuest(agent, event, GUS);
  const coming = await cast.event(agent, listing, { start: later(server.clock.now(), DAY) });
  const recipientIds = (await peopleOf(agent, coming)).map(({ id }) => id);
  const run = await agent.call(textingApi.start, {
    subjectId: coming.id,
    kind: 'invitation',
    message: 'Come!',
    recipientIds,
  });
  const turns = async () => (await agent.call(textingApi.run, { runId: run.id })).turns;
  expect(await turns()).toMatchObject([{ block: null }]);
  await agent.call(eventsApi.cancel, { eventId: coming.id });
  expect(await turns()).toMatchObject([{ block: 'too_late' }]);
});

test("a stand-in host gets no texting with the event's console", async () => {
  const { agent, event } = await cast.openHouse();
  const host = await cast.agent();
  await agent.call(hostingApi.handOver, { eventId: event.id, agentCode: host.agentCode });
  await expectRefusal(peopleOf(host, event), NOT_ALLOWED);
});

test('an offer alert is texted only to guests of the last 90 days who have no account', async () => {
  const { agent, listing, event: old } = await cast.openHouse();
  await cast.addGuest(agent, old, consenting('Olive Old', '617-555-0138'));
  wait(1);
  await cast.addGuest(agent, old, GUS);
  wait(90 * DAY);
  await cast.checkIn(
    await cast.buyer(),
    await cast.event(agent, listing),
    consenting(undefined, '617-555-0139'),
  );
  const alert = await agent.call(offerAlertsApi.send, {
    listingId: listing.id,
    message: 'By noon.',
    sellerApproved: true,
  });
  await server.runJobs();

  expect(await blocksOf(agent, alert)).toEqual({ 'Gus Guest': null, 'Bea Buyer': 'told_in_app' });
  expect(await peopleOf(agent, alert, 'contacts')).toEqual([]);
  expect((await agent.call(textingApi.subject, { subjectId: alert.id })).facts.alert).toBe(
    'By noon.',
  );
});

test('an unfinished run counts only those who can still be texted', async () => {
  const { agent, event } = await cast.openHouse();
  const opal = consenting('Opal Out', '617-555-0137');
  for (const guest of [GUS, opal]) await cast.addGuest(agent, event, guest);
  await start(agent, event, await peopleOf(agent, event));
  async function leftWithout({ phone }) {
    await agent.call(textingApi.optOut, { phone });
    return (await agent.call(textingApi.unfinished)).items.map(({ waiting }) => waiting);
  }
  expect([await leftWithout(opal), await leftWithout(GUS)]).toEqual([[1], []]);
});

test('"everyone" in a huge folder reads little more than a run takes, and passes those who opted out', async () => {
  const { agent, event, listing } = await cast.openHouse();
  const rows = Array.from({ length: 9000 }, (_, at) => `Person ${1000 + at},617-256-${1000 + at}`);
  await importFile(agent, ['Name,Phone', ...rows].join('\n'));
  await sql`
    insert into consents (agent_id, address, wording, given_at, by_agent)
    select agent_id, phone, 'Yes', ${server.clock.now()}, true from contacts
    where agent_id = ${agent.id} and name >= 'Person 5000'
  `.execute(server.db);
  await agent.call(textingApi.optOut, { phone: '617-256-5000' });

  const audience = 'contacts';
  const { recipients, total } = await agent.call(textingApi.everyone, {
    subjectId: event.id,
    audience,
  });
  expect([recipients[0].name, recipients.at(-1).name, total]).toEqual([
    'Person 5001',
    'Person 5500',
    501,
  ]);

  let rowsRead = 0;
  const db = server.db.withPlugin({
    transformQuery: ({ node }) => node,
    async transformResult({ result }) {
      rowsRead += result.rows.length;
      return result;
    },
  });
  const context = { ...server, now: server.clock.now(), caller: agent };
  await firstTextable(
    { ...context, db, listing: await loadListing(context, listing.id) },
    { audience },
  );
  expect(rowsRead).toBeLessThan(4000);
});

test('those who can be texted come first, and start out chosen once the event has begun', async () => {
  const { agent, listing, event } = await cast.openHouse();
  await cast.addGuest(agent, event, consenting('Zed Last', '617-555-0140'));
  wait(MINUTE);
  await cast.addGuest(agent, event, { guestName: 'Abe First', phone: '617-555-0141' });
  await server.runJobs();
  for (const audience of ['visitors', 'contacts'])
    expect(Object.keys(await blocksOf(agent, event, audience))).toEqual(['Zed Last', 'Abe First']);

  const suggestedFor = async ({ id }) =>
    (await agent.call(textingApi.subject, { subjectId: id })).suggested;
  expect(await suggestedFor(event)).toMatchObject([{ name: 'Zed Last' }]);
  expect(await suggestedFor(listing)).toEqual([]);
});

test('two who share a number are each texted by their own name, if each agreed', async () => {
  const { agent, event } = await cast.openHouse();
  for (const guest of [
    GUS,
    consenting('Ida Guest', GUS.phone),
    { guestName: 'Una Guest', phone: GUS.phone },
  ])
    await cast.addGuest(agent, event, guest);
  await server.runJobs();
  for (const audience of ['visitors', 'contacts'])
    expect(await blocksOf(agent, event, audience)).toEqual({
      'Gus Guest': null,
      'Ida Guest': null,
      'Una Guest': 'declined',
    });
  const { recipients } = await agent.call(textingApi.everyone, { subjectId: event.id });
  const { id: runId } = await start(agent, event, recipients);
  const { turns } = await agent.call(textingApi.run, { runId });
  expect(turns.map(({ name }) => name).sort()).toEqual(['Gus Guest', 'Ida Guest']);
});

test('a guest who comes back with an agent cannot be texted, from the folder or an open run', async () => {
  const [{ agent, event }, elsewhere] = [await cast.openHouse(), await cast.openHouse()];
  await cast.addGuest(agent, event, GUS);
  await server.runJobs();
  const { id: runId } = await start(agent, event, await peopleOf(agent, event));
  const next = await cast.event(agent, await cast.listing(agent));
  const blocks = async () => [
    (await folderOf(agent))[0].texting.block,
    (await agent.call(textingApi.run, { runId })).turns[0].block,
  ];
  const withAgent = { guestName: 'gus guest', represented: true };

  await cast.addGuest(elsewhere.agent, elsewhere.event, withAgent);
  await cast.addGuest(agent, next, { ...withAgent, anonymous: true });
  expect(await blocks()).toEqual([null, null]);
  await cast.addGuest(agent, next, withAgent);
  expect(await blocks()).toEqual(['represented', 'represented']);
  wait(MINUTE);
  await cast.addGuest(agent, next, GUS);
  expect(await blocks()).toEqual([null, null]);
  const [{ id: contactId }] = await folderOf(agent);
  await agent.call(contactsApi.markRepresented, { contactId, hasAgent: true });
  expect(await blocks()).toEqual(['represented', 'represented']);
});

test('someone who came twice by name is listed once, and each anonymous visit stays apart', async () => {
  const { agent, listing, event } = await cast.openHouse();
  const [named, masked, mixed] = await Promise.all(
    ['Nan Named', 'Max Masked', 'Mia Mixed'].map((displayName) => cast.buyer({ displayName })),
  );
  async function receive(at) {
    await cast.addGuest(agent, at, GUS);
    await cast.addGuest(agent, at, { guestName: 'Jo Smith' });
    await cast.checkIn(named, at, { anonymous: false });
    await cast.checkIn(masked, at);
    await cast.checkIn(mixed, at, { anonymous: at === event });
  }
  await receive(event);
  wait(DAY);
  await receive(await cast.event(agent, listing));

  const people = await peopleOf(agent, listing, 'visitors');
  expect(people[0]).toMatchObject({ name: 'Gus Guest', block: null });
  const codes = [masked, masked, mixed].map(({ anonCode }) => `Buyer #${anonCode}`);
  // A name alone does not show that two guests are one.
  expect(people.map(({ name }) => name).sort()).toEqual(
    [...codes, 'Gus Guest', 'Jo Smith', 'Jo Smith', 'Mia Mixed', 'Nan Named'].sort(),
  );
});
