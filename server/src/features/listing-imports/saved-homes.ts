import type { EventType } from '@open-house/contract/events/event';
import type { Span } from '@open-house/contract/events/span';
import { sql, type RawBuilder } from 'kysely';
import { nestedInstant } from '../../db/nested';
import type { Context } from '../../services';
import type { ListingRow } from '../listings/tables';
import { ALL_FACTS, type Facts, type Home } from './facts';

const COLUMNS = ['id', 'agentId', 'mlsNumber', 'relistedAt', 'hiddenFor', 'feedCredit'] as const;

export interface ComingEvent extends Span {
  id: string;
  type: EventType;
  isCancelled: boolean;
}

export interface SavedHome extends Home, Pick<ListingRow, (typeof COLUMNS)[number]> {
  hasOpenClosing: boolean;
  imported: Facts | null;
  importedOpenHouses: Span[] | null;
  formerNumbers: string[] | null;
  /** Cancelled ones too, so that a file does not bring them back. */
  comingEvents: ComingEvent[];
}

/** In a transaction they hold still until it ends. */
export function loadSavedHomes(
  { db, now }: Context,
  which: RawBuilder<boolean>,
): Promise<SavedHome[]> {
  return db
    .selectFrom('listings')
    .leftJoin('importedFacts', 'importedFacts.listingId', 'listings.id')
    .select([
      ...([...COLUMNS, ...ALL_FACTS, 'formerNumbers'] as const),
      sql<boolean>`exists (
        select from closings where closings.listing_id = listings.id and closings.status = 'open'
      )`.as('hasOpenClosing'),
      'facts as imported',
      'openHouses as importedOpenHouses',
      sql<ComingEvent[]>`to_json(array(
        select json_build_object('id', events.id, 'type', events.type, 'isCancelled', cancelled_at is not null,
          'start', ${nestedInstant('start')}, 'end', ${nestedInstant('end')})
        from events where events.listing_id = listings.id and "end" > ${now} order by start
      ))`.as('comingEvents'),
    ])
    .where('listedBy', 'is', null)
    .where(which)
    .$if(db.isTransaction, (query) => query.forNoKeyUpdate('listings'))
    .execute();
}
