import { idsOf } from '../db/any-of';
import { announce } from '../live/announce';
import type { Context } from '../services';

export async function adminIds({ db }: Context): Promise<string[]> {
  const admins = await db.selectFrom('users').select('id').where('isAdmin', '=', true).execute();
  return idsOf(admins);
}

export async function announceToAdmins(context: Context): Promise<void> {
  await announce(context, 'admin', await adminIds(context));
}
