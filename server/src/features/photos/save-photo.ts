import { later } from '@open-house/contract/core/time';
import { readBytes, storeBytes, type StoredFile } from '../../files/store/stored-files';
import type { Context } from '../../services';
import { requireDeveloped } from './developer';
import { FIRST_REVIEW_AFTER } from './prune';

/** Heavy, so only for the worker. */
export async function savePhoto(
  context: Context,
  original: Uint8Array,
  ownerId: string | null,
): Promise<{ id: string }> {
  const { small, large } = requireDeveloped(await context.developPhoto(original));
  return context.db
    .insertInto('photos')
    .values({
      large: await storeBytes(context, large, ownerId),
      small: await storeBytes(context, small, ownerId),
      reviewAt: later(context.now, FIRST_REVIEW_AFTER),
    })
    .returning('id')
    .executeTakeFirstOrThrow();
}

export async function saveUpload(context: Context & { file: StoredFile }): Promise<{ id: string }> {
  const original = await readBytes(context, context.file.fileId);
  return savePhoto(context, original, context.caller?.id ?? null);
}
