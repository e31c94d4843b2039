import { accountsApi } from '@open-house/contract/accounts/endpoints';
import { NOT_ALLOWED, NOT_FOUND } from '@open-house/contract/core/errors';
import { DAY, later } from '@open-house/contract/core/time';
import { eventsApi } from '@open-house/contract/events/endpoints';
import { UNKNOWN_INVITATION } from '@open-house/contract/invitations/invitation';
import { listingDetailsApi } from '@open-house/contract/listing-details/endpoints';
import {
  ALREADY_PUBLISHED,
  listingsApi,
  MLS_NUMBER_TAKEN,
  NOT_DELETABLE,
  STATE_NOT_SERVED,
  ZIP_NEEDED,
} from '@open-house/contract/listings/endpoints';
import { rsvpsApi } from '@open-house/contract/rsvps/endpoints';
import { visitsApi } from '@open-house/contract/visits/endpoints';
import { beforeEach, describe, expect, test } from 'vitest';
import { HOME } from '../../../test/cast';
import { noticesOf } from '../../../test/notices';
import { expectRefusal, useTestServer } from '../../../test/test-server';

const { server, cast } = useTestServer();

let agent;
beforeEach(async () => {
  agent = await cast.agent();
});

const change = ({ id }, changes) => agent.call(listingsApi.update, { listingId: id, ...changes });
const view = (person, { id }) => person.call(listingDetailsApi.get, { listingId: id });
const tomorrow = () => later(server.clock.now(), DAY);
const addressesOf = async (person, narrowing) =>
  (await person.call(listingsApi.mine, narrowing)).items.map(({ address }) => address);

test('a listing is taken as people type it', async () => {
  const typed = { price: '$500,000.00', state: 'massachusetts', zip: '02139-4307', beds: '' };
  expect(await cast.listing(agent, { ...typed, squareFeet: '1,850' })).toMatchObject({
    price: '500000',
    state: 'MA',
    zip: '02139',
    beds: null,
    squareFeet: 1850,
  });
});

test.each([
  ['10 1/2', 10.5],
  ['2-1/2 ', 2.5],
  ['1¾', 1.75],
  ['1/2', 0.5],
  ['2.5', 2.5],
  [' ', null],
])('%j baths are %j', async (typed, baths) => {
  expect(await cast.listing(agent, { baths: typed })).toMatchObject({ baths });
});

test.each([
  ['baths', '21/2', 'Enter a number.'],
  ['price', '$0.00', 'Price must be greater than 0.'],
  ['price', null, 'Fill this in.'],
  ['address', ' ', 'Fill this in.'],
  ['zip', '2139', 'ZIP must be 5 digits.'],
  ['zip', null, ZIP_NEEDED.message],
  ['state', 'TX', STATE_NOT_SERVED.message],
  ['lat', null, 'Send both lat and lng, or neither.'],
])(
  '%s of %j is refused by its field, when listing and when editing',
  async (name, value, message) => {
    const refused = { fields: { [name]: message } };
    await expect(cast.listing(agent, { [name]: value })).rejects.toMatchObject(refused);
    const listing = await cast.listing(agent);
    await expect(change(listing, { [name]: value })).rejects.toMatchObject(refused);
    expect(await view(agent, listing)).toMatchObject(listing);
  },
);

test('an edit changes only what it names, and null clears a fact', async () => {
  const listing = await cast.listing(agent, { hasWell: true, yearBuilt: 1910 });
  const changes = { beds: 4, hasWell: null };
  expect(await change(listing, changes)).toEqual({ ...listing, ...changes });
});

test("an MLS number is unique among one agent's listings", async () => {
  const mlsNumber = '73100042';
  await cast.listing(agent, { mlsNumber });
  await cast.listing(await cast.agent(), { mlsNumber });
  await expectRefusal(cast.listing(agent, { mlsNumber }), MLS_NUMBER_TAKEN);
  await expectRefusal(change(await cast.listing(agent), { mlsNumber }), MLS_NUMBER_TAKEN);
});

test('a draft is seen only by its agent and seller, and needs a ZIP to be published', async () => {
  const draft = await cast.listing(agent, { status: 'draft', zip: null });
  expect(await view(await cast.seller(agent, draft), draft)).toMatchObject({ status: 'draft' });
  for (const outsider of [cast.stranger, await cast.buyer(), await cast.agent()])
    await expectRefusal(view(outsider, draft), NOT_FOUND);

  await expectRefusal(change(draft, { status: 'active' }), ZIP_NEEDED);
  await change(draft, { status: 'active', zip: HOME.zip });
  expect(await view(cast.stranger, draft)).toMatchObject({ status: 'active' });
  await expectRefusal(change(draft, { status: 'draft' }), ALREADY_PUBLISHED);
});

test('a draft can be deleted, but not a published home or one that has had an event', async () => {
  const remove = ({ id }) => agent.call(listingsApi.deleteDraft, { listingId: id });
  const draft = await cast.listing(agent, { status: 'draft' });
  await remove(draft);
  await expectRefusal(view(agent, draft), NOT_FOUND);

  await expectRefusal(remove(await cast.listing(agent)), NOT_DELETABLE);

  const visited = await cast.listing(agent, { status: 'draft' });
  await cast.addGuest(agent, await cast.event(agent, visited));
  await expectRefusal(remove(visited), NOT_DELETABLE);
  expect((await agent.call(visitsApi.visitors, { listingId: visited.id })).items).toHaveLength(1);
});

test('anyone sees the agent and coming open houses, but not the seller, a showing or the way in', async () => {
  const listing = await cast.listing(agent);
  const seller = await cast.seller(agent, listing);
  const openHouse = await cast.event(agent, listing);
  await cast.event(agent, listing, { type: 'private', start: tomorrow() });

  const seen = await view(cast.stranger, listing);
  expect(seen).toMatchObject({ agent: { name: 'Alex Agent' }, events: [{ id: openHouse.id }] });
  for (const secret of [seller.id, seller.displayName, openHouse.qrToken, openHouse.checkInCode])
    expect(JSON.stringify(seen)).not.toContain(secret);
  expect(await view(agent, listing)).toMatchObject({ sellerId: seller.id, events: [{}, {}] });
});

describe('with an RSVP to a coming open house', () => {
  let listing, buyer, eventId;
  beforeEach(async () => {
    listing = await cast.listing(agent);
    buyer = await cast.buyer();
    ({ id: eventId } = await cast.event(agent, listing, { start: tomorrow() }));
    await buyer.call(rsvpsApi.save, { eventId });
  });

  const outcome = async () => [
    (await buyer.call(eventsApi.get, { eventId })).status,
    (await noticesOf(server, buyer, 'event_cancelled')).length,
  ];

  test.each([
    ['under_offer', 'scheduled', 0],
    ['closed', 'cancelled', 1],
    ['withdrawn', 'cancelled', 1],
  ])('%s leaves the event %s', async (status, ...expected) => {
    await change(listing, { status });
    await change(listing, { price: '490000' });
    expect(await outcome()).toEqual(expected);
    expect(await change(listing, { status: 'active' })).toMatchObject({ status: 'active' });
  });

  test('deleting the agent withdraws the listing, and their draft stays hidden', async () => {
    const draft = await cast.listing(agent, { status: 'draft' });
    await agent.call(accountsApi.deleteAccount);
    expect(await view(buyer, listing)).toMatchObject({ status: 'withdrawn', agent: null });
    expect(await outcome()).toEqual(['cancelled', 1]);
    await expectRefusal(view(cast.stranger, draft), NOT_FOUND);
  });
});

test('own listings come newest first, and narrow by status or by text', async () => {
  await cast.listing(await cast.agent());
  await cast.listing(agent, { address: '1 Oak Lane', mlsNumber: 'N100' });
  server.clock.advance(1);
  await cast.listing(agent, { address: '2 Ash Road', status: 'draft' });
  expect(await addressesOf(agent)).toEqual(['2 Ash Road', '1 Oak Lane']);
  expect(await addressesOf(agent, { status: 'draft' })).toEqual(['2 Ash Road']);
  expect(await addressesOf(agent, { matching: 'n100' })).toEqual(['1 Oak Lane']);
  expect(await addressesOf(agent, { matching: '%' })).toEqual([]);
});

describe("a seller's invitation", () => {
  let listingId, seller;
  beforeEach(async () => {
    ({ id: listingId } = await cast.listing(agent));
    seller = await cast.signUp('seller', 'Helen Walsh');
  });

  const invite = async () => (await agent.call(listingsApi.inviteSeller, { listingId })).code;
  const accept = (code, person = seller) => person.call(listingsApi.acceptInvite, { code });

  test('works once, however it is typed, and the agent is told', async () => {
    const code = await invite();
    const tries = await Promise.allSettled([
      accept(code.toLowerCase()),
      accept(`${code.slice(0, 4)} ${code.slice(4)}`, await cast.buyer()),
    ]);
    expect(tries.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
    expect(await noticesOf(server, agent, 'seller_linked')).toHaveLength(1);
  });

  test('lasts 14 days', async () => {
    const lapsing = await invite();
    server.clock.advance(14 * DAY);
    await expectRefusal(accept(lapsing), UNKNOWN_INVITATION);
    const fresh = await invite();
    server.clock.advance(14 * DAY - 1);
    expect(await accept(fresh)).toMatchObject({ listing: { id: listingId } });
  });

  test("unlinking ends the seller's view", async () => {
    await accept(await invite());
    expect(await addressesOf(seller)).toEqual([HOME.address]);
    await agent.call(listingsApi.unlinkSeller, { listingId });
    expect(await addressesOf(seller)).toEqual([]);
    await expectRefusal(seller.call(visitsApi.visitors, { listingId }), NOT_ALLOWED);
  });
});

test("a ZIP in another state is refused, unless it reaches over that state's line", async () => {
  const hoboken = { city: 'Hoboken', zip: '07030' };
  const refused = { fields: { zip: '07030 is in New Jersey, not Massachusetts.' } };
  await expect(cast.listing(agent, hoboken)).rejects.toMatchObject(refused);
  await expect(change(await cast.listing(agent), hoboken)).rejects.toMatchObject(refused);
  expect(await cast.listing(agent, { state: 'ME', zip: '03579' })).toMatchObject({ state: 'ME' });
});

test.each([
  ['9 N. Oak Ln', HOME.lat],
  ['9 north oak lane, Apt. 2B', HOME.lat],
  ['9 North Oak Lane #2', HOME.lat],
  ['9 South Oak Lane', null],
  ['9 North Oak Road', null],
  ['19 North Oak Lane', null],
])('"9 North Oak Lane" changed to %j has its pin at %j', async (address, lat) => {
  const listing = await cast.listing(agent, { address: '9 North Oak Lane' });
  expect(await change(listing, { address })).toMatchObject({ lat });
});

test('an event can last a day and no longer, when it is made and when it is moved', async () => {
  const listing = await cast.listing(agent);
  const lasting = (span) => ({ start: tomorrow(), end: later(tomorrow(), span) });
  const refused = { fields: { end: 'An event can last at most 24 hours.' } };
  await expect(cast.event(agent, listing, lasting(DAY + 1))).rejects.toMatchObject(refused);
  const { id: eventId } = await cast.event(agent, listing, lasting(DAY));
  await expect(
    agent.call(eventsApi.update, { eventId, ...lasting(30 * DAY) }),
  ).rejects.toMatchObject(refused);
});
