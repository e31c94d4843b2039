import { MAX_IMPORTED_CONTACTS, NO_CONTACT_COLUMNS } from '@open-house/contract/contacts/contact';
import { contactsApi } from '@open-house/contract/contacts/endpoints';
import { NOT_UTF8 } from '@open-house/contract/core/encodings';
import { TOO_MANY_ROWS } from '@open-house/contract/core/file-errors';
import { textingApi } from '@open-house/contract/texting/endpoints';
import { expect, test } from 'vitest';
import { expectRefusal, useTestServer } from '../../../test/test-server';
import { folderOf, importFile, namesIn } from './folder.test-data';

const { cast } = useTestServer();

const card = (...lines) => ['BEGIN:VCARD', ...lines, 'END:VCARD', ''].join('\r\n');
const exported = async (agent) =>
  new TextDecoder().decode((await agent.call(contactsApi.exportAll)).bytes);

const IPHONE = card(
  'VERSION:3.0',
  'FN:Renée',
  '  Roy',
  'TEL;type=HOME;type=FAX:617-555-0100',
  'TEL;type=HOME:617-555-0112',
  'item2.TEL;type=CELL;type=VOICE:(617) 555-0111',
  'item1.EMAIL;type=INTERNET:renee@example.test',
  'CATEGORIES:myContacts,Buyer',
  'NOTE:Yard\\, porch\\nNo stairs',
);

const ANDROID = card(
  'VERSION:2.1',
  'N;CHARSET=UTF-8;ENCODING=QUOTED-PRINTABLE:Roy;Ren=C3=',
  '=A9e;;;',
  'TEL;HOME:6175550112',
  'TEL;CELL;PREF:6175550111',
  'NOTE;ENCODING=QUOTED-PRINTABLE:Yard, porch=0D=0ANo stairs=',
  '',
  'EMAIL;PREF:renee@example.test',
  'CATEGORIES:Buyer',
);

test.each(
  Object.entries({
    "Google's CSV": `First Name,Last Name,Notes,Labels,E-mail 1 - Value,Phone 1 - Label,Phone 1 - Value,Phone 2 - Label,Phone 2 - Value
Renée,Roy,"Yard, porch\nNo stairs",Buyer ::: * myContacts,renee@example.test,Home,617-555-0112,Mobile,+1 617-555-0111`,
    "Google's older CSV": `Name,Given Name,Family Name,Notes,Group Membership,E-mail 1 - Value,Phone 1 - Type,Phone 1 - Value
Renée Roy,Renée,Roy,"Yard, porch\nNo stairs",* My Contacts ::: Buyer,renee@example.test,Mobile,6175550111 ::: 6175550112`,
    "Outlook's CSV, under a title": `My contacts\n\nFirst Name;Last Name;Business Fax;Home Phone;Mobile Phone;E-mail Address;E-mail Display Name;Categories;Notes
Renée;Roy;6175550100;6175550112;6175550111.0;Renee@example.test;Renée (renee@example.test);Buyer;"Yard, porch\nNo stairs"`,
    "an iPhone's vCard": IPHONE,
    'a vCard with bare line feeds': IPHONE.replaceAll('\r', ''),
    "Android's vCard": ANDROID,
    'an Android card with CR line ends and stray spaces': ANDROID.replaceAll('\r\n', '  \r'),
  }),
)('%s gives the same contact, and importing it again changes nothing', async (_, content) => {
  const agent = await cast.agent();
  expect(await importFile(agent, content)).toMatchObject({ created: 1, skipped: [], warnings: [] });
  expect(await importFile(agent, content)).toMatchObject({ created: 0, updated: 0, unchanged: 1 });
  expect(await folderOf(agent)).toMatchObject([
    {
      name: 'Renée Roy',
      phone: '+16175550111',
      email: 'renee@example.test',
      tags: ['Buyer'],
      notes: 'Yard, porch\nNo stairs',
      otherPhones: ['+16175550112'],
    },
  ]);
});

test('an import adds to the contact of the same name, and keeps apart those who share an address', async () => {
  const agent = await cast.agent();
  await agent.call(contactsApi.create, {
    name: 'Bob Lee',
    email: 'lees@example.test',
    notes: 'Mine',
  });
  const rows = `Name,Phone,Email
bob lee,6175550121,lees@example.test
May Lee,6175550121,
Ned Lee,,lees@example.test
Solo,,
solo,,`;
  expect(await importFile(agent, rows)).toMatchObject({ created: 3, updated: 1, unchanged: 1 });
  expect(await importFile(agent, rows)).toMatchObject({ unchanged: 5 });
  expect(await folderOf(agent)).toMatchObject([
    { name: 'Bob Lee', phone: '+16175550121', notes: 'Mine' },
    { name: 'May Lee', phone: '+16175550121' },
    { name: 'Ned Lee' },
    { name: 'Solo' },
  ]);
});

test('extensions are kept however they are written, and survive an export', async () => {
  const [agent, successor] = [await cast.agent(), await cast.agent()];
  await importFile(
    agent,
    'Name,Work Phone,Ext,Mobile\nAl,781-555-0100 x11\nBo,781-555-0100 ext. 12\nCy,781-555-0100,13,781-555-0199',
  );
  await importFile(agent, card('VERSION:4.0', 'FN:Di', 'TEL;VALUE=uri:tel:+1-781-555-0100;ext=14'));
  await importFile(successor, await exported(agent));
  for (const owner of [agent, successor])
    expect(await folderOf(owner)).toMatchObject([
      { phone: '+17815550100', extension: '11' },
      { phone: '+17815550100', extension: '12' },
      { phone: '+17815550199', extension: null, otherPhones: ['+17815550100;ext=13'] },
      { phone: '+17815550100', extension: '14' },
    ]);
});

test("a CRM's notes, tags, second email and spouse are kept, and what is not read is named", async () => {
  const agent = await cast.agent();
  const outcome = await importFile(
    agent,
    `First Name,Last Name,Email,second email,Agent Notes,Hashtag,Stage,Rating,Relationship 1 First Name,Relationship 1 Last Name,Relationship 1 Phone 1
Ida,Marsh,ida@example.test,marsh@example.test,No stairs,Buyer|Lynn,Hot,,Omar,Bell,7815550144`,
  );
  expect(outcome).toMatchObject({ created: 2, unusedColumns: ['Stage'] });
  expect(await folderOf(agent)).toMatchObject([
    {
      otherEmails: ['marsh@example.test'],
      tags: ['Buyer', 'Lynn'],
      notes: 'No stairs\nRelated to Omar Bell',
    },
    { name: 'Omar Bell', phone: '+17815550144', notes: 'Related to Ida Marsh' },
  ]);
});

test('what cannot be used is listed by its place, and spoils nothing else', async () => {
  const agent = await cast.agent();
  const rows = await importFile(
    agent,
    'Name,Phone,Notes\nAl,555-0101,\n,,Just a note\nCy,,a,b\nDi,6.17555E+09,\nE\0d,,\n-----',
  );
  expect(rows.skipped.map(({ place }) => place)).toEqual(['Row 3', 'Row 4', 'Row 6', 'Row 7']);
  expect(rows.warnings.map(({ place }) => place)).toEqual(['Row 2', 'Row 5']);
  const cards = await importFile(
    agent,
    `${card('EMAIL:zed@example.test')}${card()}BEGIN:VCARD\nFN:Cut`,
  );
  expect(cards.skipped.map(({ place }) => place)).toEqual(['Card 2', 'Card 3']);
  expect(await folderOf(agent)).toMatchObject([
    { name: 'Al', phone: null, notes: 'Other phone: 555-0101' },
    { name: 'Di', phone: null },
    { name: 'zed@example.test' },
  ]);
});

test('a file of something else, or of too many contacts, is refused', async () => {
  const agent = await cast.agent();
  await expectRefusal(importFile(agent, 'Address,Price\n5 Ash Court,1'), NO_CONTACT_COLUMNS);
  await expect(importFile(agent, 'PK\x03\x04')).rejects.toThrow('vCard');
  await expectRefusal(
    importFile(agent, card('FN:A').repeat(MAX_IMPORTED_CONTACTS + 1)),
    TOO_MANY_ROWS,
  );
});

test('cards with large photos lose nothing that comes after the photo', async () => {
  const agent = await cast.agent();
  const photo = `PHOTO;ENCODING=b:${`${'A'.repeat(74)}\r\n `.repeat(1500)}A`;
  const cards = ['Ann', 'Bo', 'Cy'].map((name, n) =>
    card(`TEL:617555011${n}`, photo, `FN:${name}`),
  );
  expect(await importFile(agent, cards.join(''))).toMatchObject({ created: 3, skipped: [] });
  expect(await namesIn(agent, { matching: '555-011' })).toEqual(['Ann', 'Bo', 'Cy']);
});

test('a folder of several batches is imported, searched and exported whole', async () => {
  const agent = await cast.agent();
  const rows = Array.from({ length: 1200 }, (_, n) => `Person ${n},617556${1000 + n}`);
  expect(await importFile(agent, ['Name,Phone', ...rows, rows[0]].join('\n'))).toMatchObject({
    created: 1200,
    unchanged: 1,
  });
  expect(await namesIn(agent, { matching: '556-2199' })).toEqual(['Person 1199']);
  expect(new Set((await exported(agent)).trim().split('\r\n')).size).toBe(1201);
});

test('an export runs no formula, and carries details and opt-outs to another folder', async () => {
  const [agent, successor] = [await cast.agent(), await cast.agent()];
  const details = {
    name: '=1+1 @Sum Jr.',
    phone: '+442079460958',
    tags: ['-x', 'y'],
    notes: '+cmd',
  };
  await agent.call(contactsApi.create, details);
  await agent.call(textingApi.optOut, { phone: details.phone });
  const csv = await exported(agent);
  expect(csv).toContain(`'=1+1,'@Sum Jr.,'+44 20 7946 0958,,"'-x, y",'+cmd,Added by you,Opted out`);
  await importFile(successor, csv);
  expect(await folderOf(successor)).toMatchObject([
    { ...details, texting: { block: 'opted_out' } },
  ]);
});

test.each([
  ['windows-1252', Buffer.from('Name\r\nZo\xEB O\x92Hara', 'latin1')],
  ['macintosh', Buffer.from('Name\rZo\x91 O\xD5Hara', 'latin1')],
  ['utf-16le', Buffer.from('\uFEFFName\tPhone\r\nZoë O’Hara\t', 'utf16le')],
  ['utf-16le', Buffer.from(`\uFEFF${card('FN:Zoë O’Hara')}`, 'utf16le')],
])('a file in %s is refused until its encoding is chosen', async (encoding, bytes) => {
  const agent = await cast.agent();
  await expectRefusal(importFile(agent, bytes), NOT_UTF8);
  await importFile(agent, bytes, encoding);
  expect(await namesIn(agent)).toEqual(['Zoë O’Hara']);
});
