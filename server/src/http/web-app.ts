import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';

/** Answers every address that the API and the pages leave free. */
export type WebApp = (app: FastifyInstance) => Promise<void>;

const HASHED_NAME = /[.-][0-9a-f]{32}[.@]/;

/** Serves what `expo export` wrote. */
export function exportedWebApp(root: string): WebApp {
  return async (app) => {
    await app.register(fastifyStatic, {
      root,
      wildcard: false,
      preCompressed: true,
      cacheControl: false,
      setHeaders: (response, path) => {
        response.setHeader(
          'cache-control',
          HASHED_NAME.test(path) ? 'public, max-age=31536000, immutable' : 'no-cache',
        );
      },
    });
    app.get('/*', { schema: { hide: true } }, (request, response) =>
      HASHED_NAME.test(request.url) ? response.callNotFound() : response.sendFile('index.html'),
    );
  };
}
