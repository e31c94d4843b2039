import type { ListingDetail } from '@open-house/contract/listings/listing-detail';
import type { Caller } from '../../access/sessions';
import type { Context } from '../../services';
import { findAgent } from '../agents/find-agent';
import { comingEventsOf } from '../events/read-events';
import { isInvolved } from './access';
import { readInvitedUntil } from './seller-link';
import type { ListingRow } from './tables';

export async function readListingDetail(
  context: Context,
  listing: ListingRow,
  viewer: Caller | null,
): Promise<ListingDetail> {
  const { db } = context;
  const sellerId = isInvolved(listing, viewer) ? listing.sellerId : null;
  const [events, agent = null, seller, invitedUntil] = await Promise.all([
    comingEventsOf(context, listing.id, viewer),
    findAgent(context, listing.agentId),
    sellerId === null
      ? undefined
      : db.selectFrom('users').select('displayName').where('id', '=', sellerId).executeTakeFirst(),
    viewer?.id === listing.agentId ? readInvitedUntil(context, listing.id) : null,
  ]);
  const sellerName = seller?.displayName ?? null;
  return { ...listing, events, agent, sellerId, sellerName, invitedUntil };
}
