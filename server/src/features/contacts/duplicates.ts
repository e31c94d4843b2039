import type { Duplicate, ListedContact } from '@open-house/contract/contacts/contact';
import type { Page } from '@open-house/contract/core/reply';
import { sql, type RawBuilder } from 'kysely';
import type { SignedIn } from '../../access/roles';
import { nestedRow } from '../../db/nested';
import { readPage } from '../../db/paging';
import type { Context } from '../../services';
import { LISTED } from './search';

/** What more people share is a switchboard or a common name. */
const MOST_SHARERS = 8;

interface Pair extends Pick<Duplicate, 'id' | 'shared'> {
  firstId: string;
  secondId: string;
}

function pairsOf(agentId: string): RawBuilder<Pair> {
  return sql`(
    with sharers as (
      select detail, array_agg(id order by sort_name, created_at, search_text, id) as ids
      from contacts, lateral (
        select 'name', sort_name
        union all select 'phone', unnest(other_phones || (phone || coalesce(';ext=' || extension, '')))
        union all select 'email', unnest(other_emails || email)
      ) own (detail, value)
      where agent_id = ${agentId} and value is not null
      group by detail, value having count(*) between 2 and ${MOST_SHARERS}
    )
    select md5(first_id::text || second_id)::uuid as id, first_id, second_id,
      array_agg(distinct detail) as shared
    from sharers,
      unnest(ids) with ordinality one (first_id, place),
      unnest(ids[place + 1:]) second_id
    where not exists (
      select from contacts_kept_apart where contact_id = first_id and other_id = second_id
    )
    group by first_id, second_id
  )`;
}

const listed = (idColumn: string): RawBuilder<ListedContact> =>
  nestedRow(sql`
    select ${sql.join(LISTED.map((column) => sql.ref(column)))} from contacts listed
    where listed.id = ${sql.ref(idColumn)}
  `);

export function pageOfDuplicates(
  { db, caller }: Context & SignedIn,
  { contactId, cursor }: { contactId?: string | null; cursor?: string | null },
): Promise<Page<Duplicate>> {
  const pairs = db
    .selectFrom(pairsOf(caller.id).as('pair'))
    .innerJoin('contacts', 'contacts.id', 'firstId')
    .select(['pair.id', 'shared', listed('firstId').as('first'), listed('secondId').as('second')])
    .$if(Boolean(contactId), (all) =>
      all.where(sql<boolean>`${contactId} in (first_id, second_id)`),
    );
  return readPage(pairs, {
    by: 'sortName',
    keyType: 'text',
    id: 'pair.id',
    direction: 'asc',
    cursor,
  });
}

export async function keepApart(
  { db }: Context,
  contactId: string,
  otherId: string,
): Promise<void> {
  await db
    .insertInto('contactsKeptApart')
    .values([
      { contactId, otherId },
      { contactId: otherId, otherId: contactId },
    ])
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}
