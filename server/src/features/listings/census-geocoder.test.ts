import { once } from 'node:events';
import { createServer } from 'node:http';
import { expect, onTestFinished, test } from 'vitest';
import { censusGeocoder } from './census-geocoder';

const HOME = { address: '12 Elm St #4 & rear', city: 'Cambridge', state: 'MA', zip: null };

async function locateWith(answer, timeoutMs) {
  const census = createServer(answer).listen(0, '127.0.0.1');
  await once(census, 'listening');
  onTestFinished(() => census.close().closeAllConnections());
  return censusGeocoder(`http://127.0.0.1:${census.address().port}`, timeoutMs).locate(HOME);
}

const answering = (status, body) => (_, response) => response.writeHead(status).end(body);
const matching = (...addressMatches) => JSON.stringify({ result: { addressMatches } });

test('it asks by the parts of the address, and reads x as the longitude', async () => {
  let asked;
  const found = await locateWith((request, response) => {
    asked = new URL(request.url, 'http://census.test');
    response.end(
      matching({ coordinates: { x: -71.1, y: 42.36 }, addressComponents: { zip: '02139' } }),
    );
  });
  expect(found).toEqual({ lat: 42.36, lng: -71.1, zip: '02139' });
  expect(asked.pathname).toBe('/geocoder/locations/address');
  expect(Object.fromEntries(asked.searchParams)).toEqual({
    street: HOME.address,
    city: 'Cambridge',
    state: 'MA',
    benchmark: 'Public_AR_Current',
    format: 'json',
  });
});

test('no match, and an address that it cannot read, give null', async () => {
  expect(await locateWith(answering(200, matching()))).toBeNull();
  expect(await locateWith(answering(400, '{"errors":["Unreadable street"]}'))).toBeNull();
});

test('an outage, a stray page and a hang reject, so that the job tries again', async () => {
  await expect(locateWith(answering(503, ''))).rejects.toThrow('503');
  await expect(locateWith(answering(200, '<html>Maintenance</html>'))).rejects.toThrow();
  await expect(locateWith(answering(200, '{}'))).rejects.toThrow('addressMatches');
  await expect(locateWith(() => {}, 50)).rejects.toMatchObject({ name: 'TimeoutError' });
});
