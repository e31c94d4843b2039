import { sql } from 'kysely';
import { anyOf, idsOf } from '../../db/any-of';
import type { Context } from '../../services';
import { afterListingsChange } from './after-change';
import type { ReasonToHide } from './tables';

/** These end when the home gets another lead agent. */
export const AGENT_LOCKED_OUT: readonly ReasonToHide[] = ['agent_rejected', 'agent_suspended'];

/** A home is out of search while any reason holds. Call it in a transaction. */
export async function setHidden(
  context: Context,
  listingIds: string[],
  reason: ReasonToHide,
  isHidden: boolean,
): Promise<void> {
  const changed = await context.db
    .updateTable('listings')
    .set({
      hiddenFor: isHidden
        ? sql`array_append(hidden_for, ${reason})`
        : sql`array_remove(hidden_for, ${reason})`,
    })
    .where('id', '=', anyOf(listingIds))
    .where(sql<boolean>`(${reason} = any(hidden_for)) <> ${isHidden}`)
    .returning('id')
    .execute();
  if (changed.length > 0) await afterListingsChange(context, idsOf(changed));
}
