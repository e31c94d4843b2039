import { announceToAdmins } from '../../access/admins';
import type { Context } from '../../services';

interface AdminAction {
  /** As the log words it: "Suspended an account". */
  action: string;
  aboutUserId?: string | null;
  /** Kept for good, so it must name nobody. */
  detail?: string;
}

/** Call it in the transaction of everything that an admin changes. */
export async function audit(context: Context, action: AdminAction): Promise<void> {
  const { db, caller, now } = context;
  await db
    .insertInto('auditEntries')
    .values({ ...action, adminId: caller?.id, createdAt: now })
    .execute();
  await announceToAdmins(context);
}
