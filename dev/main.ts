import { networkInterfaces } from 'node:os';
import { parseArgs } from 'node:util';
import { migrate } from '../server/src/db/migrate';
import { keepChildRunning } from '../server/src/keep-child-running';
import { StartUpError } from '../server/src/settings';
import { createDatabaseIfMissing, DATABASE_URL } from './databases';
import { fillIfEmpty } from './demo/fill';
import { DEMO_EMAILS } from './demo/people';
import { startBundler } from './expo';
import { feedInEnvironment } from './feed';
import { startLocalServer } from './local-server';
import { PASSWORD } from './people';
import { SENT_PATH, sentPage } from './sent-page';
import { SetupError } from './setup-error';
import { startFakeFollowUpBoss } from './stand-ins/fake-follow-up-boss';

let filling = Promise.resolve();

/** Waits for the demo data: half of it would stay, since only an empty database is filled. */
function exit(code: number): void {
  void filling.finally(() => process.exit(code));
}

function networkAddress(): string {
  const found = Object.values(networkInterfaces())
    .flat()
    .find((candidate) => candidate?.family === 'IPv4' && !candidate.internal);
  if (!found)
    throw new SetupError('--phone needs a network that the phone is on too: connect to one.');
  return found.address;
}

async function main(): Promise<void> {
  const { values: flags } = parseArgs({
    options: { phone: { type: 'boolean', default: false }, 'no-expo': { type: 'boolean' } },
  });
  const port = Number(process.env.PORT || 3000);
  const hostname = flags.phone ? networkAddress() : 'localhost';
  const publicUrl = `http://${hostname}:${port}`;
  const feed = feedInEnvironment();

  await createDatabaseIfMissing(DATABASE_URL);
  await migrate(DATABASE_URL);
  console.log('Starting Open House. The first run compiles the app, which takes a minute or two.');
  const bundler = flags['no-expo'] ? undefined : await startBundler(publicUrl, flags.phone);
  filling = fillIfEmpty(DATABASE_URL);
  await Promise.all([filling, bundler?.ready()]);
  const sent = sentPage();
  const followUpBossUrl = await startFakeFollowUpBoss(sent.add);
  await startLocalServer({
    databaseUrl: DATABASE_URL,
    host: flags.phone ? '0.0.0.0' : 'localhost',
    port,
    publicUrl,
    operator: { followUpBoss: { url: followUpBossUrl }, feed },
    runsSafetyJobs: true,
    runsTasks: false,
    async webApp(app) {
      sent.mount(app);
      await bundler?.webApp(app);
    },
    onSent: sent.add,
  }).catch((error: NodeJS.ErrnoException) => {
    throw error.code === 'EADDRINUSE'
      ? new SetupError(`Port ${port} is in use: stop what holds it, or set PORT.`)
      : error;
  });

  keepChildRunning(new URL('worker.ts', import.meta.url), [publicUrl, followUpBossUrl], (worker) =>
    worker.on('message', sent.add),
  );

  const onPhone =
    bundler && flags.phone
      ? `open exp://${hostname}:${bundler.port} in Expo Go`
      : 'npm run dev -- --phone';
  console.log(`
  Open House   http://localhost:${port}
  On a phone   ${onPhone}
  Sign in as   ${Object.values(DEMO_EMAILS).join(', ')}
  Password     ${PASSWORD}
  Mail, texts  http://localhost:${port}${SENT_PATH}
`);
}

for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => exit(0));

main().catch((error: unknown) => {
  console.error(
    error instanceof SetupError || error instanceof StartUpError ? error.message : error,
  );
  exit(1);
});
