import { UNREADABLE_CONTACTS, type ContactImport } from '@open-house/contract/contacts/contact';
import { isRefusal, refuseField } from '@open-house/contract/core/errors';
import { UNREADABLE_FILE } from '@open-house/contract/core/file-errors';
import { understand, type TakeEntry, type Usable } from './entry';
import { isCardFile, readCards } from './read-cards';
import { readRows } from './read-rows';

interface ContactFile extends Pick<ContactImport, 'skipped' | 'warnings' | 'unusedColumns'> {
  people: Usable[];
}

function suggestCardsToo(error: unknown): never {
  if (isRefusal(error, UNREADABLE_FILE)) refuseField('file', UNREADABLE_CONTACTS);
  throw error;
}

export async function readContactFile(bytes: Uint8Array): Promise<ContactFile> {
  const file: ContactFile = { people: [], skipped: [], warnings: [], unusedColumns: [] };

  const take: TakeEntry = (entry) => {
    const read = 'reason' in entry ? entry : understand(entry);
    if ('reason' in read) return void file.skipped.push(read);
    file.people.push(read);
    file.warnings.push(...read.warnings.map((reason) => ({ place: read.place, reason })));
  };
  if (isCardFile(bytes)) readCards(bytes, take);
  else file.unusedColumns = await readRows(bytes, take).catch(suggestCardsToo);
  return file;
}
