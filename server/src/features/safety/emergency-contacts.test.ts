import { accountsApi } from '@open-house/contract/accounts/endpoints';
import { VERIFICATION_REQUIRED } from '@open-house/contract/core/errors';
import { DAY } from '@open-house/contract/core/time';
import { CONTACTS_FULL, safetyApi, TOO_MANY_NUMBERS } from '@open-house/contract/safety/endpoints';
import { expect, test } from 'vitest';
import { expectRefusal, refusalsAmong, useTestServer } from '../../../test/test-server';
import { readContacts } from './read-contacts';
import { guardedOpenHouse, newNumber, raise, relative } from './safety.test-data';

const { server, cast } = useTestServer();

const add = (agent, phone, name = 'Kin') => agent.call(safetyApi.addContact, { name, phone });
const reachOf = async (agent) =>
  (await agent.call(safetyApi.plan)).contacts.map(({ getsPush }) => getsPush);

test('a push needs a proved number, a registered device and a sender', async () => {
  const { agent, dana } = await guardedOpenHouse(cast);
  await add(agent, (await relative(cast, { hasDevice: false })).phone);
  expect(await reachOf(agent)).toEqual([true, false, false]);

  const withNoSender = await readContacts({ ...server, pushSender: undefined }, agent.id);
  expect(withNoSender[0].getsPush).toBe(false);

  await dana.call(accountsApi.signOut);
  expect(await reachOf(agent)).toEqual([false, false, false]);
});

test('the agent learns nothing of the account behind a number', async () => {
  const { agent, event, dana } = await guardedOpenHouse(cast);
  await add(agent, (await relative(cast, { hasDevice: false })).phone);
  const { plan } = await raise(agent, event);
  expect(JSON.stringify(plan)).not.toMatch(new RegExp(`Surname|${dana.id}|${dana.email}`));
  // An account with no device looks just like no account.
  expect(plan.alert.recipients.map(({ push }) => push)).toEqual(['sending', 'none', 'none']);
});

test('one number in two spellings is one contact, and a short one is explained', async () => {
  const agent = await cast.agent();
  await add(agent, '(617) 555-0123', 'Mum');
  expect((await add(agent, '1.617.555.0123', 'Mom')).contacts).toMatchObject([
    { name: 'Mom', phone: '+16175550123' },
  ]);
  await expect(add(agent, '555-0123')).rejects.toMatchObject({
    fields: { phone: 'Enter a phone number with its area code.' },
  });
});

test('five additions at once leave three contacts', async () => {
  const agent = await cast.agent();
  const refusals = await refusalsAmong(Array.from({ length: 5 }, () => add(agent, newNumber())));
  expect(refusals).toEqual([CONTACTS_FULL.code, CONTACTS_FULL.code]);
  expect(await reachOf(agent)).toHaveLength(3);
});

test('adding and removing cannot probe more than 12 numbers a week', async () => {
  const agent = await cast.agent();
  for (let probe = 0; probe < 12; probe += 1) {
    const { contacts } = await add(agent, newNumber());
    await agent.call(safetyApi.removeContact, { emergencyContactId: contacts[0].id });
  }
  server.clock.advance(7 * DAY - 1);
  await expectRefusal(add(agent, newNumber()), TOO_MANY_NUMBERS);
  server.clock.advance(1);
  expect((await add(agent, newNumber())).contacts).toHaveLength(1);
});

test('an agent who was never verified cannot probe, and a host whose verification lapsed can add', async () => {
  await expectRefusal(
    add(await cast.agent({ status: 'pending' }), newNumber()),
    VERIFICATION_REQUIRED,
  );
  const { agent } = await guardedOpenHouse(cast);
  await cast.setAgentStatus(agent, 'pending');
  expect((await add(agent, newNumber())).contacts).toHaveLength(3);
});

test('an account says whether its safety plan can be asked for', async () => {
  const { agent: lapsed } = await guardedOpenHouse(cast);
  await cast.setAgentStatus(lapsed, 'pending');
  const { agent, assistant } = await cast.team();
  const [waiting, buyer] = await Promise.all([cast.agent({ status: 'pending' }), cast.buyer()]);
  const people = [agent, lapsed, assistant, waiting, buyer];
  const accounts = await Promise.all(people.map(({ call }) => call(accountsApi.me)));
  const plans = await Promise.allSettled(people.map(({ call }) => call(safetyApi.plan)));
  const expected = [true, true, false, false, false];
  expect(accounts.map(({ hasSafetyTools }) => hasSafetyTools)).toEqual(expected);
  expect(plans.map(({ status }) => status === 'fulfilled')).toEqual(expected);
});
