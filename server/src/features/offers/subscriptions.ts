import { OPEN } from '@open-house/contract/offers/status';
import { sql } from 'kysely';
import type { Named } from '../../access/users';
import { on, type Subscription } from '../../domain-events';
import type { Context } from '../../services';
import { agentRejected, agentRetired } from '../agents/domain-events';
import { buyingSideCleared, closingFellThrough } from '../closings/domain-events';
import type { GuardedClosing } from '../closings/guarded-closing';
import { householdOf } from '../households/members';
import { listingsEnded } from '../listings/domain-events';
import { loadListing } from '../listings/load-listing';
import { isSoldByAny, wayToMeet } from '../parties/meetings';
import { deadlineEntries } from './deadline-entries';
import { lockOffers, setStatus, tellSellingSide } from './record';

async function endOffers(
  context: Context,
  { listingIds }: { listingIds: string[] },
): Promise<void> {
  for (const offer of await lockOffers(context, listingIds, OPEN)) {
    const listing = await loadListing(context, offer.listingId);
    await setStatus({ ...context, offer, listing, actor: null }, { status: 'off_market' });
  }
}

async function undoAcceptance(context: Context, closing: GuardedClosing): Promise<void> {
  const listing = await loadListing(context, closing.listingId);
  for (const offer of await lockOffers(context, [listing.id], ['accepted', 'backup'])) {
    const happening = { ...context, offer, listing, actor: null };
    if (offer.closingId === closing.id)
      await setStatus(happening, { status: 'fell_through', closingId: null });
    else if (offer.status === 'backup' && closing.status === 'fell_through')
      await tellSellingSide(happening, 'is waiting as the backup', listing.address);
  }
}

/** The offer is the buyer's, so it stands. */
async function tellOfLostSender(context: Context, { agent }: { agent: Named }): Promise<void> {
  const offers = await context.db
    .selectFrom('offers')
    .selectAll()
    .where('senderId', '=', agent.id)
    .where('status', 'in', OPEN)
    .execute();
  for (const offer of offers) {
    const listing = await loadListing(context, offer.listingId);
    await tellSellingSide(
      { ...context, offer, listing },
      'has lost its agent',
      `The offer on ${listing.address} stands, but its agent can no longer be reached through Open House.`,
    );
  }
}

/** An offer names its buyer, whatever became of it, and as a rule their household too. */
const meetingsByOffer = wayToMeet(
  'byName',
  (buyerId, peopleIds) => sql`exists (
    select from offers
    where offers.buyer_id = any(${householdOf(buyerId)}) and ${isSoldByAny(peopleIds, 'offers.listingId')}
  )`,
);

export const subscriptions: Subscription[] = [
  on(listingsEnded, endOffers),
  on(closingFellThrough, undoAcceptance),
  on(buyingSideCleared, undoAcceptance),
  on(agentRejected, tellOfLostSender),
  on(agentRetired, tellOfLostSender),
  meetingsByOffer,
  deadlineEntries,
];
