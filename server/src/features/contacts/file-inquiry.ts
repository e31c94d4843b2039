import type { ContactSource } from '@open-house/contract/contacts/contact';
import { formatDate } from '@open-house/contract/core/time';
import { emit } from '../../domain-events';
import type { Context } from '../../services';
import { EASTERN } from '../listings/time-zone';
import { changeFolder, filePerson, updateContact } from './change-folder';
import { inquiryFiled } from './domain-events';
import { findContactOfAccount } from './find-contact';
import { findNamesakes } from './known-people';
import { addressesGiven } from './person';
import { addEntry } from './timeline';

// An agent has no zone of their own, and the note gives only the day.
const NOTE_ZONE = EASTERN;

interface Inquiry {
  agentId: string;
  source: ContactSource;
  tag: string;
  /** Of its entry in the timeline. */
  title: string;
  name: string;
  phone?: string | null;
  email?: string | null;
  message?: string | null;
  /** With this, the contact goes when that account does. */
  accountId?: string;
}

/** Files someone who told an agent who they are. The same words again that day are not new. */
export function fileInquiry(
  request: Context,
  { agentId, source, tag, title, name, message, accountId, ...given }: Inquiry,
): Promise<{ contactId: string; isNew: boolean }> {
  return changeFolder(request, agentId, async (context) => {
    const notes = `Wrote on ${formatDate(context.now, NOTE_ZONE)}${message ? `: ${message}` : ''}`;
    const person = { name, ...addressesGiven(given), tags: [tag], notes };
    const known = accountId
      ? await findContactOfAccount(context, agentId, accountId)
      : (await findNamesakes(context, agentId, person))[0];
    const { id: contactId } = await filePerson(context, { agentId, source }, person, known);
    await updateContact(context, contactId, { accountId, isEdited: true });
    const lines = message ? [message] : [];
    const entryId = await addEntry(context, contactId, { kind: 'message', title, lines });
    if (entryId) await emit(context, inquiryFiled, { agentId, entryId });
    return { contactId, isNew: entryId !== undefined };
  });
}
