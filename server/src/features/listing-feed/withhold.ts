import { valuesOf } from '@open-house/contract/core/words';
import { KIND_OF } from '@open-house/contract/notifications/kinds';
import { sql } from 'kysely';
import { emit } from '../../domain-events';
import { enqueueEach, type Job } from '../../jobs/job';
import type { Context } from '../../services';
import type { Write } from '../listing-imports/save-plans';
import { listingsWithheld } from '../listings/domain-events';
import { isForDisplay, WITHHELD } from '../listings/withheld';
import { rewordNotices } from '../notifications/withdraw';
import { sellingSideOf } from '../parties/selling-side';

/** Word of someone's safety, or of the reader's own offer or closing, is no display of the home. */
const KEPT_WHOLE = valuesOf(KIND_OF).filter(
  (type) => KIND_OF[type] === null || KIND_OF[type] === 'closing' || type === 'offer_news',
);

export const withholdFromNotices: Job<{ listingId: string; address: string }> = {
  name: 'withhold-from-notices',
  lane: 'bulk',
  run: (context, { listingId, address }) =>
    rewordNotices(
      context,
      { from: address, to: WITHHELD.address },
      // A saved search's notice lists several homes, and has the id of only the first.
      sql`(data ->> 'listingId' = ${listingId}
          or type = 'saved_search_match' and strpos(' ' || body, ' ' || ${address}) > 0)
        and type <> all(${KEPT_WHOLE}) and user_id <> all(${sellingSideOf(listingId)})`,
    ),
};

/** Does what follows for those of the homes that could be shown until now, and no longer can. */
export async function followWithholding(context: Context, writes: Write[]): Promise<void> {
  const homes = writes.flatMap(({ id, saved, hiddenFor }) =>
    saved && isForDisplay(saved) && !isForDisplay({ hiddenFor })
      ? { listingId: id, address: saved.address }
      : [],
  );
  if (homes.length === 0) return;
  await enqueueEach(context, withholdFromNotices, homes);
  await emit(context, listingsWithheld, { listingIds: homes.map(({ listingId }) => listingId) });
}
