import { byId, changed, verifiedAgents, where } from '../../../test/simulation/facts';
import { setFollowUps } from './follow-ups.test-data';

export const commands = {
  set: ({ rows, pick, as }) =>
    setFollowUps({ call: as(pick(verifiedAgents(rows))) }, { isOn: pick([true, true, false]) }),
};

export const invariants = {
  'a follow-up is only for a visitor who agreed to email': (town) =>
    where(changed(town, 'deliveries'), { kind: ['thank_you', 'second_note'] }).filter(
      ({ visitId }) => !byId(town.rows.visits, visitId).emailConsentWording,
    ),
};
