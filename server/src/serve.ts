import type { ChildProcess } from 'node:child_process';
import { constants, getPriority, setPriority } from 'node:os';
import { fileURLToPath } from 'node:url';
import { createServer } from './create-server';
import { API_POOL, WORKER_POOL } from './db/pool-limits';
import { mountAppLinks } from './http/app-links';
import { exportedWebApp } from './http/web-app';
import { exitWithParent, keepChildRunning } from './keep-child-running';
import { productionServices } from './production-services';
import { StartUpError, type Settings } from './settings';
import { startWorker } from './start-worker';
import { serveTasks } from './tasks/serve-tasks';

const WEB_APP = fileURLToPath(new URL('../../mobile/dist/web', import.meta.url));
const TASK_THREAD = new URL('task-thread.js', import.meta.url);
const SHUTDOWN_DEADLINE_MS = 25_000;
/** Past this, a phone waits a second to try again. Node's own 511 is less than a few crowds. */
const MOST_WAITING_TO_CONNECT = 4096;

async function stopSignal(): Promise<void> {
  // A worker can get it twice, from its process group and from its parent, so the listeners stay.
  await new Promise((resolve) => process.on('SIGTERM', resolve).on('SIGINT', resolve));
  setTimeout(() => process.exit(1), SHUTDOWN_DEADLINE_MS).unref();
}

/** Serves until it is told to stop, then finishes the requests and safety jobs in hand. */
export async function serveApi(settings: Settings): Promise<void> {
  const stopped = stopSignal();
  const services = await productionServices(settings, API_POOL);
  const app = await createServer(services, {
    databaseUrl: settings.DATABASE_URL,
    runsSafetyJobs: true,
    trustProxy: settings.TRUST_PROXY,
    metricsToken: settings.METRICS_TOKEN,
    webApp: exportedWebApp(WEB_APP),
  });
  mountAppLinks(app, settings);
  if (!services.codeSender)
    app.log.warn('SENDERS gives no code sender, so phone sign-in and password reset are hidden.');
  if (!services.pushSender)
    app.log.warn('SENDERS gives no push sender, so only the web app gets pushes.');
  if (!services.messageSender)
    app.log.warn('SENDERS gives no message sender, so only codes are ever emailed or texted.');

  await app
    .listen({ host: settings.HOST, port: settings.PORT, backlog: MOST_WAITING_TO_CONNECT })
    .catch((error: Error) => {
      throw new StartUpError(`Cannot listen at HOST and PORT: ${error.message}`);
    });

  await stopped;
  await app.close();
  await services.db.destroy();
}

/** Runs jobs until it is told to stop, then finishes those in hand. */
export async function serveJobs(settings: Settings): Promise<void> {
  const stopped = stopSignal();
  exitWithParent();
  const services = await productionServices(settings, WORKER_POOL);
  const stopWorker = startWorker(services, settings.DATABASE_URL);
  const { performOnThreads } = await import('./tasks/threads');
  const stopTasks = await serveTasks(
    services,
    settings.DATABASE_URL,
    performOnThreads(TASK_THREAD),
  );
  services.log.info('Worker started');

  await stopped;
  await Promise.all([stopWorker(), stopTasks()]);
  await services.db.destroy();
}

/** Set as the worker starts, since only the threads that it makes afterwards inherit it. */
function yieldToApi({ pid }: ChildProcess): void {
  if (pid) setPriority(pid, Math.max(getPriority(), constants.priority.PRIORITY_BELOW_NORMAL));
}

/** The API in this process, and a worker as its child. */
export async function serveBoth(settings: Settings): Promise<void> {
  const stopWorker = keepChildRunning(new URL('main.js', import.meta.url), ['worker'], yieldToApi);
  // The requests in hand may still need the worker.
  await serveApi(settings).finally(stopWorker);
}
