import { announce } from '../../live/announce';
import type { Context } from '../../services';
import { partiesOf, whoMay } from '../parties/parties';

/** A deleted account's favorites go with it, and the dashboards that count them follow. */
export async function announceLostFavorites(context: Context, buyerId: string): Promise<void> {
  const homes = await context.db
    .selectFrom('favorites')
    .select(partiesOf('favorites.listingId').as('parties'))
    .where('buyerId', '=', buyerId)
    .execute();
  const followers = homes.flatMap((home) => whoMay(home, 'follow'));
  await announce(context, 'favorites', followers);
}
