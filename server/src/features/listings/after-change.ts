import { sql } from 'kysely';
import { announce } from '../../live/announce';
import type { Context } from '../../services';
import { cancelComingFor } from '../events/cancel-for-listings';
import { geocodeLater } from './geocode';

/** All that follows from creating or changing listings. Call it in the write's transaction. */
export async function afterListingsChange(context: Context, listingIds: string[]): Promise<void> {
  const changed = await context.db
    .selectFrom('listings')
    .select(['id', 'status', 'agentId', 'sellerId', 'lat', 'zip'])
    .where(sql<boolean>`id = any(${listingIds})`)
    .execute();

  async function forThose(
    applies: (listing: (typeof changed)[number]) => boolean,
    act: (context: Context, listingIds: string[]) => Promise<unknown>,
  ): Promise<void> {
    const ids = changed.filter(applies).map(({ id }) => id);
    if (ids.length > 0) await act(context, ids);
  }
  const isOver = ({ status }: { status: string }): boolean =>
    status === 'closed' || status === 'withdrawn';

  await forThose(isOver, cancelComingFor);
  await forThose((home) => !isOver(home) && (home.lat === null || home.zip === null), geocodeLater);
  await announce(
    context,
    'listings',
    changed.flatMap(({ agentId, sellerId }) => [agentId, sellerId]),
  );
}
