import { sql } from 'kysely';
import { anyOf, idsOf } from '../../db/any-of';
import type { Context } from '../../services';
import { addressKey, IDENTITY, isSameHome, mightBeAt, type Identity } from './identity';
import type { ListingRow } from './tables';

type Rival = Identity & Pick<ListingRow, 'id' | 'agentId' | 'listedBy' | 'hiddenFor' | 'twinOf'>;

const wouldBeInSearch = ({ status, listedBy, hiddenFor }: Rival): boolean =>
  status === 'active' && !listedBy && hiddenFor.every((reason) => reason === 'twin');

/** Takes them in the order in which they came, and gives those that become or stop being a twin. */
function reconsider(rivals: Rival[]): Pick<Rival, 'id' | 'twinOf'>[] {
  const shownAt = new Map<string, Rival[]>();
  return rivals.flatMap((home) => {
    const key = addressKey(home);
    const shown = shownAt.get(key) ?? [];
    // One agent may list a home twice on purpose, as a house and as a two-family.
    const isAnothers = ({ agentId }: Rival): boolean => !agentId || agentId !== home.agentId;
    const first = wouldBeInSearch(home)
      ? shown.find((other) => isAnothers(other) && isSameHome(other, home))
      : undefined;
    if (wouldBeInSearch(home) && !first) shown.push(home);
    shownAt.set(key, shown);
    const twinOf = first?.id ?? null;
    return twinOf === home.twinOf ? [] : [{ id: home.id, twinOf }];
  });
}

/**
 * Of several agents' listings of one home, search shows the first for as long as it is active.
 * Gives the ids of the listings that left search or came back.
 */
export async function settleTwins(
  { db }: Context,
  changed: Pick<ListingRow, 'id' | 'address' | 'zip'>[],
): Promise<string[]> {
  const ids = anyOf(idsOf(changed));
  const rivals = await db
    .selectFrom('listings')
    .select(['id', 'agentId', 'listedBy', 'hiddenFor', 'twinOf', ...IDENTITY])
    .where((eb) => eb.or([mightBeAt(changed), eb('twinOf', '=', ids), eb('id', '=', ids)]))
    .orderBy(sql`coalesce(relisted_at, created_at), twin_of is not null, id = ${ids}, id`)
    .execute();
  const moves = reconsider(rivals);
  if (moves.length === 0) return [];
  await sql`
    update listings set twin_of = moved.first_id,
      hidden_for = array_remove(hidden_for, 'twin') || case when moved.first_id is not null then array['twin'] end
    from unnest(${idsOf(moves)}::uuid[], ${moves.map(({ twinOf }) => twinOf)}::uuid[]) moved (id, first_id)
    where listings.id = moved.id
  `.execute(db);
  return idsOf(moves);
}
