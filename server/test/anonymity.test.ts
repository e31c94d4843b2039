import { DAY } from '@open-house/contract/core/time';
import { extractText } from 'unpdf';
import { expect, test } from 'vitest';
import { useTestServer } from './test-server';
import { openLive } from './live-client';
import { FEATURES, MARKED_NAME, MARKED_PHONE, SCENES, stage, TEAMMATES } from './world';

const { server, cast } = useTestServer();

const EVERY_ENDPOINT = FEATURES.flatMap(({ endpoints }) => endpoints);

async function readableText(response) {
  const isPdf = response.headers['content-type'] === 'application/pdf';
  const printed = isPdf
    ? (await extractText(new Uint8Array(response.rawPayload), { mergePages: true })).text
    : '';
  return JSON.stringify(response.headers) + response.body + printed;
}

/** All that one person can be sent: the feature's reads and writes, then every other read, then pushes. */
async function everythingSentTo(caller, { world, params, send, inputs }, endpoints) {
  const own = endpoints.filter(({ method, name }) => method === 'GET' || inputs[name]);
  const others = EVERY_ENDPOINT.filter(
    ({ method, path }) =>
      method === 'GET' && (path.match(/(?<=:)\w+/g) ?? []).every((name) => params[name]),
  );
  const texts = [];
  for (const endpoint of own)
    texts.push([
      endpoint.path,
      await readableText(await send(caller, endpoint, inputs[endpoint.name])),
    ]);
  await server.runJobs();
  for (const endpoint of others)
    texts.push([endpoint.path, await readableText(await send(caller, endpoint))]);
  const notices = await server.db
    .selectFrom('notifications')
    .selectAll()
    .where('userId', '=', world[caller].id)
    .execute();
  return [...texts, ['notifications', JSON.stringify(notices)]];
}

function marksOf({ id, email }) {
  const phone = MARKED_PHONE.slice(-10).replace(/(...)(...)(....)/, '$1\\D{0,2}$2\\D?$3');
  return new RegExp([...MARKED_NAME.split(' '), id, email, phone].join('|'), 'i');
}

const holdsCode = (text, { anonCode }) => new RegExp(`(#|")${anonCode}\\b`).test(text);

test.each(SCENES)(
  "$feature: the host and the seller never get an anonymous buyer's mark, nor their agent the code",
  async ({ feature, endpoints }) => {
    const staged = await stage(server, cast, feature);
    const { buyer } = staged.world;
    const reads = endpoints.filter(({ method }) => method === 'GET');
    const toTheirAgent = await everythingSentTo('buyersAgent', staged, reads);
    expect(toTheirAgent.filter(([, text]) => holdsCode(text, buyer))).toEqual([]);
    expect(toTheirAgent.some(([, text]) => marksOf(buyer).test(text))).toBe(true);

    for (const caller of ['agent', 'seller']) {
      const live = await openLive(server, staged.world[caller]);
      const texts = await everythingSentTo(caller, staged, endpoints);
      texts.push(['the live connection', JSON.stringify(live.messages)]);
      live.close();

      expect(texts.filter(([, text]) => marksOf(buyer).test(text))).toEqual([]);
      expect(texts.some(([, text]) => holdsCode(text, buyer))).toBe(true);
    }
  },
);

test.each([
  ...TEAMMATES.map((caller) => ({ caller, scene: 'leads', getsCode: false })),
  { caller: 'coAgent', scene: 'reports', getsCode: true },
  { caller: 'secondSeller', scene: 'reports', getsCode: true },
  { caller: 'formerSeller', scene: 'reports', getsCode: false },
  { caller: 'lateCoAgent', scene: 'reports', getsCode: false },
  { caller: 'lateCoAgent', scene: 'compliance', getsCode: false },
])(
  "$scene: $caller never gets an anonymous buyer's mark, and their code: $getsCode",
  async ({ caller, scene, getsCode }) => {
    const staged = await stage(server, cast, scene);
    const { buyer } = staged.world;
    // An anonymous acknowledgement shows only once its day is over.
    server.clock.advance(DAY);
    const texts = await everythingSentTo(caller, staged, []);
    expect(texts.filter(([, text]) => marksOf(buyer).test(text))).toEqual([]);
    const holdingCode = texts.filter(([, text]) => holdsCode(text, buyer)).map(([path]) => path);
    expect(holdingCode.length > 0, holdingCode.join()).toBe(getsCode);
  },
);

test('the same search finds the mark of a buyer who signs in by name', async () => {
  const staged = await stage(server, cast, 'visits');
  const { agent, listing, buyer } = staged.world;
  await cast.checkIn(buyer, await cast.event(agent, listing), { anonymous: false });
  const texts = await everythingSentTo('seller', staged, []);
  expect(texts.some(([, text]) => marksOf(buyer).test(text))).toBe(true);
});
