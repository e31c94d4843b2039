import { gzipSync } from 'node:zlib';
import { links } from '@open-house/contract/core/links';
import { agencyNotice } from '@open-house/contract/door/agency-notice';
import { doorApi } from '@open-house/contract/door/endpoints';
import { eventsApi } from '@open-house/contract/events/endpoints';
import { extractText } from 'unpdf';
import { beforeAll, expect, test } from 'vitest';
import { useTestServer } from '../../../test/test-server';
import { uploadPicture } from '../brands/picture.test-data';

const { server, cast } = useTestServer();

let agent, photoId, listing, event;
beforeAll(async () => {
  agent = await cast.agent();
  photoId = await uploadPicture(agent);
  listing = await cast.listing(agent, { photos: [photoId], description: '<img src=x> & "more"' });
  event = await cast.event(agent, listing);
});

const openAs = (person, url) =>
  server.app.inject({ url, cookies: { session: person?.token ?? '' } });
const previewIn = (html) =>
  Object.fromEntries(
    [...html.matchAll(/property="og:(\w+)" content="([^"]*)"/g)].map((tag) => tag.slice(1)),
  );

test("a shared listing's preview has its address, price and photo", async () => {
  const { body } = await openAs(null, links.sharedListing(listing.id));
  expect(previewIn(body)).toMatchObject({
    title: '12 Elm Street, Cambridge, MA 02139',
    description: '$500,000 · 3 bd · 2 ba',
    image: server.url + links.photo(photoId, 'large'),
    url: server.url + links.sharedListing(listing.id),
  });
  expect(body).toContain('&lt;img src=x> &amp; &quot;more&quot;');
  expect(body).toContain(links.invitation(event.id));
});

test("an invitation's preview has the time in the home's zone, and says when it is cancelled", async () => {
  const { id } = await cast.event(agent, listing, { start: '2037-03-08T17:00:00.000Z' });
  const title = 'Open house at 12 Elm Street · Sun, Mar 8 · 1–3 PM';
  const before = (await openAs(null, links.invitation(id))).body;
  expect(previewIn(before)).toMatchObject({ title });
  expect(before).toContain(`href="/events/${id}"`);

  await agent.call(eventsApi.cancel, { eventId: id });
  const after = (await openAs(null, links.invitation(id))).body;
  expect(previewIn(after)).toMatchObject({ title: `Cancelled · ${title}` });
  expect(after).not.toContain('RSVP');
});

test('both are small, and neither holds a way in, even for the host', async () => {
  for (const path of [links.sharedListing(listing.id), links.invitation(event.id)]) {
    const { body, statusCode } = await openAs(agent, path);
    expect(statusCode).toBe(200);
    expect(gzipSync(body).length).toBeLessThan(14_000);
    expect(body).not.toContain(event.qrToken);
    expect(body).not.toContain(event.checkInCode);
  }
});

test('a draft and a private showing have no page for a stranger', async () => {
  const draft = await cast.listing(agent, { status: 'draft' });
  const showing = await cast.event(agent, listing, { type: 'private' });
  for (const path of [links.sharedListing(draft.id), links.invitation(showing.id), '/homes/x'])
    expect((await openAs(null, path)).statusCode).toBe(404);
});

test('the sign is one page with the photo, the code, the agent and the whole notice, however long the address', async () => {
  const home = await cast.listing(agent, {
    address:
      '1200 Narragansett Boulevard Extension, Building C, Penthouse Unit 14-B (Rear Entrance)',
    city: 'Providence',
    state: 'RI',
    zip: '02905',
    photos: [photoId],
  });
  const { id, checkInCode } = await cast.event(agent, home);
  const { bytes } = await agent.call(doorApi.sign, { eventId: id });
  expect(Buffer.from(bytes).includes('/DCTDecode')).toBe(true);

  const { text, totalPages } = await extractText(bytes, { mergePages: true });
  expect(totalPages).toBe(1);
  for (const words of ['1200 Narragansett', checkInCode, 'Alex Agent', agencyNotice('RI')])
    expect(text.replace(/\s+/g, ' ')).toContain(words);
});
