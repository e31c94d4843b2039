// The worker process of `npm run dev`.
import { openDatabase } from '../server/src/db/database';
import { feedSync } from '../server/src/features/listing-feed/jobs';
import { enqueue } from '../server/src/jobs/job';
import { exitWithParent } from '../server/src/keep-child-running';
import { startWorker } from '../server/src/start-worker';
import { perform } from '../server/src/tasks/perform';
import { serveTasks } from '../server/src/tasks/serve-tasks';
import { DATABASE_URL } from './databases';
import { feedInEnvironment } from './feed';
import { LOCAL_WORKER_POOL, localServices } from './local-services';
import { fakeSenders } from './stand-ins/fake-senders';

const [publicUrl = '', followUpBossUrl = ''] = process.argv.slice(2);
const db = openDatabase(DATABASE_URL, LOCAL_WORKER_POOL);
const senders = fakeSenders((sent) => process.send?.(sent));
const operator = { followUpBoss: { url: followUpBossUrl }, feed: feedInEnvironment() };
const services = localServices({ db, publicUrl, operator, ...senders });

exitWithParent();
await enqueue({ ...services, now: services.clock.now() }, feedSync, { sweeps: true });
startWorker(services, DATABASE_URL);
await serveTasks(services, DATABASE_URL, (call) => perform(services, call));
