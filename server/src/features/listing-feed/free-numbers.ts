import { sql } from 'kysely';
import { anyOf } from '../../db/any-of';
import type { Context } from '../../services';
import type { Write } from '../listing-imports/save-plans';
import { isSameNumber } from '../listings/identity';

const takesNumber = ({ agentId, mlsNumber, saved }: Write): boolean =>
  agentId !== null && mlsNumber !== null && mlsNumber !== saved?.mlsNumber;

/** An agent cannot hold one MLS number twice, and a page must not fail for it: such a home keeps its own. */
export async function withFreeNumbers<Planned extends Write>(
  { db }: Context,
  writes: Planned[],
): Promise<Planned[]> {
  const taking = writes.filter(takesNumber);
  if (taking.length === 0) return writes;
  const held = await db
    .selectFrom('listings')
    .select(['id', 'agentId', 'mlsNumber'])
    .where('agentId', '=', anyOf(taking.flatMap(({ agentId }) => agentId ?? [])))
    .where(
      sql`lower(mls_number)`,
      '=',
      anyOf(taking.flatMap(({ mlsNumber }) => mlsNumber?.toLowerCase() ?? [])),
    )
    .execute();
  return writes.map((write) => {
    if (!takesNumber(write)) return write;
    const isTaken = held.some(
      ({ id, agentId, mlsNumber }) =>
        id !== write.id && agentId === write.agentId && isSameNumber(mlsNumber, write.mlsNumber),
    );
    if (isTaken) return { ...write, mlsNumber: write.saved?.mlsNumber ?? null };
    held.push(write);
    return write;
  });
}
