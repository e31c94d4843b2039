import type { FeedSource } from '@open-house/contract/listing-feed/feed-source';
import { creditTo } from '@open-house/contract/listings/listing';
import type { Context } from '../../services';
import { isUnclaimed } from '../listings/feed-columns';
import type { ListingRow } from '../listings/tables';
import { isForDisplay } from '../listings/withheld';

/** What a listing service's display rules ask a home's page to say. */
export function feedSourceOf(
  { operator: { feed } }: Context,
  listing: ListingRow,
): FeedSource | null {
  if (!listing.feedCredit) return null;
  const shownBy = feed?.brokerage ? `, and is shown by ${feed.brokerage}` : '';
  return {
    credit: creditTo(listing.feedCredit),
    notice: `This listing comes from ${feed?.name ?? 'a listing service'}${shownBy}. It is deemed reliable but not guaranteed. It is for your personal, non-commercial use in finding a home to buy.`,
    isClaimed: !isUnclaimed(listing),
  };
}

export function keptOutBy(listing: ListingRow): 'feed' | 'twin' | null {
  if (!isForDisplay(listing)) return 'feed';
  return listing.hiddenFor.includes('twin') ? 'twin' : null;
}
