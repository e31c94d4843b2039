import { readBytes, storeBytes, type StoredFile } from '../../files/store/stored-files';
import type { Context } from '../../services';
import { developPhoto } from '../photos/develop';

/** It gets no row in `photos`, since anyone can fetch those. */
export async function storePhoto(
  context: Context & { file: StoredFile },
): Promise<{ fileId: string; smallFileId: string }> {
  const ownerId = context.caller?.id ?? null;
  const { small, large } = await developPhoto(await readBytes(context, context.file.fileId));
  return {
    fileId: await storeBytes(context, large, ownerId),
    smallFileId: await storeBytes(context, small, ownerId),
  };
}
