import type { Database } from '../../db/database';

/** For the operator's command alone: no endpoint makes an admin. False when nobody has the email. */
export async function grantAdmin(db: Database, email: string): Promise<boolean> {
  const granted = await db
    .updateTable('users')
    .set({ isAdmin: true, isSuspended: false })
    .where('email', '=', email.trim().toLowerCase())
    .returning('id')
    .executeTakeFirst();
  return granted !== undefined;
}
