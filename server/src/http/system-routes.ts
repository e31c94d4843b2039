import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { API_PREFIX } from '@open-house/contract/core/endpoint';
import { QR_READER_PATH } from '@open-house/contract/core/links';
import type { FastifyInstance } from 'fastify';

const HIDDEN = { schema: { hide: true } };

export function mountSystemRoutes(app: FastifyInstance): void {
  app.get(`${API_PREFIX}/openapi.json`, HIDDEN, () => app.swagger());
  app.get(`${API_PREFIX}/*`, HIDDEN, (_, response) => response.callNotFound());

  const qrReader = createRequire(import.meta.url).resolve('zxing-wasm/reader/zxing_reader.wasm');
  app.get(QR_READER_PATH, HIDDEN, async (_, response) =>
    response
      .type('application/wasm')
      .header('cache-control', 'public, max-age=86400')
      .send(await readFile(qrReader)),
  );
}
