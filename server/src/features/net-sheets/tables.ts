import type { Figures } from '@open-house/contract/net-sheets/figures';
import type { Generated } from 'kysely';

declare module '../../db/database' {
  interface Tables {
    netSheets: {
      listingId: string;
      figures: Generated<Figures>;
      confirmed: { county: string | null; town: string; listedIn: string } | null;
    };
  }
}
