import { randomUUID } from 'node:crypto';
import { inflateSync } from 'node:zlib';
import { brandsApi } from '@open-house/contract/brands/endpoints';
import { links } from '@open-house/contract/core/links';
import { DAY } from '@open-house/contract/core/time';
import { doorApi } from '@open-house/contract/door/endpoints';
import { flyersApi } from '@open-house/contract/flyers/endpoints';
import { PHOTO_GONE } from '@open-house/contract/photos/endpoints';
import { reportsApi } from '@open-house/contract/reports/endpoints';
import { standingCodesApi } from '@open-house/contract/standing-codes/endpoints';
import { teamsApi } from '@open-house/contract/teams/endpoints';
import { expect, test } from 'vitest';
import { useTestServer } from '../../../test/test-server';
import { browserOf } from '../door/browser.test-data';
import { prunePhotos } from '../photos/prune';
import { findBrandedAgent } from './branded-agent';
import { uploadPicture } from './picture.test-data';

const { server, cast } = useTestServer();

const NAVY = '#1B3A6B';

function drawingIn(pdf) {
  const streams = Buffer.from(pdf)
    .toString('latin1')
    .matchAll(/FlateDecode\n>>\nstream\n(.*?)\nendstream/gs);
  return [...streams].map(([, stream]) => inflateSync(Buffer.from(stream, 'latin1'))).join('');
}

test('set once, its color and logo are on every page and every PDF, and the logo is never pruned', async () => {
  const { agent, listing, event } = await cast.openHouse();
  const logoId = await uploadPicture(agent);
  await agent.call(brandsApi.save, { color: ' 1b3a6b ' });
  await agent.call(brandsApi.save, { logoId });

  const browser = browserOf(server);
  const paths = [
    links.sharedListing(listing.id),
    links.invitation(event.id),
    links.ecard(agent.agentCode),
    event.checkInUrl,
  ];
  for (const { html } of [
    ...(await Promise.all(paths.map(browser.open))),
    await browser.checkIn(event),
  ])
    for (const part of [`--action:${NAVY}`, logoId]) expect(html).toContain(part);

  const [ofEvent, ofListing] = [{ eventId: event.id }, { listingId: listing.id }];
  expect((await agent.call(doorApi.welcome, ofEvent)).brand).toMatchObject({ color: NAVY, logoId });
  for (const [endpoint, args] of [
    [doorApi.sign, ofEvent],
    [standingCodesApi.sign],
    [flyersApi.print, ofListing],
    [reportsApi.previewPdf, ofListing],
  ]) {
    const { bytes } = await agent.call(endpoint, args);
    expect(Buffer.from(bytes).includes('/DCTDecode'), endpoint.path).toBe(true);
    expect(drawingIn(bytes), endpoint.path).toContain(
      `${0x1b / 255} ${0x3a / 255} ${0x6b / 255} scn`,
    );
  }

  server.clock.advance(3 * DAY);
  await server.runJob(prunePhotos);
  expect((await browser.open(links.photo(logoId, 'small'))).status).toBe(200);
});

test("a team's fills in what a member's own leaves blank, until they leave", async () => {
  const { teamId, teamLead, agent } = await cast.team();
  const picture = await uploadPicture(teamLead);
  await teamLead.call(brandsApi.saveForTeam, {
    teamId,
    color: NAVY,
    logoId: picture,
    photoId: picture,
  });
  await agent.call(brandsApi.save, { color: '#800' });
  expect(await findBrandedAgent(server, agent.id)).toMatchObject({
    color: '#880000',
    logoId: picture,
    photoId: picture,
  });
  await agent.call(brandsApi.save, { color: null });
  expect((await findBrandedAgent(server, agent.id)).color).toBe(NAVY);
  await agent.call(teamsApi.leave);
  expect(await findBrandedAgent(server, agent.id)).toMatchObject({
    color: null,
    logoId: null,
    photoId: null,
  });
});

test('anything but a color, and a logo that is not there, are refused by field', async () => {
  const { call } = await cast.agent();
  await expect(call(brandsApi.save, { color: '#123456}</style>' })).rejects.toMatchObject({
    fields: { color: 'Enter a color code, like #14533C.' },
  });
  await expect(call(brandsApi.save, { logoId: randomUUID() })).rejects.toMatchObject({
    fields: { logoId: PHOTO_GONE.message },
  });
});
