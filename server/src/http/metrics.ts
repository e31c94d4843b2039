import { JOB_STATES } from '@open-house/contract/admin/endpoints';
import { NOT_FOUND, refuse } from '@open-house/contract/core/errors';
import { millisecondsBetween } from '@open-house/contract/core/time';
import type { FastifyInstance } from 'fastify';
import { sql } from 'kysely';
import { collectDefaultMetrics, Gauge, Histogram, Registry } from 'prom-client';
import { isSameToken } from '../access/codes';
import { poolUsageOf } from '../db/database';
import { readQueues } from '../jobs/queues';
import { readCredentials } from './credentials';
import { freeDatabase, PROBLEMS, type HealthCheck } from './health';
import type { ServicesByPool } from './mount';

const REQUEST_SECONDS = [0.01, 0.05, 0.1, 0.25, 0.5, 1, 2.5, 10, 60];

function timeRequests(app: FastifyInstance, registry: Registry): void {
  const durations = new Histogram({
    name: 'open_house_request_duration_seconds',
    help: 'How long requests took, by route pattern.',
    labelNames: ['method', 'route', 'status'],
    buckets: REQUEST_SECONDS,
    registers: [registry],
  });
  app.addHook(
    'onResponse',
    ({ method, routeOptions }, { statusCode: status, elapsedTime }, done) => {
      durations.observe({ method, route: routeOptions.url ?? 'none', status }, elapsedTime / 1000);
      done();
    },
  );
}

/** How things stand at one scrape. */
async function takeReadings(pools: ServicesByPool, checkHealth: HealthCheck): Promise<Registry> {
  const registry = new Registry();
  const gauge = (name: string, help: string, ...labelNames: string[]): Gauge =>
    new Gauge({ name: `open_house_${name}`, help, labelNames, registers: [registry] });

  const connections = gauge(
    'pool_connections',
    "This process's use of PostgreSQL.",
    'pool',
    'state',
  );
  for (const [pool, { db }] of Object.entries(pools))
    for (const [state, count] of Object.entries(poolUsageOf(db)))
      connections.set({ pool, state }, count);

  const found = await checkHealth();
  const problems = gauge('problem', '1 while the health check finds it.', 'problem');
  for (const problem of PROBLEMS) problems.set({ problem }, Number(found.includes(problem)));
  if (found.includes('database_down')) return registry;

  const [db, now] = [freeDatabase(pools), pools.ordinary.clock.now()];
  const jobs = gauge('jobs', 'Jobs in the shared queue.', 'name', 'state');
  const waits = gauge('job_wait_seconds', 'How long the oldest due job has waited.', 'name');
  for (const { name, waitingSince, ...counts } of await readQueues({ db, now })) {
    for (const state of JOB_STATES) jobs.set({ name, state }, counts[state]);
    waits.set({ name }, millisecondsBetween(waitingSince ?? now, now) / 1000);
  }

  const tasks = gauge(
    'tasks_waiting',
    'Photos, documents and imports that no worker has begun.',
    'lane',
  );
  const unbegun = db
    .selectFrom('tasks')
    .select(['lane', sql<number>`count(*)`.as('count')])
    .where('isStarted', '=', false)
    .groupBy('lane');
  for (const { lane, count } of await unbegun.execute()) tasks.set({ lane }, count);
  return registry;
}

/** Call it before any route is added. With no token, nothing is measured or served. */
export function mountMetrics(
  app: FastifyInstance,
  token: string | undefined,
  pools: ServicesByPool,
  checkHealth: HealthCheck,
): void {
  const running = new Registry();
  if (token) {
    collectDefaultMetrics({ register: running });
    timeRequests(app, running);
  }
  app.get('/metrics', { schema: { hide: true } }, async (request, response) => {
    if (!token || !isSameToken(readCredentials(request).token ?? '', token)) refuse(NOT_FOUND);
    const all = Registry.merge([running, await takeReadings(pools, checkHealth)]);
    return response
      .type(all.contentType)
      .header('cache-control', 'no-store')
      .send(await all.metrics());
  });
}
