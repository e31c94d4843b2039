import { once } from 'node:events';
import { createServer } from 'node:http';
import { buffer } from 'node:stream/consumers';
import { afterAll, beforeEach } from 'vitest';

/** Someone else's server. It keeps its `requests`, and replies through `answer(response, request)`. */
export async function loopbackSite() {
  const site = {};
  beforeEach(() => {
    site.requests = [];
    site.answer = (response) => response.end();
  });
  const server = createServer(async (incoming, response) => {
    const { method, url, headers } = incoming;
    const request = { method, url, headers, body: await buffer(incoming) };
    site.requests.push(request);
    site.answer(response, request);
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  afterAll(() => server.close().closeAllConnections());
  site.port = server.address().port;
  site.url = `http://127.0.0.1:${site.port}`;
  return site;
}
