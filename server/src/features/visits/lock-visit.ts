import { lockRow } from '../../db/locks';
import type { Context } from '../../services';
import type { VisitRow } from './tables';

/** Makes feedback, a claim and a removal of one visit take turns. Nothing if it is gone. */
export function lockVisit(context: Context, visitId: string): Promise<VisitRow | undefined> {
  return lockRow(context, 'visits', visitId);
}
