import { setTimeout } from 'node:timers/promises';
import { promisify } from 'node:util';
import { gunzip } from 'node:zlib';
import { MEGABYTE } from '@open-house/contract/core/file-size';
import { DAY, later, MINUTE, type Instant } from '@open-house/contract/core/time';
import {
  guardedRequests,
  type OutboundReply,
  type OutboundRequest,
  type SendRequest,
} from '../../outbound/send-request';
import type { Fields } from '../listing-imports/reso-records';
import { isFields } from '../listing-imports/reso-values';
import { RECORDS_PER_PAGE } from './queries';
import { textOf, type FeedContext, type FeedRecord, type Resource } from './resource';
import { VENDORS, type Feed } from './vendors';

const PAGE_LIMITS = { deadlineMs: 2 * MINUTE, maxReplyBytes: 64 * MEGABYTE };
const TIMESTAMP = /^\d{4}-\d\d-\d\dT[\d:.]+(Z|[+-]\d\d:\d\d)$/;

/** The operator chose the feed's own address, so it may be a private one. */
export const sendToFeed = guardedRequests(() => true);

/** Its message is for the admin, and quotes nothing that the feed sent. */
export class FeedError extends Error {
  constructor(
    message: string,
    readonly status = 0,
    readonly retryAfterMs = 0,
  ) {
    super(message);
  }
}

export const isAtFeed = (feed: Feed, url: string): boolean =>
  new URL(url).origin === new URL(feed.url).origin;

export function refusalIn({ status, headers }: OutboundReply, now: Instant): FeedError {
  const retryAfter = headers['retry-after'] ?? '0';
  const wait = /^\d+$/.test(retryAfter)
    ? Number(retryAfter) * 1000
    : Date.parse(retryAfter) - Date.parse(now);
  const cause =
    { 401: 'refused the token', 429: 'asked for fewer requests' }[status] ??
    'answered with an error';
  return new FeedError(`The feed ${cause} (${status}).`, status, Math.min(wait || 0, DAY));
}

const rests = new WeakMap<Feed, Promise<void>>();

/** Until the last request has had its share of the vendor's quota. Its reply is saved meanwhile. */
export async function keepToQuota(feed: Feed): Promise<void> {
  await rests.get(feed);
}

/** Requests go one at a time. */
export async function sendPaced(
  feed: Feed,
  send: SendRequest,
  request: OutboundRequest,
): Promise<OutboundReply> {
  const { msPerRequest, msPerMegabyte } = VENDORS[feed.kind];
  await keepToQuota(feed);
  const rest = setTimeout(msPerRequest);
  rests.set(feed, rest);
  const reply = await send(request);
  const msForSize = (reply.body.length / MEGABYTE) * msPerMegabyte;
  rests.set(
    feed,
    rest.then(() => setTimeout(msForSize)),
  );
  return reply;
}

async function readJson(reply: OutboundReply, now: Instant): Promise<Fields> {
  if (reply.status !== 200) throw refusalIn(reply, now);
  try {
    const isZipped = reply.headers['content-encoding'] === 'gzip';
    const bytes = isZipped
      ? await promisify(gunzip)(reply.body, { maxOutputLength: PAGE_LIMITS.maxReplyBytes })
      : reply.body;
    return { ...(JSON.parse(new TextDecoder().decode(bytes)) as Fields) };
  } catch {
    throw new FeedError("The feed's reply was cut short, or is not JSON.");
  }
}

const issuedTokens = new WeakMap<Feed, { token: string; renewAt: Instant }>();

/** Trestle exchanges `client_id:client_secret` for a token that lasts some hours. */
async function tokenFor({ feed, now }: FeedContext): Promise<string> {
  const [, id, secret] = /^([^:]+):(.+)$/.exec(feed.token) ?? [];
  if (feed.kind !== 'trestle' || !id || !secret) return feed.token;
  const issued = issuedTokens.get(feed);
  if (issued && issued.renewAt > now) return issued.token;

  const form = {
    grant_type: 'client_credentials',
    scope: 'api',
    client_id: id,
    client_secret: secret,
  };
  const { origin, pathname } = new URL(feed.url);
  const reply = await sendToFeed({
    url: `${origin}${pathname.replace(/\/(odata\/?)?$/i, '')}/oidc/connect/token`,
    method: 'POST',
    headers: { 'content-type': 'application/x-www-form-urlencoded' },
    body: new URLSearchParams(form).toString(),
  });
  // OAuth answers wrong credentials with 400.
  const grant = await readJson(reply.status === 400 ? { ...reply, status: 401 } : reply, now);
  const token = String(grant.access_token);
  issuedTokens.set(feed, {
    token,
    renewAt: later(now, (Number(grant.expires_in) || 0) * 1000 - 5 * MINUTE),
  });
  return token;
}

interface FeedPage {
  records: FeedRecord[];
  nextLink: string | null;
}

function nextLinkIn(
  feed: Feed,
  url: string,
  { headers }: OutboundReply,
  page: Fields,
): string | null {
  // Bridge's replication endpoint gives it in a header.
  const given =
    page['@odata.nextLink'] ??
    headers.next ??
    /<([^>]+)>; *rel="?next/.exec(String(headers.link))?.[1];
  if (!given) return null;
  const link = typeof given === 'string' && URL.canParse(given, url) && new URL(given, url).href;
  if (!link || !isAtFeed(feed, link))
    throw new FeedError("The feed's next page is on another site.");
  if (link === url) throw new FeedError("The feed's next page is the same page.");
  return link;
}

export async function fetchPage(
  context: FeedContext,
  { keyField }: Resource,
  url: string,
): Promise<FeedPage> {
  const { feed, now } = context;
  const headers = {
    authorization: `Bearer ${await tokenFor(context)}`,
    accept: 'application/json',
    'accept-encoding': 'gzip',
    prefer: `odata.maxpagesize=${RECORDS_PER_PAGE}`,
    'user-agent': 'OpenHouse',
  };
  const reply = await sendPaced(feed, sendToFeed, { url, headers, ...PAGE_LIMITS });
  if (reply.status === 401) issuedTokens.delete(feed);
  const page = await readJson(reply, now);
  if (!Array.isArray(page.value)) throw new FeedError("The feed's reply has no list of records.");

  const byKey = new Map<string, FeedRecord>();
  for (const fields of page.value.filter(isFields)) {
    const [key, stamp] = [textOf(fields[keyField]), textOf(fields[VENDORS[feed.kind].timestamp])];
    if (key) byKey.set(key, { key, modified: TIMESTAMP.test(stamp) ? stamp : '', fields });
  }
  if (page.value.length > 0 && byKey.size === 0)
    throw new FeedError(`The feed's records have no ${keyField}.`);
  return { records: [...byKey.values()], nextLink: nextLinkIn(feed, url, reply, page) };
}
