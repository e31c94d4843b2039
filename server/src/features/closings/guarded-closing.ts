import { CLOSING_ENDED } from '@open-house/contract/closings/closing';
import { NOT_FOUND, refuse } from '@open-house/contract/core/errors';
import type { SignedIn } from '../../access/roles';
import { anyOf } from '../../db/any-of';
import { lockRow } from '../../db/locks';
import { announceEach, distinctUsers, type Hint } from '../../live/announce';
import { atomically, type Context } from '../../services';
import { notifyEach, type AddressedNotice, type Notice } from '../notifications/notify';
import { buyersOf, buyingSideOf, type ClosingBuyer } from '../parties/closing-parties';
import { partiesOf, whoAnswers, whoMay, type WithParties } from '../parties/parties';
import type { ClosingRow } from './tables';

/** A closing, with everyone who follows it and the facts of its listing that rules turn on. */
export interface GuardedClosing extends ClosingRow, WithParties {
  buyers: ClosingBuyer[];
  address: string;
  state: string;
  timeZone: string;
}

function selectGuardedClosings({ db }: Context) {
  return db
    .selectFrom('closings')
    .innerJoin('listings', 'listings.id', 'closings.listingId')

    .selectAll('closings')
    .select(['address', 'state', 'timeZone'])
    .select([partiesOf('listings.id').as('parties'), buyersOf('closings.id').as('buyers')]);
}

/** The listing's latest sale, unless it fell through. It cannot change until the transaction ends. */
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

function followersOf(closing: GuardedClosing): string[] {
  return [...whoAnswers(closing), ...whoMay(closing, 'sell'), ...buyingSideOf(closing)];
}

const hintOf = (closing: GuardedClosing): Hint => ({
  listingId: closing.listingId,
  audience: [...followersOf(closing), ...whoMay(closing, 'prepare')],
});

export function announceClosing(context: Context, closing: GuardedClosing): Promise<void> {
  return announceEach(context, 'closings', [hintOf(closing)]);
}

/** A sale shows its listing's address, and goes on hold by its status. */
export async function announceClosingsOf(context: Context, listingIds: string[]): Promise<void> {
  const closings = await selectGuardedClosings(context)
    .where('listingId', '=', anyOf(listingIds))
    .where('closings.status', '=', 'open')
    .execute();
  await announceEach(context, 'closings', closings.map(hintOf));
}

type ClosingNotice = Pick<Notice, 'title' | 'body'> & Partial<Notice>;

/** One notice for each who follows the sale. A tap opens its timeline. */
export function addressToParties(
  closing: GuardedClosing,
  notice: ClosingNotice,
): AddressedNotice[] {
  return distinctUsers(followersOf(closing)).map((userId) => ({
    userId,
    type: 'closing_changed',
    route: `/closings/${closing.id}`,
    data: { listingId: closing.listingId },
    ...notice,
  }));
}

export async function notifyOthers(
  context: Context & SignedIn,
  closing: GuardedClosing,
  notice: ClosingNotice,
): Promise<void> {
  const notices = addressToParties(closing, notice).filter(
    ({ userId }) => userId !== context.caller.id,
  );
  await notifyEach(context, notices);
}

/** Changes to one sale take turns. Each gets the sale as it now is, and only while it is open. */
export function changeClosing<C extends Context & { closing: GuardedClosing }, T>(
  request: C,
  change: (context: C) => Promise<T>,
): Promise<T> {
  return atomically(request, async (context) => {
    const { id } = request.closing;
    await lockRow(context, 'closings', id);
    const closing = await loadClosing(context, id);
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
