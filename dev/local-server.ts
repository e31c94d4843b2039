import type { FastifyInstance } from 'fastify';
import { createServer, type ServerOptions } from '../server/src/create-server';
import { openDatabase } from '../server/src/db/database';
import { systemClock, type Clock, type Services } from '../server/src/services';
import { startThread, type OffThread } from '../server/src/thread/off-thread';
import { FakeCodeSender } from './stand-ins/fake-code-sender';
import { FakeGeocoder } from './stand-ins/fake-geocoder';
import { FakePushSender } from './stand-ins/fake-push-sender';

export interface LocalServer extends Services {
  codeSender: FakeCodeSender;
  pushSender: FakePushSender;
  geocoder: FakeGeocoder;
  app: FastifyInstance;
  url: string;
  close(): Promise<void>;
}

interface LocalOptions extends Partial<ServerOptions> {
  databaseUrl: string;
  clock?: Clock;
  host?: string;
  port?: number;
  publicUrl?: string;
  log?: (line: string) => void;
  /** False runs as a deployment with no senders module does. */
  hasSenders?: boolean;
}

let thread: OffThread | undefined;

// Started at the first task, which most tests never reach, and shared by a process's servers.
const offThread: OffThread = (name, ...args) =>
  (thread ??= startThread(new URL('thread.mjs', import.meta.url)))(name, ...args);

/** The real server, listening, with stand-ins for the outside services. */
export async function startLocalServer({
  clock = systemClock,
  host = '127.0.0.1',
  port = 0,
  publicUrl = '',
  log,
  hasSenders = true,
  ...options
}: LocalOptions): Promise<LocalServer> {
  const senders = { codeSender: new FakeCodeSender(log), pushSender: new FakePushSender() };
  const services = {
    db: openDatabase(options.databaseUrl),
    clock,
    geocoder: new FakeGeocoder(),
    offThread,
    ...(hasSenders && senders),
    publicUrl,
    secret: 'for development and tests only, and never for production',
  };
  const app = await createServer(services, { runsJobs: false, logLevel: 'error', ...options });
  app.server.prependOnceListener('listening', () => (services.publicUrl ||= app.listeningOrigin));
  const url = await app.listen({ host, port });

  async function close(): Promise<void> {
    app.server.closeAllConnections();
    await app.close();
    await services.db.destroy();
  }
  return { ...services, ...senders, app, url, close };
}
