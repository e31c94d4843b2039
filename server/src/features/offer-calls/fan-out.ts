import { describeCall } from '@open-house/contract/offer-calls/endpoints';
import { fanOut } from '../../jobs/fan-out';
import type { Job } from '../../jobs/job';
import { announce } from '../../live/announce';
import { atomically } from '../../services';
import { loadListing } from '../listings/load-listing';
import type { ListingRow } from '../listings/tables';
import type { Notice } from '../notifications/notify';
import { notifyOnce } from '../notifications/notify-once';
import { interestedAccounts, tellThoseWithoutAccounts } from './audience';
import type { OfferCallRow } from './tables';

const TITLES = {
  called: 'Call for offers',
  moved: 'New offer deadline',
  cancelled: 'No more offer deadline',
};

export function noticeOf(
  call: OfferCallRow,
  { id: listingId, address, timeZone }: ListingRow,
): Notice {
  return {
    type: 'offer_call',
    title: `${TITLES[call.news]} on ${address}`,
    body:
      call.news === 'cancelled'
        ? 'The deadline was lifted. Offers are taken as they come.'
        : `${describeCall(call, timeZone)}. ${call.instructions ?? ''}`.trim(),
    route: `/listings/${listingId}`,
    data: { listingId },
  };
}

export const callDelivery: Job<{ offerCallId: string; userIds: string[] }> = {
  name: 'offer-call-delivery',
  lane: 'bulk',
  run: (job, { offerCallId, userIds }) =>
    atomically(job, async (context) => {
      const call = await context.db
        .selectFrom('offerCalls')
        .selectAll()
        .where((eb) => eb.and({ id: offerCallId, isLatest: true }))
        .executeTakeFirst();
      if (!call) return;
      const notice = noticeOf(call, await loadListing(context, call.listingId));
      const told = await notifyOnce(context, userIds, notice, {
        table: 'offerCallRecipients',
        column: 'offerCallId',
        id: offerCallId,
      });
      await announce(context, 'offers', told, call.listingId);
    }),
};

/** A job, so that not even the time that it takes tells the agent whom it reached. */
export const callFanOut: Job<{ offerCallId: string }> = {
  name: 'offer-call-fan-out',
  run: (job, { offerCallId }) =>
    atomically(job, async (context) => {
      const call = await context.db
        .updateTable('offerCalls')
        .set({ isSent: true })
        .where((eb) => eb.and({ id: offerCallId, isSent: false, isLatest: true }))
        .returningAll()
        .executeTakeFirst();
      if (!call) return;
      const listing = await loadListing(context, call.listingId);
      const { title, body } = noticeOf(call, listing);
      const ids = await interestedAccounts(context, listing);
      await fanOut(context, callDelivery, { ids, as: 'userIds', alongWith: { offerCallId } });
      await tellThoseWithoutAccounts(context, listing.id, { title, body });
    }),
};
