import type { IncomingMessage } from 'node:http';
import { connect } from 'node:net';
import { pipeline, type Duplex } from 'node:stream';
import proxy from '@fastify/http-proxy';
import { LIVE_PATH } from '@open-house/contract/core/live';
import type { WebApp } from '../server/src/http/web-app';

function tunnel(upstream: string, { url, headers }: IncomingMessage, socket: Duplex): void {
  const { host, hostname, port } = new URL(upstream);
  const lines = Object.entries({ ...headers, host, origin: upstream }).map((header) =>
    header.join(': '),
  );
  const far = connect(Number(port), hostname);
  far.write([`GET ${url} HTTP/1.1`, ...lines, '', ''].join('\r\n'));
  pipeline(socket, far, socket, () => {});
}

export function proxyTo(upstream: string): WebApp {
  return async (app) => {
    await app.register(proxy, {
      upstream,
      proxyPayloads: false,
      httpMethods: ['GET'],
      // Expo refuses an origin that is not its own, such as the network address that a phone uses.
      replyOptions: { rewriteRequestHeaders: (_, headers) => ({ ...headers, origin: upstream }) },
      // Reloading works by `eval`, which the production policy forbids.
      preHandler(_, response, done) {
        response.raw.removeHeader('content-security-policy');
        done();
      },
    });

    // The WebSocket plugin closes every socket that is not its own, the proxy plugin's too.
    const [openLiveSocket] = app.server.listeners('upgrade') as ((...upgrade: unknown[]) => void)[];
    app.server.removeAllListeners('upgrade').on('upgrade', (request, socket, head) => {
      if (request.url === LIVE_PATH) openLiveSocket?.(request, socket, head);
      else tunnel(upstream, request, socket);
    });
  };
}
