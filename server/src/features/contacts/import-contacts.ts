import type { ContactImport } from '@open-house/contract/contacts/contact';
import type { Encoding } from '@open-house/contract/core/encodings';
import type { SignedIn } from '../../access/roles';
import { readBytes, type StoredFile } from '../../files/store/stored-files';
import { toUtf8 } from '../../files/to-utf8';
import { batchesOf } from '../../jobs/batches';
import { atomically, type Context } from '../../services';
import { adoptOptOuts } from '../consents/opt-outs';
import type { Usable } from './entry';
import { fileContacts, type Filing } from './file-contacts';
import { readContactFile } from './read-file';

const PEOPLE_PER_BATCH = 500;
const NO_ROOM = 'Already on file, with no room for more notes or tags.';

async function filePeople(context: Context, agentId: string, people: Usable[]): Promise<Filing[]> {
  const stopped = people.flatMap(({ optedOutAddresses }) => optedOutAddresses);
  await adoptOptOuts(context, agentId, stopped);
  return fileContacts(
    context,
    agentId,
    people.map(({ person }) => person),
  );
}

/**
 * Each batch commits by itself, so that the folder is never locked for long. If the import is cut
 * short, the same file again finishes it and doubles nobody.
 */
export async function importContacts(
  request: Context & SignedIn & { file: StoredFile; encoding?: Encoding | null },
): Promise<ContactImport> {
  const bytes = toUtf8(await readBytes(request, request.file.fileId), request.encoding);
  const { people, ...notes } = await readContactFile(bytes);
  const done = { created: 0, updated: 0, unchanged: 0, ...notes };
  for (const some of batchesOf(people, PEOPLE_PER_BATCH)) {
    const filings = await atomically(request, (context) =>
      filePeople(context, context.caller.id, some),
    );
    for (const { outcome } of filings) done[outcome] += 1;
    const full = some.filter((_, index) => !filings[index]?.isWhole);
    done.warnings.push(...full.map(({ place }) => ({ place, reason: NO_ROOM })));
  }
  return done;
}
