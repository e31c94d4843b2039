import { brandsApi } from '@open-house/contract/brands/endpoints';
import { MAX_NOTES_CHARACTERS, MAX_TAGS } from '@open-house/contract/contacts/contact';
import { contactsApi } from '@open-house/contract/contacts/endpoints';
import { links } from '@open-house/contract/core/links';
import { HOUR, later } from '@open-house/contract/core/time';
import { ecardsApi } from '@open-house/contract/ecards/endpoints';
import { leadConsentWording } from '@open-house/contract/ecards/lead';
import { PHOTO_GONE } from '@open-house/contract/photos/endpoints';
import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader';
import { noticesOf } from '../../../test/notices';
import { expectRefusal, useTestServer } from '../../../test/test-server';
import { folderOf, importFile, timelineOf } from '../contacts/folder.test-data';
import { browserOf } from '../door/browser.test-data';
import { uploadPhoto } from '../photos/pictures.test-data';

const { server, cast } = useTestServer();

const openCard = ({ agentCode }) => browserOf(server).open(links.ecard(agentCode.toLowerCase()));

test("the page shows a verified agent's card and homes on the market, and not their email", async () => {
  const agent = await cast.agent({ displayName: 'Alex <b>Agent' });
  await cast.listing(agent, { address: '1 Shown Street' });
  await cast.listing(agent, { address: '2 Draft Drive', status: 'draft' });
  const photoId = await uploadPhoto(agent);
  await expectRefusal(agent.call(ecardsApi.setPhoto, { photoId: crypto.randomUUID() }), PHOTO_GONE);
  await agent.call(ecardsApi.setPhoto, { photoId });

  const { html } = await openCard(agent);
  for (const shown of [
    'Alex &lt;b>Agent',
    'Harbor Realty',
    '(617) 555-0142',
    photoId,
    '1 Shown Street',
    `/link-agent?code=${agent.agentCode}`,
  ])
    expect(html).toContain(shown);
  for (const hidden of ['Draft Drive', agent.email]) expect(html).not.toContain(hidden);

  await agent.call(ecardsApi.setPhoto, { photoId: null });
  expect((await openCard(agent)).html).not.toContain(photoId);
  await cast.setAgentStatus(agent, 'rejected');
  expect((await openCard(agent)).status).toBe(404);
});

test("the shared picture's QR code leads to the page, and the vCard reads back whole", async () => {
  const brokerage = `Roy, Nguyễn; & <Sons> ${'🏠'.repeat(40)}`;
  const { agentCode, ...agent } = await cast.agent({ displayName: 'Renée Roy', brokerage });
  await agent.call(ecardsApi.setPhoto, { photoId: await uploadPhoto(agent) });

  const wasmBinary = await readFile(
    createRequire(import.meta.url).resolve('zxing-wasm/reader/zxing_reader.wasm'),
  );
  prepareZXingModule({ overrides: { wasmBinary } });
  const picture = await cast.stranger.call(ecardsApi.picture, { agentCode });
  expect(await readBarcodes(picture.bytes)).toMatchObject([
    { text: server.url + links.ecard(agentCode) },
  ]);

  const { bytes } = await cast.stranger.call(ecardsApi.vcard, { agentCode });
  const lines = Buffer.from(bytes).toString().split('\r\n');
  expect(lines.filter((line) => Buffer.byteLength(line) > 75)).toEqual([]);
  expect(lines).toContainEqual(expect.stringMatching(/^PHOTO/));
  await importFile(agent, bytes);
  expect(await folderOf(agent)).toMatchObject([
    { name: 'Renée Roy', phone: '+16175550142', notes: `Company: ${brokerage}` },
  ]);
});

test('a lead is filed once with each message, and can be texted only after ticking the box', async () => {
  const agent = await cast.agent();
  const page = await openCard(agent);
  const lead = { name: 'Lea Lead', phone: '617 555 0141', message: 'Selling in May' };
  const [thanks] = await Promise.all([page.submit(lead), page.submit(lead)]);
  expect(thanks.html).toContain('will be in touch');
  expect(await folderOf(agent)).toMatchObject([
    { source: 'lead', texting: { block: 'no_consent' } },
  ]);
  expect(await noticesOf(server, agent, 'lead_received')).toMatchObject([
    { body: 'Selling in May' },
  ]);

  await page.submit({ ...lead, message: 'Or June', textConsent: 'true' });
  expect(await folderOf(agent)).toMatchObject([
    {
      notes: 'Wrote on Mar 1, 2037: Selling in May\nWrote on Mar 1, 2037: Or June',
      texting: { block: null, consent: { wording: leadConsentWording('Alex Agent') } },
    },
  ]);
});

test('the form keeps what was typed when it lacks a way to reply, or is sent too often', async () => {
  const page = await openCard(await cast.agent());
  const lacking = await page.submit({ name: 'Lea Lead' });
  expect(lacking.html).toMatch(/value="Lea Lead".*Enter a phone number or an email/s);

  const send = async () => (await page.submit({ name: 'Lea', email: 'lea@example.test' })).status;
  const statuses = await Promise.all(Array.from({ length: 6 }, send));
  expect(statuses.sort()).toEqual([200, 200, 200, 200, 200, 429]);
  server.clock.set(later(server.clock.now(), HOUR));
  expect(await send()).toBe(200);
});

test('a lead whose contact is full of tags and notes still arrives', async () => {
  const agent = await cast.agent();
  const lead = { name: 'Lea Lead', phone: '617-555-0143' };
  const tags = Array.from({ length: MAX_TAGS }, (_, n) => `Tag ${n}`);
  const contact = await agent.call(contactsApi.create, {
    ...lead,
    tags,
    notes: 'x'.repeat(MAX_NOTES_CHARACTERS),
  });
  await (await openCard(agent)).submit({ ...lead, email: 'lea@example.test', message: 'Call me' });
  expect(await folderOf(agent)).toMatchObject([{ tags, email: 'lea@example.test' }]);
  expect(await timelineOf(agent, contact)).toEqual([['Wrote through your eCard', 'Call me']]);
  expect(await noticesOf(server, agent, 'lead_received')).toHaveLength(1);
});

test("the shared picture wears the agent's color, or else their team's", async () => {
  const { teamId, teamLead, agent } = await cast.team();
  async function bandColor() {
    const { bytes } = await cast.stranger.call(ecardsApi.picture, { agentCode: agent.agentCode });
    return (await sharp(bytes).raw().toBuffer()).toString('hex', 0, 3);
  }
  await teamLead.call(brandsApi.saveForTeam, { teamId, color: '#1B3A6B' });
  expect(await bandColor()).toBe('1b3a6b');
  await agent.call(brandsApi.save, { color: '#6B1B3A' });
  expect(await bandColor()).toBe('6b1b3a');
});
