import { refuse } from '@open-house/contract/core/errors';
import { HOUR, later } from '@open-house/contract/core/time';
import { UPLOAD_GONE } from '@open-house/contract/listing-imports/endpoints';
import { sql, type RawBuilder } from 'kysely';
import type { SignedIn } from '../../access/roles';
import { lockName } from '../../db/locks';
import { removeUnusedFiles } from '../../files/store/prune-files';
import type { Job } from '../../jobs/job';
import { atomically, type Context } from '../../services';

const KEPT_FOR = HOUR;

async function forgetUploads(context: Context, which: RawBuilder<boolean>): Promise<void> {
  const gone = await context.db
    .deleteFrom('importUploads')
    .where(which)
    .returning('fileId')
    .execute();
  await removeUnusedFiles(
    context,
    gone.map(({ fileId }) => fileId),
  );
}

/** In place of the agent's earlier one. */
export function keepUpload(request: Context & SignedIn, fileId: string): Promise<void> {
  return atomically(request, async (context) => {
    const agentId = context.caller.id;
    await lockName(context, `import-upload:${agentId}`);
    await forgetUploads(context, sql`agent_id = ${agentId}`);
    const expiresAt = later(context.now, KEPT_FOR);
    await context.db.insertInto('importUploads').values({ agentId, fileId, expiresAt }).execute();
  });
}

/** Refuses unless it is the caller's, and still kept. */
export async function renewUpload(
  { db, now, caller }: Context & SignedIn,
  fileId: string,
): Promise<{ fileId: string }> {
  const { numUpdatedRows } = await db
    .updateTable('importUploads')
    .set({ expiresAt: later(now, KEPT_FOR) })
    .where('agentId', '=', caller.id)
    .where('fileId', '=', fileId)
    .executeTakeFirstOrThrow();
  if (!numUpdatedRows) refuse(UPLOAD_GONE);
  return { fileId };
}

export const expireUploads: Job<unknown> = {
  name: 'expire-import-uploads',
  schedule: '*/10 * * * *',
  run: (context) => forgetUploads(context, sql`expires_at <= ${context.now}`),
};
