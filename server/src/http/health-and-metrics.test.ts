import { listingDetailsApi } from '@open-house/contract/listing-details/endpoints';
import { MINUTE } from '@open-house/contract/core/time';
import { describe, expect, test } from 'vitest';
import { useTestServer } from '../../test/test-server';
import { poolUsageOf } from '../db/database';
import { pruneLogs } from '../features/monitoring/handlers';
import { safetySweep } from '../features/safety/sweep';
import { enqueue } from '../jobs/job';

const metricsToken = 'a token for Prometheus';
const scrape = ({ app }, token) =>
  app.inject({ url: '/metrics', headers: { authorization: `Bearer ${token}` } });

describe('with a metrics token', () => {
  const { server, cast } = useTestServer({ metricsToken });
  const metrics = async () => (await scrape(server, metricsToken)).body;
  const queue = (job) => enqueue({ ...server, now: server.clock.now() }, job, {});

  async function health() {
    const [plain, strict] = [
      await server.app.inject('/api/health'),
      await server.app.inject('/api/health?strict'),
    ];
    return { ...plain.json(), statuses: [plain.statusCode, strict.statusCode] };
  }
  const HEALTHY = { status: 'ok', statuses: [200, 200] };
  const degradedBy = (problem) => ({
    status: 'degraded',
    problems: [problem],
    statuses: [200, 503],
  });

  test('both answer while the pool is full, and say so', async () => {
    const { max } = poolUsageOf(server.db);
    let free;
    const freed = new Promise((resolve) => (free = resolve));
    const holders = Array.from({ length: max + 2 }, () =>
      server.db.connection().execute(() => freed),
    );
    await expect.poll(() => poolUsageOf(server.db).waiting).toBe(2);

    expect(await health()).toEqual(degradedBy('pool_full'));
    expect(await metrics()).toContain(
      'open_house_pool_connections{pool="ordinary",state="waiting"} 2',
    );
    free();
    await Promise.all(holders);
    expect(await health()).toEqual(HEALTHY);
  });

  test("a late job shows in the metrics, and in the health reply too if it is safety's", async () => {
    await queue(pruneLogs);
    server.clock.advance(MINUTE);
    await queue(safetySweep);
    expect(await health()).toEqual(HEALTHY);
    expect(await metrics()).toContain('open_house_jobs{name="prune-logs",state="waiting"} 1');
    expect(await metrics()).toContain('open_house_job_wait_seconds{name="prune-logs"} 60');

    server.clock.advance(MINUTE);
    expect(await health()).toEqual(degradedBy('safety_jobs_late'));
    expect(await metrics()).toContain('open_house_problem{problem="safety_jobs_late"} 1');
    await server.runJobs();
    expect(await health()).toEqual(HEALTHY);
    expect(await metrics()).not.toContain('prune-logs');
  });

  test('requests are counted by pattern, with no id', async () => {
    const { id: listingId } = await cast.listing(await cast.agent());
    await cast.stranger.call(listingDetailsApi.get, { listingId });
    await server.app.inject(`/nowhere/${listingId}`);
    const text = await metrics();
    expect(text).toContain(
      '_seconds_count{method="GET",route="/api/listings/:listingId",status="200"} 1',
    );
    expect(text).toContain('process_resident_memory_bytes');
    expect(text).not.toContain(listingId);
  });

  test('nothing else opens the metrics, not even an admin', async () => {
    for (const token of ['', 'a guess', (await cast.admin()).token])
      expect((await scrape(server, token)).statusCode).toBe(404);
  });
});

describe('with none', () => {
  const { server } = useTestServer();

  test.each(['', 'undefined'])('the metrics are shut to the token "%s"', async (token) => {
    expect((await scrape(server, token)).statusCode).toBe(404);
  });
});
