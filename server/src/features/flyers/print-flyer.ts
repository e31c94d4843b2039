import type { FileContent } from '@open-house/contract/core/endpoint';
import { links } from '@open-house/contract/core/links';
import type { Context } from '../../services';
import { findAgent } from '../agents/find-agent';
import { findBrandedAgent } from '../brands/branded-agent';
import { readLetterhead } from '../brands/letterhead';
import { comingEventsOf } from '../events/read-events';
import type { ListingRow } from '../listings/tables';
import { readPhoto } from '../photos/read-photo';
import { drawFlyer, FLYER_PHOTOS } from './draw-flyer';

export async function printFlyer(
  context: Context & { listing: ListingRow; agentId: string | null },
): Promise<FileContent> {
  const { listing, agentId, publicUrl } = context;
  const agent = await findBrandedAgent(context, agentId);
  const photos = await Promise.all(
    listing.photos
      .slice(0, FLYER_PHOTOS)
      .map((id, index) => readPhoto(context, id, index === 0 ? 'large' : 'small')),
  );
  return drawFlyer({
    listing,
    agent,
    listedBy:
      listing.listedBy ??
      (agentId === listing.agentId ? null : await findAgent(context, listing.agentId)),
    letterhead: await readLetterhead(context, agent),
    photos: photos.filter((photo) => photo !== undefined),
    openHouses: await comingEventsOf(context, listing.id, null),
    url: publicUrl + links.sharedListing(listing.id),
  });
}
