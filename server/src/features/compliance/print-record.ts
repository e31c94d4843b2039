import type { FileContent } from '@open-house/contract/core/endpoint';
import { idsOf } from '../../db/any-of';
import type { Context } from '../../services';
import type { ListingGrant } from '../listings/access';
import { readChecklist } from './checklist';
import { versionsOf } from './documents';
import { drawRecord } from './draw-record';
import { allRecords } from './records';

export async function printRecord(context: Context & ListingGrant): Promise<FileContent> {
  const { listing, now, caller } = context;
  const checklist = await readChecklist(context);
  return drawRecord({
    listing,
    checklist,
    documents: (await versionsOf(context, idsOf(checklist.items))).reverse(),
    records: await allRecords(context),
    exportedBy: caller.displayName,
    now,
  });
}
