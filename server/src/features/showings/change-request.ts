import { sql, type RawBuilder, type Updateable } from 'kysely';
import { idsOf } from '../../db/any-of';
import type { Tables } from '../../db/database';
import { lockRow } from '../../db/locks';
import { emit } from '../../domain-events';
import type { Context } from '../../services';
import { changeSchedule, type Scheduling } from '../events/schedule';
import { showingsChanged, type ShowingChange } from './domain-events';
import { tellParties } from './notices';
import { findRequests, loadRequest, type GuardedRequest } from './read-requests';

export type Changes = Updateable<Tables['showingRequests']>;

export const NO_SUGGESTION = { suggestedStart: null, suggestedEnd: null };
export const NOT_WITH_SELLERS = { remindAt: null, sellersUntil: null };
export const ANSWERED = { expiresAt: null, ...NO_SUGGESTION, ...NOT_WITH_SELLERS };

export async function updateRequest(
  { db }: Context,
  { id }: { id: string },
  changes: Changes,
): Promise<void> {
  await db.updateTable('showingRequests').set(changes).where('id', '=', id).execute();
}

async function afterChange(
  context: Context,
  requests: GuardedRequest[],
  change: ShowingChange,
): Promise<void> {
  await tellParties(context, requests, change);
  await emit(context, showingsChanged, { change, requests });
}

/** Changes every row named `request` that matches, tells those concerned, and gives their count. */
export async function changeAll(
  context: Context,
  where: RawBuilder<boolean>,
  changes: Changes,
  change: ShowingChange,
): Promise<number> {
  const changed = await context.db
    .updateTable('showingRequests as request')
    .set(changes)
    .where(where)
    .returning('id')
    .execute();
  if (changed.length > 0)
    await afterChange(
      context,
      await findRequests(context, sql`request.id = any(${idsOf(changed)})`),
      change,
    );
  return changed.length;
}

/** It checks no access, tells those concerned, and gives the request as it then stands. */
export type Step<Given> = (
  context: Context,
  request: Pick<GuardedRequest, 'id' | 'listingId'>,
  input: Given,
) => Promise<GuardedRequest>;

/** Two steps on one request take turns, and the second sees the first. Null means no change. */
export function defineStep<Given = void>(
  work: (
    context: Scheduling,
    request: GuardedRequest,
    input: Given,
  ) => Promise<ShowingChange | null>,
): Step<Given> {
  return (asked, { id, listingId }, input) =>
    changeSchedule(asked, listingId, async (context) => {
      // The timer takes no listing's lock.
      await lockRow(context, 'showingRequests', id);
      const change = await work(context, await loadRequest(context, id), input);
      const request = await loadRequest(context, id);
      if (change) await afterChange(context, [request], change);
      return request;
    });
}
