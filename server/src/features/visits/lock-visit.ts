import type { Context } from '../../services';
import type { VisitRow } from './tables';

/** Makes feedback, a claim and a removal of one visit take turns. Nothing if it is gone. */
export function lockVisit({ db }: Context, visitId: string): Promise<VisitRow | undefined> {
  return db
    .selectFrom('visits')
    .selectAll()
    .where('id', '=', visitId)
    .forNoKeyUpdate()
    .executeTakeFirst();
}
