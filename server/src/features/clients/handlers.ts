import { clientsApi, type Client } from '@open-house/contract/clients/endpoints';
import { NOT_ALLOWED, refuse } from '@open-house/contract/core/errors';
import { sql, type RawBuilder, type SelectQueryBuilder } from 'kysely';
import { verifiedAgent, type SignedIn } from '../../access/roles';
import { idsOf } from '../../db/any-of';
import type { Tables } from '../../db/database';
import { readPage } from '../../db/paging';
import { defineFeature } from '../../http/feature';
import type { Context } from '../../services';
import { buyersAgent } from '../buyers/access';
import { endAgentLink } from '../buyers/agent-link';
import { readFavorites } from '../favorites/read-favorites';
import { readHistory, type HistoryView } from '../history/read-history';
import { isOnSellingSide } from '../parties/selling-side';
import { clientVisits } from '../visits/owners';

/**
 * No RSVP to the agent's own event ever shows. One that showed, and then vanished with an
 * anonymous check-in, would give that visit away.
 */
function viewOf({ caller }: SignedIn): HistoryView {
  return {
    visits: clientVisits(caller.id),
    showsRsvp: sql`not ${isOnSellingSide(caller.id, sql.ref('events.listingId'))}`,
  };
}

function selectClients({
  db,
  caller,
}: Context & SignedIn): SelectQueryBuilder<Tables, 'buyerProfiles' | 'users', Client> {
  const count = (rows: RawBuilder<unknown>): RawBuilder<number> =>
    sql`(select count(*) from ${rows})`;
  return db
    .selectFrom('buyerProfiles')
    .innerJoin('users', 'users.id', 'buyerProfiles.userId')
    .select([
      'id',
      'displayName',
      count(sql`${clientVisits(caller.id)} visits where owner_id = users.id`).as('visits'),
      count(sql`favorites where buyer_id = users.id`).as('favorites'),
      count(sql`reactions where buyer_id = users.id and reaction = 'like'`).as('likes'),
      count(sql`reactions where buyer_id = users.id and reaction = 'dislike'`).as('dislikes'),
    ])
    .where('agentId', '=', caller.id);
}

export const clients = defineFeature(clientsApi, {
  access: { verifiedAgent, buyersAgent },
  handlers: {
    list: (context) =>
      readPage(selectClients(context), {
        by: sql`lower(display_name)`,
        id: 'id',
        direction: 'asc',
        cursor: context.input.cursor,
      }),

    async feed(context) {
      const linked = await selectClients(context).clearSelect().select('id').execute();
      const buyerIds = idsOf(linked);
      return readHistory(context, buyerIds, viewOf(context), context.input);
    },

    get: async (context) =>
      (await selectClients(context).where('id', '=', context.client.id).executeTakeFirst()) ??
      refuse(NOT_ALLOWED),

    timeline: (context) =>
      readHistory(context, [context.client.id], viewOf(context), context.input),

    favorites: (context) =>
      readFavorites(context, { ...context.input, ...viewOf(context), buyerId: context.client.id }),

    remove: (context) => endAgentLink(context, context.client.id, context.caller),
  },
});
