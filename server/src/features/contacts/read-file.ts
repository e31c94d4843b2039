import type { ContactImport } from '@open-house/contract/contacts/contact';
import { batchesOf } from '../../jobs/batches';
import { pack, type Parcel } from '../../thread/parcels';
import { understand, type Usable } from './entry';
import { isCardFile, readCards } from './read-cards';
import { readRows } from './read-rows';

const PEOPLE_PER_PARCEL = 100;

interface ContactFile extends Pick<ContactImport, 'skipped' | 'warnings'> {
  people: Parcel<Usable>[];
}

export async function readContactFile(bytes: Uint8Array): Promise<ContactFile> {
  const entries = isCardFile(bytes) ? readCards(bytes) : await readRows(bytes);
  const read = entries.map((entry) => ('reason' in entry ? entry : understand(entry)));
  const usable = read.filter((entry) => 'details' in entry);
  return {
    people: batchesOf(usable, PEOPLE_PER_PARCEL).map(pack),
    skipped: read.filter((entry) => 'reason' in entry),
    warnings: usable.flatMap(({ place, warnings }) =>
      warnings.map((reason) => ({ place, reason })),
    ),
  };
}
