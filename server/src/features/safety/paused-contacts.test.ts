import { accountsApi } from '@open-house/contract/accounts/endpoints';
import { links } from '@open-house/contract/core/links';
import { safetyApi } from '@open-house/contract/safety/endpoints';
import { expect, test } from 'vitest';
import { useTestServer } from '../../../test/test-server';
import { resetPassword } from '../accounts/codes.test-data';
import { guardedOpenHouse, raise } from './safety.test-data';

const { server, cast } = useTestServer();

async function countTextsTo(...contacts) {
  await server.runJobs();
  return contacts.map(({ phone }) => server.messageSender.sentTo(phone).length);
}

test("after a reset an alert has a link for the agent's own text, and reaches only contacts whom they keep", async () => {
  const { agent, event, dana, lee } = await guardedOpenHouse(cast);
  const owner = await resetPassword(server, agent);
  const { token, plan } = await raise(owner, event);
  expect(plan.contacts).toEqual([]);
  expect((await server.app.inject(links.panicAlert(token))).body).toContain('12 Elm Street');
  expect(await countTextsTo(dana, lee)).toEqual([0, 0]);

  for (const { id, title } of (await owner.call(accountsApi.pausedLinks)).links)
    await owner.call(accountsApi.answerPausedLink, { pausedLinkId: id, keep: /^Dana/.test(title) });
  expect((await owner.call(safetyApi.plan)).contacts).toMatchObject([{ name: 'Dana' }]);
  expect(await countTextsTo(dana, lee)).toEqual([1, 0]);
});

test('a reset does not take an open alert from those who got it', async () => {
  const { agent, event, dana, lee } = await guardedOpenHouse(cast);
  const { id: alertId } = await raise(agent, event);
  const owner = await resetPassword(server, agent);
  expect(await dana.call(safetyApi.alert, { alertId })).toMatchObject({ clearedAt: null });
  expect(await countTextsTo(dana, lee)).toEqual([1, 1]);
  await owner.call(safetyApi.saySafe, { alertId });
  expect(await countTextsTo(dana, lee)).toEqual([2, 2]);
});

test('the plan names who is off, until each is kept or added again', async () => {
  const { agent, dana, lee } = await guardedOpenHouse(cast);
  const owner = await resetPassword(server, agent);
  const { pausedContacts } = await owner.call(safetyApi.plan);
  expect(pausedContacts).toMatchObject([
    { name: 'Dana', phone: dana.phone },
    { name: 'Lee', phone: lee.phone },
  ]);
  await owner.call(accountsApi.answerPausedLink, { ...pausedContacts[0], keep: true });
  const plan = await owner.call(safetyApi.addContact, { name: 'Lee', phone: lee.phone });
  expect(plan).toMatchObject({ contacts: [{ name: 'Dana' }, { name: 'Lee' }], pausedContacts: [] });
});
