import { NOT_FOUND } from '@open-house/contract/core/errors';
import { links } from '@open-house/contract/core/links';
import { DAY, HOUR, later } from '@open-house/contract/core/time';
import { eventsApi } from '@open-house/contract/events/endpoints';
import { spanFrom } from '@open-house/contract/events/span';
import { listingDetailsApi } from '@open-house/contract/listing-details/endpoints';
import { listingsApi, NO_AGENT_TO_ANSWER } from '@open-house/contract/listings/endpoints';
import { proposalsApi } from '@open-house/contract/proposals/endpoints';
import { savedSearchesApi } from '@open-house/contract/saved-searches/endpoints';
import { searchApi } from '@open-house/contract/search/endpoints';
import { showingsApi } from '@open-house/contract/showings/endpoints';
import { sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';
import { createScratchDatabase } from '../../../../dev/databases';
import { noticesOf } from '../../../test/notices';
import { serveTestDatabase } from '../../../test/test-database';
import { expectRefusal, useTestServer } from '../../../test/test-server';
import { migrate } from '../../db/migrate';

const { server, cast } = useTestServer();

const view = ({ id }) => cast.stranger.call(listingDetailsApi.get, { listingId: id });
const foundIn = async (zip) => (await cast.stranger.call(searchApi.listings, { zip })).items;

test('a draft that is withdrawn or closed stays private, until it is published', async () => {
  const { agent, listing, event } = await cast.openHouse({ status: 'draft' });
  const mark = (status) => agent.call(listingsApi.update, { listingId: listing.id, status });
  for (const status of ['withdrawn', 'closed', 'draft', 'withdrawn']) {
    await mark(status);
    await expectRefusal(view(listing), NOT_FOUND);
    await expectRefusal(cast.stranger.call(eventsApi.get, { eventId: event.id }), NOT_FOUND);
    for (const url of [links.sharedListing(listing.id), links.invitation(event.id)])
      expect((await server.app.inject(url)).statusCode).toBe(404);
  }
  await mark('active');
  await mark('withdrawn');
  expect(await view(listing)).toMatchObject({ status: 'withdrawn' });
});

test("a rejected agent's homes leave search and take no requests, until they are verified again", async () => {
  const zip = '02144';
  const { agent, listing, seller } = await cast.openHouse({ zip });
  const listingId = listing.id;
  const buyer = await cast.buyer();
  const tomorrow = later(server.clock.now(), DAY);
  const ask = () => buyer.call(showingsApi.request, { listingId, slots: [tomorrow] });
  const propose = () =>
    seller.call(proposalsApi.propose, { listingId, ...spanFrom(tomorrow, HOUR) });
  const { id: requestId } = await ask();
  await propose();
  await server.runJobs();

  await cast.setAgentStatus(agent, 'rejected');
  expect(await foundIn(zip)).toEqual([]);
  expect(await view(listing)).toMatchObject({ status: 'active', takesRequests: false });
  expect(await buyer.call(showingsApi.get, { requestId })).toMatchObject({ status: 'declined' });
  expect(await noticesOf(server, seller, 'proposal_answered')).toHaveLength(1);
  await expectRefusal(ask(), NO_AGENT_TO_ANSWER);
  await expectRefusal(propose(), NO_AGENT_TO_ANSWER);

  await buyer.call(savedSearchesApi.save, { zip });
  await cast.setAgentStatus(agent, 'pending');
  expect(await foundIn(zip)).toEqual([]);
  await cast.setAgentStatus(agent, 'verified');
  await server.runJobs();
  expect(await foundIn(zip)).toMatchObject([{ id: listingId }]);
  expect(await noticesOf(server, buyer, 'saved_search_match')).toHaveLength(1);
  expect(await ask()).toMatchObject({ status: 'requested' });
});

test('of the homes that the first release withdrew, those that were never active become private', async () => {
  const url = await createScratchDatabase();
  await migrate(url, '210-open-houses-by-week.sql');
  const { db, close } = await serveTestDatabase(url);
  onTestFinished(close);
  await sql`
    with homes as (
      insert into listings (address, city, state, time_zone, price, type, status, created_at, updated_at)
      select unnest('{draft,published}'::text[]), 'Salem', 'MA', 'America/New_York', 1, 'land', 'withdrawn', now(), now()
      returning *
    )
    insert into listing_editions (listing_id, former_price)
    select id, case address when 'published' then price end from homes
  `.execute(db);

  await migrate(url);
  const open = db.selectFrom('listings').select('address').where('isPublic', '=', true);
  expect(await open.execute()).toEqual([{ address: 'published' }]);
});
