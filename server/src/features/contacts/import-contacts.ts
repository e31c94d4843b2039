import type { ContactImport } from '@open-house/contract/contacts/contact';
import { mapInTurns } from '../../in-turns';
import { atomically, type Context } from '../../services';
import { adoptOptOuts } from '../texting/consents';
import { understand } from './entry';
import { fileContacts } from './file-contacts';
import { isCardFile, readCards } from './read-cards';
import { readRows } from './read-rows';

const NO_ROOM = 'Already on file, with no room for more notes or tags.';

export async function importContacts(
  request: Context,
  agentId: string,
  bytes: Uint8Array,
): Promise<ContactImport> {
  const entries = await (isCardFile(bytes) ? readCards(bytes) : readRows(bytes));
  const read = await mapInTurns(entries, (entry) =>
    'reason' in entry ? entry : understand(entry),
  );
  const usable = read.filter((entry) => 'details' in entry);

  const filings = await atomically(request, async (context) => {
    const stopped = usable.flatMap(
      ({ hasOptedOut, details }) => (hasOptedOut && details.phone) || [],
    );
    await adoptOptOuts(context, agentId, stopped);
    return fileContacts(
      context,
      { agentId, source: 'import' },
      usable.map(({ details }) => details),
    );
  });

  const count = (wanted: string): number =>
    filings.filter(({ outcome }) => outcome === wanted).length;
  const full = usable.filter((_, index) => filings[index]?.outcome === 'full');
  return {
    created: count('created'),
    updated: count('updated'),
    unchanged: count('unchanged'),
    skipped: [
      ...read.filter((entry) => 'reason' in entry),
      ...full.map(({ place }) => ({ place, reason: NO_ROOM })),
    ],
    warnings: usable.flatMap(({ place, warnings }) =>
      warnings.map((reason) => ({ place, reason })),
    ),
  };
}
