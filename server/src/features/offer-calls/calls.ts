import { CLOSING_UNDER_WAY } from '@open-house/contract/closings/closing';
import type { Input } from '@open-house/contract/core/endpoint';
import { refuse, refuseField } from '@open-house/contract/core/errors';
import { DAY, later } from '@open-house/contract/core/time';
import {
  DEADLINE_TOO_FAR,
  DEADLINES_PER_DAY,
  MAX_DEADLINE_DAYS,
  TOO_MANY_DEADLINES,
  type OfferCall,
  type offerCallsApi,
} from '@open-house/contract/offer-calls/endpoints';
import { ALREADY_PAST } from '@open-house/contract/offers/offer';
import { isWithinLimit, type RateLimit } from '../../access/rate-limit';
import { anyOf } from '../../db/any-of';
import { enqueue } from '../../jobs/job';
import { announce } from '../../live/announce';
import type { Context } from '../../services';
import { findCurrentClosing } from '../closings/guarded-closing';
import type { ListingGrant } from '../listings/access';
import { lockListing } from '../listings/load-listing';
import { notify } from '../notifications/notify';
import { requireTakingOffers } from '../offers/take-offer';
import { whoMay } from '../parties/parties';
import { callFanOut, noticeOf } from './fan-out';
import type { OfferCallRow } from './tables';

const DEADLINES: RateLimit = { name: 'offer-deadlines', tries: DEADLINES_PER_DAY, per: DAY };

/** The home's call, while its deadline is still to come. */
export function findOpenCall(
  { db, now }: Context,
  listingId: string,
): Promise<OfferCallRow | undefined> {
  return db
    .selectFrom('offerCalls')
    .selectAll()
    .where((eb) => eb.and({ listingId, isLatest: true }))
    .where('news', '<>', 'cancelled')
    .where('deadline', '>', now)
    .executeTakeFirst();
}

/** Tells nobody, and stops whatever of an announcement has not gone out yet. */
export async function endCalls({ db }: Context, listingIds: string[]): Promise<void> {
  await db
    .updateTable('offerCalls')
    .set({ isLatest: false })
    .where('listingId', '=', anyOf(listingIds))
    .where('isLatest', '=', true)
    .execute();
}

async function publish(
  context: Context & ListingGrant,
  news: OfferCallRow['news'],
  { deadline, instructions }: OfferCall,
): Promise<void> {
  const { db, caller, listing } = context;
  await endCalls(context, [listing.id]);
  const call = await db
    .insertInto('offerCalls')
    .values({ listingId: listing.id, news, deadline, instructions })
    .returningAll()
    .executeTakeFirstOrThrow();
  await enqueue(context, callFanOut, { offerCallId: call.id });
  await notify(
    context,
    whoMay(listing, 'follow').filter((id) => id !== caller.id),
    noticeOf(call, listing),
  );
}

/** Only a new deadline is news. New instructions just show on the home's page. */
export async function saveCall(
  context: Context & ListingGrant & { input: Input<typeof offerCallsApi.save> },
): Promise<void> {
  const { db, now } = context;
  const { deadline, instructions = null } = context.input;
  const listing = await lockListing(context, context.listing.id);
  requireTakingOffers(listing);
  if ((await findCurrentClosing(context, listing.id))?.status === 'open') refuse(CLOSING_UNDER_WAY);
  if (deadline <= now) refuseField('deadline', ALREADY_PAST);
  if (deadline > later(now, MAX_DEADLINE_DAYS * DAY)) refuseField('deadline', DEADLINE_TOO_FAR);

  const open = await findOpenCall(context, listing.id);
  if (open?.deadline === deadline) {
    await db.updateTable('offerCalls').set({ instructions }).where('id', '=', open.id).execute();
  } else {
    if (!(await isWithinLimit(context, DEADLINES, listing.id))) refuse(TOO_MANY_DEADLINES);
    await publish(context, open ? 'moved' : 'called', { deadline, instructions });
  }
  await announce(context, 'offers', whoMay(listing, 'view'), listing.id);
}

export async function cancelCall(context: Context & ListingGrant): Promise<void> {
  const listing = await lockListing(context, context.listing.id);
  const open = await findOpenCall(context, listing.id);
  if (!open) return;
  await publish(context, 'cancelled', open);
  await announce(context, 'offers', whoMay(listing, 'view'), listing.id);
}
