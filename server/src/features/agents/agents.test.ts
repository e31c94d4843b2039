import { accountsApi } from '@open-house/contract/accounts/endpoints';
import {
  agentsApi,
  APPLICATION_CHANGED,
  OUTSIDE_REGIONS,
} from '@open-house/contract/agents/endpoints';
import { DEFAULT_AGENT_REGIONS } from '@open-house/contract/agents/regions';
import { INVALID, NOT_FOUND, VERIFICATION_REQUIRED } from '@open-house/contract/core/errors';
import { MINUTE } from '@open-house/contract/core/time';
import { beforeEach, expect, test } from 'vitest';
import { LICENSE } from '../../../test/cast';
import { openLive } from '../../../test/live-client';
import { noticesOf } from '../../../test/notices';
import { expectRefusal, useTestServer } from '../../../test/test-server';

const { server, cast } = useTestServer();

let admin, agent;
beforeEach(async () => {
  server.clock.advance(MINUTE);
  admin = await cast.admin();
  agent = await cast.agent({ status: 'pending' });
});

const save = (changes) => agent.call(agentsApi.saveProfile, { ...LICENSE, ...changes });
const answer = (status, more) =>
  admin.call(agentsApi.setStatus, { userId: agent.id, status, ...more });
const applications = async (status) => (await admin.call(agentsApi.applications, { status })).items;
const ownApplication = async (status) =>
  (await applications(status)).find(({ id }) => id === agent.id);

test('the queue is oldest first, and an answer moves an agent out of it', async () => {
  server.clock.advance(MINUTE);
  const next = await cast.agent({ status: 'pending' });
  expect((await applications()).slice(-2)).toMatchObject([
    { id: agent.id, displayName: 'Alex Agent', email: agent.email, licenseNo: '9501234' },
    { id: next.id },
  ]);
  await answer('verified');
  expect(await ownApplication('pending')).toBeUndefined();
  expect(await ownApplication('verified')).toBeDefined();
});

test('admins hear of an application once, and their open queue hears of each edit', async () => {
  const { messages } = await openLive(server, admin);
  await save({ licenseNo: '9509999' });
  await expect.poll(() => messages).toContainEqual({ type: 'changed', topic: 'admin' });
  expect(await noticesOf(server, admin, 'verification_requested')).toMatchObject([
    { title: 'Alex Agent asks to be verified', route: '/admin/agents' },
  ]);
});

test('verifying unlocks the same session at once, and tells the agent once', async () => {
  const { messages } = await openLive(server, agent);
  await expectRefusal(cast.listing(agent), VERIFICATION_REQUIRED);
  await Promise.all([answer('verified'), answer('verified')]);
  await cast.listing(agent);
  await expect.poll(() => messages).toContainEqual({ type: 'changed', topic: 'accounts' });
  expect(await noticesOf(server, agent, 'verification_answered')).toMatchObject([
    { title: "You're verified" },
  ]);
});

test('a rejected agent is locked at once, reads the reason and can apply again', async () => {
  await answer('verified');
  await answer('rejected', { reason: 'That license has lapsed.' });
  await expectRefusal(cast.listing(agent), VERIFICATION_REQUIRED);
  const { agentProfile } = await agent.call(accountsApi.me);
  expect(agentProfile.rejectionReason).toBe('That license has lapsed.');
  expect(await save()).toMatchObject({ status: 'pending', rejectionReason: null });
  expect(await noticesOf(server, admin, 'verification_requested')).toHaveLength(2);
});

test.each([
  [{ licenseNo: '1' }, 'pending'],
  [{ memberId: '1' }, 'pending'],
  [{ state: 'Vermont' }, 'pending'],
  [{ brokerage: 'New Realty', phone: '401-555-0100' }, 'verified'],
  [{ memberId: ' cn20417 ', state: 'ma' }, 'verified'],
])('a verified agent who saves %j is %s, with the same code', async (changes, status) => {
  await answer('verified');
  expect(await save(changes)).toMatchObject({ status, agentCode: agent.agentCode });
});

test('an admin cannot verify details that changed while they were reading them', async () => {
  const { appliedAt } = await ownApplication();
  server.clock.advance(1);
  await save({ licenseNo: '666' });
  await expectRefusal(answer('verified', { appliedAt }), APPLICATION_CHANGED);
  await answer('verified', { appliedAt: (await ownApplication()).appliedAt });
});

test('the queue flags a license that a verified agent of the same state holds', async () => {
  await cast.agent({ licenseNo: 'RE-77', state: 'NH' });
  await save({ licenseNo: 're-77' });
  expect((await ownApplication()).isLicenseInUse).toBe(false);
  await save({ licenseNo: 're-77', state: 'NH' });
  expect((await ownApplication()).isLicenseInUse).toBe(true);
});

test('only someone who has applied can be verified', async () => {
  agent = await cast.signUp('agent', 'No License');
  await expectRefusal(answer('verified'), NOT_FOUND);
});

test('agent_regions decides who may apply, and leaves verified agents as they are', async () => {
  const regions = async () => (await cast.stranger.call(agentsApi.regions)).states;
  expect(await regions()).toEqual(DEFAULT_AGENT_REGIONS);
  await expectRefusal(save({ state: 'NJ' }), OUTSIDE_REGIONS);
  await expectRefusal(admin.call(agentsApi.saveRegions, { states: [] }), INVALID);
  await answer('verified');

  await admin.call(agentsApi.saveRegions, { states: ['nj', 'New Jersey', 'FL'] });
  expect(await regions()).toEqual(['NJ', 'FL']);
  expect((await save({ brokerage: 'New Realty' })).status).toBe('verified');
  await expectRefusal(cast.agent({ state: 'MA' }), OUTSIDE_REGIONS);
  expect((await save({ state: 'NJ' })).status).toBe('pending');
  await admin.call(agentsApi.saveRegions, { states: DEFAULT_AGENT_REGIONS });
});
