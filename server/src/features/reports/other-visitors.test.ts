import { randomUUID } from 'node:crypto';
import { hostingApi } from '@open-house/contract/hosting/endpoints';
import { describeOthers } from '@open-house/contract/reports/describe';
import { reportsApi } from '@open-house/contract/reports/endpoints';
import { expect, test } from 'vitest';
import { useTestServer } from '../../../test/test-server';

const { cast } = useTestServer();

test('every figure counts buyers, and says how many neighbors and previewing agents came', async () => {
  const { agent, listing, event, seller } = await cast.openHouse();
  for (const [kind, overall] of [
    ['buyer', 4],
    ['neighbor', 1],
  ]) {
    const person = await cast.buyer({ preapproved: kind === 'buyer' });
    await cast.checkIn(person, event, { kind, partySize: 3 });
    await cast.feedback(person, event, { overall });
  }
  const mistakeId = randomUUID();
  await cast.addGuest(agent, event, { id: mistakeId, kind: 'neighbor' });
  for (const kind of ['agent', 'agent_with_clients']) await cast.addGuest(agent, event, { kind });

  const figures = {
    visits: 2,
    averageOverall: 4,
    preapprovedPercent: 100,
    others: { neighbors: 2, agents: 1 },
  };
  expect(await seller.call(reportsApi.summary, { listingId: listing.id })).toMatchObject(figures);
  expect(await agent.call(hostingApi.overview, { eventId: event.id })).toMatchObject({ figures });
  const sent = await agent.call(reportsApi.send, { listingId: listing.id });
  expect(sent.summary).toMatchObject({ ...figures, attendance: [{ visits: 2 }] });

  await agent.call(hostingApi.removeGuest, { eventId: event.id, visitId: mistakeId });
  const { summary } = await seller.call(reportsApi.get, { reportId: sent.id });
  expect(summary.visits).toBe(2);
  expect(describeOthers(summary)).toBe(
    'Also came, and not counted: 1 neighbor and 1 previewing agent',
  );
});
