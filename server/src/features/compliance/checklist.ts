import { hasSent } from '@open-house/contract/closings/mortgage-clock';
import type {
  Checklist,
  ComplianceItem,
  ItemDetail,
  ItemStatus,
} from '@open-house/contract/compliance/item';
import type { RecordKind } from '@open-house/contract/compliance/record';
import { isLenders, type Rule } from '@open-house/contract/compliance/rule';
import { findRule, hasRulesFor, selectRules } from '@open-house/contract/compliance/select-rules';
import { listOf } from '@open-house/contract/core/words';
import { sql } from 'kysely';
import type { Context } from '../../services';
import { findCurrentClosing, type GuardedClosing } from '../closings/guarded-closing';
import type { ListingGrant } from '../listings/access';
import type { ListingRow } from '../listings/tables';
import type { ItemGrant } from './access';
import { isFiledBy } from './records';
import { shownPerson } from './shown-person';
import type { ItemRow } from './tables';
import { entriesThatCount, isSignedByAll, SIGNATURES, type Entry } from './whose-record';

const ACKNOWLEDGEMENTS: RecordKind[] = ['acknowledged', 'acknowledged_by_link', ...SIGNATURES];

/** Until every buyer has acknowledged, the first kind that is on record gives the status. */
const STATUS_BY_RECORD: [RecordKind, ItemStatus][] = [
  ['declined', 'declined'],
  ['posted', 'posted'],
  ['acknowledged_by_buyer', 'awaiting'],
  ['signed_on_paper', 'awaiting'],
  ['delivered_to_buyer', 'awaiting'],
  ['delivered_on_paper', 'awaiting'],
  ['delivered_to_visitors', 'with_visitors'],
  ['delivered_by_link', 'in_packet'],
];

type RecordedItem = ItemRow & {
  documentId: string | null;
  entries: Entry[];
  acknowledgedBy: string[];
  hasHistory: boolean;
};

function selectItems(context: Context & ListingGrant) {
  const { db, now } = context;
  const records = sql`from disclosure_records where item_id = compliance_items.id and ${isFiledBy(now)}`;
  return db
    .selectFrom('complianceItems')
    .selectAll()
    .select([
      sql<string | null>`(
        select id from disclosure_documents latest
        where (item_id, latest.version) = (compliance_items.id, compliance_items.version)
      )`.as('documentId'),
      sql<Entry[]>`to_json(array(
        select entry from (select kind, person, party_id, is_buyers ${records} and lapse is null) entry
      ))`.as('entries'),
      sql<string[]>`array(
        select ${shownPerson(context)} as shown ${records} and lapse is null
          and kind = any(${ACKNOWLEDGEMENTS}) group by shown, person order by shown
      )`.as('acknowledgedBy'),
      sql<boolean>`(version is not null or exists (select ${records}))`.as('hasHistory'),
    ]);
}

function toItem(
  row: RecordedItem,
  listed: Rule[],
  closing: GuardedClosing | undefined,
): ComplianceItem {
  const { mortgage, buyers = [] } = closing ?? {};
  const rule = findRule(row.ruleKey);
  const { stage } = rule ?? row;
  const duty = rule?.duty ?? 'sign';
  const entries = entriesThatCount(row.entries, closing);

  function statusOf(): ItemStatus {
    if (row.ruleKey && !listed.some(({ key }) => key === row.ruleKey)) return 'no_longer_listed';
    if (!row.applicable) return 'not_applicable';
    if (mortgage && isLenders(duty) && hasSent(mortgage, duty)) return 'sent_by_lender';
    if (isSignedByAll(entries, buyers)) return 'acknowledged';
    const [, recorded] =
      STATUS_BY_RECORD.find(([kind]) => entries.some((entry) => entry.kind === kind)) ?? [];
    return recorded ?? (duty === 'post' ? 'not_posted' : 'not_delivered');
  }
  const status = statusOf();
  const delivered = row.entries.length > 0 || status === 'sent_by_lender';
  const hasReachedBuyer =
    buyers.length > 0 &&
    buyers.every(({ partyId }) => entries.some((entry) => entry.partyId === partyId));
  return { ...row, stage, duty, status, delivered, hasReachedBuyer, rule: rule ?? null };
}

async function judge(context: Context, listing: ListingRow) {
  const closing = await findCurrentClosing(context, listing.id);
  const buyerNames = listOf(closing?.buyers.map(({ name }) => name) ?? []) || null;
  return {
    closing,
    buyerNames,
    ...selectRules({ ...listing, financed: closing?.mortgage.financed ?? false }),
  };
}

/** Rows are added as the list is read, so it follows a change of facts wherever that was made. */
export async function readChecklist(context: Context & ListingGrant): Promise<Checklist> {
  const { db, now, listing } = context;
  const { rules, missingFacts, closing, buyerNames } = await judge(context, listing);
  const rows = await selectItems(context)
    .where('listingId', '=', listing.id)
    .orderBy('title')
    .execute();
  // What is on record under a rule's earlier title keeps that title.
  const lacking = rules.filter(
    ({ key, title }) =>
      !rows.some((row) => row.ruleKey === key && (row.title === title || row.hasHistory)),
  );
  if (lacking.length > 0) {
    await db
      .insertInto('complianceItems')
      .values(
        lacking.map(({ key, title, stage, onlyIf }) => ({
          listingId: listing.id,
          ruleKey: key,
          title,
          stage,
          applicable: !onlyIf,
          updatedAt: now,
        })),
      )
      .onConflict((conflict) =>
        conflict
          .columns(['listingId', 'ruleKey'])
          .doUpdateSet((eb) => ({ title: eb.ref('excluded.title') })),
      )
      .execute();
    return readChecklist(context);
  }
  const items: ComplianceItem[] = [];
  const specialCases: ComplianceItem[] = [];
  for (const row of rows) {
    const item = toItem(row, rules, closing);
    const isSpecialCase = item.status === 'not_applicable' && item.rule?.onlyIf;
    if (isSpecialCase && !row.hasHistory) specialCases.push(item);
    else if (item.status !== 'no_longer_listed' || row.hasHistory) items.push(item);
  }
  return {
    listing,
    items,
    specialCases,
    missingFacts,
    hasStateRules: hasRulesFor(listing.state),
    acceptedBuyerName: buyerNames,
  };
}

export async function readItem(
  context: Context & ItemGrant,
): Promise<Omit<ItemDetail, 'listing' | 'documents'>> {
  const { rules, closing, buyerNames } = await judge(context, context.listing);
  const row = await selectItems(context)
    .where('id', '=', context.item.id)
    .executeTakeFirstOrThrow();
  return {
    ...toItem(row, rules, closing),
    hasAcceptedOffer: closing !== undefined,
    acceptedBuyerName: buyerNames,
  };
}
