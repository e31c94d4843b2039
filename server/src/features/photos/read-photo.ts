import type { PhotoSize } from '@open-house/contract/core/links';
import { readBytes } from '../../files/store/stored-files';
import type { Context } from '../../services';

export async function findPhotoFile(
  { db }: Context,
  photoId: string | null,
  size: PhotoSize,
): Promise<string | undefined> {
  const photo = await db
    .selectFrom('photos')
    .select(size)
    .where('id', '=', photoId)
    .executeTakeFirst();
  return photo?.[size];
}

/** A JPEG, or nothing when there is no such photo. */
export async function readPhoto(
  context: Context,
  photoId: string | null,
  size: PhotoSize,
): Promise<Buffer | undefined> {
  const fileId = await findPhotoFile(context, photoId, size);
  return fileId ? readBytes(context, fileId) : undefined;
}
