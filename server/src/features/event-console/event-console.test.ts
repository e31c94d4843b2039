import { accountsApi } from '@open-house/contract/accounts/endpoints';
import { NOT_FOUND } from '@open-house/contract/core/errors';
import { DAY, MINUTE } from '@open-house/contract/core/time';
import { eventConsoleApi } from '@open-house/contract/event-console/endpoints';
import { readinessOf } from '@open-house/contract/event-console/readiness';
import { feedbackApi } from '@open-house/contract/feedback/endpoints';
import { expect, test } from 'vitest';
import { expectRefusal, useTestServer } from '../../../test/test-server';
import { consenting, timelineOf } from '../contacts/folder.test-data';

const { server, cast } = useTestServer();

const read = (agent, event, view) =>
  agent.call(eventConsoleApi.people, { eventId: event.id, ...view });
const peopleOf = async (...args) => (await read(...args)).items;
const labelsOf = async (...args) => (await peopleOf(...args)).map(({ label }) => label);
const mark = (agent, { id: visitId, eventId }, marks) =>
  agent.call(eventConsoleApi.mark, { eventId, visitId, ...marks });

test('the newest come first while the doors are open, then the readiest, with the reasons', async () => {
  const { agent, event } = await cast.openHouse();
  const keen = await cast.buyer({ displayName: 'Keen', preapproved: true });
  await cast.checkIn(keen, event, { anonymous: false });
  await cast.feedback(keen, event, { interest: 'strong' });
  for (const guest of [
    { guestName: 'Able', answers: { preapproved: true }, represented: true },
    { guestName: 'Idle', phone: '617-555-0101' },
    { guestName: 'Nosy', kind: 'neighbor', hasHomeToSell: true, answers: { preapproved: true } },
  ]) {
    server.clock.advance(MINUTE);
    await cast.addGuest(agent, event, guest);
  }
  expect(await labelsOf(agent, event)).toEqual(['Nosy', 'Idle', 'Able', 'Keen']);

  server.clock.advance(DAY);
  const ranked = await peopleOf(agent, event);
  expect(ranked.map(({ label, signals }) => `${label} ${readinessOf(signals)}`)).toEqual([
    'Keen Hot',
    'Able Warm',
    'Idle null',
    'Nosy null',
  ]);
  expect(ranked[0].signals).toEqual(['strong_interest', 'preapproved', 'rated_highly']);

  await mark(agent, ranked[2], { isStarred: true });
  const filtered = {
    starred: 'Idle',
    ready: 'Keen,Able',
    reachable: 'Idle',
    represented: 'Able',
    selling: 'Nosy',
    feedback: 'Keen',
    not_buying: 'Nosy',
  };
  for (const [only, labels] of Object.entries(filtered))
    expect(String(await labelsOf(agent, event, { only })), only).toBe(labels);
});

test('a ranking runs across pages, and loses nobody', async () => {
  const { agent, event } = await cast.openHouse();
  await cast.addGuest(agent, event, { guestName: 'Able', answers: { preapproved: true } });
  server.clock.advance(MINUTE);
  await Promise.all(Array.from({ length: 52 }, () => cast.addGuest(agent, event)));
  const first = await read(agent, event, { order: 'readiness' });
  const rest = await labelsOf(agent, event, { order: 'readiness', cursor: first.nextCursor });
  expect(first.items[0].label).toBe('Able');
  expect(new Set([...first.items.map(({ label }) => label), ...rest]).size).toBe(53);
});

test('search finds what a card shows, and never who an anonymous visitor is', async () => {
  const { agent, event } = await cast.openHouse();
  const hidden = await cast.buyer({ displayName: 'Zebulon' });
  const visit = await cast.checkIn(hidden, event);
  await cast.feedback(hidden, event);
  await mark(agent, visit, { note: 'Red scarf' });
  await cast.addGuest(agent, event, {
    guestName: 'Zoë O’Hara',
    phone: '617-555-0102',
    email: 'zo@example.test',
  });
  const find = (matching) => labelsOf(agent, event, { matching });

  for (const words of ["o'hara ZOE", '(617) 555-01', 'zo@example'])
    expect(await find(words), words).toEqual(['Zoë O’Hara']);
  for (const words of [`#${hidden.anonCode}`, 'scarf', 'lovely'])
    expect(await find(words), words).toEqual([`Buyer #${hidden.anonCode}`]);
  await agent.call(feedbackApi.annotate, { eventId: event.id, visitId: visit.id, isHidden: true });
  for (const words of ['Zebulon', hidden.email, 'lovely'])
    expect(await find(words), words).toEqual([]);
});

test('only a named visit counts as coming back, and only to a named one', async () => {
  const { agent, listing, event } = await cast.openHouse();
  const ways = [
    [false, false],
    [true, false],
    [false, true],
  ];
  const buyers = await Promise.all(ways.map((_, n) => cast.buyer({ displayName: `Buyer ${n}` })));
  for (const [n, [anonymous]] of ways.entries())
    await cast.checkIn(buyers[n], event, { anonymous });
  server.clock.advance(DAY);
  const next = await cast.event(agent, listing);
  for (const [n, [, anonymous]] of ways.entries())
    await cast.checkIn(buyers[n], next, { anonymous });
  const returning = (await peopleOf(agent, next)).filter(({ signals }) =>
    signals.includes('returning'),
  );
  expect(returning).toMatchObject([{ label: 'Buyer 0' }]);
});

test("a star and a note are their author's alone, and only a named visit's go with its account", async () => {
  const { agent, listing, event } = await cast.openHouse();
  const [coAgent, buyer, other] = [
    await cast.coAgent(agent, listing),
    await cast.buyer(),
    await cast.event(agent, listing),
  ];
  const named = await cast.checkIn(buyer, event, consenting(undefined, '617-555-0103'));
  await mark(agent, named, { note: 'Has a dog' });
  await mark(agent, named, { isStarred: true });
  await mark(agent, await cast.checkIn(buyer, other), { note: 'Red scarf' });
  await server.runJobs();

  const [own] = await peopleOf(agent, event);
  expect(own).toMatchObject({ isStarred: true, note: 'Has a dog' });
  expect(await peopleOf(coAgent, event)).toMatchObject([
    { isStarred: false, note: null, contactId: null },
  ]);
  expect(await timelineOf(agent, { id: own.contactId })).toEqual([
    ['Your note from the console', 'Has a dog'],
    ['Signed in at 12 Elm Street'],
  ]);

  await buyer.call(accountsApi.deleteAccount);
  expect(await peopleOf(agent, event)).toMatchObject([{ note: null }]);
  expect(await peopleOf(agent, other)).toMatchObject([{ note: 'Red scarf', contactId: null }]);
});

test('a late co-agent reaches an earlier anonymous visit by no search, star, note or comment', async () => {
  const { agent, listing, event } = await cast.openHouse();
  const buyer = await cast.buyer();
  const visit = await cast.checkIn(buyer, event);
  await cast.feedback(buyer, event);
  server.clock.advance(MINUTE);
  const late = await cast.coAgent(agent, listing);

  const unfiltered = await read(late, event);
  expect(unfiltered).toMatchObject({ items: [], onlyInTotals: 1 });
  for (const view of [
    { matching: buyer.anonCode },
    { matching: 'nothing' },
    { only: 'represented' },
  ])
    expect(await read(late, event, view)).toEqual(unfiltered);
  await expectRefusal(mark(late, visit, { isStarred: true }), NOT_FOUND);
  await expectRefusal(
    late.call(feedbackApi.annotate, { eventId: event.id, visitId: visit.id, isHidden: true }),
    NOT_FOUND,
  );
});
