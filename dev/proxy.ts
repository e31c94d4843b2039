import proxy from '@fastify/http-proxy';
import { LIVE_PATH } from '@open-house/contract/core/live';
import type { WebApp } from '../server/src/http/web-app';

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

    // Named one by one, since a proxy takes every socket under its prefix, and would take ours.
    for (const prefix of ['/hot', '/message']) {
      await app.register(proxy, {
        upstream,
        prefix,
        rewritePrefix: prefix,
        websocket: true,
        proxyPayloads: false,
      });
    }
  };
}
