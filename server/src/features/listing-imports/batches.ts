import type { ImportChoices } from '@open-house/contract/listing-imports/choices';
import type { RowNote } from '@open-house/contract/listing-imports/outcome';
import { sql } from 'kysely';
import type { SignedIn } from '../../access/roles';
import { readBytes, type StoredFile } from '../../files/store/stored-files';
import { toUtf8 } from '../../files/to-utf8';
import type { Context } from '../../services';
import { readAgentRegions } from '../agents/regions';
import { isSameNumber, mightBeAmong, recordsOf } from '../listings/identity';
import { rememberAnswers, type Answers } from './answers';
import { planHome, type Plan } from './plan';
import { openTable, readListingFile, type ListingFile } from './read-file';
import type { FileHome } from './read-row';
import { loadSavedHomes, type SavedHome } from './saved-homes';

export const HOMES_PER_BATCH = 50;

export type ImportRequest = Context &
  SignedIn & { input: ImportChoices; file: Pick<StoredFile, 'fileId'> };

export interface Batch {
  plans: Plan[];
  skipped: RowNote[];
}

export interface OpenFile extends ListingFile {
  answers: Answers;
  remembersAnswers: boolean;
  /** Which row has taken each saved listing. It fills as the batches are planned. */
  rowByListing: Map<string, number>;
}

export async function openFile(context: ImportRequest): Promise<OpenFile> {
  const bytes = toUtf8(await readBytes(context, context.file.fileId), context.input.encoding);
  const table = await openTable(bytes);
  const memory = await rememberAnswers(context, table.header);
  const file = await readListingFile(table, memory.answers, await readAgentRegions(context));
  return { ...file, ...memory, rowByListing: new Map() };
}

/** The listing that a row is about, if the agent has it, or why the row is left out. */
function findListing(
  { row, mlsNumber, relistedAs, filledIn }: FileHome,
  own: SavedHome[],
  { mlsNumbers, rowByListing }: OpenFile,
): SavedHome | string | undefined {
  const takenBy = ({ id }: SavedHome): number => rowByListing.get(id) ?? row;
  const isFree = (one: SavedHome): boolean =>
    !mlsNumbers.has(one.mlsNumber?.toLowerCase()) && takenBy(one) === row;
  const has = (number?: string): boolean => own.some((one) => isSameNumber(one.mlsNumber, number));
  const successor = own.find(({ formerNumbers }) =>
    formerNumbers?.some((former) => isSameNumber(former, mlsNumber)),
  );
  const newNumber = relistedAs ?? successor?.mlsNumber;
  if (newNumber && !(has(mlsNumber) && has(newNumber))) return `It was relisted as ${newNumber}.`;

  const [saved, another] = recordsOf({ ...filledIn, mlsNumber }, own, isFree);
  if (another) return 'It matches several of your listings. Give each its own MLS number.';
  if (!saved) return undefined;
  // One row can name a listing by its number, and another by its address.
  if (takenBy(saved) !== row) return `Row ${takenBy(saved)} is the same listing.`;
  rowByListing.set(saved.id, row);
  return saved;
}

export async function planBatch(
  context: ImportRequest,
  file: OpenFile,
  homes: FileHome[],
): Promise<Batch> {
  const { caller, now, input } = context;
  const named = homes.flatMap(({ mlsNumber, relistedAs, facts: { address } }) => [
    { mlsNumber, address },
    { mlsNumber: relistedAs },
  ]);
  const own = await loadSavedHomes(
    context,
    sql`agent_id = ${caller.id} and ${mightBeAmong(named)}`,
  );
  const planning = { now, isDayFirst: file.isDayFirst, overwrite: input.overwrite === true };
  const rows = homes.map((home): Plan | RowNote => {
    const found = findListing(home, own, file);
    return typeof found === 'string'
      ? { row: home.row, reason: found }
      : planHome(home, found, planning);
  });
  return {
    plans: rows.filter((row) => 'outcome' in row),
    skipped: rows.filter((row) => 'reason' in row),
  };
}
