import type { FastifyInstance } from 'fastify';
import type { LevelWithSilent } from 'pino';
import { createServer, type ServerOptions } from '../server/src/create-server';
import { openDatabase } from '../server/src/db/database';
import { postgresStore } from '../server/src/files/store/postgres-store';
import { systemClock, type Clock, type Services } from '../server/src/services';
import { startWorker } from '../server/src/start-worker';
import { perform } from '../server/src/tasks/perform';
import { serveTasks } from '../server/src/tasks/serve-tasks';
import { freePort } from './free-port';
import { LOCAL_API_POOL, LOCAL_WORKER_POOL, localServices } from './local-services';
import { FakeGeocoder } from './stand-ins/fake-geocoder';
import { fakeSenders, type FakeSenders } from './stand-ins/fake-senders';
import { mountOutlineMap, outlineMapAt } from './stand-ins/outline-map';
import type { OnSent } from './stand-ins/sent';

export interface LocalServer extends Omit<Services, keyof FakeSenders>, FakeSenders {
  geocoder: FakeGeocoder;
  app: FastifyInstance;
  url: string;
  close(): Promise<void>;
}

interface LocalOptions extends Partial<ServerOptions> {
  databaseUrl: string;
  /** Opens the API's pools, and the worker's. */
  open?: typeof openDatabase;
  clock?: Clock;
  fileStore?: Services['fileStore'];
  operator?: Services['operator'];
  host?: string;
  port?: number;
  publicUrl?: string;
  onSent?: OnSent;
  /** False runs as a deployment with no senders module does. */
  hasSenders?: boolean;
  logLevel?: LevelWithSilent;
  /** Runs every job in this process, where a test's clock and fakes reach them. */
  runsJobs?: boolean;
  /** False leaves the tasks that requests wait for to a worker process. */
  runsTasks?: boolean;
}

/** The real server, listening, with stand-ins for the outside services. */
export async function startLocalServer({
  open = openDatabase,
  clock = systemClock,
  fileStore = postgresStore,
  operator = {},
  host = '127.0.0.1',
  onSent,
  hasSenders = true,
  logLevel,
  runsJobs = false,
  runsTasks = true,
  ...options
}: LocalOptions): Promise<LocalServer> {
  const { port = await freePort(), publicUrl = `http://${host}:${port}` } = options;
  const senders = fakeSenders(onSent);
  const geocoder = new FakeGeocoder();
  const { databaseUrl } = options;
  const db = open(databaseUrl, LOCAL_API_POOL);
  const services = localServices(
    {
      db,
      clock,
      fileStore,
      operator: { map: outlineMapAt(publicUrl), ...operator },
      geocoder,
      publicUrl,
      ...(hasSenders && senders),
    },
    logLevel,
  );
  const app = await createServer(services, { runsSafetyJobs: runsJobs, ...options });
  mountOutlineMap(app);
  const url = await app.listen({ host, port });
  const workerDb = open(databaseUrl, LOCAL_WORKER_POOL);
  const worker = { ...services, db: workerDb };
  const stopWorker = runsJobs ? startWorker(worker, databaseUrl) : undefined;
  const stopTasks = runsTasks
    ? await serveTasks(worker, databaseUrl, (call) => perform(worker, call))
    : undefined;

  async function close(): Promise<void> {
    app.server.closeAllConnections();
    await Promise.all([app.close(), stopWorker?.(), stopTasks?.()]);
    await Promise.all([db.destroy(), workerDb.destroy()]);
  }
  return { ...services, ...senders, geocoder, app, url, close };
}
