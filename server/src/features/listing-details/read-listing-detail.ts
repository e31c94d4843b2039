import type { ListingDetail } from '@open-house/contract/listing-details/listing-detail';
import { isOnMarket } from '@open-house/contract/listings/listing';
import { shownTaxesOf } from '@open-house/contract/listings/past-taxes';
import type { Caller } from '../../access/sessions';
import type { Context } from '../../services';
import { findAgent } from '../agents/find-agent';
import { comingEventsOf } from '../events/read-events';
import { feedSourceOf, keptOutBy } from '../listing-feed/feed-source';
import { outsideAgentOf } from '../listings/feed-columns';
import type { GuardedListing } from '../listings/load-listing';
import { whyNobodyAnswers } from '../listings/takes-requests';
import { coAgentsOf, partOf } from '../parties/parties';
import { readPriceHistory } from '../price-history/read-price-history';
import { appraisersOf } from './appraisers';

export async function readListingDetail(
  context: Context,
  listing: GuardedListing,
  viewer: Caller | null,
): Promise<ListingDetail> {
  const yourPart = partOf(listing, viewer);
  const outsider = outsideAgentOf(listing);
  const [priceHistory, events, agent, ...coAgents] = await Promise.all([
    readPriceHistory(context, listing.id),
    comingEventsOf(context, listing.id, viewer),
    outsider ? { ...outsider, photoId: null } : findAgent(context, listing.agentId),
    ...coAgentsOf(listing).map((id) => findAgent(context, id)),
  ]);
  return {
    ...listing,
    yearlyTaxes: yourPart ? listing.yearlyTaxes : shownTaxesOf(listing),
    appraisers: appraisersOf(listing),
    priceHistory,
    events,
    agent,
    coAgents: coAgents.filter((found) => found !== null),
    takesRequests: isOnMarket(listing.status) && !whyNobodyAnswers(listing),
    feedSource: feedSourceOf(context, listing),
    keptOutBy: yourPart && keptOutBy(listing),
    yourPart,
    isTeams: yourPart !== null && listing.teamId !== null,
    sellerId: yourPart && listing.sellerId,
  };
}
