import { contactsApi } from '@open-house/contract/contacts/endpoints';
import { agentOf, byId, has, removed, verifiedAgents, where } from '../../../test/simulation/facts';

const OWN_WORDS = 'Wants a garden';
const isWrittenIn = ({ notes }) => notes.startsWith(OWN_WORDS);
const firstLineOf = ({ notes }) => notes.split('\n')[0];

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

  merge({ rows, pick, as }) {
    const { id: contactId, agentId } = pick(
      where(rows.contacts, { agentId: verifiedAgents(rows) }),
    );
    const other = pick(where(rows.contacts, { agentId }).filter(({ id }) => id !== contactId));
    return as(agentId)(contactsApi.merge, { contactId, otherId: other.id });
  },
};

export const weights = { writeNotes: 4 };

export const invariants = {
  "an agent's notes on a contact go only with their account or the visitor's": (town) =>
    removed(town, 'users').length > 0
      ? []
      : removed(town, 'contacts').filter(
          (gone) =>
            isWrittenIn(gone) &&
            !town.rows.contacts.some(({ notes }) => notes.includes(firstLineOf(gone))),
        ),

  'a contact holds only named visits that are leads of its agent': ({ rows }) =>
    rows.contactVisits.filter(
      ({ visitId, contactId }) =>
        byId(rows.visits, visitId).anonymous ||
        !has(rows.leads, { visitId, agentId: byId(rows.contacts, contactId).agentId }),
    ),

  "a contact leads to a client's activity only while they are linked": ({ rows }) =>
    rows.contacts.filter(
      ({ clientId, agentId }) => clientId && agentOf(rows, clientId) !== agentId,
    ),
};

export const secrets = ({ rows }) =>
  rows.contacts.filter(isWrittenIn).map(({ id, notes, agentId }) => ({
    text: notes,
    readers: [agentId],
    params: { contactId: id },
  }));
