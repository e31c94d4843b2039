import { refuse } from '@open-house/contract/core/errors';
import { favoritesApi } from '@open-house/contract/favorites/endpoints';
import { MAX_FAVORITES, TOO_MANY_FAVORITES } from '@open-house/contract/favorites/favorite';
import { originalTime } from '@open-house/contract/visits/original-time';
import { sql, type RawBuilder } from 'kysely';
import { consumer, type SignedIn } from '../../access/roles';
import { lockUser } from '../../access/users';
import { on } from '../../domain-events';
import { defineFeature } from '../../http/feature';
import { announce, type Audience } from '../../live/announce';
import { atomically, type Context } from '../../services';
import { openHousesChanged } from '../events/domain-events';
import { householdAbout, newestMembershipOf } from '../households/members';
import { shopper } from '../listings/access';
import { listingsChanged } from '../listings/domain-events';
import { loadListing } from '../listings/load-listing';
import { whoMay } from '../parties/parties';
import { agentToTell } from '../parties/selling-side';
import { OWN_VIEW } from '../visits/activity-view';
import { announceToShortlists } from './announce-to-shortlists';
import { moveMarksOnMerge } from './follow-merge';
import { isNoteSharedWith, ownHousemates, thoughtsOf } from './housemates';
import { readFavorites } from './read-favorites';

type AtListing = Context & SignedIn & { params: { listingId: string } };

const ONE_EACH = ['listingId', 'buyerId'] as const;

function keyOf({ caller, params }: AtListing): { buyerId: string; listingId: string } {
  return { buyerId: caller.id, listingId: params.listingId };
}

function isTheirs({ caller, params }: AtListing): RawBuilder<boolean> {
  return sql`(listing_id = ${params.listingId} and buyer_id = ${caller.id})`;
}

async function announceChange(context: AtListing, alsoTo: Audience = []): Promise<void> {
  const { buyerId, listingId } = keyOf(context);
  const agentId = await agentToTell(context, buyerId, listingId);
  const { memberIds } = await context.db
    .selectNoFrom(householdAbout(buyerId, listingId).as('memberIds'))
    .executeTakeFirstOrThrow();
  await announce(context, 'favorites', [...memberIds, agentId, ...alsoTo]);
}

async function favoriteIds({ db, caller }: Context & SignedIn): Promise<string[]> {
  const favorites = await db
    .selectFrom('favorites')
    .select('listingId')
    .where('buyerId', '=', caller.id)
    .execute();
  return favorites.map(({ listingId }) => listingId);
}

export const favorites = defineFeature(favoritesApi, {
  access: { consumer, shopper },
  handlers: {
    list: async (context) =>
      readFavorites(context, {
        ...context.input,
        ...OWN_VIEW,
        buyerId: context.caller.id,
        housemates: await ownHousemates(context, context.caller.id),
      }),

    listingIds: async (context) => ({ listingIds: await favoriteIds(context) }),

    add: (request) =>
      atomically(request, async (context) => {
        const { db, now, caller, listing } = context;
        await lockUser(context, caller.id);
        await db
          .insertInto('favorites')
          .values({ ...keyOf(context), createdAt: now })
          .onConflict((conflict) => conflict.columns(ONE_EACH).doNothing())
          .execute();
        if ((await favoriteIds(context)).length > MAX_FAVORITES) refuse(TOO_MANY_FAVORITES);
        await announceChange(context, whoMay(listing, 'follow'));
      }),

    remove: (request) =>
      atomically(request, async (context) => {
        const listing = await loadListing(context, context.params.listingId);
        await context.db.deleteFrom('favorites').where(isTheirs(context)).execute();
        await announceChange(context, whoMay(listing, 'follow'));
      }),

    async thoughts(context) {
      const housemates = await ownHousemates(context, context.caller.id);
      const isNoteWithheld = sql<boolean>`exists (
        select from private_notes written, unnest(${housemates.ids}::uuid[]) housemate_id
        where ${isTheirs(context)} and not ${isNoteSharedWith(sql.ref('housemateId'))}
      )`;
      return context.db
        .selectNoFrom((from) => [
          from.selectFrom('reactions').select('reaction').where(isTheirs(context)).as('reaction'),
          from.selectFrom('privateNotes').select('note').where(isTheirs(context)).as('note'),
          isNoteWithheld.as('isNoteWithheld'),
          thoughtsOf(housemates, context.listing.id).as('housemates'),
        ])
        .executeTakeFirstOrThrow();
    },

    react: (request) =>
      atomically(request, async (context) => {
        const { db, now } = context;
        const updatedAt = originalTime(context.input, now);
        const { reaction } = context.input;
        const change = reaction
          ? db
              .insertInto('reactions')
              .values({ ...keyOf(context), reaction, updatedAt })
              .onConflict((same) =>
                same
                  .columns(ONE_EACH)
                  .doUpdateSet({ reaction, updatedAt })
                  .where('reactions.updatedAt', '<=', updatedAt),
              )
          : db.deleteFrom('reactions').where(isTheirs(context)).where('updatedAt', '<=', updatedAt);
        await change.execute();
        await announceChange(context);
      }),

    saveNote: (request) =>
      atomically(request, async (context) => {
        const { db, now } = context;
        const updatedAt = originalTime(context.input, now);
        const { note, share } = context.input;
        const sharing = { sharedUpTo: newestMembershipOf(context.caller.id) };
        const change = note
          ? db
              .insertInto('privateNotes')
              .values({ ...keyOf(context), note, updatedAt, ...sharing })
              .onConflict((same) =>
                same
                  .columns(ONE_EACH)
                  .doUpdateSet({ note, updatedAt, ...(share && sharing) })
                  .where('privateNotes.updatedAt', '<=', updatedAt),
              )
          : db
              .deleteFrom('privateNotes')
              .where(isTheirs(context))
              .where('updatedAt', '<=', updatedAt);
        await change.execute();
        await announceChange(context);
      }),
  },
  subscriptions: [
    moveMarksOnMerge,
    on(listingsChanged, (context, { listingIds }) =>
      announceToShortlists(context, 'listings', listingIds),
    ),
    on(openHousesChanged, (context, { listingIds }) =>
      announceToShortlists(context, 'events', listingIds),
    ),
  ],
});
