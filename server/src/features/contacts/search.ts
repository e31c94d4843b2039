import type { ContactFilter, ListedContact } from '@open-house/contract/contacts/contact';
import { sql, type SelectQueryBuilder } from 'kysely';
import type { SignedIn } from '../../access/roles';
import type { Tables } from '../../db/database';
import type { Context } from '../../services';
import type { ContactDetails, ContactRow } from './tables';

export const BY_NAME = { by: 'sortName', id: 'id', direction: 'asc' } as const;

// Unicode does not take these apart into a letter and an accent.
// prettier-ignore
const PLAIN_LETTERS: Record<string, string> = {
  đ: 'd', ð: 'd', ı: 'i', ł: 'l', ø: 'o', æ: 'ae', œ: 'oe', ß: 'ss', þ: 'th', ς: 'σ',
};

/** "O’Brien-Nguyễn (617) 555-0123" gives "obrien nguyen 6175550123". */
function foldText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\p{M}'’ʻʼ]/gu, '')
    .replace(/[^ -~]/g, (letter) => PLAIN_LETTERS[letter] ?? letter)
    .replace(/[^\p{L}\p{N}]+/gu, ' ')
    .replace(/(?<=\d) (?=\d)/g, '')
    .trim();
}

/** Short enough for an index entry and a page's cursor, in any script. */
export const sortNameOf = (name: string): string =>
  [...(foldText(name) || name)].slice(0, 100).join('');

export function withSearchKeys<Details extends ContactDetails>(
  details: Details,
): Details & Pick<ContactRow, 'sortName' | 'searchText'> {
  const { name, phone, email, tags, notes } = details;
  const fields = [name, phone ?? '', email ?? '', ...tags, notes];
  return { ...details, sortName: sortNameOf(name), searchText: fields.map(foldText).join('\n') };
}

export function selectContacts(
  { db, caller }: Context & SignedIn,
  { matching, tag }: ContactFilter = {},
): SelectQueryBuilder<Tables, 'contacts', ListedContact> {
  const patterns = foldText(matching ?? '')
    .split(' ')
    .map((word) => `%${word}%`);
  return db
    .selectFrom('contacts')
    .select(['id', 'name', 'phone', 'email', 'tags'])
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
