import { BUYING_KINDS } from '@open-house/contract/visits/party';
import { sql, type RawBuilder } from 'kysely';
import { listingsWhere } from '../parties/parties';

/** Buyers' visits to the row named `listings`. Null unless the reader may see its visitors. */
export const visitCountFor = (readerId: string): RawBuilder<number | null> => sql`
  case when listings.id = ${listingsWhere(readerId, 'follow')} then (
    select count(*) from visits
    where visits.listing_id = listings.id and not visits.left_out
      and visits.kind in (${sql.join(BUYING_KINDS)})
  ) end
`;
