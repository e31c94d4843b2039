import fc from 'fast-check';
import { expect, test } from 'vitest';
import { KEEPING_PLANS } from './kept-plans';
import { useTestServer } from './test-server';
import { FEATURES, stage, SWEEPS_IN_FULL } from './world';

const { server, cast } = useTestServer(KEEPING_PLANS);

const nested = (depth) => JSON.parse('{"a":'.repeat(depth) + '1' + '}'.repeat(depth));

/** Nothing that any field may hold. */
const NEVER_VALID = ['a\0b', 'x'.repeat(200_000)];
/** Refused before any field is read, so a quick run puts them only in an endpoint's first. */
const ABSURD_SHAPES = [nested(1_000), Array(20_000).fill('many')];
const ODD = [
  null,
  '',
  ' ',
  true,
  -1,
  1e308,
  0.1,
  '1e999',
  '\ud800',
  "'; --",
  '%_\\',
  '0000-00-00',
  '9999-12-31T23:59:59Z',
  {},
  [],
  [null],
  [[['deep']]],
  { toString: 1 },
];
const ODD_VALUES_A_FIELD = SWEEPS_IN_FULL ? 5 : 2;

const cursorAfter = (key) => Buffer.from(crypto.randomUUID() + key).toString('base64url');
/** Each fits some other list, or none. */
const CURSORS = [
  '',
  'a\0b',
  'words',
  '1.5',
  '9'.repeat(12),
  '2037-02-30',
  '2037-02-30 10:00:00+00',
  '2037-03-01 10:00:00+99',
  '2037-03-01 10:00:00+00',
].map(cursorAfter);

/** A value that the field takes, so that the bad one beside it reaches as deep as it can. */
function plausibleValue(schema, description) {
  if (description.fields) return plausibleInput(schema);
  if (description.innerType) return [plausibleValue(schema.innerType, description.innerType)];
  const candidates = [
    ...(description.oneOf ?? []),
    '2037-03-09T15:00:00Z',
    '2037-03-09',
    crypto.randomUUID(),
    'a@example.test',
    '6175550123',
    '02139',
    '234567',
    'BCDFGHJK',
    3,
    true,
  ];
  return candidates.find((candidate) => isValid(schema, candidate));
}

function isValid(schema, value) {
  try {
    return schema.isValidSync(value);
  } catch {
    // A rule that compares fields cannot run on one alone.
    return true;
  }
}

function plausibleInput(schema) {
  const required = Object.entries(schema.describe().fields).filter(([, { optional }]) => !optional);
  return Object.fromEntries(
    required.map(([name, description]) => [name, plausibleValue(schema.fields[name], description)]),
  );
}

/** The input, with one yes or no turned round if its answers would drop this field unjudged. */
function showing(field, schema, input) {
  const turned = Object.keys(input)
    .filter((name) => typeof input[name] === 'boolean')
    .map((name) => ({ ...input, [name]: !input[name] }));
  return [input, ...turned].find(
    (each) => field in schema.cast({ ...each, [field]: null }, { assert: false }),
  );
}

const asQuery = (input) =>
  Object.fromEntries(
    Object.entries(input).map(([name, value]) => [
      name,
      (typeof value === 'string' ? value : JSON.stringify(value ?? '')).toWellFormed(),
    ]),
  );

function expectClearAnswer(response, what) {
  expect(response.statusCode, what).toBeLessThan(500);
  if (response.statusCode < 400) return;
  expect(response.json(), what).toMatchObject({
    code: expect.any(String),
    message: expect.any(String),
  });
  expect(response.body.length, `${what}: length of the refusal`).toBeLessThan(5_000);
}

test.each(FEATURES)(
  '$feature: bad input is refused clearly, never with a 500',
  async ({ feature, endpoints }) => {
    const { send, allowed, inputs, params } = await stage(server, cast, feature);

    for (const endpoint of endpoints.filter(({ method }) => method !== 'DELETE')) {
      const [caller] = allowed[endpoint.access];
      const what = `${endpoint.method} ${endpoint.path}`;
      const attempt = (input) =>
        send(caller, endpoint, endpoint.method === 'GET' ? asQuery(input) : input);

      for (const name of endpoint.path.match(/(?<=:)\w+/g) ?? []) {
        const good = params[name];
        for (params[name] of ['a\0b', 'x'.repeat(90), crypto.randomUUID()])
          expectClearAnswer(await attempt({}), `${what} ${name}`);
        params[name] = good;
      }
      if (!endpoint.input) continue;

      const usual = inputs[endpoint.name] ?? plausibleInput(endpoint.input);
      for (const [at, field] of Object.keys(endpoint.input.fields).entries()) {
        const invalid = [...NEVER_VALID, ...(at === 0 || SWEEPS_IN_FULL ? ABSURD_SHAPES : [])];
        const good = showing(field, endpoint.input, usual);
        for (const value of [
          ...invalid,
          ...(field === 'cursor' ? CURSORS : []),
          ...fc.sample(fc.constantFrom(...ODD), {
            numRuns: ODD_VALUES_A_FIELD,
            seed: what.length * 31 + field.length,
          }),
        ]) {
          const response = await attempt({ ...good, [field]: value });
          const trial = `${what} ${field}=${JSON.stringify(value).slice(0, 30)}`;
          expectClearAnswer(response, trial);
          if (invalid.includes(value))
            expect(response.statusCode, trial).toBeGreaterThanOrEqual(400);
        }
      }
    }
  },
);

test.each([
  ['a body over 1 MB', 413, JSON.stringify({ email: 'x'.repeat(2_000_000) })],
  ['broken JSON', 400, '{"email":'],
  ['JSON that is no object', 400, '"text"'],
  ['100,000 levels of nesting', 413, `{"email":${'['.repeat(100_000)}${']'.repeat(100_000)}}`],
])('%s is refused', async (what, status, payload) => {
  const response = await server.app.inject({
    method: 'POST',
    url: '/api/auth/sign-in',
    headers: { 'content-type': 'application/json' },
    payload,
  });
  expectClearAnswer(response, what);
  expect(response.statusCode).toBe(status);
});

const UPLOADS = FEATURES.flatMap(({ feature, endpoints }) =>
  endpoints.filter(({ upload }) => upload).map((endpoint) => ({ feature, endpoint })),
);

test.each(UPLOADS)(
  '$endpoint.path refuses an empty, a meaningless and an oversized file',
  async ({ feature, endpoint }) => {
    const { world, allowed, params } = await stage(server, cast, feature);
    const [noise] = fc.sample(fc.uint8Array({ minLength: 2_000, maxLength: 2_000 }), 1);
    for (const bytes of [
      new Uint8Array(),
      noise,
      new Uint8Array(endpoint.upload.maxMegabytes * 2 ** 20 + 1),
    ]) {
      const refusal = await world[allowed[endpoint.access][0]]
        .call(endpoint, { ...params, file: new File([bytes], 'file') })
        .catch((error) => error);
      expect([400, 413, 415, 422]).toContain(refusal.status);
    }
  },
);

test('an empty body is fine where nothing is needed, even if it is called JSON', async () => {
  const headers = {
    authorization: `Bearer ${(await cast.buyer()).token}`,
    'content-type': 'application/json',
  };
  expect((await fetch(`${server.url}/api/me`, { method: 'DELETE', headers })).status).toBe(204);
});
