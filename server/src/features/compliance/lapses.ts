// An entry that has lapsed stays in the record, but no longer counts toward its item's status.
import type { RecordKind } from '@open-house/contract/compliance/record';
import { sql } from 'kysely';
import { anyOf, idsOf } from '../../db/any-of';
import { on } from '../../domain-events';
import type { Context } from '../../services';
import {
  buyersChanged,
  buyingSideCleared,
  closingFellThrough,
  closingSuperseded,
} from '../closings/domain-events';
import type { GuardedClosing } from '../closings/guarded-closing';
import type { ItemGrant } from './access';
import { isBuyersPaper, ON_PAPER_BY_NAME } from './whose-record';

const OF_THE_BUYERS_ACCOUNT: RecordKind[] = ['delivered_to_buyer', 'acknowledged_by_buyer'];

const itemsOf = ({ db }: Context, listingId: string) =>
  db.selectFrom('complianceItems').select('id').where('listingId', '=', listingId);

function lapseForBuyer(context: Context, listingId: string, kinds: RecordKind[]) {
  return context.db
    .updateTable('disclosureRecords')
    .set({ lapse: 'buyer_left' })
    .where('itemId', 'in', itemsOf(context, listingId))
    .where('kind', 'in', kinds);
}

async function lapseFormerBuyers(
  context: Context,
  { listingId, buyers }: Pick<GuardedClosing, 'listingId' | 'buyers'>,
): Promise<void> {
  const partyIds = buyers.map(({ partyId }) => String(partyId));
  await lapseForBuyer(context, listingId, OF_THE_BUYERS_ACCOUNT)
    .where(sql<boolean>`(party_id = ${anyOf(partyIds)}) is not true`)
    .execute();
}

/** What a backup buyer signed on paper counts on. */
async function lapseAllBuyers(context: Context, closing: GuardedClosing): Promise<void> {
  const { listingId } = closing;
  await lapseFormerBuyers(context, { listingId, buyers: [] });
  const papers = await context.db
    .selectFrom('disclosureRecords')
    .selectAll()
    .where('itemId', 'in', itemsOf(context, listingId))
    .where('kind', 'in', ON_PAPER_BY_NAME)
    .execute();
  await lapseForBuyer(context, listingId, ON_PAPER_BY_NAME)
    .where('id', '=', anyOf(idsOf(papers.filter((paper) => isBuyersPaper(paper, closing)))))
    .execute();
}

async function lapseUpToClosing(context: Context, closing: GuardedClosing): Promise<void> {
  await lapseAllBuyers(context, closing);
  await lapseForBuyer(context, closing.listingId, ON_PAPER_BY_NAME)
    .where('happenedOn', '<=', closing.closingOn)
    .execute();
}

export const lapsesOfBuyers = [
  on(buyersChanged, lapseFormerBuyers),
  on(buyingSideCleared, lapseAllBuyers),
  on(closingFellThrough, lapseAllBuyers),
  on(closingSuperseded, lapseUpToClosing),
];

/**
 * Call it once a PDF has come or gone. An entry made before any PDF belongs with the first, which
 * is often the scan of what was just signed.
 */
export async function lapseOlderVersions({ db, item }: Context & ItemGrant): Promise<void> {
  await sql`
    update disclosure_records
    set lapse = case when coalesce(version, oldest) < newest then 'new_version' end
    from (
      select min(version) as oldest, max(version) as newest
      from disclosure_documents where item_id = ${item.id}
    ) versions
    where item_id = ${item.id} and lapse is distinct from 'buyer_left'
  `.execute(db);
}
