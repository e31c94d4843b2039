import { TEMPLATES } from '@open-house/contract/texting/message';
import type { Context } from '../../services';
import { changeFolder } from '../contacts/change-folder';
import { addEntry } from '../contacts/timeline';
import { loadListing } from '../listings/load-listing';
import type { RunRow } from './tables';

/** Puts a turn in its contact's timeline, which outlasts the run. */
export function noteText(request: Context, run: RunRow, recipientId: string): Promise<void> {
  return changeFolder(request, run.agentId, async (context) => {
    const { db } = context;
    const ofVisit = db
      .selectFrom('contactVisits')
      .select('contactId')
      .where('visitId', '=', recipientId);
    const contact = await db
      .selectFrom('contacts')
      .select('id')
      .where('agentId', '=', run.agentId)
      .where('id', 'in', [recipientId, ofVisit])
      .executeTakeFirst();
    if (!contact) return;
    const { address } = await loadListing(context, run.listingId);
    const lines = [`${TEMPLATES[run.kind]}, about ${address}`];
    await addEntry(context, contact.id, { kind: 'message', title: 'Text prepared', lines });
  });
}
