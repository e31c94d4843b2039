import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { API_PREFIX } from '@open-house/contract/core/endpoint';
import { QR_READER_PATH } from '@open-house/contract/core/links';
import type { FastifyInstance } from 'fastify';
import { sql } from 'kysely';
import type { Services } from '../services';

const HIDDEN = { schema: { hide: true } };

export function mountSystemRoutes(app: FastifyInstance, { db }: Services): void {
  app.get(`${API_PREFIX}/health`, async (_, response) => {
    try {
      await sql`select 1`.execute(db);
      return { status: 'ok' };
    } catch {
      return response
        .status(503)
        .send({ code: 'database_down', message: 'PostgreSQL is unreachable.' });
    }
  });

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
