import { CLOSING_ENDED } from '@open-house/contract/closings/closing';
import { NOT_ALLOWED, NOT_FOUND, refuse } from '@open-house/contract/core/errors';
import { listOf } from '@open-house/contract/core/words';
import { sql, type SelectQueryBuilder } from 'kysely';
import { anyOf } from '../../db/any-of';
import type { Tables } from '../../db/database';
import { lockRow } from '../../db/locks';
import { announceEach, type Hint } from '../../live/announce';
import { atomically, type Context } from '../../services';
import {
  buyersAgentOf,
  buyersOf,
  buyingSideOf,
  rightsIn,
  type ClosingParties,
} from '../parties/closing-parties';
import { partiesOf, whoAnswers, whoMay } from '../parties/parties';
import type { ClosingRow } from './tables';

/** A closing, with everyone who follows it and the facts of its listing that rules turn on. */
export interface GuardedClosing extends ClosingRow, ClosingParties {
  address: string;
  state: string;
  timeZone: string;
}

/** A listing can be withdrawn or closed without a word to its tracker, which then falls silent. */
export const isUnderWay = sql<boolean>`(closings.status = 'open' and listings.status not in ('closed', 'withdrawn'))`;

export function selectGuardedClosings({
  db,
}: Context): SelectQueryBuilder<Tables, 'closings' | 'listings', GuardedClosing> {
  return db
    .selectFrom('closings')
    .innerJoin('listings', 'listings.id', 'closings.listingId')
    .selectAll('closings')
    .select(['address', 'state', 'timeZone'])
    .select([
      partiesOf('listings.id').as('parties'),
      buyersOf('closings.id').as('buyers'),
      buyersAgentOf('closings.id').as('buyersAgent'),
    ]);
}

/** The listing's latest closing, unless it fell through. It cannot change until the transaction ends. */
export async function findCurrentClosing(
  context: Context,
  listingId: string,
): Promise<GuardedClosing | undefined> {
  const latest = await selectGuardedClosings(context)
    .where('listingId', '=', listingId)
    .orderBy('attempt', 'desc')
    .limit(1)
    .$if(context.db.isTransaction, (query) => query.forShare('closings'))
    .executeTakeFirst();
  return latest?.status === 'fell_through' ? undefined : latest;
}

export function loadClosings(context: Context, closingIds: string[]): Promise<GuardedClosing[]> {
  return selectGuardedClosings(context).where('closings.id', '=', anyOf(closingIds)).execute();
}

export async function loadClosing(context: Context, closingId: string): Promise<GuardedClosing> {
  const [closing] = await loadClosings(context, [closingId]);
  return closing ?? refuse(NOT_FOUND);
}

/** The closing as it is now. It holds still until the transaction ends. */
export async function lockClosing(context: Context, closingId: string): Promise<GuardedClosing> {
  await lockRow(context, 'closings', closingId);
  return loadClosing(context, closingId);
}

export const buyerNameOf = ({ buyerOnOffer, buyers }: GuardedClosing): string | null =>
  buyerOnOffer ?? (listOf(buyers.map(({ name }) => name)) || null);

export function followersOf(closing: GuardedClosing): string[] {
  return [...whoAnswers(closing), ...whoMay(closing, 'sell'), ...buyingSideOf(closing)];
}

const hintOf = (closing: GuardedClosing): Hint => ({
  listingId: closing.listingId,
  audience: [...followersOf(closing), ...whoMay(closing, 'prepare')],
});

export function announceClosing(context: Context, closing: GuardedClosing): Promise<void> {
  return announceEach(context, 'closings', [hintOf(closing)]);
}

/** A closing shows its listing's address, and goes on hold by its status. */
export async function announceClosingsOf(context: Context, listingIds: string[]): Promise<void> {
  const closings = await selectGuardedClosings(context)
    .where('listingId', '=', anyOf(listingIds))
    .where('closings.status', '=', 'open')
    .execute();
  await announceEach(context, 'closings', closings.map(hintOf));
}

/** Changes to one closing take turns. Each gets the closing as it now is, and only while it is open. */
export function changeClosing<C extends Context & { closing: GuardedClosing }, T>(
  request: C,
  change: (context: C) => Promise<T>,
): Promise<T> {
  return atomically(request, async (context) => {
    const closing = await lockClosing(context, request.closing.id);
    // An upload can take minutes, and a removed buyer's file must not be left for the next.
    if (context.caller && !rightsIn(closing, context.caller)) refuse(NOT_ALLOWED);
    if (closing.status !== 'open') refuse(CLOSING_ENDED);
    await announceClosing(context, closing);
    return change({ ...context, closing });
  });
}

export async function updateClosing(
  { db }: Context,
  closing: GuardedClosing,
  changes: Partial<ClosingRow>,
): Promise<GuardedClosing> {
  await db.updateTable('closings').set(changes).where('id', '=', closing.id).execute();
  return { ...closing, ...changes };
}
