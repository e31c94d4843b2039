// The one way to call an address that came from outside: a push endpoint, a webhook, a feed's photo.
import { once } from 'node:events';
import http, { type IncomingHttpHeaders, type IncomingMessage } from 'node:http';
import https from 'node:https';
import { MEGABYTE } from '@open-house/contract/core/file-size';
import {
  RequestFilteringHttpAgent,
  RequestFilteringHttpsAgent,
  type RequestFilteringAgentFilter as AddressFilter,
} from 'request-filtering-agent';

const USUAL_DEADLINE_MS = 10_000;
const IDLE_CONNECTION_MS = 5_000;

export interface OutboundRequest {
  url: string;
  method?: 'GET' | 'POST';
  headers?: Record<string, string>;
  body?: string | Uint8Array;
  /** For all of it, from the name's look-up to the reply's last byte. */
  deadlineMs?: number;
  maxReplyBytes?: number;
}

export interface OutboundReply {
  status: number;
  headers: IncomingHttpHeaders;
  body: Buffer;
}

/** Resolves with any status, and follows no redirect. Rejects only with an `OutboundError`. */
export type SendRequest = (request: OutboundRequest) => Promise<OutboundReply>;

const FAILURES = {
  not_public: 'That address is not on the public internet.',
  timed_out: 'That address did not answer in time.',
  too_large: 'The reply from that address was too large.',
  unreachable: 'That address could not be reached.',
};

/** Its message never quotes the address, which can hold a secret. */
export class OutboundError extends Error {
  constructor(
    readonly code: keyof typeof FAILURES,
    cause?: unknown,
  ) {
    super(FAILURES[code], { cause });
  }
}

const isPublic: AddressFilter = (_, { range }) => range === 'unicast';

async function readReply(reply: IncomingMessage, maxBytes: number): Promise<OutboundReply> {
  const parts: Buffer[] = [];
  let size = 0;
  for await (const part of reply as AsyncIterable<Buffer>) {
    size += part.length;
    if (size > maxBytes) throw new OutboundError('too_large');
    parts.push(part);
  }
  return { status: reply.statusCode ?? 0, headers: reply.headers, body: Buffer.concat(parts) };
}

/** Judges the address that a name resolves to, as it connects. `fetch` would ignore these agents. */
export function guardedRequests(mayReach = isPublic): SendRequest {
  const filter: AddressFilter = (...address) => {
    if (!mayReach(...address)) throw new OutboundError('not_public');
    return true;
  };
  // The filter alone decides, so that its refusal can be told from a failure.
  const guard = { filter, allowPrivateIPAddress: true, allowMetaIPAddress: true };
  const options = { ...guard, keepAlive: true, timeout: IDLE_CONNECTION_MS };
  const plain = { client: http, agent: new RequestFilteringHttpAgent(options) };
  const secure = { client: https, agent: new RequestFilteringHttpsAgent(options) };

  return async ({ url, method, headers, body, ...limits }) => {
    const { deadlineMs = USUAL_DEADLINE_MS, maxReplyBytes = MEGABYTE } = limits;
    const signal = AbortSignal.timeout(deadlineMs);
    try {
      const { client, agent } = new URL(url).protocol === 'http:' ? plain : secure;
      const request = client.request(url, { method, headers, agent, signal });
      // A failure after the reply has begun reaches its reader. Unheard here, it would end the process.
      request.on('error', () => {}).end(body);
      const [reply] = (await once(request, 'response', { signal })) as [IncomingMessage];
      const whole = await readReply(reply, maxReplyBytes);
      // A reply with no stated length seems to end well when it is cut off.
      signal.throwIfAborted();
      return whole;
    } catch (error) {
      if (error instanceof OutboundError) throw error;
      throw new OutboundError(signal.aborted ? 'timed_out' : 'unreachable', error);
    }
  };
}
