import type { FileContent } from '@open-house/contract/core/endpoint';
import { features } from '../features';
import { storeBytes, type StoredFile } from '../files/store/stored-files';
import { toApiError } from '../http/errors';
import type { Context, Services } from '../services';
import type { Outcome, TaskLane } from './task';

export interface Call {
  name: string;
  lane: TaskLane;
  request: string;
}

/** Gives the `Outcome` as JSON. The signal says that nobody waits for it any more. */
export type Perform = (call: Call, abandoned: AbortSignal) => Promise<string>;

const ALL_TASKS = Object.values(features).flatMap((feature) => feature.tasks ?? []);

const isFile = (result: unknown): result is FileContent =>
  (result as Partial<FileContent> | undefined)?.bytes instanceof Uint8Array;

async function storeReply(context: Context, { name, bytes }: FileContent): Promise<StoredFile> {
  return { name, fileId: await storeBytes(context, bytes, null), isTemporary: true };
}

async function outcomeOf(services: Services, { name, request }: Call): Promise<Outcome> {
  try {
    const run = await ALL_TASKS.find((task) => task.name === name)?.load();
    if (!run) throw new Error(`No feature lists the task ${name}.`);
    const context = { ...(JSON.parse(request) as Pick<Context, 'now'>), ...services };
    const result = await run(context as never);
    return { result: isFile(result) ? await storeReply(context, result) : result };
  } catch (error) {
    const { status, code, message, fields } = toApiError(error);
    if (status >= 500) services.log.error({ task: name, err: error }, 'task failed');
    return { refusal: { status, code, message, fields } };
  }
}

/** Runs a task on the thread that calls it. */
export async function perform(services: Services, call: Call): Promise<string> {
  return JSON.stringify(await outcomeOf(services, call));
}
