import { setTimeout } from 'node:timers/promises';
import { batchesOf } from './batches';

export const ROWS_PER_STEP = 50;

/** Between the steps of a long request: enough for a short one that is under way to finish. */
export const letOthersPass = (): Promise<void> => setTimeout(2);

export async function* inSteps<Row>(rows: readonly Row[]): AsyncGenerator<Row[]> {
  for (const [index, batch] of batchesOf(rows, ROWS_PER_STEP).entries()) {
    if (index > 0) await letOthersPass();
    yield batch;
  }
}
