import {
  ACCOUNT_DETAILS_NEEDED,
  ONE_TIME_CODE_SPENT,
} from '@open-house/contract/accounts/credentials';
import { accountsApi } from '@open-house/contract/accounts/endpoints';
import { LINK_CANNOT_RESUME } from '@open-house/contract/accounts/paused-link';
import { buyersApi } from '@open-house/contract/buyers/endpoints';
import { clientsApi } from '@open-house/contract/clients/endpoints';
import { SIGNED_OUT } from '@open-house/contract/core/errors';
import { formatPhone } from '@open-house/contract/core/phone';
import { sql } from 'kysely';
import { beforeEach, expect, test } from 'vitest';
import { PASSWORD } from '../../../../dev/people';
import { noticesOf } from '../../../test/notices';
import { overtake } from '../../../test/overtake';
import { expectRefusal, useTestServer } from '../../../test/test-server';
import { newNumber } from '../safety/safety.test-data';
import { codeIn, proveEmail, provePhone, resetPassword } from './codes.test-data';

const { server, cast } = useTestServer();

let agent, maker, phone;
beforeEach(async () => {
  agent = await cast.agent({ displayName: 'Robin Rep' });
  maker = await cast.buyer({ agentCode: agent.agentCode });
  phone = newNumber();
  await provePhone(maker, phone);
});

async function signInByPhone(newcomer) {
  const code = codeIn(await cast.stranger.call(accountsApi.sendSignInCode, { phone }));
  return cast.stranger.call(accountsApi.signInByPhone, { phone, code, ...newcomer });
}
const linksOf = async (owner) => (await owner.call(accountsApi.pausedLinks)).links;
const answer = (owner, { id }, keep) =>
  owner.call(accountsApi.answerPausedLink, { pausedLinkId: id, keep });
const clientsOfAgent = async () => (await agent.call(clientsApi.list)).items;

test("whoever signed up with someone else's email is out once its owner resets the password", async () => {
  await maker.call(accountsApi.saveCredentials, {
    email: `own-${maker.email}`,
    currentPassword: PASSWORD,
  });
  const owner = await resetPassword(server, maker);
  const visit = await cast.checkIn(owner, (await cast.openHouse()).event);

  await expectRefusal(maker.call(accountsApi.me), SIGNED_OUT);
  await expectRefusal(signInByPhone(), ACCOUNT_DETAILS_NEEDED);
  expect(visit).toMatchObject({ represented: false, buyerAgentId: null });
  expect(visit.anonCode).not.toBe(maker.anonCode);
  expect(await clientsOfAgent()).toEqual([]);
  expect(await noticesOf(server, agent, 'client_checked_in')).toEqual([]);
  expect(await owner.call(accountsApi.me)).toMatchObject({
    emailToProve: null,
    hasPausedLinks: true,
  });
  expect(await linksOf(owner)).toMatchObject([
    { title: 'Robin Rep' },
    { title: formatPhone(phone) },
  ]);
});

test('links that the owner keeps work again', async () => {
  const owner = await resetPassword(server, maker);
  for (const link of await linksOf(owner)) await answer(owner, link, true);
  expect((await signInByPhone()).user).toMatchObject({ id: owner.id, hasPausedLinks: false });
  expect(await clientsOfAgent()).toMatchObject([{ id: owner.id }]);
});

test('links that the owner removes are gone, and a second reset does not bring them back', async () => {
  const owner = await resetPassword(server, await resetPassword(server, maker));
  for (const link of await linksOf(owner)) await answer(owner, link, false);
  expect(await owner.call(accountsApi.me)).toMatchObject({ phone: null, hasPausedLinks: false });
  expect(await clientsOfAgent()).toEqual([]);
});

test('a number that another account has proved since, or a rejected agent, cannot be kept', async () => {
  const owner = await resetPassword(server, maker);
  await signInByPhone({ role: 'buyer', displayName: 'Max Maker' });
  await cast.setAgentStatus(agent, 'rejected');
  for (const link of await linksOf(owner))
    await expectRefusal(answer(owner, link, true), LINK_CANNOT_RESUME);
  expect(await linksOf(owner)).toHaveLength(2);
});

test('a reset through a proved address pauses nothing', async () => {
  await proveEmail(maker);
  expect(await (await resetPassword(server, maker)).call(accountsApi.me)).toMatchObject({
    phone,
    hasPausedLinks: false,
    buyerProfile: { agentId: agent.id, anonCode: maker.anonCode },
  });
});

test.each([
  ['a sign-in by phone', () => signInByPhone(), ONE_TIME_CODE_SPENT],
  ['a new number', () => provePhone(maker, newNumber()), SIGNED_OUT],
  [
    'a link to an agent',
    () => maker.call(buyersApi.saveProfile, { agentCode: agent.agentCode }),
    SIGNED_OUT,
  ],
  [
    'a new password',
    () =>
      maker.call(accountsApi.saveCredentials, {
        email: maker.email,
        currentPassword: PASSWORD,
        newPassword: 'still my own',
      }),
    SIGNED_OUT,
  ],
])('%s that the reset overtakes is refused', async (_, attempt, refusal) => {
  const reset = sql`
    with ended as (delete from sessions where user_id = ${maker.id})
    update users set phone = null where id = ${maker.id}
  `;
  await expectRefusal(
    overtake(server, attempt, (db) => ({ execute: () => reset.execute(db) })),
    refusal,
  );
});
