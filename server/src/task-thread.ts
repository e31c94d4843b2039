// The entry point of each of the worker's threads.
import { TASK_THREAD_POOL } from './db/pool-limits';
import { productionServices } from './production-services';
import { readSettings } from './settings';
import { perform, type Call } from './tasks/perform';

const services = await productionServices(readSettings(process.env), TASK_THREAD_POOL);

export default (call: Call): Promise<string> => perform(services, call);
