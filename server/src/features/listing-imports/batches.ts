import type { ImportChoices } from '@open-house/contract/listing-imports/choices';
import type { RowNote } from '@open-house/contract/listing-imports/outcome';
import type { SignedIn } from '../../access/roles';
import { readBytes, type StoredFile } from '../../files/store/stored-files';
import { toUtf8 } from '../../files/to-utf8';
import type { Context } from '../../services';
import { readAgentRegions } from '../agents/regions';
import { planHome, type Plan } from './plan';
import { readListingFile, type ListingFile } from './read-file';
import type { FileHome } from './read-row';
import { findSavedHomes } from './saved-homes';

export const HOMES_PER_BATCH = 50;

export type ImportRequest = Context &
  SignedIn & { input: ImportChoices; file: Pick<StoredFile, 'fileId'> };

export interface Batch {
  plans: Plan[];
  skipped: RowNote[];
}

export async function openFile(context: ImportRequest): Promise<ListingFile> {
  const bytes = toUtf8(await readBytes(context, context.file.fileId), context.input.encoding);
  return readListingFile(bytes, context.input, await readAgentRegions(context));
}

export async function planBatch(
  context: ImportRequest,
  { isDayFirst }: ListingFile,
  homes: FileHome[],
): Promise<Batch> {
  const matchesOf = await findSavedHomes(context, context.caller.id, homes);
  const planning = { now: context.now, isDayFirst, overwrite: context.input.overwrite === true };
  const rowByListing = new Map<string, number>();
  const rows = homes.map((home): Plan | RowNote => {
    const plan = planHome(home, matchesOf(home), planning);
    if ('reason' in plan || !plan.saved) return plan;
    // One row can name a listing by its number, and another by its address.
    const earlier = rowByListing.get(plan.saved.id);
    if (earlier) return { row: home.row, reason: `Row ${earlier} is the same listing.` };
    rowByListing.set(plan.saved.id, home.row);
    return plan;
  });
  return {
    plans: rows.filter((row) => 'outcome' in row),
    skipped: rows.filter((row) => 'reason' in row),
  };
}
