import { openDatabase } from './db/database';
import { migrate } from './db/migrate';
import { WORKER_POOL } from './db/pool-limits';
import { grantAdmin } from './features/accounts/grant-admin';
import { moveFiles } from './files/store/move-files';
import { postgresStore } from './files/store/postgres-store';
import { BUCKET_SETTINGS, bucketIn } from './production-services';
import { serveApi, serveBoth, serveJobs } from './serve';
import { readSettings, StartUpError, type Settings } from './settings';

async function migrateDatabase(): Promise<string> {
  const { DATABASE_URL } = readSettings(process.env, ['DATABASE_URL']);
  await migrate(DATABASE_URL).catch(({ message, code }: NodeJS.ErrnoException) => {
    throw new StartUpError(`Cannot migrate the database at DATABASE_URL: ${message || code}`);
  });
  return DATABASE_URL;
}

const afterMigrating = (run: (settings: Settings) => Promise<void>) => async (): Promise<void> => {
  const settings = readSettings(process.env);
  await migrateDatabase();
  await run(settings);
};

const commands: Record<string, (argument?: string) => Promise<void>> = {
  serve: afterMigrating(serveBoth),
  api: afterMigrating(serveApi),
  worker: afterMigrating(serveJobs),

  async migrate() {
    await migrateDatabase();
    console.log('The database is up to date.');
  },

  async 'move-files'(destination) {
    if (destination !== 'bucket' && destination !== 'postgres')
      throw new StartUpError('Say where to: npm run move-files -- bucket, or -- postgres');
    const bucket = bucketIn(readSettings(process.env, [...BUCKET_SETTINGS]));
    if (!bucket) throw new StartUpError('S3_URL must name the bucket.');
    const [from, to] = destination === 'bucket' ? [postgresStore, bucket] : [bucket, postgresStore];
    const moved = await moveFiles(openDatabase(await migrateDatabase(), WORKER_POOL), { from, to });
    console.log(`Files moved: ${moved}.`);
  },

  async 'make-admin'(email) {
    if (!email) throw new StartUpError('Name the account: npm run make-admin -- name@example.com');
    const isGranted = await grantAdmin(openDatabase(await migrateDatabase()), email);
    if (!isGranted)
      throw new StartUpError(`No account has the email ${email}. Sign up in the app first.`);
    console.log(`${email} is now an admin.`);
  },
};

export async function runCommand([name = 'serve', argument]: string[]): Promise<never> {
  try {
    const command = commands[name];
    if (!command) throw new StartUpError(`The commands are: ${Object.keys(commands).join(', ')}.`);
    await command(argument);
    process.exit(0);
  } catch (error) {
    console.error(error instanceof StartUpError ? error.message : error);
    process.exit(1);
  }
}
