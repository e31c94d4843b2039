import type { Input } from '@open-house/contract/core/endpoint';
import { refuse, refuseField } from '@open-house/contract/core/errors';
import { DAY, formatMoment, type Instant } from '@open-house/contract/core/time';
import { OFF_THE_MARKET } from '@open-house/contract/events/event-rules';
import { isOnMarket } from '@open-house/contract/listings/listing';
import type { showingsApi } from '@open-house/contract/showings/endpoints';
import type { ShowingRequest } from '@open-house/contract/showings/showing-request';
import { lastEndOf, slotRefusal } from '@open-house/contract/showings/showing-rules';
import { sql } from 'kysely';
import { rateLimit, type RateLimit } from '../../access/rate-limit';
import type { Context } from '../../services';
import { findBuyerProfile } from '../buyers/profiles';
import { changeSchedule, type Scheduling } from '../events/schedule';
import type { ShopperGrant } from '../listings/access';
import { refuseIfNobodyAnswers } from '../listings/takes-requests';
import { comingBlockedTimes } from '../proposals/blocked-times';
import { tellParties } from './notices';
import { findRequests, loadRequest, shownTo } from './read-requests';

const REQUESTS: RateLimit = { name: 'showing-request', tries: 100, per: DAY };

async function refuseUnlessPickable(context: Scheduling, slots: Instant[]): Promise<void> {
  const { listing, now } = context;
  if (!isOnMarket(listing.status)) refuse(OFF_THE_MARKET);
  refuseIfNobodyAnswers(listing);
  const blocked = await comingBlockedTimes(context);
  for (const slot of slots) {
    const problem = slotRefusal(slot, blocked, now);
    if (!problem) continue;
    const message = `${formatMoment(slot, listing.timeZone)}: ${problem.message}`;
    refuseField('slots', { ...problem, message });
  }
}

/** The same request again gives the first, since people resend when a reply is lost. */
export async function requestShowing(
  asked: Context & ShopperGrant & { input: Input<typeof showingsApi.request> },
): Promise<ShowingRequest> {
  await rateLimit(asked, REQUESTS, asked.caller.id);
  return changeSchedule(asked, asked.listing.id, async (context) => {
    const { db, now, caller, listing, buyerId, input } = context;
    await refuseUnlessPickable(context, input.slots);

    const slots = JSON.stringify([...new Set(input.slots)]);
    const note = input.note ?? '';
    const [earlier] = await findRequests(
      context,
      sql`(request.buyer_id, request.listing_id, request.status, slots, note)
        = (${buyerId}, ${listing.id}, 'requested', ${slots}, ${note})`,
    );
    if (earlier) return shownTo(caller, earlier);

    const { id } = await db
      .insertInto('showingRequests')
      .values({
        listingId: listing.id,

        buyerId,
        sharesContact: !(await findBuyerProfile(context, buyerId))?.agent,
        slots,
        note,
        createdAt: now,
        expiresAt: lastEndOf(input.slots),
      })
      .returning('id')
      .executeTakeFirstOrThrow();
    const request = await loadRequest(context, id);
    const times = request.slots.map((slot) => formatMoment(slot, listing.timeZone));
    const news = {
      type: 'showing_requested',
      title: `${caller.displayName} requested a showing`,
      body: `${listing.address}, ${times.join(' or ')}`,
    } as const;
    await tellParties(context, [{ request, news }]);
    return shownTo(caller, request);
  });
}
