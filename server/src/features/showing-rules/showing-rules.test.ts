import { SHOWING_OVERLAPS } from '@open-house/contract/events/event-rules';
import { showingRulesApi } from '@open-house/contract/showing-rules/endpoints';
import {
  OUTSIDE_HOURS,
  SHORT_NOTICE,
  TIME_BLOCKED,
} from '@open-house/contract/showing-rules/free-times';
import { CODE_IN_INSTRUCTIONS } from '@open-house/contract/showing-rules/rules';
import { showingsApi } from '@open-house/contract/showings/endpoints';
import { expect, test } from 'vitest';
import { noticesOf } from '../../../test/notices';
import { expectRefusal, useTestServer } from '../../../test/test-server';
import { showableHome } from '../showings/showable.test-data';

const { server, cast } = useTestServer();

test('notice, hours, length and weekly blocks decide both the free times and what can be asked', async () => {
  const { seller, buyer, listingId, at, ask } = await showableHome(server, cast, {
    noticeHours: 3,
    hours: { from: '10 AM', to: '6 PM' },
    minutes: 60,
  });
  await seller.call(showingRulesApi.saveWeeklyBlocks, {
    listingId,
    weeklyBlocks: [{ weekdays: [1], from: '1 PM', to: '3 PM' }],
  });
  const { free } = await buyer.call(showingRulesApi.freeTimes, { listingId });
  expect(free.slice(0, 3)).toEqual([
    { start: at(3), end: at(5) },
    { start: at(21), end: at(24) },
    { start: at(26), end: at(29) },
  ]);
  await expectRefusal(ask(2.5), SHORT_NOTICE);
  await expectRefusal(ask(4.5), OUTSIDE_HOURS);
  await expectRefusal(ask(23.5), TIME_BLOCKED);
  expect(await ask(4)).toMatchObject({ status: 'requested', minutes: 60 });
});

test('a waiting request leaves no mark on the free times; a booked one does, unless visits may overlap', async () => {
  const { agent, buyer, listingId, at, ask, setRules } = await showableHome(server, cast);
  const readFree = () => buyer.call(showingRulesApi.freeTimes, { listingId });
  const confirm = ({ id }) => agent.call(showingsApi.confirm, { requestId: id, slot: at(2) });
  const untouched = await readFree();
  const request = await ask(2);
  expect(await readFree()).toEqual(untouched);
  await confirm(request);
  expect((await readFree()).free.slice(0, 2)).toMatchObject([{ end: at(2) }, { start: at(2.5) }]);
  const rival = await cast.agent();
  await expectRefusal(ask(2, rival), SHOWING_OVERLAPS);

  await setRules({ allowsOverlap: true });
  expect(await readFree()).toEqual(untouched);
  expect(await confirm(await ask(2, rival))).toMatchObject({ status: 'confirmed' });
});

test('a new weekly block takes back a suggestion, and keeps a showing but tells its agent', async () => {
  const { agent, seller, listingId, at, ask, read } = await showableHome(server, cast);
  const [booked, suggested] = [await ask(24), await ask(48)];
  await agent.call(showingsApi.confirm, { requestId: booked.id, slot: at(24) });
  await agent.call(showingsApi.suggest, { requestId: suggested.id, slot: at(25) });
  const weeklyBlocks = [{ weekdays: [1], from: '12:00', to: '18:00' }];
  expect(await seller.call(showingRulesApi.saveWeeklyBlocks, { listingId, weeklyBlocks })).toEqual({
    coversShowing: true,
  });
  expect(await read(booked)).toMatchObject({ status: 'confirmed' });
  expect(await read(suggested)).toMatchObject({ suggestion: null });
  expect(await noticesOf(server, agent, 'proposal_received')).toHaveLength(1);
});

test('a rule left out stays, and the entry code cannot be put in the instructions', async () => {
  const { setRules } = await showableHome(server, cast, { approval: 'none', entryCode: '7391#' });
  expect(await setRules({ instructions: 'Shoes off.' })).toMatchObject({
    approval: 'none',
    hasEntryCode: true,
  });
  await expectRefusal(
    setRules({ instructions: 'The box opens with 7391#.' }),
    CODE_IN_INSTRUCTIONS,
  );
  expect(await setRules({ entryCode: null })).toMatchObject({
    instructions: 'Shoes off.',
    hasEntryCode: false,
  });
});
