import { refuse } from '@open-house/contract/core/errors';
import { savedSearchesApi } from '@open-house/contract/saved-searches/endpoints';
import {
  MAX_SAVED_SEARCHES,
  TOO_MANY_SEARCHES,
} from '@open-house/contract/saved-searches/saved-search';
import { sql } from 'kysely';
import { consumer } from '../../access/roles';
import { lockUser } from '../../access/users';
import { readPage } from '../../db/paging';
import { on } from '../../domain-events';
import { defineFeature } from '../../http/feature';
import { announce } from '../../live/announce';
import { atomically } from '../../services';
import { listingsChanged } from '../listings/domain-events';
import { searchOwner } from './access';
import { digestSweep } from './digests';
import { matchDelivery, matchListings, searchMatching } from './match';

const SAME_SEARCH = sql`buyer_id, city_key, state, zip, min_price, max_price, min_beds, min_baths, type`;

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
            conflict.expression(SAME_SEARCH).doUpdateSet({ createdAt: now }),
          )
          .returningAll()
          .executeTakeFirstOrThrow();
        const { count } = await db
          .selectFrom('savedSearches')
          .select(sql<number>`count(*)`.as('count'))
          .where('buyerId', '=', caller.id)
          .executeTakeFirstOrThrow();
        if (count > MAX_SAVED_SEARCHES) refuse(TOO_MANY_SEARCHES);
        await announce(context, 'saved-searches', [caller.id]);
        return saved;
      }),

    list: ({ db, caller, input: { cursor } }) =>
      readPage(db.selectFrom('savedSearches').selectAll().where('buyerId', '=', caller.id), {
        by: 'createdAt',
        id: 'id',
        direction: 'desc',
        cursor,
        size: MAX_SAVED_SEARCHES,
      }),

    remove: (request) =>
      atomically(request, async (context) => {
        const { db, caller, params } = context;
        await db.deleteFrom('savedSearches').where('id', '=', params.searchId).execute();
        await announce(context, 'saved-searches', [caller.id]);
      }),
  },
  jobs: [searchMatching, matchDelivery, digestSweep],
  subscriptions: [
    on(listingsChanged, (context, { listingIds }) => matchListings(context, listingIds)),
  ],
});
