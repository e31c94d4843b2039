import cookie from '@fastify/cookie';
import multipart from '@fastify/multipart';
import swagger from '@fastify/swagger';
import websocket from '@fastify/websocket';
import { NOT_FOUND, refuse } from '@open-house/contract/core/errors';
import Fastify, { LogController, type FastifyInstance, type LogLevel } from 'fastify';
import { features } from './features';
import { sendError } from './http/errors';
import { describeError, logRequests } from './http/logging';
import { mountFeature } from './http/mount';
import { addSecurityHeaders } from './http/security-headers';
import { mountSystemRoutes } from './http/system-routes';
import type { WebApp } from './http/web-app';
import { noteRequest } from './jobs/give-way';
import { startWorker } from './jobs/worker';
import { mountLiveSockets } from './live/sockets';
import type { Services } from './services';

export interface ServerOptions {
  /** For the connections that LISTEN and that run jobs, which are kept apart from `db`. */
  databaseUrl: string;
  runsJobs: boolean;
  logLevel: LogLevel;
  /** The proxies whose X-Forwarded-For is believed, separated by commas. */
  trustProxy?: string;
  webApp?: WebApp;
}

export async function createServer(
  services: Services,
  options: ServerOptions,
): Promise<FastifyInstance> {
  const app = Fastify({
    logger: { level: options.logLevel, serializers: { err: describeError } },
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy: options.trustProxy,
    frameworkErrors: sendError,
  });
  logRequests(app);
  app.server.on('request', noteRequest);
  app.setErrorHandler(sendError);
  app.setNotFoundHandler(() => refuse(NOT_FOUND));

  app.addHook('onRequest', addSecurityHeaders);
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

  mountSystemRoutes(app, services);
  for (const feature of Object.values(features)) mountFeature(app, services, feature);
  await mountLiveSockets(app, services, options.databaseUrl);
  await options.webApp?.(app);
  if (options.runsJobs) {
    let stopWorker: (() => Promise<void>) | undefined;
    app.server.once('listening', () => {
      stopWorker = startWorker(options.databaseUrl, services, app.log);
    });
    app.addHook('onClose', async () => stopWorker?.());
  }
  return app;
}
