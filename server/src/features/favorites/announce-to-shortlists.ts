import type { Topic } from '@open-house/contract/core/live';
import { sql } from 'kysely';
import { anyOf } from '../../db/any-of';
import { announceEach } from '../../live/announce';
import type { Context } from '../../services';
import { householdAbout } from '../households/members';

/** Hints to everyone who has one of these homes on their shortlist. */
export async function announceToShortlists(
  context: Context,
  topic: Topic,
  listingIds: string[],
): Promise<void> {
  const audience = householdAbout(sql.ref('favorites.buyerId'), sql.ref('favorites.listingId'));
  const hints = await context.db
    .selectFrom('favorites')
    .select(['listingId', audience.as('audience')])
    .where('listingId', '=', anyOf(listingIds))
    .where('buyerId', 'is not', null)
    .execute();
  await announceEach(context, topic, hints);
}
