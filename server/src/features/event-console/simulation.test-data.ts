import { eventConsoleApi } from '@open-house/contract/event-console/endpoints';
import { asParty, byId } from '../../../test/simulation/facts';

export const commands = {
  note(town) {
    const { id: visitId, eventId, listingId } = town.pick(town.rows.visits);
    const note = town.newText('Asked about the roof');
    return asParty(town, listingId, 'manage')(eventConsoleApi.mark, { eventId, visitId, note });
  },
};

export const secrets = ({ rows }) =>
  rows.visitNotes.map(({ visitId, note, agentId }) => {
    const { eventId, listingId } = byId(rows.visits, visitId);
    return { text: note, readers: [agentId], params: { eventId, listingId } };
  });
