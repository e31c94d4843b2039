import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { API_PREFIX } from '@open-house/contract/core/endpoint';
import {
  MAP_STYLESHEET_PATH,
  MAP_WORKER_PATH,
  QR_READER_PATH,
} from '@open-house/contract/core/links';
import type { FastifyInstance } from 'fastify';

const HIDDEN = { schema: { hide: true } };

/** Parts of the web app's libraries that a browser fetches apart from its scripts. */
const LIBRARY_FILES = [
  [QR_READER_PATH, 'zxing-wasm/reader/zxing_reader.wasm', 'application/wasm'],
  [MAP_WORKER_PATH, 'maplibre-gl/dist/maplibre-gl-worker.mjs', 'text/javascript'],
  [MAP_STYLESHEET_PATH, 'maplibre-gl/dist/maplibre-gl.css', 'text/css'],
] as const;

export function mountSystemRoutes(app: FastifyInstance): void {
  app.get(`${API_PREFIX}/openapi.json`, HIDDEN, () => app.swagger());
  app.get(`${API_PREFIX}/*`, HIDDEN, (_, response) => response.callNotFound());

  for (const [path, name, type] of LIBRARY_FILES) {
    const file = createRequire(import.meta.url).resolve(name);
    app.get(path, HIDDEN, async (_, response) =>
      response
        .type(type)
        .header('cache-control', 'public, max-age=86400')
        .send(await readFile(file)),
    );
  }
}
