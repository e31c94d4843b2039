import { api } from '@open-house/contract/api';
import { MINUTE } from '@open-house/contract/core/time';
import { expect, test } from 'vitest';
import { useTestServer } from '../../../test/test-server';

const { server, cast } = useTestServer();

test('the log says which admin changed what, once each, and forgets names with their accounts', async () => {
  const [admin, reader] = [await cast.admin(), await cast.admin()];
  const agent = await cast.agent({ status: 'pending' });
  const userId = agent.id;
  async function act(endpoint, args) {
    server.clock.advance(MINUTE);
    await admin.call(endpoint, args);
  }
  const log = async () =>
    (await reader.call(api.audit.log)).items
      .toReversed()
      .map(({ adminName, action, aboutName, detail }) => [adminName, action, aboutName, detail]);

  await act(api.agents.setStatus, { userId, status: 'verified' });
  await act(api.agents.saveRegions, { states: ['MA', 'NH'] });
  const { id: listingId } = await cast.listing(agent);
  await reader.call(api.listings.reportAbuse, { listingId, reason: 'scam' });
  const [{ id: caseId }] = (await admin.call(api.moderation.cases)).items;
  for (const status of ['dismissed', 'hidden', 'hidden', 'dismissed'])
    await act(api.moderation.decide, { caseId, status });
  for (const isSuspended of [true, true, false])
    await act(api.admin.setSuspended, { userId, isSuspended });
  await act(api.admin.setRole, { userId, role: 'buyer' });

  const entries = [
    ['Ada Admin', 'Verified an agent', 'Alex Agent', null],
    ['Ada Admin', 'Set the agent regions', null, 'MA, NH'],
    ['Ada Admin', 'Dismissed the reports of a listing', 'Alex Agent', null],
    ['Ada Admin', 'Hid a listing', 'Alex Agent', null],
    ['Ada Admin', 'Restored a listing', 'Alex Agent', null],
    ['Ada Admin', 'Suspended an account', 'Alex Agent', null],
    ['Ada Admin', 'Lifted a suspension', 'Alex Agent', null],
    ['Ada Admin', 'Changed a role', 'Alex Agent', 'Agent to buyer'],
  ];
  expect(await log()).toEqual(entries);

  for (const person of [admin, agent]) await person.call(api.accounts.deleteAccount);
  expect(await log()).toEqual(entries.map(([, action, , detail]) => [null, action, null, detail]));
});
