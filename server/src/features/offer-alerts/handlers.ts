import { refuse } from '@open-house/contract/core/errors';
import { dayOf, later, type Instant } from '@open-house/contract/core/time';
import { fromWallClock } from '@open-house/contract/core/wall-clock';
import { isOnMarket } from '@open-house/contract/listings/listing';
import { offerAlertsApi } from '@open-house/contract/offer-alerts/endpoints';
import {
  NOT_TAKING_OFFERS,
  OFFER_ALERT_REACH,
  OFFER_ALERTS_PER_DAY,
  TOO_MANY_ALERTS,
  type AlertPreview,
} from '@open-house/contract/offer-alerts/offer-alert';
import { sql } from 'kysely';
import { findCreated } from '../../db/find-created';
import { readPage } from '../../db/paging';
import { defineFeature } from '../../http/feature';
import { enqueue } from '../../jobs/job';
import { atomically, type Context } from '../../services';
import { listingAgent, ownHomesOnly, type ListingGrant } from '../listings/access';
import { lockListing } from '../listings/load-listing';
import { setListingStatus } from '../listings/status';
import { isInScope, type VisitScope } from '../visits/attendees';
import { alertDelivery, alertFanOut } from './fan-out';
import { readOutsideAgents } from './outside-agents';

const reachOf = (listingId: string, now: Instant): VisitScope => ({
  listingId,
  from: later(now, -OFFER_ALERT_REACH),
});

/**
 * Counts only the names and codes that the sender already sees. The true number of recipients
 * would show who has an account, or that a code belongs to a named visitor.
 */
function countVisitors({
  db,
  now,
  listing,
}: Context & ListingGrant): Promise<Pick<AlertPreview, 'visitors' | 'agreedToTexts'>> {
  const nameOrCode = sql`coalesce(buyer_id::text, anon_code, lower(guest_name), id::text)`;
  return db
    .selectFrom('visits')
    .select([
      sql<number>`count(distinct ${nameOrCode})`.as('visitors'),
      sql<number>`count(distinct phone) filter (where consent_wording is not null)`.as(
        'agreedToTexts',
      ),
    ])
    .where(isInScope(reachOf(listing.id, now)))
    .executeTakeFirstOrThrow();
}

async function alertsLeftToday({ db, now, listing }: Context & ListingGrant): Promise<number> {
  const { id, timeZone } = listing;
  const sent = await db
    .selectFrom('offerAlerts')
    .select('id')
    .where('listingId', '=', id)
    .where('sentAt', '>=', fromWallClock(dayOf(now, timeZone), timeZone))
    .limit(OFFER_ALERTS_PER_DAY)
    .execute();
  return OFFER_ALERTS_PER_DAY - sent.length;
}

export const offerAlerts = defineFeature(offerAlertsApi, {
  access: { listingAgent: ownHomesOnly(listingAgent) },
  handlers: {
    preview: async (context) => ({
      ...(await countVisitors(context)),
      outsideAgents: await readOutsideAgents(
        context,
        reachOf(context.listing.id, context.now),
        context.caller.id,
      ),
      leftToday: await alertsLeftToday(context),
    }),

    send: (request) =>
      atomically(request, async (context) => {
        const { db, now, caller, listing, input } = context;
        const earlier = await findCreated(context, 'offerAlerts', input.id, {
          listingId: listing.id,
        });
        if (earlier) return earlier;
        const { status } = await lockListing(context, listing.id);
        if (!isOnMarket(status)) refuse(NOT_TAKING_OFFERS);
        if ((await alertsLeftToday(context)) === 0) refuse(TOO_MANY_ALERTS);
        const alert = await db
          .insertInto('offerAlerts')
          .values({ ...input, listingId: listing.id, senderId: caller.id, sentAt: now })
          .returningAll()
          .executeTakeFirstOrThrow();
        await setListingStatus(context, listing, 'under_offer');
        await enqueue(context, alertFanOut, { offerAlertId: alert.id });
        return alert;
      }),

    sent: ({ db, listing, input: { cursor } }) =>
      readPage(db.selectFrom('offerAlerts').selectAll().where('listingId', '=', listing.id), {
        by: 'sentAt',
        id: 'id',
        direction: 'desc',
        cursor,
      }),
  },
  jobs: [alertFanOut, alertDelivery],
});
