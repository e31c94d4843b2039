import { DAY } from '@open-house/contract/core/time';
import { extractText } from 'unpdf';
import { beforeAll, expect, test } from 'vitest';
import { KEEPING_PLANS } from './kept-plans';
import { useTestServer } from './test-server';
import { openLive } from './live-client';
import { takeSnapshot } from './snapshot';
import {
  FEATURES,
  MARKED_NAME,
  MARKED_PHONE,
  paramsOf,
  SCENES,
  stage,
  SWEEPS_IN_FULL,
  TEAMMATES,
} from './world';

const { server, cast } = useTestServer(KEEPING_PLANS);

const READS = FEATURES.flatMap(({ endpoints }) => endpoints).filter(
  ({ method }) => method === 'GET',
);

const canFill = ({ path }, { params }) => paramsOf(path).every((name) => params[name]);

async function readableText(response) {
  const isPdf = response.headers['content-type'] === 'application/pdf';
  const printed = isPdf
    ? (await extractText(new Uint8Array(response.rawPayload), { mergePages: true })).text
    : '';
  return JSON.stringify(response.headers) + response.body + printed;
}

/** All that one person can be sent: the feature's reads and writes, then the other reads, then pushes. */
async function everythingSentTo(caller, staged, endpoints, chooseOthers = () => READS) {
  const { world, send, inputs } = staged;
  const own = endpoints.filter(({ method, name }) => method === 'GET' || inputs[name]);
  const texts = [];
  for (const endpoint of own)
    texts.push([
      endpoint.path,
      await readableText(await send(caller, endpoint, inputs[endpoint.name])),
    ]);
  await server.runJobs();
  const others = (await chooseOthers()).filter((read) => canFill(read, staged));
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

/** How often the stored rows name the anonymous buyer or their visit. */
async function countMentions({ buyer, visit }) {
  const { text } = await takeSnapshot(server);
  return text.match(new RegExp([marksOf(buyer).source, buyer.anonCode, visit.id].join('|'), 'g'))
    .length;
}

/** The world with no scene in it, and the reads that show the buyer there, by name or by code. */
let plain;
beforeAll(async () => {
  const staged = await stage(server, cast, 'the rest');
  const { buyer } = staged.world;
  plain = { ...staged, mentions: await countMentions(staged.world), showingBuyer: new Set() };
  for (const caller of ['buyersAgent', 'agent', 'seller'])
    for (const [path, text] of await everythingSentTo(caller, staged, []))
      if (marksOf(buyer).test(text) || holdsCode(text, buyer)) plain.showingBuyer.add(path);
});

/**
 * A full run makes every read after every scene. A quick one makes the feature's own, those that
 * its scene opens and those that show the buyer. If the scene has stored anything about the buyer,
 * it makes all the rest too, except for the files.
 */
async function readsAfter({ feature, endpoints }, world) {
  if (SWEEPS_IN_FULL || feature === 'the rest') return READS;
  const isAboutBuyer = (await countMentions(world)) !== plain.mentions;
  return READS.filter(
    (read) =>
      endpoints.includes(read) ||
      !canFill(read, plain) ||
      (!read.download && (isAboutBuyer || plain.showingBuyer.has(read.path))),
  );
}

test.each(SCENES)(
  "$feature: the host and the seller never get an anonymous buyer's mark, nor their agent the code",
  async ({ feature, endpoints }) => {
    const staged = await stage(server, cast, feature);
    const { buyer } = staged.world;
    const reads = endpoints.filter(({ method }) => method === 'GET');
    const others = () => readsAfter({ feature, endpoints }, staged.world);
    const toTheirAgent = await everythingSentTo('buyersAgent', staged, reads, others);
    expect(toTheirAgent.filter(([, text]) => holdsCode(text, buyer))).toEqual([]);
    expect(toTheirAgent.some(([, text]) => marksOf(buyer).test(text))).toBe(true);

    for (const caller of ['agent', 'seller']) {
      const live = await openLive(server, staged.world[caller]);
      const texts = await everythingSentTo(caller, staged, endpoints, others);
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
