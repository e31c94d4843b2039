import { openDatabase } from './db/database';
import { migrate } from './db/migrate';
import { grantAdmin } from './features/accounts/grant-admin';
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

  async 'make-admin'(email) {
    if (!email) throw new StartUpError('Name the account: npm run make-admin -- name@example.com');
    const isGranted = await grantAdmin(openDatabase(await migrateDatabase()), email);
    if (!isGranted)
      throw new StartUpError(`No account has the email ${email}. Sign up in the app first.`);
    console.log(`${email} is now an admin.`);
  },
};

try {
  const [name = 'serve', argument] = process.argv.slice(2);
  const command = commands[name];
  if (!command) throw new StartUpError(`The commands are: ${Object.keys(commands).join(', ')}.`);
  await command(argument);
  process.exit(0);
} catch (error) {
  console.error(error instanceof StartUpError ? error.message : error);
  process.exit(1);
}
