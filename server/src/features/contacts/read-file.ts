import { UNREADABLE_CONTACTS, type ContactImport } from '@open-house/contract/contacts/contact';
import { isRefusal, refuseField } from '@open-house/contract/core/errors';
import { UNREADABLE_FILE } from '@open-house/contract/core/file-errors';
import { Packer, type Parcel } from '../../thread/parcels';
import { understand, type TakeEntry, type Usable } from './entry';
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
  const people = new Packer<Usable>(PEOPLE_PER_PARCEL);
  const notes: Omit<ContactFile, 'people'> = { skipped: [], warnings: [] };

  const take: TakeEntry = (entry) => {
    const read = 'reason' in entry ? entry : understand(entry);
    if ('reason' in read) return void notes.skipped.push(read);
    people.add(read);
    notes.warnings.push(...read.warnings.map((reason) => ({ place: read.place, reason })));
  };
  if (isCardFile(bytes)) readCards(bytes, take);
  else await readRows(bytes, take).catch(suggestCardsToo);
  return { people: people.finish(), ...notes };
}
