import cookie from '@fastify/cookie';
import multipart from '@fastify/multipart';
import swagger from '@fastify/swagger';
import websocket from '@fastify/websocket';
import { NOT_FOUND, refuse } from '@open-house/contract/core/errors';
import Fastify, { LogController, type FastifyInstance } from 'fastify';
import { createPool } from './db/connections';
import { databaseOn } from './db/database';
import { SAFETY_POOL } from './db/pool-limits';
import { features } from './features';
import { acceptBeforeReading } from './http/accept-first';
import { endStalls, LONGEST_UPLOAD_MS } from './http/end-stalls';
import { sendError } from './http/errors';
import { createHealthCheck, mountHealth } from './http/health';
import { logRequests } from './http/logging';
import { mountMetrics } from './http/metrics';
import { mountFeature } from './http/mount';
import { securityHeaders } from './http/security-headers';
import { mountSystemRoutes } from './http/system-routes';
import type { WebApp } from './http/web-app';
import { runLanes } from './jobs/lanes';
import { mountLiveSockets } from './live/sockets';
import type { Services } from './services';
import { wakeRequest } from './tasks/run-task';
import { TASK_DONE } from './tasks/task';

const NEARBY_PROXIES = 'loopback,linklocal,uniquelocal';

export interface ServerOptions {
  /** For the connections that LISTEN and for safety's own, which are kept apart from `db`. */
  databaseUrl: string;
  runsSafetyJobs: boolean;
  /** The proxies whose X-Forwarded-For is believed, separated by commas, or `none`. */
  trustProxy?: string;
  metricsToken?: string;
  webApp?: WebApp;
}

export async function createServer(
  services: Services,
  options: ServerOptions,
): Promise<FastifyInstance> {
  const { trustProxy = NEARBY_PROXIES } = options;
  const app = Fastify({
    loggerInstance: services.log,
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy: trustProxy !== 'none' && trustProxy,
    requestTimeout: LONGEST_UPLOAD_MS,
    frameworkErrors: sendError,
  });
  logRequests(app);

  acceptBeforeReading(app.server);
  app.server.on('request', endStalls);
  app.setErrorHandler(sendError);
  app.setNotFoundHandler(() => refuse(NOT_FOUND));

  app.addHook('onRequest', securityHeaders(services.operator));
  // Many clients name JSON on every request, also on one with no body.
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser(
    'application/json',
    { parseAs: 'string' },
    (request, body: string, done) => void parseJson(request, body || '{}', done),
  );

  await app.register(cookie);
  await app.register(multipart);
  await app.register(websocket, { options: { maxPayload: 4096 } });
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Open House', version: '1' },
      components: { securitySchemes: { session: { type: 'http', scheme: 'bearer' } } },
      security: [{ session: [] }],
    },
  });

  // Kept open, so that a panic gets through when PostgreSQL has no connection to spare.
  const { general: max, queryDeadlineMs } = SAFETY_POOL;
  const safetyPool = createPool(options.databaseUrl, {
    max,
    queryDeadlineMs,
    idleTimeoutMillis: 0,
    application_name: 'open-house-safety',
  });
  const urgent = { ...services, db: databaseOn(safetyPool) };

  const pools = { ordinary: services, urgent };
  const checkHealth = createHealthCheck(pools);
  mountMetrics(app, options.metricsToken, pools, checkHealth);
  mountHealth(app, checkHealth);
  mountSystemRoutes(app);
  for (const feature of Object.values(features)) mountFeature(app, pools, feature);
  await mountLiveSockets(app, services, options.databaseUrl, { [TASK_DONE]: wakeRequest });
  await options.webApp?.(app);

  let stopSafetyJobs: (() => Promise<void>) | undefined;
  if (options.runsSafetyJobs)
    app.server.once('listening', () => (stopSafetyJobs = runLanes(['urgent'], urgent, safetyPool)));
  app.addHook('onClose', async () => {
    await stopSafetyJobs?.();
    await safetyPool.end();
  });
  return app;
}
