import { readBytes, storeBytes, type StoredFile } from '../../files/store/stored-files';
import type { Context } from '../../services';
import { requireDeveloped } from '../photos/developer';

/** It gets no row in `photos`, since anyone can fetch those. */
export async function storePhoto(
  context: Context & { file: StoredFile },
): Promise<{ fileId: string; smallFileId: string }> {
  const ownerId = context.caller?.id ?? null;
  const original = await readBytes(context, context.file.fileId);
  const { small, large } = requireDeveloped(await context.developPhoto(original));
  return {
    fileId: await storeBytes(context, large, ownerId),
    smallFileId: await storeBytes(context, small, ownerId),
  };
}
