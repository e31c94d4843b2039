import { atomically, type Context } from '../services';

/** Works off a backlog, each batch in a transaction of its own. A batch gives its size. */
export async function drain(
  context: Context,
  workBatch: (context: Context) => Promise<number>,
): Promise<void> {
  while ((await atomically(context, workBatch)) > 0);
}
