import { refuse } from '@open-house/contract/core/errors';
import { savedSearchesApi } from '@open-house/contract/saved-searches/endpoints';
import {
  MAX_SAVED_SEARCHES,
  TOO_MANY_SEARCHES,
} from '@open-house/contract/saved-searches/saved-search';
import { sql } from 'kysely';
import { consumer, type SignedIn } from '../../access/roles';
import { lockUser } from '../../access/users';
import { idsOf } from '../../db/any-of';
import { readPage } from '../../db/paging';
import { on } from '../../domain-events';
import { defineFeature } from '../../http/feature';
import { announce } from '../../live/announce';
import { atomically, type Context } from '../../services';
import { openHousesChanged } from '../events/domain-events';
import { readHousehold } from '../households/members';
import { listingsChanged } from '../listings/domain-events';
import { requireKnownPlaces } from '../search/known-places';
import { isOfHousehold, searchOwner } from './access';
import { digestSweep } from './digests';
import {
  matchDelivery,
  matchListings,
  matchOpenHouses,
  searchMatching,
  weekendSweep,
} from './match';

const FILTERS = sql`places, state, zip, address, bounds, md5(area), min_price, max_price, min_beds,
  min_baths, type, min_square_feet, max_square_feet, max_monthly_fees, min_parking,
  max_days_listed, has_price_cut, open_this_weekend`;

async function announceSearches(context: Context & SignedIn): Promise<void> {
  await announce(context, 'saved-searches', idsOf(await readHousehold(context, context.caller.id)));
}

export const savedSearches = defineFeature(savedSearchesApi, {
  access: { consumer, searchOwner },
  handlers: {
    async save(request) {
      await requireKnownPlaces(request, request.input);
      return atomically(request, async (context) => {
        const { db, now, caller, input } = context;
        await lockUser(context, caller.id);
        const saved = await db
          .insertInto('savedSearches')
          .values({
            ...input,
            // These ask for nothing when they are 0 or false, which makes no other search.
            minBeds: input.minBeds || null,
            minBaths: input.minBaths || null,
            minSquareFeet: input.minSquareFeet || null,
            minParking: input.minParking || null,
            hasPriceCut: input.hasPriceCut || null,
            openThisWeekend: input.openThisWeekend || null,
            buyerId: caller.id,
            createdAt: now,
          })
          .onConflict((conflict) =>
            conflict.expression(sql`buyer_id, ${FILTERS}`).doUpdateSet({ createdAt: now }),
          )
          .returningAll()
          .executeTakeFirstOrThrow();
        const { count } = await db
          .selectFrom('savedSearches')
          .select(sql<number>`count(*)`.as('count'))
          .where('buyerId', '=', caller.id)
          .executeTakeFirstOrThrow();
        if (count > MAX_SAVED_SEARCHES) refuse(TOO_MANY_SEARCHES);
        await announceSearches(context);
        return saved;
      });
    },

    list({ db, caller, input: { cursor } }) {
      // Two members may each have saved the same one.
      const distinct = db
        .selectFrom('savedSearches')
        .distinctOn(FILTERS)
        .selectAll()
        .where(isOfHousehold(caller.id))
        .orderBy(sql`${FILTERS}, buyer_id <> ${caller.id}, id`);
      return readPage(db.selectFrom(distinct.as('searches')).selectAll(), {
        by: 'createdAt',
        id: 'id',
        direction: 'desc',
        cursor,
        size: MAX_SAVED_SEARCHES,
      });
    },

    remove: (request) =>
      atomically(request, async (context) => {
        const { db, caller, params } = context;
        // As text, a filter that both leave out compares equal.
        const filters = sql<string>`row(${FILTERS})::text`;
        const chosen = db
          .selectFrom('savedSearches')
          .select(filters.as('filters'))
          .where('id', '=', params.searchId);
        await db
          .deleteFrom('savedSearches')
          .where(isOfHousehold(caller.id))
          .where(filters, '=', chosen)
          .execute();
        await announceSearches(context);
      }),
  },
  jobs: [searchMatching, matchDelivery, digestSweep, weekendSweep],
  subscriptions: [
    on(openHousesChanged, (context, { listingIds }) => matchOpenHouses(context, listingIds)),
    on(listingsChanged, (context, { listingIds }) => matchListings(context, listingIds)),
  ],
});
