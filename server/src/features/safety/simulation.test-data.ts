import { safetyApi } from '@open-house/contract/safety/endpoints';
import { expect } from 'vitest';
import { changed, column, has, verifiedAgents, where } from '../../../test/simulation/facts';

const openAlerts = (rows) => where(rows.alerts, { clearedAt: null });

export const commands = {
  async prepare({ rows, pick, as, newId }) {
    const agent = as(
      pick(verifiedAgents(rows).filter((agentId) => !has(rows.emergencyContacts, { agentId }))),
    );
    await agent(safetyApi.addContact, { name: 'Dana', phone: `617-44${newId().slice(3, 8)}` });
    await agent(safetyApi.setTimer, { isOn: pick([true, true, false]) });
  },

  /** Whatever has become of their license, or of the event that their phone remembers. */
  async panic({ rows, pick, as, newId }) {
    const agentId = pick(column(where(rows.users, { role: 'agent' }), 'id'));
    const theirs = rows.events.filter((event) =>
      [event.hostId, event.formerHostId].includes(agentId),
    );
    const [id, eventId] = [newId(), pick([undefined, ...column(theirs, 'id')])];
    const raising = as(agentId)(safetyApi.raiseAlert, { id, token: `token-${id}`, eventId });
    await expect(raising).resolves.toBeDefined();
  },

  saySafe({ rows, pick, as }) {
    const { id: alertId, agentId } = pick(openAlerts(rows));
    return as(agentId)(safetyApi.saySafe, { alertId });
  },
};

export const weights = { prepare: 1, panic: 1, saySafe: 1 };

const untextedContacts = ({ rows, step }, { agentId }) =>
  where(rows.emergencyContacts, { agentId }).filter(({ phone }) => !has(step.sent, { to: phone }));

export const invariants = {
  'each emergency contact is texted when an alert begins, and when it is cleared': (town) =>
    changed(town, 'alerts')
      .filter(({ was, clearedAt }) => was?.clearedAt !== clearedAt)
      .filter(({ agentId }) => !has(changed(town, 'emergencyContacts'), { agentId }))
      .flatMap((alert) => untextedContacts(town, alert)),

  'only its agent clears an alert': (town) =>
    changed(town, 'alerts').filter(
      ({ was, clearedAt, agentId }) =>
        clearedAt && !was?.clearedAt && !town.step.callers.includes(agentId),
    ),
};

export const secrets = ({ rows }) =>
  rows.emergencyContacts.map(({ phone, agentId }) => ({
    text: phone,
    readers: [agentId],
    params: {},
  }));
