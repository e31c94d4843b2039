import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import { SESSION_COOKIE } from './credentials';

/** Answers every address that the API and the pages leave free. */
export type WebApp = (app: FastifyInstance) => Promise<void>;

/** The app's page with the welcome screen already drawn. The build writes it. */
export const WELCOME_PAGE = 'welcome.html';
const WELCOME_URLS = ['/', '/welcome'];

const HASHED_NAME = /[.-][0-9a-f]{32}[.@]/;

/** Serves what `expo export` wrote. */
export function exportedWebApp(root: string): WebApp {
  return async (app) => {
    await app.register(fastifyStatic, {
      root,
      wildcard: false,
      index: false,
      preCompressed: true,
      cacheControl: false,
      setHeaders: (response, path) => {
        response.setHeader(
          'cache-control',
          HASHED_NAME.test(path) ? 'public, max-age=31536000, immutable' : 'no-cache',
        );
      },
    });
    app.get('/*', { schema: { hide: true } }, ({ url, cookies }, response) => {
      if (HASHED_NAME.test(url)) return response.callNotFound();
      if (!WELCOME_URLS.includes(url)) return response.sendFile('index.html');
      return response
        .header('vary', 'cookie, accept-encoding')
        .sendFile(cookies[SESSION_COOKIE] ? 'index.html' : WELCOME_PAGE);
    });
  };
}
