import { savedSearchesApi } from '@open-house/contract/saved-searches/endpoints';
import { expect, test } from 'vitest';
import { noticesOf } from '../../test/notices';
import { useTestServer } from '../../test/test-server';
import { notify } from '../features/notifications/notify';
import { pushesTo, registerDevice } from '../features/notifications/pushes.test-data';

const { server, cast } = useTestServer({ runsJobs: true });

test('a push goes out while a backlog of bulk work is stuck', async () => {
  // The workers go by PostgreSQL's clock.
  const now = new Date().toISOString();
  server.clock.set(now);
  const [agent, buyer] = [await cast.agent(), await cast.buyer()];
  await registerDevice(buyer);
  await buyer.call(savedSearchesApi.save, { city: 'Salem' });

  await server.db.transaction().execute(async (blocker) => {
    await blocker.selectFrom('savedSearches').selectAll().forUpdate().execute();
    for (let homes = 0; homes < 8; homes += 1) await cast.listing(agent, { city: 'Salem' });
    const notice = { type: 'offer_alert', title: 'News', body: '', route: '/', data: {} };
    await notify({ ...server, now }, [buyer.id], notice);
    await expect.poll(() => pushesTo(server, buyer.id, 'offer_alert')).toHaveLength(1);
    expect(await noticesOf(server, buyer, 'saved_search_match')).toEqual([]);
  });
  await expect.poll(() => noticesOf(server, buyer, 'saved_search_match')).toHaveLength(1);
});
