import { mapPage, type Page } from '@open-house/contract/core/reply';
import type { Activity } from '@open-house/contract/reports/report';
import { sql, type InferResult } from 'kysely';
import { readPage } from '../../db/paging';
import type { Context } from '../../services';
import { listingBriefOf } from '../listings/brief';
import { listingsWhere } from '../parties/parties';
import { ALL_TIME, tallyOfListing, toFigures, type TimeRange } from './figures';

const ON_THE_MARKET_FIRST = sql`
  array_position('{active, under_offer, draft, closed, withdrawn}', listings.status)
`;

function selectActivity({ db, now }: Context, range: TimeRange) {
  return db
    .selectFrom('listings')
    .select([
      'listings.id',
      listingBriefOf('listings.id').as('listing'),
      tallyOfListing(range, now).as('tally'),
    ]);
}

function toActivity(row: InferResult<ReturnType<typeof selectActivity>>[number]): Activity {
  return { id: row.id, listing: row.listing, summary: toFigures(row.tally) };
}

export async function readActivity(
  context: Context,
  listingId: string,
  range: TimeRange = ALL_TIME,
): Promise<Activity> {
  const query = selectActivity(context, range).where('listings.id', '=', listingId);
  return toActivity(await query.executeTakeFirstOrThrow());
}

export async function readDashboard(
  context: Context,
  sellerId: string,
  cursor?: string | null,
): Promise<Page<Activity>> {
  const page = await readPage(
    selectActivity(context, ALL_TIME).where('listings.id', '=', listingsWhere(sellerId, 'sell')),
    {
      by: ON_THE_MARKET_FIRST,
      keyType: 'integer',
      id: 'listings.id',
      direction: 'asc',
      cursor,
      size: 6,
    },
  );
  return mapPage(page, toActivity);
}
