// The entry point of a worker thread.
import { ApiError } from '@open-house/contract/core/errors';
import { warmUpPdf } from '../pdf/warm-up';
import type { Call, Outcome } from './off-thread';
import { TASKS } from './tasks';

await warmUpPdf();

export default async function run({ name, args }: Call): Promise<Outcome> {
  try {
    return { result: await (TASKS[name] as (...args: unknown[]) => unknown)(...args) };
  } catch (error) {
    // An error thrown across threads keeps only its message.
    if (!(error instanceof ApiError)) throw error;
    return { refusal: { ...error, message: error.message } };
  }
}
