import type { FileContent } from '@open-house/contract/core/endpoint';
import { links } from '@open-house/contract/core/links';
import type { Context } from '../../services';
import { readLetterhead } from '../brands/letterhead';
import type { GuardedEvent } from '../events/access';
import { readEvent } from '../events/read-events';
import { readPhoto } from '../photos/read-photo';
import { drawSign } from './draw-sign';
import { readSetting } from './read-setting';

export async function printSign(context: Context & { door: GuardedEvent }): Promise<FileContent> {
  const { door } = context;
  const event = await readEvent(context, door.id, null);
  const { host, brand } = await readSetting(context, door);
  return drawSign({
    event,
    host,
    listedBy: door.listedBy,
    photo: await readPhoto(context, event.listing.coverPhotoId, 'large'),
    letterhead: await readLetterhead(context, brand, host),
    checkInUrl: context.publicUrl + links.door(door.id, door.qrToken),
    checkInCode: door.checkInCode,
    codePageAddress: new URL(context.publicUrl).host + links.doorCode(),
  });
}
