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
import { readHousehold } from '../households/members';
import { listingsChanged } from '../listings/domain-events';
import { isOfHousehold, searchOwner } from './access';
import { digestSweep } from './digests';
import { matchDelivery, matchListings, searchMatching } from './match';

const FILTERS = sql`city_key, state, zip, min_price, max_price, min_beds, min_baths, type`;

async function announceSearches(context: Context & SignedIn): Promise<void> {
  await announce(context, 'saved-searches', idsOf(await readHousehold(context, context.caller.id)));
}

export const savedSearches = defineFeature(savedSearchesApi, {
  access: { consumer, searchOwner },
  handlers: {
    save: (request) =>
      atomically(request, async (context) => {
        const { db, now, caller, input } = context;
        await lockUser(context, caller.id);
        const saved = await db
          .insertInto('savedSearches')
          .values({
            ...input,
            // A minimum of 0 is no minimum, and would shut out homes whose rooms are unknown.
            minBeds: input.minBeds || null,
            minBaths: input.minBaths || null,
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
      }),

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
  jobs: [searchMatching, matchDelivery, digestSweep],
  subscriptions: [
    on(listingsChanged, (context, { listingIds }) => matchListings(context, listingIds)),
  ],
});
