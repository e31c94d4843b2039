import { BUYING_KINDS } from '@open-house/contract/visits/party';
import { sql } from 'kysely';

/** True of a row named `visits` that a buyer made. */
export const IS_BUYING = sql<boolean>`visits.kind in (${sql.join(BUYING_KINDS.map((kind) => sql.lit(kind)))})`;
