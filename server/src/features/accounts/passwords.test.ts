import { randomUUID } from 'node:crypto';
import {
  EMAIL_TAKEN,
  NO_EMAIL_TO_PROVE,
  ONE_TIME_CODE_SPENT,
  UNKNOWN_EMAIL,
  WRONG_CURRENT_PASSWORD,
  WRONG_PASSWORD,
} from '@open-house/contract/accounts/credentials';
import { accountsApi } from '@open-house/contract/accounts/endpoints';
import { createClient } from '@open-house/contract/core/client';
import { SIGNED_OUT, TOO_MANY_TRIES } from '@open-house/contract/core/errors';
import { MINUTE } from '@open-house/contract/core/time';
import { createDecoder } from 'fast-jwt';
import { beforeEach, describe, expect, onTestFinished, test } from 'vitest';
import { PASSWORD } from '../../../../dev/people';
import { openLive } from '../../../test/live-client';
import { overtake } from '../../../test/overtake';
import { expectRefusal, useTestServer } from '../../../test/test-server';
import { SESSION_LIFETIME } from '../../access/sessions';
import { codeIn, proveEmail, resetPassword } from './codes.test-data';
import { pruneExpired } from './prune';

const { server, cast } = useTestServer();
const { call } = cast.stranger;
const NEW_PASSWORD = 'a better password';

let buyer;
beforeEach(async () => {
  buyer = await cast.buyer();
});

const freshEmail = () => `${randomUUID()}@example.test`;
const signIn = (password = PASSWORD, email = buyer.email) =>
  call(accountsApi.signIn, { email, password });
const register = (email) =>
  call(accountsApi.register, { email, password: PASSWORD, role: 'buyer', displayName: 'Bo' });
const meWith = ({ token }) => createClient({ serverUrl: server.url, token })(accountsApi.me);

describe('signing in and out', () => {
  test('an email matches in any letter case, so it cannot be registered twice', async () => {
    const shouted = ` ${buyer.email.toUpperCase()} `;
    expect((await signIn(PASSWORD, shouted)).user.id).toBe(buyer.id);
    await expectRefusal(register(shouted), EMAIL_TAKEN);
  });

  test('a wrong password and an unknown email get the same answer', async () => {
    await expectRefusal(signIn('not the password'), WRONG_PASSWORD);
    await expectRefusal(signIn(PASSWORD, freshEmail()), WRONG_PASSWORD);
  });

  test('the token carries role and status, and a browser gets it in an HttpOnly cookie', async () => {
    const { email } = await cast.agent();
    const response = await server.app.inject({
      method: 'POST',
      url: '/api/auth/sign-in',
      payload: { email, password: PASSWORD },
    });
    const { token } = response.json();
    expect(createDecoder()(token)).toMatchObject({ role: 'agent', agentStatus: 'verified' });
    expect(response.cookies).toMatchObject([{ value: token, httpOnly: true, sameSite: 'Lax' }]);
  });

  test('nobody makes themselves an admin or an agent by adding a field', async () => {
    const details = { email: freshEmail(), password: PASSWORD, role: 'buyer', displayName: 'Bo' };
    const { user } = await call(accountsApi.register, { ...details, isAdmin: true });
    expect(user.isAdmin).toBe(false);
    await buyer.call(accountsApi.rename, { displayName: 'Bea B.', role: 'agent', isAdmin: true });
    expect(await meWith(buyer)).toMatchObject({
      displayName: 'Bea B.',
      role: 'buyer',
      isAdmin: false,
    });
  });

  test('a sign-in that a change of password overtakes gets no session', async () => {
    const changePassword = (db) =>
      db.updateTable('users').set({ passwordHash: 'new' }).where('id', '=', buyer.id);
    await expectRefusal(overtake(server, signIn, changePassword), WRONG_PASSWORD);
  });

  test('signing out ends that session and its live connection, and no other', async () => {
    const otherDevice = await signIn();
    const { socket } = await openLive(server, buyer);
    await buyer.call(accountsApi.signOut);
    await expectRefusal(meWith(buyer), SIGNED_OUT);
    await expect.poll(() => socket.readyState).toBe(socket.CLOSED);
    expect((await meWith(otherDevice)).id).toBe(buyer.id);
  });
});

describe('limits', () => {
  test('of thirty parallel guesses ten are judged, and the account opens again in 15 minutes', async () => {
    const guesses = await Promise.allSettled(Array.from({ length: 30 }, () => signIn('guess')));
    expect(guesses.filter(({ reason }) => reason.code === WRONG_PASSWORD.code)).toHaveLength(10);
    server.clock.advance(15 * MINUTE - 1);
    await expectRefusal(signIn(), TOO_MANY_TRIES);
    server.clock.advance(1);
    expect((await signIn()).user.id).toBe(buyer.id);
  });

  async function signInFrom(remoteAddress, password, times = 1) {
    const payload = { email: buyer.email, password };
    const replies = await Promise.all(
      Array.from({ length: times }, () =>
        server.app.inject({ method: 'POST', url: '/api/auth/sign-in', payload, remoteAddress }),
      ),
    );
    return Math.max(...replies.map(({ statusCode }) => statusCode));
  }

  test('however often someone guesses from one address, the owner gets in from another', async () => {
    expect(await signInFrom('127.0.0.2', 'guess', 110)).toBe(429);
    expect(await signInFrom('127.0.0.3', PASSWORD)).toBe(200);
  });

  test('a hundred guesses from many addresses close the email, until a reset clears every count', async () => {
    for (let host = 1; host <= 10; host += 1)
      expect(await signInFrom(`127.0.1.${host}`, 'guess', 10)).toBe(401);
    expect(await signInFrom('127.0.1.11', PASSWORD)).toBe(429);
    await resetPassword(server, buyer, PASSWORD);
    expect(await signInFrom('127.0.1.1', PASSWORD)).toBe(200);
  });

  test('one email can be tried at sign-up ten times', async () => {
    const email = freshEmail();
    await register(email);
    for (let tries = 1; tries < 10; tries += 1) await expectRefusal(register(email), EMAIL_TAKEN);
    await expectRefusal(register(email), TOO_MANY_TRIES);
  });

  test('two hundred people on one address can each mistype, ask for a code and sign up', async () => {
    const join = (email) =>
      Promise.all([
        expectRefusal(signIn('mistyped', `x${email}`), WRONG_PASSWORD),
        call(accountsApi.sendResetCode, { email }),
        register(email),
      ]);
    await server.db.deleteFrom('tries').execute();
    await join(freshEmail());
    // The first counts for all but the last, since each one's password would take a hash.
    await server.db
      .updateTable('tries')
      .set((row) => ({ count: row('count', '*', 199) }))
      .execute();
    await join(freshEmail());
  });

  test.each([
    ['/api/auth/sign-in', 401],
    ['/api/auth/reset-codes', 200],
    ['/api/auth/register', 200],
  ])(
    'an address that has used up %s is refused for any email, and no other is',
    async (url, usual) => {
      const details = { password: PASSWORD, role: 'buyer', displayName: 'Bo' };
      const from = async (remoteAddress) => {
        const payload = { ...details, email: freshEmail() };
        return (await server.app.inject({ method: 'POST', url, payload, remoteAddress }))
          .statusCode;
      };
      await server.db.deleteFrom('tries').execute();
      await from('127.0.0.2');
      await server.db.updateTable('tries').set({ count: 20_000 }).execute();
      expect([await from('127.0.0.2'), await from('127.0.0.3')]).toEqual([429, usual]);
    },
  );
});

describe('resetting a password', () => {
  async function resetFor(email) {
    await call(accountsApi.sendResetCode, { email });
    const { code, channel, to } = server.codeSender.sent.at(-1);
    expect([channel, to]).toEqual(['email', email]);
    return () => call(accountsApi.resetPassword, { email, code, password: NEW_PASSWORD });
  }

  test('it signs in, ends the other sessions, and works once', async () => {
    const reset = await resetFor(buyer.email);
    expect((await meWith(await reset())).id).toBe(buyer.id);
    await expectRefusal(meWith(buyer), SIGNED_OUT);
    await expectRefusal(signIn(), WRONG_PASSWORD);
    await signIn(NEW_PASSWORD);
    await expectRefusal(reset(), ONE_TIME_CODE_SPENT);
  });

  test('only someone who has the code learns that an email has no account', async () => {
    const reset = await resetFor(freshEmail());
    await expectRefusal(reset(), UNKNOWN_EMAIL);
  });
});

describe('changing the email or the password', () => {
  const save = (changes) =>
    buyer.call(accountsApi.saveCredentials, {
      email: buyer.email,
      currentPassword: PASSWORD,
      ...changes,
    });

  test('it needs the current password and a free email', async () => {
    await expectRefusal(save({ currentPassword: 'a guess' }), WRONG_CURRENT_PASSWORD);
    await expectRefusal(save({ currentPassword: undefined }), WRONG_CURRENT_PASSWORD);
    await expectRefusal(save({ email: (await cast.buyer()).email }), EMAIL_TAKEN);
  });

  test('a new address takes effect only once its own code has proved it', async () => {
    const email = freshEmail();
    const oldAddressCode = codeIn(await buyer.call(accountsApi.sendEmailProof));
    await save({ email, newPassword: '' });
    await expectRefusal(
      buyer.call(accountsApi.proveEmail, { code: oldAddressCode }),
      ONE_TIME_CODE_SPENT,
    );
    await expectRefusal(signIn(PASSWORD, email), WRONG_PASSWORD);
    expect((await signIn()).user).toMatchObject({ email: buyer.email, emailToProve: email });

    await proveEmail(buyer);
    expect(server.codeSender.sent.at(-1).to).toBe(email);
    expect((await signIn(PASSWORD, email)).user).toMatchObject({
      id: buyer.id,
      emailToProve: null,
    });
    await expectRefusal(proveEmail(buyer), NO_EMAIL_TO_PROVE);
  });

  test('an address that waits is not reserved, and saving the present one ends the wait', async () => {
    await proveEmail(buyer);
    const email = freshEmail();
    await save({ email });
    expect((await register(email)).user.emailToProve).toBe(email);
    await expectRefusal(proveEmail(buyer), EMAIL_TAKEN);
    await save();
    expect(await meWith(buyer)).toMatchObject({ email: buyer.email, emailToProve: null });
  });

  test('where no email can be sent, a new address takes effect at once, as unproved', async () => {
    await proveEmail(buyer);
    const { channels } = server.codeSender;
    onTestFinished(() => void (server.codeSender.channels = channels));
    server.codeSender.channels = ['sms'];
    const email = freshEmail();
    await save({ email });
    expect(await meWith(buyer)).toMatchObject({ email, emailToProve: email });
  });

  test('a new password ends every session but this one', async () => {
    const otherDevice = await signIn();
    await save({ newPassword: NEW_PASSWORD });
    await expectRefusal(meWith(otherDevice), SIGNED_OUT);
    expect((await meWith(buyer)).id).toBe((await signIn(NEW_PASSWORD)).user.id);
  });
});

test('pruning removes codes, tries and sessions once they have expired, and not before', async () => {
  async function tablesWithRows(after) {
    server.clock.advance(after);
    await server.runJob(pruneExpired);
    const kept = [];
    for (const table of ['oneTimeCodes', 'tries', 'sessions'])
      if (await server.db.selectFrom(table).selectAll().executeTakeFirst()) kept.push(table);
    return kept;
  }
  await call(accountsApi.sendResetCode, { email: buyer.email });
  expect(await tablesWithRows(10 * MINUTE - 1)).toEqual(['oneTimeCodes', 'tries', 'sessions']);
  expect(await tablesWithRows(1)).toEqual(['tries', 'sessions']);
  expect(await tablesWithRows(SESSION_LIFETIME - 10 * MINUTE - 1)).toEqual(['sessions']);
  expect(await tablesWithRows(1)).toEqual([]);
});
