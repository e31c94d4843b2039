import type { PhotoSize } from '@open-house/contract/core/links';
import type { Context } from '../../services';

/** A JPEG, or nothing when there is no such photo. */
export async function readPhoto(
  { db }: Context,
  photoId: string | null,
  size: PhotoSize,
): Promise<Buffer | undefined> {
  const photo = await db
    .selectFrom('photos')
    .select(size)
    .where('id', '=', photoId)
    .executeTakeFirst();
  return photo?.[size];
}
