import { once } from 'node:events';
import { request } from 'node:http';
import { accountsApi } from '@open-house/contract/accounts/endpoints';
import { api } from '@open-house/contract/api';
import { EMPTY_FILE } from '@open-house/contract/core/file-errors';
import pg from 'pg';
import { extractText } from 'unpdf';
import { expect, onTestFinished, test } from 'vitest';
import { PASSWORD, register } from '../../../dev/people';
import { openDatabase } from '../../src/db/database';
import { systemClock } from '../../src/services';
import { castOf } from '../cast';
import { useProduction } from './processes';

const production = useProduction();
const JSON_BODY = { 'content-type': 'application/json' };

test('missing and weak settings stop it, each with one clear line', async () => {
  const running = production.run(['serve'], { SECRET: 'password'.repeat(5), DATABASE_URL: '' });
  expect(await running.exitCode).toBe(1);
  expect(running.output.trim().split('\n')).toEqual([
    expect.stringMatching(/^DATABASE_URL must be set/),
    expect.stringMatching(/^SECRET must be at least 32 random/),
  ]);
});

test('two processes start together on an empty database, and work as one server', async () => {
  const [one, two] = await Promise.all([
    production.serve({ APPLE_TEAM_ID: 'ABCDE12345' }),
    production.serve(),
  ]);
  expect(one.output).toContain('phone sign-in and password reset are hidden');

  const ada = await register(one.url, {
    role: 'buyer',
    displayName: 'Ada Quixotic',
    email: 'ada@example.test',
  });
  expect(await production.run(['make-admin', 'ADA@example.test']).exitCode).toBe(0);
  expect(await ada.call(accountsApi.me)).toMatchObject({ isAdmin: true });

  const signIn = ({ url }, password) =>
    fetch(`${url}/api/auth/sign-in`, {
      method: 'POST',
      headers: JSON_BODY,
      body: JSON.stringify({ email: ada.email, password }),
    });
  const { headers } = await signIn(two, PASSWORD);
  expect(headers.get('set-cookie')).toMatch(/HttpOnly; Secure; SameSite=Lax/);
  expect(headers.get('content-security-policy')).toContain("frame-ancestors 'none'");
  expect(headers.get('strict-transport-security')).toContain('max-age');

  const cookie = headers.get('set-cookie').split(';')[0];
  const signOut = (more) =>
    fetch(`${one.url}/api/auth/sign-out`, { method: 'POST', headers: { cookie, ...more } });
  expect((await signOut()).status, 'a forged request has the cookie but not the header').toBe(401);
  expect((await signOut({ 'x-account-id': ada.id })).status).toBe(204);

  for (let guess = 0; guess < 10; guess += 1) await signIn(guess % 2 ? one : two, 'a wrong guess');
  expect((await signIn(one, PASSWORD)).status, 'the limit is shared').toBe(429);

  const { paths } = await (await fetch(`${one.url}/api/openapi.json`)).json();
  const endpoints = Object.values(api).flatMap((feature) => Object.values(feature));
  expect(
    endpoints.filter(
      ({ method, path }) =>
        !paths[`/api${path.replace(/:(\w+)/g, '{$1}')}`]?.[method.toLowerCase()],
    ),
  ).toEqual([]);
  expect(await (await fetch(`${one.url}/.well-known/apple-app-site-association`)).text()).toContain(
    'ABCDE12345.app.openhouse',
  );

  await fetch(`${one.url}/api/listings/${ada.id}?city=Secretville`);
  await expect.poll(() => one.output).toContain('"route":"/api/listings/:listingId"');
  for (const secret of [ada.id, ada.email, ada.token, PASSWORD, 'Quixotic', 'Secretville'])
    expect(one.output + two.output).not.toContain(secret);
});

test('it starts, with its worker, as a user who has no name and no home', async () => {
  const running = await production.serve({
    NODE_OPTIONS: `--import=${new URL('nameless-user.mjs', import.meta.url)}`,
    USER: '',
    HOME: undefined,
    PGUSER: process.env.PGUSER ?? pg.defaults.user,
  });
  expect((await fetch(`${running.url}/api/health`)).status).toBe(200);
  await expect.poll(() => running.output).toContain('Worker started');
});

test('its worker thread draws a PDF, and refuses a file with the cause', async () => {
  const { url } = await production.serve();
  const db = openDatabase(production.databaseUrl);
  onTestFinished(() => db.destroy());
  const { agent, event } = await castOf({ url, db, clock: systemClock }).openHouse();

  const { bytes } = await agent.call(api.door.sign, { eventId: event.id });
  expect((await extractText(bytes)).text.join()).toContain(event.checkInCode);
  await expect(
    agent.call(api.listingImports.run, { file: new File(['Address'], 'homes.csv') }),
  ).rejects.toMatchObject({ ...EMPTY_FILE, fields: { file: EMPTY_FILE.message } });
});

test('told to stop, it finishes the request in hand and exits cleanly', async () => {
  const { url, child, exitCode } = await production.serve();
  const slow = request(`${url}/api/auth/register`, {
    method: 'POST',
    agent: false,
    headers: { ...JSON_BODY, expect: '100-continue' },
  });
  await once(slow, 'continue');
  child.kill('SIGTERM');
  await expect
    .poll(() =>
      fetch(`${url}/api/health`).then(
        ({ ok }) => ok,
        () => false,
      ),
    )
    .toBe(false);

  slow.end(
    JSON.stringify({
      role: 'buyer',
      displayName: 'Lee Late',
      email: 'lee@example.test',
      password: PASSWORD,
    }),
  );
  const [response] = await once(slow, 'response');
  expect(response.resume().statusCode).toBe(200);
  expect(await exitCode).toBe(0);
});
