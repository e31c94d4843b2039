import { UNREADABLE_CONTACTS, type ContactImport } from '@open-house/contract/contacts/contact';
import { isRefusal, refuseField } from '@open-house/contract/core/errors';
import { UNREADABLE_FILE } from '@open-house/contract/core/file-errors';
import { batchesOf } from '../../jobs/batches';
import { pack, type Parcel } from '../../thread/parcels';
import { understand, type Usable } from './entry';
import { isCardFile, readCards } from './read-cards';
import { readRows } from './read-rows';

const PEOPLE_PER_PARCEL = 100;

interface ContactFile extends Pick<ContactImport, 'skipped' | 'warnings'> {
  people: Parcel<Usable>[];
}

function suggestCardsToo(error: unknown): never {
  if (isRefusal(error, UNREADABLE_FILE)) refuseField('file', UNREADABLE_CONTACTS);
  throw error;
}

export async function readContactFile(bytes: Uint8Array): Promise<ContactFile> {
  const entries = isCardFile(bytes)
    ? readCards(bytes)
    : await readRows(bytes).catch(suggestCardsToo);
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
