// The only way that the listing's side learns of a delivery or an acknowledgement.
import { addDays, NOT_YET, type Day } from '@open-house/contract/core/days';
import {
  isOnPaper,
  RECORD_MUST_STAY,
  type DisclosureRecord,
  type PaperInput,
  type RecordKind,
} from '@open-house/contract/compliance/record';
import { NOT_FOUND, refuse, refuseField } from '@open-house/contract/core/errors';
import type { Page } from '@open-house/contract/core/reply';
import { later, type Instant } from '@open-house/contract/core/time';
import { fromWallClock } from '@open-house/contract/core/wall-clock';
import { sql, type Insertable, type RawBuilder } from 'kysely';
import type { Tables } from '../../db/database';
import { findCreated } from '../../db/find-created';
import { readPage } from '../../db/paging';
import type { Context } from '../../services';
import { findCurrentClosing } from '../closings/guarded-closing';
import type { ListingGrant } from '../listings/access';
import { todayAt } from '../listings/today-at';
import type { ClosingBuyer } from '../parties/closing-parties';
import type { ItemGrant, ListedItem } from './access';
import { shownPerson } from './shown-person';

type Entry = Partial<Insertable<Tables['disclosureRecords']>> & { kind: RecordKind };

const endOf = (day: Day, timeZone: string): Instant =>
  later(fromWallClock(addDays(day, 1), timeZone), -1);

/** Of the item's present version, and as of now unless the entry says otherwise. */
export async function addRecord(context: Context & ListedItem, entry: Entry): Promise<void> {
  const { db, now, item, listing } = context;
  const when = { happenedOn: todayAt(context, listing), happenedAt: now, filedAt: now };
  await db
    .insertInto('disclosureRecords')
    .values({ itemId: item.id, version: item.version, ...when, ...entry })
    .execute();
}

/** It is filed as its day ends, so that nothing says more than the day. Gives when that is. */
export async function addAnonymousRecord(
  context: Context & ListedItem,
  entry: Entry,
): Promise<Instant> {
  const { listing } = context;
  const filedAt = endOf(todayAt(context, listing), listing.timeZone);
  await addRecord(context, { ...entry, happenedAt: null, filedAt });
  return filedAt;
}

/** No read shows a record before this is true of it. */
export const isFiledBy = (now: Instant): RawBuilder<boolean> => sql`filed_at <= ${now}`;

/** Until the app knows a buyer's name to compare with, what is entered during a closing is theirs. */
async function isMeantAsBuyers(context: Context & ItemGrant, input: PaperInput): Promise<boolean> {
  const closing = await findCurrentClosing(context, context.listing.id);
  if (!closing) return false;
  const isNamed = closing.buyerOnOffer !== null || closing.buyers.length > 0;
  return input.isBuyers ?? (closing.status === 'open' && !isNamed);
}

export async function addPaperRecord(
  context: Context & ItemGrant & { input: PaperInput & { id?: string } },
): Promise<void> {
  const { input, item, listing, now } = context;
  if (await findCreated(context, 'disclosureRecords', input.id, { itemId: item.id })) return;
  const today = todayAt(context, listing);
  if (input.happenedOn > today) refuseField('happenedOn', NOT_YET);
  const filedAt = input.happenedOn === today ? now : endOf(input.happenedOn, listing.timeZone);
  const isBuyers = await isMeantAsBuyers(context, input);
  await addRecord(context, { ...input, isBuyers, happenedAt: null, filedAt });
}

export async function removePaperRecord({
  db,
  item,
  params,
}: Context & ItemGrant & { params: { recordId: string } }): Promise<void> {
  const removed = await db
    .deleteFrom('disclosureRecords')
    .where('id', '=', params.recordId)
    .where('itemId', '=', item.id)
    .returning('kind')
    .executeTakeFirst();
  // A refusal rolls the deletion back.
  if (!isOnPaper(removed?.kind ?? refuse(NOT_FOUND))) refuse(RECORD_MUST_STAY);
}

/** Those of the buyers who do not yet have the item's present version in the app. */
export async function notYetReached(
  { db, item }: Context & ItemGrant,
  buyers: ClosingBuyer[],
): Promise<ClosingBuyer[]> {
  const records = await db
    .selectFrom('disclosureRecords')
    .select('partyId')
    .where('itemId', '=', item.id)
    .where('partyId', 'is not', null)
    .where('lapse', 'is', null)
    .execute();
  return buyers.filter((buyer) => !records.some(({ partyId }) => partyId === buyer.partyId));
}

function selectRecords(context: Context & ListingGrant) {
  const { db, now } = context;
  return db
    .selectFrom('disclosureRecords as records')
    .leftJoin('disclosureDocuments as documents', (join) =>
      join
        .onRef('documents.itemId', '=', 'records.itemId')
        .onRef('documents.version', '=', 'records.version'),
    )
    .select([
      'records.id',
      'records.itemId',
      'kind',
      'records.version',
      'happenedOn',
      'happenedAt',
      'lapse',
      'sha256',
    ])
    .select(shownPerson(context).as('person'))
    .where(isFiledBy(now));
}

export function pageOfRecords(
  context: Context & ItemGrant,
  cursor?: string | null,
): Promise<Page<DisclosureRecord>> {
  return readPage(selectRecords(context).where('records.itemId', '=', context.item.id), {
    by: 'filedAt',
    id: 'records.id',
    direction: 'desc',
    cursor,
  });
}

/** Oldest first. */
export function allRecords(context: Context & ListingGrant): Promise<DisclosureRecord[]> {
  return selectRecords(context)
    .innerJoin('complianceItems as items', 'items.id', 'records.itemId')
    .where('listingId', '=', context.listing.id)
    .orderBy('filedAt')
    .orderBy('records.id')
    .execute();
}
