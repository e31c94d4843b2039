import { clientsApi, type Client } from '@open-house/contract/clients/endpoints';
import { NOT_ALLOWED, refuse } from '@open-house/contract/core/errors';
import { mapPage } from '@open-house/contract/core/reply';
import { listOf } from '@open-house/contract/core/words';
import { sql, type RawBuilder } from 'kysely';
import { verifiedAgent, type SignedIn } from '../../access/roles';
import { idsOf } from '../../db/any-of';
import { readPage } from '../../db/paging';
import { on } from '../../domain-events';
import { defineFeature } from '../../http/feature';
import { atomically, type Context } from '../../services';
import { buyersAgent, type ClientGrant } from '../buyers/access';
import { endAgentLink } from '../buyers/agent-link';
import { agentLinksEnded } from '../buyers/domain-events';
import { hostChanging } from '../events/domain-events';
import { clientsHousemates } from '../favorites/housemates';
import { readFavorites } from '../favorites/read-favorites';
import { readHistory } from '../history/read-history';
import { householdOf } from '../households/members';
import { lockHousehold } from '../households/membership';
import { partiesChanged } from '../parties/domain-events';
import { memberJoined } from '../teams/domain-events';
import { agentsView } from '../visits/activity-view';
import {
  withdrawNoticesInTeam,
  withdrawNoticesOfClients,
  withdrawNoticesOfVisits,
} from './client-notices';

/** One row for each linked buyer, with the figures of all in their household who are linked too. */
function selectClients({ db, caller }: Context & SignedIn) {
  const { visits, showsHome } = agentsView(caller.id);
  const memberIds = sql<string[]>`array(
    select user_id from unnest(${householdOf(sql.ref('users.id'))}) with ordinality as member(user_id, position)
    where (select agent_id from buyer_profiles link where link.user_id = member.user_id) = ${caller.id}
    order by position
  )`;
  const linked = db
    .selectFrom('buyerProfiles')
    .innerJoin('users', 'users.id', 'buyerProfiles.userId')
    .select(['id', 'displayName', memberIds.as('memberIds')])
    .where('agentId', '=', caller.id)
    // Or the planner would work out the members again for each figure.
    .offset(0);
  const shown = (table: 'favorites' | 'reactions'): RawBuilder<unknown> =>
    sql`${sql.table(table)} where buyer_id = any(member_ids) and ${showsHome(`${table}.listingId`)}`;
  const count = (rows: RawBuilder<unknown>, of = sql`*`): RawBuilder<number> =>
    sql`(select count(${of}) from ${rows})`;
  return db.selectFrom(linked.as('clients')).select([
    'id',
    'memberIds',
    sql<Client['members']>`to_json(array(
      select json_build_object('id', id, 'display_name', display_name) from users
      where id = any(member_ids) order by array_position(member_ids, id)
    ))`.as('members'),
    count(
      sql`unnest(member_ids) member, lateral (select from ${visits} visits where owner_id = member offset 0) made`,
    ).as('visits'),
    count(shown('favorites'), sql`distinct listing_id`).as('favorites'),
    count(sql`${shown('reactions')} and reaction = 'like'`).as('likes'),
    count(sql`${shown('reactions')} and reaction = 'dislike'`).as('dislikes'),
  ]);
}

const toClient = (row: Omit<Client, 'displayName'>): Client => ({
  ...row,
  displayName: listOf(row.members.map(({ displayName }) => displayName)),
});

async function memberIdsOf(context: Context & ClientGrant): Promise<string[]> {
  const client = await selectClients(context)
    .clearSelect()
    .select('memberIds')
    .where('id', '=', context.client.id)
    .executeTakeFirst();
  return client?.memberIds ?? refuse(NOT_ALLOWED);
}

export const clients = defineFeature(clientsApi, {
  access: { verifiedAgent, buyersAgent },
  handlers: {
    async list(context) {
      const page = await readPage(selectClients(context).where(sql<boolean>`id = member_ids[1]`), {
        by: sql`lower(display_name)`,
        keyType: 'text',
        id: 'id',
        direction: 'asc',
        cursor: context.input.cursor,
      });
      return mapPage(page, toClient);
    },

    async feed(context) {
      const linked = await selectClients(context).clearSelect().select('id').execute();
      const buyerIds = idsOf(linked);
      return readHistory(context, buyerIds, agentsView(context.caller.id), context.input);
    },

    async get(context) {
      const client = await selectClients(context)
        .where('id', '=', context.client.id)
        .executeTakeFirst();
      return toClient(client ?? refuse(NOT_ALLOWED));
    },

    timeline: async (context) =>
      readHistory(
        context,
        await memberIdsOf(context),
        agentsView(context.caller.id),
        context.input,
      ),

    async favorites(context) {
      const { caller, client, input } = context;
      const otherIds = (await memberIdsOf(context)).filter((id) => id !== client.id);
      return readFavorites(context, {
        ...input,
        ...agentsView(caller.id),
        buyerId: client.id,
        housemates: clientsHousemates(caller.id, otherIds),
      });
    },

    remove: (request) =>
      atomically(request, async (context) => {
        await lockHousehold(context, context.client.id);
        for (const memberId of await memberIdsOf(context))
          await endAgentLink(context, memberId, context.caller);
      }),
  },
  subscriptions: [
    on(agentLinksEnded, withdrawNoticesOfClients),
    on(memberJoined, withdrawNoticesInTeam),
    on(partiesChanged, (context, { listingId, joined }) =>
      withdrawNoticesOfVisits(context, joined, listingId),
    ),
    on(hostChanging, (context, { eventId, hostId }) =>
      withdrawNoticesOfVisits(
        context,
        [hostId],
        sql`(select listing_id from events where id = ${eventId})`,
      ),
    ),
  ],
});
