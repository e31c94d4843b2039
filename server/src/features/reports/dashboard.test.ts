import { DAY, later } from '@open-house/contract/core/time';
import { eventsApi } from '@open-house/contract/events/endpoints';
import { favoritesApi } from '@open-house/contract/favorites/endpoints';
import { listingsApi } from '@open-house/contract/listings/endpoints';
import { reportsApi } from '@open-house/contract/reports/endpoints';
import { rsvpsApi } from '@open-house/contract/rsvps/endpoints';
import { beforeEach, expect, test } from 'vitest';
import { useTestServer } from '../../../test/test-server';

const { server, cast } = useTestServer();

let agent, seller, listing, listingId, event;
beforeEach(async () => {
  ({ agent, seller, listing, event } = await cast.openHouse());
  listingId = listing.id;
});

const cardFigures = async () => (await seller.call(reportsApi.dashboard)).items[0].summary;

test('with no visits, counts are zero and every other figure is null', async () => {
  expect(await cardFigures()).toMatchObject({
    visits: 0,
    averageOverall: null,
    averageCondition: null,
    priceSplit: null,
    preapprovedPercent: null,
    medianDownPayment: null,
    averageMonthsSearching: null,
  });
});

test('the summary, the dashboard and the preview give the same figures', async () => {
  const visitors = [
    [
      { preapproved: true, downPayment: '60000', closeWindow: '0-3', monthsSearching: 2 },
      { overall: 5, priceOpinion: 'high', interest: 'strong' },
    ],
    [
      { preapproved: true, downPayment: '95000', firstTime: true, monthsSearching: 7 },
      { overall: 4, priceOpinion: 'high' },
    ],
    [
      { preapproved: false, firstTime: false, closeWindow: '12+' },
      { overall: 4, condition: 3 },
    ],
    [{}, null],
  ];
  for (const [profile, opinions] of visitors) {
    const buyer = await cast.buyer(profile);
    await cast.checkIn(buyer, event);
    if (opinions) await cast.feedback(buyer, event, opinions);
  }
  await cast.addGuest(agent, event, { represented: true });

  const summary = await seller.call(reportsApi.summary, { listingId });
  expect(summary).toEqual({
    visits: 5,
    feedbackCount: 3,
    averageOverall: 4.3,
    averageCondition: 3.7,
    priceSplit: { low: 0, fair: 33, high: 67 },
    preapprovedPercent: 67,
    preapproved: 2,
    preapprovalAnswers: 3,
    others: { neighbors: 0, agents: 0 },
  });
  const figures = await cardFigures();
  expect(figures).toMatchObject({
    ...summary,
    priceByReadiness: {
      preapproved: { low: 0, fair: 0, high: 2 },
      closingSoon: { low: 0, fair: 0, high: 1 },
      notPreapproved: { low: 0, fair: 1, high: 0 },
    },
    interest: { strong: 1, maybe: 2, none: 0 },
    closeWindows: { '0-3': 1, '3-6': 0, '6-12': 0, '12+': 1 },
    represented: 1,
    firstTime: 1,
    firstTimeAnswers: 2,
    medianDownPayment: '77500',
    averageMonthsSearching: 4.5,
  });
  expect((await agent.call(reportsApi.activity, { listingId })).summary).toEqual(figures);
  expect((await agent.call(reportsApi.preview, { listingId })).summary).toEqual(figures);
});

test('attendance sets RSVPs against visits, without what was cancelled', async () => {
  const inDays = (days) =>
    cast.event(agent, listing, { start: later(server.clock.now(), days * DAY) });
  const [coming, dropped] = [await inDays(2), await inDays(3)];
  const [keen, fickle] = [await cast.buyer(), await cast.buyer()];
  for (const { id: eventId } of [event, coming, dropped])
    for (const buyer of [keen, fickle]) await buyer.call(rsvpsApi.save, { eventId });
  await fickle.call(rsvpsApi.cancel, { eventId: coming.id });
  await agent.call(eventsApi.cancel, { eventId: dropped.id });
  await keen.call(favoritesApi.add, { listingId });
  await cast.checkIn(keen, event);

  expect(await cardFigures()).toMatchObject({
    favorites: 1,
    rsvps: 3,
    attendance: [
      { id: event.id, rsvps: 2, visits: 1 },
      { id: coming.id, rsvps: 1, visits: null },
    ],
  });
});

test("the dashboard pages through a seller's own homes, those on the market first", async () => {
  await cast.openHouse();
  for (const status of ['closed', 'draft', 'active', 'withdrawn', 'under_offer', 'active']) {
    const { id } = await cast.listing(agent, { status });
    await seller.call(
      listingsApi.acceptInvite,
      await agent.call(listingsApi.inviteSeller, { listingId: id }),
    );
  }
  const first = await seller.call(reportsApi.dashboard);
  const second = await seller.call(reportsApi.dashboard, { cursor: first.nextCursor });
  expect([...first.items, ...second.items].map((card) => card.listing.status).join()).toBe(
    'active,active,active,under_offer,draft,closed,withdrawn',
  );
});
