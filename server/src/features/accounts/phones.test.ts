import {
  ACCOUNT_DETAILS_NEEDED,
  CODE_NOT_SENT,
  CODES_UNAVAILABLE,
  LAST_WAY_IN,
  ONE_TIME_CODE_SPENT,
  PHONE_TAKEN,
  WRONG_ONE_TIME_CODE,
} from '@open-house/contract/accounts/credentials';
import { accountsApi } from '@open-house/contract/accounts/endpoints';
import { createClient } from '@open-house/contract/core/client';
import { INVALID, TOO_MANY_TRIES } from '@open-house/contract/core/errors';
import { DAY, MINUTE } from '@open-house/contract/core/time';
import { beforeEach, describe, expect, test, vi } from 'vitest';
import { expectRefusal, useTestServer } from '../../../test/test-server';
import { proveEmail } from './codes.test-data';

const { server, cast } = useTestServer();
const { call } = cast.stranger;
const NEWCOMER = { role: 'seller', displayName: 'Nia New' };

let [phone, numbers] = ['', 0];
beforeEach(() => {
  numbers += 1;
  phone = `+1617555${1000 + numbers}`;
});

const lastCode = () => server.codeSender.sent.at(-1).code;
const wrong = (code) => code.replace(/^./, (digit) => (Number(digit) + 1) % 10);
const signIn = (code, details = NEWCOMER) =>
  call(accountsApi.signInByPhone, { phone, code, ...details });

async function signInCode(typed = phone) {
  await call(accountsApi.sendSignInCode, { phone: typed });
  return lastCode();
}

async function prove(person) {
  await person.call(accountsApi.sendPhoneProof, { phone });
  await person.call(accountsApi.provePhone, { phone, code: lastCode() });
}

async function phoneOnlyAccount() {
  const { token } = await signIn(await signInCode());
  return { call: createClient({ serverUrl: server.url, token }) };
}

describe('signing in by phone', () => {
  test('a new number is asked for a name and a role, and its code still works', async () => {
    const code = await signInCode();
    await expectRefusal(signIn(code, {}), ACCOUNT_DETAILS_NEEDED);
    expect((await signIn(code)).user).toMatchObject({ ...NEWCOMER, phone, email: null });
  });

  test('the number and the code are taken as people type them', async () => {
    const { user } = await signIn(await signInCode());
    const code = await signInCode(phone.replace(/^\+1(...)(...)/, '($1) $2-'));
    expect((await signIn(code.replace(/.../, '$& '), {})).user.id).toBe(user.id);
  });

  test("a number that an agent only typed does not open that agent's account", async () => {
    await cast.agent({ phone });
    await expectRefusal(signIn(await signInCode(), {}), ACCOUNT_DETAILS_NEEDED);
  });
});

describe('a one-time code', () => {
  test('is stored with neither its digits nor its number', async () => {
    const code = await signInCode();
    const stored = await server.db.selectFrom('oneTimeCodes').selectAll().execute();
    expect(stored).not.toEqual([]);
    expect(JSON.stringify(stored)).not.toMatch(new RegExp(`${code}|${phone.slice(2)}`));
  });

  test('lasts ten minutes', async () => {
    const code = await signInCode();
    server.clock.advance(10 * MINUTE - 1);
    await expectRefusal(signIn(code, {}), ACCOUNT_DETAILS_NEEDED);
    server.clock.advance(1);
    await expectRefusal(signIn(code), ONE_TIME_CODE_SPENT);
  });

  test('works on the fifth try', async () => {
    const code = await signInCode();
    for (let tries = 0; tries < 4; tries += 1)
      await expectRefusal(signIn(wrong(code)), WRONG_ONE_TIME_CODE);
    expect((await signIn(code)).user.phone).toBe(phone);
  });

  test('allows five wrong tries, however many come at once, and is then spent', async () => {
    const code = await signInCode();
    const tries = await Promise.allSettled(Array.from({ length: 20 }, () => signIn(wrong(code))));
    expect(tries.filter(({ reason }) => reason.code === WRONG_ONE_TIME_CODE.code)).toHaveLength(5);
    await expectRefusal(signIn(code), ONE_TIME_CODE_SPENT);
  });

  test('works once, also in a race', async () => {
    const code = await signInCode();
    const tries = await Promise.allSettled(Array.from({ length: 8 }, () => signIn(code)));
    expect(tries.filter(({ reason }) => reason?.code === ONE_TIME_CODE_SPENT.code)).toHaveLength(7);
  });

  test('is good only for the purpose and the account that asked', async () => {
    await (await cast.buyer()).call(accountsApi.sendPhoneProof, { phone });
    const code = lastCode();
    await expectRefusal(signIn(code), ONE_TIME_CODE_SPENT);
    const other = await cast.buyer();
    await expectRefusal(other.call(accountsApi.provePhone, { phone, code }), ONE_TIME_CODE_SPENT);
  });

  test('goes to one number five times in 15 minutes and twenty times a day', async () => {
    for (let burst = 0; burst < 4; burst += 1) {
      for (let sent = 0; sent < 5; sent += 1) await signInCode();
      await expectRefusal(signInCode(), TOO_MANY_TRIES);
      server.clock.advance(15 * MINUTE);
    }
    await expectRefusal(signInCode(), TOO_MANY_TRIES);
    server.clock.advance(DAY);
    await signInCode();
  });

  test('that the sender refuses is reported as not sent', async () => {
    vi.spyOn(server.codeSender, 'send').mockRejectedValueOnce({ code: 'landline' });
    await expectRefusal(signInCode(), CODE_NOT_SENT);
  });
});

describe('proving a number', () => {
  test('lets it open the account, until it is removed', async () => {
    const buyer = await cast.buyer();
    await prove(buyer);
    expect((await signIn(await signInCode())).user).toMatchObject({ id: buyer.id, role: 'buyer' });
    await buyer.call(accountsApi.removePhone);
    await expectRefusal(signIn(await signInCode(), {}), ACCOUNT_DETAILS_NEEDED);
  });

  test('takes it from an account that has an email too', async () => {
    const [former, present] = [await cast.buyer(), await cast.buyer()];
    await prove(former);
    await prove(present);
    expect((await former.call(accountsApi.me)).phone).toBeNull();
    expect((await present.call(accountsApi.me)).phone).toBe(phone);
  });

  test('never leaves an account with no way in', async () => {
    const owner = await phoneOnlyAccount();
    await expectRefusal(prove(await cast.buyer()), PHONE_TAKEN);
    await expectRefusal(owner.call(accountsApi.removePhone), LAST_WAY_IN);

    const email = 'nia@example.test';
    await expectRefusal(owner.call(accountsApi.saveCredentials, { email }), INVALID);
    await owner.call(accountsApi.saveCredentials, { email, newPassword: 'long enough' });
    await proveEmail(owner);
    await owner.call(accountsApi.removePhone);
    const { user } = await call(accountsApi.signIn, { email, password: 'long enough' });
    expect(user).toMatchObject({ ...NEWCOMER, phone: null });
  });
});

test('a sender that has only email sends resets and refuses texts', async () => {
  const { channels } = server.codeSender;
  server.codeSender.channels = ['email'];
  await expectRefusal(signInCode(), CODES_UNAVAILABLE);
  await call(accountsApi.sendResetCode, { email: 'mail-only@example.test' });
  server.codeSender.channels = channels;
});

describe('a server with no CodeSender', () => {
  const { stranger } = useTestServer({ hasSenders: false }).cast;

  test('says so, and refuses to send', async () => {
    expect(await call(accountsApi.options)).toEqual({ codeChannels: ['sms', 'email'] });
    expect(await stranger.call(accountsApi.options)).toEqual({ codeChannels: [] });
    await expectRefusal(stranger.call(accountsApi.sendSignInCode, { phone }), CODES_UNAVAILABLE);
  });
});
