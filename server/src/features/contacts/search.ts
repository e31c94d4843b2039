import {
  listedContact,
  type ContactFilter,
  type ListedContact,
} from '@open-house/contract/contacts/contact';
import { valuesOf } from '@open-house/contract/core/words';
import { sql, type SelectQueryBuilder } from 'kysely';
import type { SignedIn } from '../../access/roles';
import type { Tables } from '../../db/database';
import type { Context } from '../../services';
import { foldText } from './search-keys';

export const LISTED = valuesOf<keyof ListedContact>(listedContact.fields);
export const BY_NAME = { by: 'sortName', keyType: 'text', id: 'id', direction: 'asc' } as const;

export function selectContacts(
  { db, caller }: Context & SignedIn,
  { matching, tag }: ContactFilter = {},
): SelectQueryBuilder<Tables, 'contacts', ListedContact> {
  const patterns = foldText(matching ?? '')
    .split(' ')
    .map((word) => `%${word}%`);
  return db
    .selectFrom('contacts')
    .select(LISTED)
    .where('agentId', '=', caller.id)
    .$if(Boolean(matching), (query) => query.where(sql<boolean>`search_text like all(${patterns})`))
    .$if(Boolean(tag), (query) =>
      query.where(sql<boolean>`lower(${tag}) in (select lower(tag) from unnest(tags) tag)`),
    );
}

export async function commonTags({ db, caller }: Context & SignedIn): Promise<string[]> {
  const { rows } = await sql<{ tag: string }>`
    select mode() within group (order by tag) as tag from contacts, unnest(tags) tag
    where agent_id = ${caller.id}
    group by lower(tag) order by count(*) desc, lower(tag) limit 40
  `.execute(db);
  return rows.map(({ tag }) => tag);
}
