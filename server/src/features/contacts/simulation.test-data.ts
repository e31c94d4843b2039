import { contactsApi } from '@open-house/contract/contacts/endpoints';
import { byId, removed, verifiedAgents, where } from '../../../test/simulation/facts';

const OWN_WORDS = 'Wants a garden';
const isWrittenIn = ({ notes }) => notes.startsWith(OWN_WORDS);

export const commands = {
  writeNotes({ rows, pick, as, newText }) {
    const {
      id: contactId,
      agentId,
      name,
      phone,
    } = pick(where(rows.contacts, { agentId: verifiedAgents(rows) }));
    return as(agentId)(contactsApi.update, { contactId, name, phone, notes: newText(OWN_WORDS) });
  },
};

export const weights = { writeNotes: 4 };

export const invariants = {
  "an agent's notes on a contact go only with their own account": (town) =>
    removed(town, 'contacts').filter(
      (contact) => isWrittenIn(contact) && byId(town.rows.users, contact.agentId),
    ),
};

export const secrets = ({ rows }) =>
  rows.contacts.filter(isWrittenIn).map(({ id, notes, agentId }) => ({
    text: notes,
    readers: [agentId],
    params: { contactId: id },
  }));
