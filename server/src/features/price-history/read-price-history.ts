import {
  MAX_PRICES_SHOWN,
  type AskingPrice,
} from '@open-house/contract/price-history/price-history';
import { sql } from 'kysely';
import { prepare } from '../../db/prepare';
import type { Context } from '../../services';

const readPrices = prepare(({ listingId }: { listingId: string }, db) =>
  db
    .selectFrom('askingPrices')
    .select(['kind', 'price', 'at'])
    .where('listingId', '=', listingId)
    .orderBy('id', 'desc')
    .limit(sql.lit(MAX_PRICES_SHOWN)),
);

export const readPriceHistory = ({ db }: Context, listingId: string): Promise<AskingPrice[]> =>
  readPrices(db, { listingId });
