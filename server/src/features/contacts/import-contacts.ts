import type { ContactImport } from '@open-house/contract/contacts/contact';
import { atomically, type Context } from '../../services';
import { unpack } from '../../thread/parcels';
import { adoptOptOuts } from '../consents/consents';
import type { Usable } from './entry';
import { fileContacts, type Filing } from './file-contacts';

const NO_ROOM = 'Already on file, with no room for more notes or tags.';

async function filePeople(context: Context, agentId: string, people: Usable[]): Promise<Filing[]> {
  const stopped = people.flatMap(
    ({ hasOptedOut, details }) => (hasOptedOut && details.phone) || [],
  );
  await adoptOptOuts(context, agentId, stopped);
  return fileContacts(
    context,
    { agentId, source: 'import' },
    people.map(({ details }) => details),
  );
}

export async function importContacts(
  request: Context,
  agentId: string,
  bytes: Uint8Array,
): Promise<ContactImport> {
  const { people, skipped, warnings } = await request.offThread('readContactFile', bytes);
  return atomically(request, async (context) => {
    const done = { created: 0, updated: 0, unchanged: 0, skipped: [...skipped], warnings };
    for (const parcel of people) {
      const some = unpack(parcel);
      const filings = await filePeople(context, agentId, some);
      for (const { outcome } of filings) if (outcome !== 'full') done[outcome] += 1;
      const full = some.filter((_, index) => filings[index]?.outcome === 'full');
      done.skipped.push(...full.map(({ place }) => ({ place, reason: NO_ROOM })));
    }
    return done;
  });
}
