import { adminApi } from '@open-house/contract/admin/endpoints';
import { auditApi } from '@open-house/contract/audit/endpoints';
import { listingDetailsApi } from '@open-house/contract/listing-details/endpoints';
import { expect, onTestFinished, test, vi } from 'vitest';
import { useTestServer } from '../../../test/test-server';
import { geocodeListings } from '../listings/geocode';

const { server, cast } = useTestServer();
const { name, maxAttempts } = geocodeListings;

async function failingJob() {
  const [admin, agent] = [await cast.admin(), await cast.agent()];
  const locate = vi
    .spyOn(server.geocoder, 'locate')
    .mockRejectedValue(new Error('No quota for ada@example.test'));
  onTestFinished(() => locate.mockRestore());
  const { id: listingId } = await cast.listing(agent, { lat: null, lng: null });
  const queue = async () => (await admin.call(adminApi.jobs)).queues.find((it) => it.name === name);
  async function exhaust() {
    for (let attempt = 0; attempt < maxAttempts; attempt += 1) await server.runJobs();
  }
  return { admin, locate, listingId, queue, exhaust };
}

test('a job shows as it waits, fails and dies, and Retry gets its work done', async () => {
  const { admin, locate, listingId, queue, exhaust } = await failingJob();
  expect(await queue()).toMatchObject({
    waiting: 1,
    waitingSince: server.clock.now(),
    lastError: null,
  });
  await server.runJobs();
  expect(await queue()).toMatchObject({ waiting: 0, retrying: 1, lastError: 'No quota for …' });
  await exhaust();
  expect(await queue()).toMatchObject({ retrying: 0, dead: 1 });

  locate.mockResolvedValue({ lat: 42.4, lng: -71.1, zip: '02139' });
  expect(await admin.call(adminApi.retryJobs, { name })).toEqual({ count: 1 });
  expect(await server.runJobs()).toEqual([]);
  expect(await queue()).toBeUndefined();
  expect(await admin.call(listingDetailsApi.get, { listingId })).toMatchObject({ lat: 42.4 });
  expect((await admin.call(auditApi.log)).items).toContainEqual(
    expect.objectContaining({ action: 'Retried 1 job', detail: name }),
  );
});

test('only a dead job can be discarded', async () => {
  const { admin, queue, exhaust } = await failingJob();
  await server.runJobs();
  expect(await admin.call(adminApi.discardJobs, { name })).toEqual({ count: 0 });
  await exhaust();
  expect(await admin.call(adminApi.discardJobs, { name })).toEqual({ count: 1 });
  expect(await queue()).toBeUndefined();
});
