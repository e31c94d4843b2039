import {
  ITEM_MUST_STAY,
  MAX_ADDED_ITEMS,
  TITLE_MUST_STAY,
  TOO_MANY_ITEMS,
} from '@open-house/contract/compliance/item';
import { NOT_FOUND, refuse, refuseField } from '@open-house/contract/core/errors';
import { anyOf } from '../../db/any-of';
import { findCreated } from '../../db/find-created';
import { lockRow } from '../../db/locks';
import { announce, type Audience } from '../../live/announce';
import { atomically, type Context } from '../../services';
import type { ListingGrant } from '../listings/access';
import { lockListing } from '../listings/load-listing';
import { whoMay } from '../parties/parties';
import type { ItemGrant, ListedItem } from './access';
import type { ItemRow } from './tables';

export function announceChecklist(
  context: Context & Pick<ListingGrant, 'listing'>,
  buyingSide: Audience = [],
): Promise<void> {
  const { listing } = context;
  return announce(context, 'compliance', [...whoMay(listing, 'follow'), ...buyingSide], listing.id);
}

/** Work on one item takes turns, so that nothing is recorded against a version that has just gone. */
export function withItem<C extends Context & ItemGrant, T>(
  request: C,
  work: (context: C) => Promise<T>,
): Promise<T> {
  return atomically(request, async (context) => {
    const item = await lockRow(context, 'complianceItems', request.item.id);
    return work({ ...context, item: item ?? refuse(NOT_FOUND) });
  });
}

/** As `withItem`, for each of these documents that is the latest of one of the listing's items. */
export function withLatestDocuments<C extends Context & Pick<ListedItem, 'listing'>>(
  request: C,
  documentIds: string[],
  work: (context: C & ListedItem, documentId: string) => Promise<unknown>,
): Promise<void> {
  return atomically(request, async (context) => {
    const items = await context.db
      .selectFrom('complianceItems as items')
      .innerJoin('disclosureDocuments as documents', 'documents.itemId', 'items.id')
      .selectAll('items')
      .select('documents.id as documentId')
      .where('documents.id', '=', anyOf(documentIds))
      .where('listingId', '=', context.listing.id)
      .whereRef('documents.version', '=', 'items.version')
      .orderBy('items.id')
      .forNoKeyUpdate('items')
      .execute();
    for (const { documentId, ...item } of items) await work({ ...context, item }, documentId);
  });
}

export async function updateItem(
  { db, now, item }: Context & ItemGrant,
  changes: Partial<ItemRow> = {},
): Promise<void> {
  await db
    .updateTable('complianceItems')
    .set({ ...changes, updatedAt: now })
    .where('id', '=', item.id)
    .execute();
}

/** For what the agent does. A buyer's acknowledgement never moves `updatedAt`, which would time it. */
export function changeItem<C extends Context & ItemGrant, T>(
  request: C,
  change: (context: C) => Promise<T>,
): Promise<T> {
  return withItem(request, async (context) => {
    await updateItem(context);
    await announceChecklist(context);
    return change(context);
  });
}

export function addItem(
  request: Context & ListingGrant & { input: Pick<ItemRow, 'title' | 'stage'> & { id?: string } },
): Promise<{ id: string }> {
  return atomically(request, async (context) => {
    const { db, now, listing, input } = context;
    const earlier = await findCreated(context, 'complianceItems', input.id, {
      listingId: listing.id,
    });
    if (earlier) return earlier;
    await lockListing(context, listing.id);
    const added = await db
      .selectFrom('complianceItems')
      .select('id')
      .where('listingId', '=', listing.id)
      .where('ruleKey', 'is', null)
      .execute();
    if (added.length >= MAX_ADDED_ITEMS) refuse(TOO_MANY_ITEMS);
    await announceChecklist(context);
    return db
      .insertInto('complianceItems')
      .values({ ...input, listingId: listing.id, updatedAt: now })
      .returning('id')
      .executeTakeFirstOrThrow();
  });
}

async function hasRecord({ db, item }: Context & ItemGrant): Promise<boolean> {
  const record = await db
    .selectFrom('disclosureRecords')
    .select('id')
    .where('itemId', '=', item.id)
    .limit(1)
    .executeTakeFirst();
  return record !== undefined;
}

export async function editItem(
  context: Context & ItemGrant & { input: Pick<ItemRow, 'title' | 'stage'> },
): Promise<void> {
  const { item, input } = context;
  if (item.ruleKey) refuse(ITEM_MUST_STAY);
  // A new title would change what a buyer is on record as having acknowledged.
  if (input.title !== item.title && (await hasRecord(context)))
    refuseField('title', TITLE_MUST_STAY);
  await updateItem(context, input);
}

export async function removeItem(context: Context & ItemGrant): Promise<void> {
  const { db, item } = context;
  if (item.ruleKey || (await hasRecord(context))) refuse(ITEM_MUST_STAY);
  await db.deleteFrom('complianceItems').where('id', '=', item.id).execute();
}
