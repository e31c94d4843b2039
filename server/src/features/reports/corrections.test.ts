import { randomUUID } from 'node:crypto';
import { api } from '@open-house/contract/api';
import { DAY, later } from '@open-house/contract/core/time';
import { OWN_HOME } from '@open-house/contract/visits/check-in-rules';
import { beforeEach, expect, test } from 'vitest';
import { openLive } from '../../../test/live-client';
import { overtake } from '../../../test/overtake';
import { expectRefusal, useTestServer } from '../../../test/test-server';

const { server, cast } = useTestServer();

let agent, seller, listing, event, buyer;
beforeEach(async () => {
  ({ agent, seller, listing, event } = await cast.openHouse());
  buyer = await cast.buyer({ preapproved: true, downPayment: '60000' });
});

const figures = async () =>
  (await seller.call(api.reports.activity, { listingId: listing.id })).summary;
const send = () => agent.call(api.reports.send, { listingId: listing.id });
const leaveOut = ({ id: visitId }, leftOut) =>
  agent.call(api.visits.leaveOut, { eventId: event.id, visitId, leftOut });
const expectHint = ({ messages }, topic) =>
  expect.poll(() => messages).toContainEqual(expect.objectContaining({ topic }));

test('a junk visit leaves the figures but not the sight of the seller, and can be counted again', async () => {
  const empty = await figures();
  const visit = await cast.checkIn(buyer, event);
  await cast.feedback(buyer, event);
  const counted = await figures();

  await leaveOut(visit, true);
  expect(await figures()).toEqual({ ...empty, leftOut: 1 });
  expect(await seller.call(api.reports.summary, { listingId: listing.id })).toMatchObject({
    visits: 0,
  });
  const { id: reportId } = await send();

  await leaveOut(visit, false);
  expect(await figures()).toEqual(counted);
  expect((await seller.call(api.reports.visitors, { reportId })).items).toMatchObject([
    { leftOut: true, feedback: { comment: 'Lovely light.' } },
  ]);
});

test("a removed guest leaves a sent report's figures, and the rest stays as it was sent", async () => {
  await cast.checkIn(buyer, event);
  await cast.feedback(buyer, event);
  await leaveOut(await cast.checkIn(await cast.buyer(), event), true);
  const withoutGuest = await figures();
  const visitId = randomUUID();
  await cast.addGuest(agent, event, { id: visitId, answers: { preapproved: false } });
  const { id: reportId } = await send();
  await cast.feedback(buyer, event, { overall: 1 });
  await cast.addGuest(agent, event);

  const dashboard = await openLive(server, seller);
  await agent.call(api.hosting.removeGuest, { eventId: event.id, visitId });
  expect((await seller.call(api.reports.get, { reportId })).summary).toEqual(withoutGuest);
  await expectHint(dashboard, 'reports');
});

test('so does a guest who is removed while the report is being sent', async () => {
  await cast.addGuest(agent, event);
  const removal = (db) => db.deleteFrom('visits').where('eventId', '=', event.id);
  expect((await overtake(server, send, removal)).summary).toEqual(await figures());
});

test('no count falls when an account is deleted, which would show its agent what it held', async () => {
  const coming = await cast.event(agent, listing, { start: later(event.start, 7 * DAY) });
  for (const { id: eventId } of [event, coming]) await buyer.call(api.rsvps.save, { eventId });
  await buyer.call(api.favorites.add, { listingId: listing.id });
  server.clock.advance(DAY);

  await buyer.call(api.accounts.deleteAccount);
  expect(await figures()).toMatchObject({ favorites: 1, attendance: [{ rsvps: 1 }, { rsvps: 1 }] });
});

test('a seller is not counted at their own home, but is at any other', async () => {
  await expectRefusal(cast.checkIn(seller, event), OWN_HOME);
  const elsewhere = await cast.event(agent, await cast.listing(agent));
  await expect(cast.checkIn(seller, elsewhere)).resolves.toMatchObject({ anonymous: true });
});

test('no figure moves when an anonymous visitor becomes a seller, which would name them', async () => {
  await cast.checkIn(buyer, event);
  const before = await figures();
  await server.db
    .insertInto('listingParties')
    .values({ listingId: listing.id, userId: buyer.id, part: 'seller', joinedAt: event.start })
    .execute();
  expect(await figures()).toEqual(before);
});
