import {
  MAX_FILES_PER_SIDE,
  TOO_MANY_FILES,
} from '@open-house/contract/closing-files/closing-file';
import { sideOf, type Side } from '@open-house/contract/closings/roles';
import { refuse } from '@open-house/contract/core/errors';
import { tidyPdfName } from '../../files/pdf-name';
import { removeUnusedFiles } from '../../files/store/prune-files';
import type { Upload } from '../../http/read-upload';
import type { Context } from '../../services';
import { loadStep } from '../closings/access';
import type { GuardedClosing } from '../closings/guarded-closing';
import type { StepRequest } from '../closings/steps';
import type { ClosingFileRow } from './tables';

/** Those that every one of these sides may see, oldest first. */
export async function filesSeenBy(
  { db }: Context,
  closingId: string,
  sides: Side[],
): Promise<ClosingFileRow[]> {
  const files = await db
    .selectFrom('closingFiles')
    .selectAll()
    .where('closingId', '=', closingId)
    .orderBy('attachedAt')
    .orderBy('name')
    .execute();
  return files.filter((file) => file.isShared || sides.every((side) => side === file.side));
}

type Destination = Pick<
  ClosingFileRow,
  'closingId' | 'milestoneId' | 'side' | 'isShared' | 'uploaderId'
>;

/** The same PDF on the same step again gives the first, since people try again when a reply is lost. */
export async function addFile(
  context: Context,
  { fileId, sha256, name }: Upload,
  destination: Destination,
): Promise<{ id: string; isNew: boolean }> {
  const { db, now } = context;
  const { closingId, milestoneId, side } = destination;
  const own = (await filesSeenBy(context, closingId, [side])).filter((file) => file.side === side);
  const earlier = own.find((file) => file.milestoneId === milestoneId && file.sha256 === sha256);
  if (earlier) return { id: earlier.id, isNew: false };
  if (own.length >= MAX_FILES_PER_SIDE) refuse(TOO_MANY_FILES);
  const { id } = await db
    .insertInto('closingFiles')
    .values({ ...destination, fileId, sha256, name: tidyPdfName(name), attachedAt: now })
    .returning('id')
    .executeTakeFirstOrThrow();
  return { id, isNew: true };
}

export async function attachFile(context: StepRequest & { file: Upload }): Promise<{ id: string }> {
  const { caller, closing, rights, file } = context;
  const step = await loadStep(context, context.params.milestoneId);
  return addFile(context, file, {
    closingId: closing.id,
    milestoneId: step.id,
    side: sideOf(rights.yourRole),
    isShared: false,
    uploaderId: caller.id,
  });
}

export async function removeFiles(context: Context, which: Partial<ClosingFileRow>): Promise<void> {
  const removed = await context.db
    .deleteFrom('closingFiles')
    .where((eb) => eb.and(which))
    .returning('fileId')
    .execute();
  await removeUnusedFiles(
    context,
    removed.map(({ fileId }) => fileId),
  );
}

/** The next buyer sees none. What the last one's side had shared stays with the selling side. */
export async function clearBuyersFiles(
  context: Context,
  { id: closingId }: GuardedClosing,
): Promise<void> {
  await removeFiles(context, { closingId, side: 'buying', isShared: false });
  await context.db
    .updateTable('closingFiles')
    .set({ side: 'selling', isShared: false, uploaderId: null })
    .where((eb) => eb.and({ closingId, isShared: true }))
    .execute();
}

/** What an agent attached belongs to their client's closing, and stays. */
export async function forgetPrivateFiles(context: Context, userId: string): Promise<void> {
  const { role } = await context.db
    .selectFrom('users')
    .select('role')
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();
  if (role !== 'agent') await removeFiles(context, { uploaderId: userId, isShared: false });
}
