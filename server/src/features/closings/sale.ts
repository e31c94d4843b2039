import { SALE_ENDED } from '@open-house/contract/closings/closing';
import { NOT_FOUND, refuse } from '@open-house/contract/core/errors';
import type { SignedIn } from '../../access/roles';
import { anyOf } from '../../db/any-of';
import { lockRow } from '../../db/locks';
import { announce, distinctUsers } from '../../live/announce';
import { atomically, type Context } from '../../services';
import { verifiedAgentOf } from '../clients/buyers-agents';
import { notifyEach, type AddressedNotice, type Notice } from '../notifications/notify';
import type { ClosingRow } from './tables';

/** A closing, with everyone who follows it and the facts of its listing that rules turn on. */
export interface Sale extends ClosingRow {
  sellerId: string | null;
  buyerName: string | null;
  buyerAgentId: string | null;
  address: string;
  state: string;
  timeZone: string;
}

function selectSales({ db }: Context) {
  return db
    .selectFrom('closings')
    .innerJoin('listings', 'listings.id', 'closings.listingId')
    .leftJoin('users', 'users.id', 'closings.buyerId')
    .selectAll('closings')
    .select(['sellerId', 'address', 'state', 'timeZone'])
    .select(['displayName as buyerName', verifiedAgentOf('closings.buyerId').as('buyerAgentId')]);
}

/** The listing's latest sale, unless it fell through. It cannot change until the transaction ends. */
export async function findStandingSale(
  context: Context,
  listingId: string,
): Promise<Sale | undefined> {
  const latest = await selectSales(context)
    .where('listingId', '=', listingId)
    .orderBy('attempt', 'desc')
    .limit(1)
    .$if(context.db.isTransaction, (query) => query.forShare('closings'))
    .executeTakeFirst();
  return latest?.status === 'fell_through' ? undefined : latest;
}

export function loadSales(context: Context, closingIds: string[]): Promise<Sale[]> {
  return selectSales(context).where('closings.id', '=', anyOf(closingIds)).execute();
}

export async function loadSale(context: Context, closingId: string): Promise<Sale> {
  const [sale] = await loadSales(context, [closingId]);
  return sale ?? refuse(NOT_FOUND);
}

function partiesOf({ agentId, sellerId, buyerId, buyerAgentId }: Sale): (string | null)[] {
  return [agentId, sellerId, buyerId, buyerAgentId];
}

export function announceSale(context: Context, sale: Sale): Promise<void> {
  return announce(context, 'closings', partiesOf(sale));
}

/** A sale shows its listing's address, and goes on hold by its status. */
export async function announceSalesOf(context: Context, listingIds: string[]): Promise<void> {
  const sales = await selectSales(context)
    .where('listingId', '=', anyOf(listingIds))
    .where('closings.status', '=', 'open')
    .execute();
  await announce(context, 'closings', sales.flatMap(partiesOf));
}

type SaleNotice = Pick<Notice, 'title' | 'body'> & Partial<Notice>;

/** One notice for each who follows the sale. A tap opens its timeline. */
export function addressToParties(sale: Sale, notice: SaleNotice): AddressedNotice[] {
  return distinctUsers(partiesOf(sale)).map((userId) => ({
    userId,
    type: 'closing_changed',
    route: `/closings/${sale.id}`,
    data: { listingId: sale.listingId },
    ...notice,
  }));
}

export async function notifyOthers(
  context: Context & SignedIn,
  sale: Sale,
  notice: SaleNotice,
): Promise<void> {
  const notices = addressToParties(sale, notice).filter(
    ({ userId }) => userId !== context.caller.id,
  );
  await notifyEach(context, notices);
}

/** Changes to one sale take turns. Each gets the sale as it now is, and only while it is open. */
export function changeSale<C extends Context & { sale: Sale }, T>(
  request: C,
  change: (context: C) => Promise<T>,
): Promise<T> {
  return atomically(request, async (context) => {
    const { id } = request.sale;
    await lockRow(context, 'closings', id);
    const sale = await loadSale(context, id);
    if (sale.status !== 'open') refuse(SALE_ENDED);
    await announceSale(context, sale);
    return change({ ...context, sale });
  });
}

export async function updateSale(
  { db }: Context,
  sale: Sale,
  changes: Partial<ClosingRow>,
): Promise<Sale> {
  await db.updateTable('closings').set(changes).where('id', '=', sale.id).execute();
  return { ...sale, ...changes };
}
