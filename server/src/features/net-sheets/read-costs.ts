import { usualClosingDay } from '@open-house/contract/closings/usual-steps';
import type { Day } from '@open-house/contract/core/days';
import { formatPlace } from '@open-house/contract/listings/listing';
import type { SellersCosts } from '@open-house/contract/net-sheets/net-sheet';
import { suggestCounty } from '@open-house/contract/transfer-tax/counties';
import type { Context } from '../../services';
import type { ListingRow } from '../listings/tables';
import { todayAt } from '../listings/today-at';

/** For the home's agents and sellers alone. A county needs confirming again once the address moves. */
export async function readSellersCosts(
  { db }: Context,
  listing: ListingRow,
): Promise<SellersCosts> {
  const { id, state, city, type } = listing;
  const saved = await db
    .selectFrom('netSheets')
    .selectAll()
    .where('listingId', '=', id)
    .executeTakeFirst();
  const confirmed = saved?.confirmed?.listedIn === formatPlace(listing) ? saved.confirmed : null;
  const { county, town } = confirmed ?? { county: suggestCounty(listing), town: city };
  return {
    home: { state, type, county, town, isConfirmed: confirmed !== null },
    figures: saved?.figures ?? {},
  };
}

/** It chooses the rates where no closing date is given. */
export const likelyClosingDay = (context: Context, listing: ListingRow): Day =>
  usualClosingDay(listing.state, todayAt(context, listing));
