import { refuseField } from '@open-house/contract/core/errors';
import { DAY, later, MINUTE, type Instant } from '@open-house/contract/core/time';
import { SELLER_CODE_LENGTH, UNKNOWN_INVITATION } from '@open-house/contract/listings/endpoints';
import { hashCode, randomCode } from '../../access/codes';
import type { Caller } from '../../access/sessions';
import { rateLimit, type RateLimit } from '../../access/rate-limit';
import { announce, type Audience } from '../../live/announce';
import { atomically, type Context } from '../../services';
import { notify } from '../notifications/notify';
import { lockListing } from './lock-listing';
import type { ListingRow } from './tables';

const INVITATION_LIFETIME = 14 * DAY;
const INVITATION_GUESSES: RateLimit = { name: 'seller-invite', tries: 20, per: 15 * MINUTE };

/** What a seller's open screens show of their home. */
const SELLER_TOPICS = ['listings', 'events', 'visits', 'reports', 'closings'] as const;

async function setSeller(
  context: Context,
  listing: ListingRow,
  sellerId: string | null,
): Promise<void> {
  await context.db.updateTable('listings').set({ sellerId }).where('id', '=', listing.id).execute();
  const audience: Audience = [listing.agentId, listing.sellerId, sellerId];
  for (const topic of SELLER_TOPICS) await announce(context, topic, audience);
}

export async function inviteSeller(
  context: Context,
  listingId: string,
): Promise<{ code: string; expiresAt: Instant }> {
  const code = randomCode(SELLER_CODE_LENGTH);
  const expiresAt = later(context.now, INVITATION_LIFETIME);
  const invite = { codeHash: hashCode(context, code), expiresAt };
  await context.db
    .insertInto('sellerInvites')
    .values({ listingId, ...invite })
    .onConflict((conflict) => conflict.column('listingId').doUpdateSet(invite))
    .execute();
  return { code, expiresAt };
}

/** When the listing's unused invitation runs out, if it has one. */
export async function readInvitedUntil(
  { db, now }: Context,
  listingId: string,
): Promise<Instant | null> {
  const invite = await db
    .selectFrom('sellerInvites')
    .select('expiresAt')
    .where('listingId', '=', listingId)
    .where('expiresAt', '>', now)
    .executeTakeFirst();
  return invite?.expiresAt ?? null;
}

export async function acceptInvite(
  request: Context,
  seller: Caller,
  code: string,
): Promise<ListingRow> {
  await rateLimit(request, INVITATION_GUESSES, seller.id);
  return atomically(request, async (context) => {
    const invite = await context.db
      .deleteFrom('sellerInvites')
      .where('codeHash', '=', hashCode(context, code))
      .where('expiresAt', '>', context.now)
      .returning('listingId')
      .executeTakeFirst();
    const listingId = invite?.listingId ?? refuseField('code', UNKNOWN_INVITATION);
    const listing = await lockListing(context, listingId);
    await setSeller(context, listing, seller.id);
    await notify(context, [listing.agentId], {
      type: 'seller_linked',
      title: `${seller.displayName} joined as the seller`,
      body: `They now see the visits, feedback and reports for ${listing.address}.`,
      route: `/listings/${listingId}/manage`,
      data: { listingId },
      aboutUserId: seller.id,
    });
    return listing;
  });
}

export function unlinkSeller(request: Context, listing: ListingRow): Promise<void> {
  return atomically(request, async (context) => {
    await context.db.deleteFrom('sellerInvites').where('listingId', '=', listing.id).execute();
    await setSeller(context, await lockListing(context, listing.id), null);
  });
}
