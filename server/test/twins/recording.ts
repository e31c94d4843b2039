import { createHash, randomUUID } from 'node:crypto';
import { EventEmitter, once } from 'node:events';
import { API_PREFIX } from '@open-house/contract/core/endpoint';
import Fastify from 'fastify';
import { extractText } from 'unpdf';
import { expect } from 'vitest';
import { idsOf } from '../../src/db/any-of';
import { features } from '../../src/features';
import { findBuyerProfile } from '../../src/features/buyers/profiles';
import { readHousehold } from '../../src/features/households/members';
import { loadListing } from '../../src/features/listings/load-listing';
import { readSellingSide } from '../../src/features/parties/selling-side';
import { LIVE_CHANNEL, sendEnvelopes } from '../../src/live/announce';
import { listen } from '../../src/live/listen';
import { FEATURES, paramsOf } from '../world';
import { NO_SHORTCUTS } from './shortcuts';
import { withoutChance } from './without-chance';

const READS = FEATURES.flatMap(({ endpoints }) => endpoints).filter(
  ({ method }) => method === 'GET',
);

const canFill = (path, { params }) => paramsOf(path).every((name) => params[name]);

async function listPages(server) {
  const paths = [];
  const app = Fastify().addHook('onRoute', ({ method, url }) => {
    if (method.includes('GET')) paths.push(url);
  });
  for (const { pages } of Object.values(features)) pages?.(app, server);
  await app.ready();
  await app.close();
  return paths;
}

async function contentOf(response) {
  const type = response.headers['content-type'] ?? 'text';
  if (type.includes('json')) return response.json();
  // A calendar file folds its long lines, which can cut an id in two.
  if (type.startsWith('text')) return response.body.replaceAll('\r\n ', '');
  if (!type.includes('pdf')) return [...createHash('sha256').update(response.rawPayload).digest()];
  const { text } = await extractText(new Uint8Array(response.rawPayload), { mergePages: true });
  // Where a line breaks depends on the widths of a code's letters.
  return text.replace(/\s+/g, ' ');
}

/** `take` gives every live message that was committed since it was last called. */
async function overhear(server) {
  const heard = [];
  const markers = new EventEmitter();
  function hear(payload) {
    const envelope = JSON.parse(payload);
    if (!markers.emit(envelope.userIds[0])) heard.push(envelope);
  }
  // A full PostgreSQL can refuse the first attempt, and a marker sent before the next would be lost.
  const listening = once(markers, 'listening');
  const stop = await listen(server.databaseUrl, {
    channels: { [LIVE_CHANNEL]: hear },
    onResumed: () => markers.emit('listening'),
  });
  await listening;
  async function take() {
    const marker = randomUUID();
    await Promise.all([
      once(markers, marker),
      sendEnvelopes(server, [{ userIds: [marker], message: { type: 'heartbeat' } }]),
    ]);
    return heard.splice(0);
  }
  return { take, stop };
}

/** Notes what reaches each person of the world who is on the home's selling side by then. */
export async function startRecording(play, shortcuts) {
  const { server, listing, common } = play;
  const received = {};
  const [witnessIds, replies] = [new Set(), new Set()];
  const [pages, live] = await Promise.all([listPages(server), overhear(server)]);
  const takeMessages = () => server.messageSender.sent.splice(0);
  takeMessages();

  const codes = [play.suspect.anonCode, play.lookalike.anonCode];
  const isCommon = (word) => common.has(word) && !codes.includes(word);
  function note(labels, value) {
    received[labels.join(' · ')] = withoutChance(value, isCommon);
  }

  async function sellingSide() {
    const ids = await readSellingSide(server, listing.id);
    return Object.entries(play).filter(([, person]) => ids.includes(person?.id));
  }

  /** Those who know most: the lead, a seller, and whoever is an agent or housemate of either buyer. */
  async function findWitnesses() {
    const ids = [(await loadListing(server, listing.id)).agentId, play.seller.id];
    for (const buyer of [play.suspect, play.lookalike]) {
      ids.push(...idsOf(await readHousehold(server, buyer.id)));
      ids.push((await findBuyerProfile(server, buyer.id))?.agentId);
    }
    ids.forEach((id) => witnessIds.add(id));
  }

  async function request(path, params, options) {
    const url = path.replace(/:(\w+)/g, (_, name) => params[name]);
    const response = await server.app.inject({ url, ...options });
    return {
      status: response.statusCode,
      file: response.headers['content-disposition'],
      content: await contentOf(response),
    };
  }

  /** A file names whoever asked for it, and is otherwise the same. */
  function isRepeat(path, reply, { displayName }) {
    const text = path + JSON.stringify(reply);
    const wordings = [text, text.replaceAll(displayName, 'The reader')];
    const isKnown = wordings.some((wording) => replies.has(wording));
    wordings.forEach((wording) => replies.add(wording));
    return isKnown;
  }

  /** One person after another, since some of these write. */
  async function callAs(people, when, endpoint, { params, inputs = {} }, unspared = new Set()) {
    const { method, path, name, download: isFile } = endpoint;
    for (const [who, person] of people) {
      const labels = [when, who, method, path];
      const { spares, learnFrom } = unspared.has(person.id) && !isFile ? NO_SHORTCUTS : shortcuts;
      if (spares(labels.join())) continue;
      const reply = await request(API_PREFIX + path, params, {
        method,
        headers: { authorization: `Bearer ${person.token}` },
        [method === 'GET' ? 'query' : 'payload']: inputs[name] ?? {},
      });
      if (learnFrom(labels.join(), { ...reply, isFile, isRepeat: isRepeat(path, reply, person) }))
        note(labels, reply);
    }
  }

  async function call(when, endpoints, scene) {
    const people = await sellingSide();
    for (const endpoint of endpoints.filter(({ path }) => canFill(path, scene)))
      await callAs(people, when, endpoint, scene);
  }

  /** In full, everyone reads and the witnesses take no shortcuts. Else only they read, and no files. */
  async function readEverything(when, { inFull }) {
    await findWitnesses();
    const people = (await sellingSide()).filter(([, { id }]) => inFull || witnessIds.has(id));
    const reads = READS.filter(
      ({ download, path }) => (inFull || !download) && canFill(path, play),
    );
    const unspared = inFull ? witnessIds : undefined;
    await Promise.all(reads.map((read) => callAs(people, when, read, play, unspared)));
    for (const path of pages.filter((each) => canFill(each, play)))
      note([when, 'page', path], await request(path, play.params));
  }

  /** Hints, notices, emails and texts, once the jobs that are due have run. */
  async function noteArrivals(when) {
    expect(await server.runJobs(), `failed jobs at ${when}`).toEqual([]);
    const [envelopes, messages] = [await live.take(), takeMessages()];
    for (const [who, { id, email, phone }] of await sellingSide()) {
      const arrivals = [
        ...envelopes.flatMap(({ userIds, message }) => (userIds.includes(id) ? message : [])),
        ...messages.filter(({ to }) => [email, phone].includes(to)),
      ];
      note(
        [when, who, 'arrivals'],
        arrivals.map((arrival) => ({ at: server.clock.now(), ...arrival })),
      );
    }
  }

  return { received, call, readEverything, noteArrivals, stop: live.stop };
}
