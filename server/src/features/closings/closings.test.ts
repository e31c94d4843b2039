import {
  NOT_ON_MARKET,
  CLOSING_ENDED,
  CLOSING_UNDER_WAY,
} from '@open-house/contract/closings/closing';
import { closingsApi } from '@open-house/contract/closings/endpoints';
import { NOT_YET } from '@open-house/contract/core/days';
import { INVALID } from '@open-house/contract/core/errors';
import { DAY } from '@open-house/contract/core/time';
import { UNKNOWN_INVITATION } from '@open-house/contract/invitations/invitation';
import { beforeEach, expect, test } from 'vitest';
import { overtake } from '../../../test/overtake';
import { expectRefusal, refusalsAmong, TEST_START, useTestServer } from '../../../test/test-server';
import { acceptOffer, closingUnderWay, roleAndRights } from './closing.test-data';

const { server, cast } = useTestServer();

let agent, seller, listing, read, change, timeline;
beforeEach(async () => {
  server.clock.set(TEST_START);
  ({ agent, seller, listing, read, change, timeline } = await closingUnderWay(server, cast));
});

test("an accepted offer lays out the state's steps, and the seller sees the same", async () => {
  expect(await timeline()).toEqual([
    '03-08 Home inspection',
    '03-13 Purchase and sale agreement',
    '04-05 Mortgage commitment',
    '04-09 Closing Disclosure to the buyer',
    '04-11 Final walk-through',
    '04-12 Closing',
  ]);
  const sellers = await seller.call(closingsApi.ofListing, { listingId: listing.id });
  expect(sellers.closing).toEqual({ ...(await read()), ...roleAndRights('seller') });
  expect(sellers.listing.status).toBe('under_offer');
});

test('an offer needs a listing on the market and dates that can be true, and two make one', async () => {
  const next = { agent, listing: await cast.listing(agent) };
  await expectRefusal(
    acceptOffer(server, { agent, listing: await cast.listing(agent, { status: 'draft' }) }),
    NOT_ON_MARKET,
  );
  await expectRefusal(acceptOffer(server, next, { acceptedOn: '2037-03-02' }), NOT_YET);
  for (const closingOn of ['2037-02-28', '2041-01-01', 'soon'])
    await expectRefusal(acceptOffer(server, next, { closingOn }), INVALID);
  expect(await refusalsAmong([acceptOffer(server, next), acceptOffer(server, next)])).toEqual([
    CLOSING_UNDER_WAY.code,
  ]);
});

test('an offer accepted as the home is withdrawn does not bring it back', async () => {
  const home = await cast.listing(agent);
  const accept = () => acceptOffer(server, { agent, listing: home });
  const withdraw = (db) =>
    db.updateTable('listings').set({ status: 'withdrawn' }).where('id', '=', home.id);
  await expectRefusal(overtake(server, accept, withdraw), NOT_ON_MARKET);
});

test('closings under way come first, the next to close on top, and then the rest from the latest', async () => {
  for (const day of ['05', '25', '10', '20']) {
    const home = { agent, listing: await cast.listing(agent) };
    const id = await acceptOffer(server, home, { closingOn: `2037-04-${day}` });
    if (day.endsWith('0')) await change(closingsApi.fallThrough, { closingId: id, relist: true });
  }
  const { items } = await agent.call(closingsApi.mine);
  expect(items.map(({ closingOn }) => closingOn.slice(8))).toEqual(['05', '12', '25', '20', '10']);
});

test('finishing closes the listing, as of today if that is early, and freezes the timeline', async () => {
  server.clock.advance(40 * DAY);
  await change(closingsApi.finish);
  expect(await read(seller)).toMatchObject({
    status: 'closed',
    closingOn: '2037-04-10',
    listing: { status: 'closed' },
  });
  expect((await timeline()).at(-1)).toBe('04-10 Closing ✓');
  await expectRefusal(change(closingsApi.fallThrough, { relist: true }), CLOSING_ENDED);
});

test.each([
  [true, 'active'],
  [false, 'under_offer'],
])(
  'a closing that falls through with relist %s leaves the listing %s, ready for the next',
  async (relist, status) => {
    const invitation = await change(closingsApi.inviteBuyer);
    await change(closingsApi.fallThrough, { relist });
    expect(await read()).toMatchObject({ status: 'fell_through', listing: { status } });
    await expectRefusal(
      (await cast.buyer()).call(closingsApi.join, invitation),
      UNKNOWN_INVITATION,
    );

    const nextId = await acceptOffer(server, { agent, listing });
    expect((await agent.call(closingsApi.ofListing, { listingId: listing.id })).closing.id).toBe(
      nextId,
    );
  },
);
