import { refuse, SIGNED_OUT } from '@open-house/contract/core/errors';
import { violatesForeignKey } from '../db/database';
import type { Context } from '../services';

/** A write fails when its caller's account is deleted under it, which is no fault of the server's. */
export async function refuseIfAccountGone({ db, caller }: Context, error: unknown): Promise<never> {
  if (!caller || !violatesForeignKey(error)) throw error;
  const account = await db
    .selectFrom('users')
    .select('id')
    .where('id', '=', caller.id)
    .executeTakeFirst();
  if (account) throw error;
  refuse(SIGNED_OUT);
}
