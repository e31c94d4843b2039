import { once } from 'node:events';
import { fileURLToPath, pathToFileURL } from 'node:url';
import { createServer } from './create-server';
import { openDatabase } from './db/database';
import { censusGeocoder } from './features/listings/census-geocoder';
import { mountAppLinks } from './http/app-links';
import { exportedWebApp } from './http/web-app';
import { systemClock, type Senders } from './services';
import { StartUpError, type Settings } from './settings';
import { startThread } from './thread/off-thread';

const WEB_APP = fileURLToPath(new URL('../../mobile/dist/web', import.meta.url));
const SHUTDOWN_DEADLINE_MS = 25_000;

async function loadSenders(path: string): Promise<Senders> {
  try {
    const module = (await import(pathToFileURL(path).href)) as {
      default: (env: NodeJS.ProcessEnv) => Senders;
    };
    return module.default(process.env);
  } catch (error) {
    throw new StartUpError(`SENDERS (${path}) could not be used: ${(error as Error).message}`);
  }
}

/** Serves until it is told to stop, then finishes the requests and jobs in hand. */
export async function serve(settings: Settings): Promise<void> {
  const { DATABASE_URL: databaseUrl } = settings;
  const senders = settings.SENDERS ? await loadSenders(settings.SENDERS) : {};
  const db = openDatabase(databaseUrl);
  const app = await createServer(
    {
      ...senders,
      db,
      clock: systemClock,
      geocoder: censusGeocoder(settings.GEOCODER_URL),
      offThread: startThread(new URL('thread.js', import.meta.url)),
      publicUrl: settings.PUBLIC_URL,
      secret: settings.SECRET,
    },
    {
      databaseUrl,
      runsJobs: true,
      logLevel: settings.LOG_LEVEL,
      trustProxy: settings.TRUST_PROXY,
      webApp: exportedWebApp(WEB_APP),
    },
  );
  mountAppLinks(app, settings);
  if (!senders.codeSender)
    app.log.warn('SENDERS gives no code sender, so phone sign-in and password reset are hidden.');
  if (!senders.pushSender)
    app.log.warn('SENDERS gives no push sender, so notifications show only inside the app.');

  const stopSignal = Promise.race([once(process, 'SIGTERM'), once(process, 'SIGINT')]);
  await app.listen({ host: settings.HOST, port: settings.PORT }).catch((error: Error) => {
    throw new StartUpError(`Cannot listen at HOST and PORT: ${error.message}`);
  });

  await stopSignal;
  setTimeout(() => process.exit(1), SHUTDOWN_DEADLINE_MS).unref();
  await app.close();
  await db.destroy();
}
