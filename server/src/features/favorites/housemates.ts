import type { Favorite } from '@open-house/contract/favorites/favorite';
import { sql, type RawBuilder } from 'kysely';
import { idsOf } from '../../db/any-of';
import type { SqlId } from '../../db/sql-id';
import type { Context } from '../../services';
import { areTogetherSince, readHousemates } from '../households/members';
import { maySeeActivity } from '../parties/selling-side';

/** Those whom a buyer shops with, as one reader may know them. */
export interface Housemates {
  ids: string[];
  readerId: string;
  /** Of the row named `written`. */
  showsNote: RawBuilder<boolean>;
  showsVisits: boolean;
}

export async function ownHousemates(context: Context, buyerId: string): Promise<Housemates> {
  return {
    ids: idsOf(await readHousemates(context, buyerId)),
    readerId: buyerId,
    showsNote: isNoteSharedWith(buyerId),
    showsVisits: false,
  };
}

/** Each of them is the agent's client too. */
export function clientsHousemates(agentId: string, ids: string[]): Housemates {
  return { ids, readerId: agentId, showsNote: sql`true`, showsVisits: true };
}

export function isNoteSharedWith(readerId: SqlId): RawBuilder<boolean> {
  return areTogetherSince(readerId, sql.ref('written.buyerId'), sql.ref('written.sharedUpTo'));
}

/** To a reader on the home's selling side, it reads as if they had done nothing about it. */
export function thoughtsOf(
  { ids, readerId, showsNote }: Housemates,
  listingId: SqlId,
): RawBuilder<Favorite['housemates']> {
  const isTheirs = (row: string): RawBuilder<boolean> =>
    sql`${sql.ref(`${row}.buyerId`)} = users.id and ${sql.ref(`${row}.listingId`)} = ${listingId}`;
  return sql`to_json(array(
    select json_build_object(
      'id', users.id, 'display_name', display_name, 'is_favorite', saved.id is not null,
      'reaction', voted.reaction, 'note', written.note
    )
    from users
    left join favorites saved on ${isTheirs('saved')}
    left join reactions voted on ${isTheirs('voted')}
    left join private_notes written on ${isTheirs('written')} and ${showsNote}
    where users.id = any(${ids}) and num_nonnulls(saved.id, voted.id, written.id) > 0
      and ${maySeeActivity(readerId, listingId)}
    order by array_position(${ids}::uuid[], users.id)
  ))`;
}
