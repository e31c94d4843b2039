import { listingDetailsApi } from '@open-house/contract/listing-details/endpoints';
import { listingFeedApi } from '@open-house/contract/listing-feed/endpoints';
import { notificationsApi } from '@open-house/contract/notifications/endpoints';
import { sql } from 'kysely';
import sharp from 'sharp';
import { afterEach, expect } from 'vitest';
import { FakeFeed, property } from '../../../../dev/stand-ins/fake-feed';
import { useTestServer } from '../../../test/test-server';
import { feedStep, feedSync } from './jobs';
import { VENDORS } from './vendors';

export const openHouseAt = (n, day, fields) => ({
  OpenHouseKey: `O${n}`,
  ListingKey: `K${n}`,
  OpenHouseStartTime: `2037-03-${day}T17:00:00Z`,
  OpenHouseEndTime: `2037-03-${day}T19:00:00Z`,
  OpenHouseType: 'Public',
  OpenHouseStatus: 'Active',
  ...fields,
});

export const PHOTO = await sharp({
  create: { width: 60, height: 40, channels: 3, background: 'teal' },
})
  .jpeg()
  .toBuffer();

export const medium = (origin, name, fields) => ({
  MediaKey: name,
  MediaURL: `${origin}/media/${name}`,
  MediaCategory: 'Photo',
  ...fields,
});

export const noticesOf = async (person) => (await person.call(notificationsApi.list)).items;

/** A server whose tests each connect a new feed, with no homes left from the last. */
export function useFeedServer() {
  const { server, cast } = useTestServer({ logLevel: 'silent' });
  const start = server.clock.now();
  for (const vendor of Object.values(VENDORS)) vendor.msPerRequest = 0;
  let fake;
  afterEach(async () => {
    fake.close();
    server.clock.set(start);
    await sql`
      update listings set status = 'withdrawn', mls_number = null;
      delete from feed_walks; delete from feed_records; delete from feed_homes; delete from feed_members;
      delete from feed_open_houses; delete from feed_claims; delete from graphile_worker._private_jobs
    `.execute(server.db);
  });

  const countJobs = async () =>
    (await sql`select from graphile_worker.jobs`.execute(server.db)).rows.length;
  const work = async () => expect(await server.runJobs()).toEqual([]);
  const homes = () =>
    server.db
      .selectFrom('listings')
      .selectAll()
      .where('mlsNumber', 'is not', null)
      .orderBy('mlsNumber')
      .execute();
  return {
    server,
    cast,
    homes,
    async connect(kind, count = 0) {
      fake = new FakeFeed(kind);
      server.operator.feed = { ...(await fake.start()), name: 'Bay MLS' };
      for (let n = 1; n <= count; n += 1) fake.put('Property', property(n));
      return fake;
    },
    async sync(payload = {}) {
      await server.runJob(feedSync, payload);
      // Quicker than starting the queue's runner for each step, which queues the next if there is one.
      for (let before; before !== (before = await countJobs());) await server.runJob(feedStep);
      await work();
    },
    async wait(milliseconds) {
      server.clock.advance(milliseconds);
      await work();
    },
    inSearch: async () =>
      (await homes()).filter((home) => home.inSearch).map((home) => home.mlsNumber),
    pageOf: ({ id }, viewer = cast.stranger) =>
      viewer.call(listingDetailsApi.get, { listingId: id }),
    async stateOf(name) {
      const { resources } = await (await cast.admin()).call(listingFeedApi.state);
      return resources.find(({ resource }) => resource === name);
    },
  };
}
