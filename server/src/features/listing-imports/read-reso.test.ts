import { NOT_UTF8 } from '@open-house/contract/core/encodings';
import { TOO_LARGE } from '@open-house/contract/core/errors';
import { EMPTY_FILE, TOO_MANY_ROWS, UNREADABLE_FILE } from '@open-house/contract/core/file-errors';
import { MAX_IMPORT_ROWS } from '@open-house/contract/listing-imports/endpoints';
import { expect, test } from 'vitest';
import { expectRefusal } from '../../../test/test-server';
import { readReso } from './read-reso';

async function read(content) {
  const { header, forEachRow } = readReso(Buffer.from(content));
  const rows = [];
  await forEachRow((row) => rows.push(row));
  return { header, rows };
}

const HOME = { ListingId: '7', City: 'Cañon 🏠', ListPrice: 1.5e6, Media: [{ value: [1] }] };

test.each([
  ['a reply', { '@odata.count': 1, value: [HOME], next: [{ ListingId: '8' }] }],
  ['only its list', [HOME]],
  ['one record', HOME],
])('%s gives the same table, also with a byte-order mark and indents', async (_, content) => {
  for (const text of [JSON.stringify(content), `\uFEFF${JSON.stringify(content, null, 2)}\r\n`])
    expect(await read(text)).toEqual({
      header: ['ListingId', 'City', 'ListPrice'],
      rows: [{ number: 1, cells: ['7', 'Cañon 🏠', '1500000'], openHouses: [] }],
    });
});

test('a long reply loses no record, nor a field that only its last has', async () => {
  const value = Array.from({ length: 3000 }, (_, ListingId) => ({
    ListingId,
    PublicRemarks: 'x'.repeat(1000),
  }));
  const { header, rows } = await read(JSON.stringify({ value: [...value, { City: 'Salem' }] }));
  expect(header).toEqual(['ListingId', 'PublicRemarks', 'City']);
  expect(rows.pop()).toMatchObject({ number: 3001, cells: { 2: 'Salem' } });
  expect(rows.map(({ cells }) => cells[0])).toEqual(Object.keys(value));
});

test('JSON that cannot be read whole is refused with the cause', async () => {
  const reply = JSON.stringify({ value: [HOME, HOME] });
  for (const text of [reply.slice(0, -2), reply + reply, '{"value": {"a": {}}}', '{"error": "No"}'])
    await expect(read(text)).rejects.toThrow('That JSON is broken');
  await expectRefusal(read(Buffer.from(reply, 'latin1')), NOT_UTF8);
  await expectRefusal(read('{"value": []}'), EMPTY_FILE);
  await expectRefusal(read('[]'), EMPTY_FILE);
  await expectRefusal(read(`[${'{},'.repeat(MAX_IMPORT_ROWS)}{}]`), TOO_MANY_ROWS);
  await expectRefusal(read(`[{"Media": [${'{},'.repeat(1e6)}{}]}]`), TOO_LARGE);
  await expectRefusal(read(`[{"a": ${'['.repeat(200)}${']'.repeat(200)}}]`), UNREADABLE_FILE);
});
