import { randomUUID } from 'node:crypto';
import { PASSWORD, register } from '../dev/people';
import { guardedOpenHouse, panicsPushedTo } from '../server/src/features/safety/safety.test-data';
import { expect, expectAccessible, follow, sees, tap, test, type } from './support/fixtures';
import { hold } from './support/panic-button';

test('an app that is too old asks for an update, and its panic button still works', async ({
  server,
  cast,
  open,
}) => {
  const { agent, dana } = await guardedOpenHouse(cast);
  server.operator.minAppVersion = '99.0.0';
  try {
    const host = await open(agent, '/agent');
    await sees(host, 'Time to update');
    await expectAccessible(host);
    await hold(host, 2_500);
    await expect.poll(() => panicsPushedTo(server, dana).length).toBe(1);

    server.operator.minAppVersion = undefined;
    await Promise.all([host.waitForEvent('load'), tap(host, 'Update Open House')]);
    await sees(host, 'Today');
  } finally {
    server.operator.minAppVersion = undefined;
  }
});

test('the policies open from sign-up, and an account is deleted from their web page', async ({
  server,
  open,
}) => {
  const email = `${randomUUID()}@example.test`;
  await register(server.url, { role: 'buyer', displayName: 'Bea', email });
  const signUp = await open(null, '/sign-up');
  const [page] = await Promise.all([
    signUp.context().waitForEvent('page'),
    follow(signUp, 'Privacy policy'),
  ]);
  await sees(page, 'What is stored');
  await expectAccessible(page);

  await follow(page, 'Delete your account');
  await follow(page, 'Sign in to delete it');
  await type(page, 'Email', email);
  await type(page, 'Password', PASSWORD);
  await tap(page, 'Sign in');
  await tap(page, 'Delete my account');
  await tap(page, 'Delete for good');
  await sees(page, 'Your account has been deleted.');
});
