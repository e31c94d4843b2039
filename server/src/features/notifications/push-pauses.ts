import { anyOf } from '../../db/any-of';
import type { Tables } from '../../db/database';
import type { Context } from '../../services';

/** Until then, nothing but a panic alert makes this person's phone sound. */
export async function pausePushes({ db }: Context, pause: Tables['pushPauses']): Promise<void> {
  await db
    .insertInto('pushPauses')
    .values(pause)
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export async function resumePushes({ db }: Context, causeIds: string[]): Promise<void> {
  await db.deleteFrom('pushPauses').where('causeId', '=', anyOf(causeIds)).execute();
}
