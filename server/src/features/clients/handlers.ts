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
import { readHistory } from '../history/read-history';
import { agentsView } from '../visits/activity-view';

function selectClients({
  db,
  caller,
}: Context & SignedIn): SelectQueryBuilder<Tables, 'buyerProfiles' | 'users', Client> {
  const { visits, showsHome } = agentsView(caller.id);
  const shown = (table: 'favorites' | 'reactions'): RawBuilder<unknown> =>
    sql`${sql.table(table)} where buyer_id = users.id and ${showsHome(`${table}.listingId`)}`;
  const count = (rows: RawBuilder<unknown>): RawBuilder<number> =>
    sql`(select count(*) from ${rows})`;
  return db
    .selectFrom('buyerProfiles')
    .innerJoin('users', 'users.id', 'buyerProfiles.userId')
    .select([
      'id',
      'displayName',
      count(sql`${visits} visits where owner_id = users.id`).as('visits'),
      count(shown('favorites')).as('favorites'),
      count(sql`${shown('reactions')} and reaction = 'like'`).as('likes'),
      count(sql`${shown('reactions')} and reaction = 'dislike'`).as('dislikes'),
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
      return readHistory(context, buyerIds, agentsView(context.caller.id), context.input);
    },

    get: async (context) =>
      (await selectClients(context).where('id', '=', context.client.id).executeTakeFirst()) ??
      refuse(NOT_ALLOWED),

    timeline: (context) =>
      readHistory(context, [context.client.id], agentsView(context.caller.id), context.input),

    favorites: (context) =>
      readFavorites(context, {
        ...context.input,
        ...agentsView(context.caller.id),
        buyerId: context.client.id,
      }),

    remove: (context) => endAgentLink(context, context.client.id, context.caller),
  },
});
