import { refuseField } from '@open-house/contract/core/errors';
import { formatPlace } from '@open-house/contract/listings/listing';
import { netSheetsApi } from '@open-house/contract/net-sheets/endpoints';
import { netSheetOf } from '@open-house/contract/net-sheets/net-sheet';
import { parseCounty, UNKNOWN_COUNTY } from '@open-house/contract/transfer-tax/counties';
import { sql } from 'kysely';
import { defineFeature } from '../../http/feature';
import { announce } from '../../live/announce';
import type { Context } from '../../services';
import { listingAgent, listingSide, ownHomesOnly, type ListingGrant } from '../listings/access';
import { whoMay } from '../parties/parties';
import { likelyClosingDay, readSellersCosts } from './read-costs';

const announceSheet = (context: Context & ListingGrant): Promise<void> =>
  announce(context, 'offers', whoMay(context.listing, 'follow'), context.listing.id);

export const netSheets = defineFeature(netSheetsApi, {
  access: { listingSide: ownHomesOnly(listingSide), listingAgent: ownHomesOnly(listingAgent) },
  handlers: {
    async get(context) {
      const { listing, input } = context;
      const costs = await readSellersCosts(context, listing);
      const closingOn = input.closing ?? likelyClosingDay(context, listing);
      const sheet = netSheetOf(costs, { price: input.price ?? listing.price, closingOn });
      return { ...sheet, home: costs.home, closingOn };
    },

    async saveFigures(context) {
      await context.db
        .insertInto('netSheets')
        .values({ listingId: context.listing.id, figures: context.input })
        .onConflict((conflict) =>
          conflict
            .column('listingId')
            .doUpdateSet({ figures: sql`net_sheets.figures || excluded.figures` }),
        )
        .execute();
      await announceSheet(context);
    },

    async confirmPlace(context) {
      const { db, listing, input } = context;
      const county =
        parseCounty(listing.state, input.county ?? '') ?? refuseField('county', UNKNOWN_COUNTY);
      const confirmed = {
        county: county || null,
        town: input.town ?? listing.city,
        listedIn: formatPlace(listing),
      };
      await db
        .insertInto('netSheets')
        .values({ listingId: listing.id, confirmed })
        .onConflict((conflict) => conflict.column('listingId').doUpdateSet({ confirmed }))
        .execute();
      await announceSheet(context);
    },
  },
});
