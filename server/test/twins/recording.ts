import { createHash, randomUUID } from 'node:crypto';
import { EventEmitter, once } from 'node:events';
import { API_PREFIX } from '@open-house/contract/core/endpoint';
import Fastify from 'fastify';
import { extractText } from 'unpdf';
import { expect } from 'vitest';
import { features } from '../../src/features';
import { readSellingSide } from '../../src/features/parties/selling-side';
import { LIVE_CHANNEL, sendEnvelopes } from '../../src/live/announce';
import { listen } from '../../src/live/listen';
import { FEATURES, paramsOf } from '../world';
import { withoutChance } from './without-chance';

const READS = FEATURES.flatMap(({ endpoints }) => endpoints).filter(
  ({ method }) => method === 'GET',
);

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
  const stop = await listen(server.databaseUrl, {
    channels: { [LIVE_CHANNEL]: hear },
    onResumed() {},
  });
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
export async function startRecording(play) {
  const { server, listing, common } = play;
  const received = {};
  const refused = new Set();
  const [pages, live] = await Promise.all([listPages(server), overhear(server)]);
  const takeMessages = () => server.messageSender.sent.splice(0);
  takeMessages();

  const codes = [play.suspect.anonCode, play.lookalike.anonCode];
  const isCommon = (word) => common.includes(word) && !codes.includes(word);
  function note(labels, value) {
    received[labels.join(' · ')] = withoutChance(value, isCommon);
  }

  async function sellingSide() {
    const ids = await readSellingSide(server, listing.id);
    return Object.entries(play).filter(([, person]) => ids.includes(person?.id));
  }

  async function request(labels, path, params, options) {
    if (paramsOf(path).some((name) => !params[name])) return;
    const url = path.replace(/:(\w+)/g, (_, name) => params[name]);
    const response = await server.app.inject({ url, ...options });
    note([...labels, path], {
      status: response.statusCode,
      file: response.headers['content-disposition'],
      content: await contentOf(response),
    });
    return response.statusCode;
  }

  async function callAs([who, { token }], when, endpoints, { params, inputs = {} }) {
    for (const { method, path, name } of endpoints) {
      const status = await request([when, who, method], API_PREFIX + path, params, {
        method,
        headers: { authorization: `Bearer ${token}` },
        [method === 'GET' ? 'query' : 'payload']: inputs[name] ?? {},
      });
      if (method === 'GET' && status === 403) refused.add(who + path);
    }
  }

  /** One person after another, since some of these write. */
  async function call(when, endpoints, scene) {
    for (const person of await sellingSide()) await callAs(person, when, endpoints, scene);
  }

  /** Short of `inFull`, it leaves out files, and what a person has already been refused. */
  async function readEverything(when, { inFull }) {
    const readsFor = ([who]) =>
      READS.filter(({ download, path }) => inFull || !(download || refused.has(who + path)));
    const people = await sellingSide();
    await Promise.all(people.map((person) => callAs(person, when, readsFor(person), play)));
    for (const path of pages) await request([when, 'page'], path, play.params);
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
