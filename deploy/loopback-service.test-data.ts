import { once } from 'node:events';
import { createServer } from 'node:http';
import { buffer } from 'node:stream/consumers';
import { gunzipSync } from 'node:zlib';
import { afterAll, beforeEach } from 'vitest';

export const HANG = new Promise(() => {});

/** A JSON service that keeps its `requests`, and replies with the status and body from `answer`. */
export async function loopbackService() {
  const service = {};
  beforeEach(() => {
    service.requests = [];
  });
  const server = createServer(async (request, response) => {
    const { url, headers } = request;
    const bytes = await buffer(request);
    const body = String(headers['content-encoding'] === 'gzip' ? gunzipSync(bytes) : bytes);
    service.requests.push({ url, authorization: headers.authorization, body });
    const [status, reply] = await service.answer(url, body);
    response.writeHead(status, { 'content-type': 'application/json' }).end(JSON.stringify(reply));
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  afterAll(() => server.close().closeAllConnections());
  service.url = `http://127.0.0.1:${server.address().port}`;
  return service;
}
