import { NOT_UTF8 } from '@open-house/contract/core/encodings';
import { EMPTY_FILE, TOO_MANY_ROWS } from '@open-house/contract/core/file-errors';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import writeWorkbook from 'write-excel-file/node';
import { expectRefusal } from '../../test/test-server';
import { read } from './table.test-data';

test('any cells survive any separator, line end, byte-order mark and title', async () => {
  const cell = fc.string({ unit: fc.constantFrom(...'aé ,;|\t"\n') }).map((text) => `<${text}>`);
  const saving = fc.record({
    rows: fc.array(fc.tuple(cell, cell), { minLength: 1 }),
    separator: fc.constantFrom(',', ';', '\t', '|'),
    lineEnd: fc.constantFrom('\n', '\r\n', '\r'),
    mark: fc.constantFrom('', '\uFEFF'),
    title: fc.subarray(['sep=;', 'Export, March 1, 2037', '']),
  });
  await fc.assert(
    fc.asyncProperty(saving, async ({ rows, separator, lineEnd, mark, title }) => {
      const lines = [['Name', 'ZIP'], ...rows].map((cells) =>
        cells.map((text) => `"${text.replaceAll('"', '""')}"`).join(separator),
      );
      expect(await read(mark + [...title, ...lines].join(lineEnd))).toEqual({
        header: ['Name', 'ZIP'],
        rows: rows.map((cells, index) => ({ number: title.length + index + 2, cells })),
      });
    }),
  );
});

test('empty rows and a repeated header are left out, and still counted', async () => {
  const { rows } = await read('Name,ZIP\n\n Ann ,="02139"\n,\nName,ZIP\nBo,\n');
  expect(rows).toEqual([
    { number: 3, cells: ['Ann', '02139'] },
    { number: 6, cells: ['Bo'] },
  ]);
});

test('with no known name, the header is the first full line', async () => {
  expect((await read('Liste\nNom;Ville\nAnn;Lyon')).header).toEqual(['Nom', 'Ville']);
});

test('a long file of quoted, many-line cells loses nothing', async () => {
  const names = Array.from(
    { length: 9000 },
    (_, index) => `Ann, "${index}"\n${'x'.repeat(1 + (index % 90))}`,
  );
  const lines = names.map((name) => `"${name.replaceAll('"', '""')}","02139"`);
  const { rows } = await read(['Name,ZIP', ...lines].join('\n'));
  expect(rows.map(({ cells }) => cells.join())).toEqual(names.map((name) => `${name},02139`));
  expect(rows.at(-1).number).toBe(9001);
});

test.each([
  ['text', (lines) => lines.map((cells) => `${cells.join()},,`).join('\n')],
  ['a workbook', (lines) => writeWorkbook(lines).toBuffer()],
])('%s of 2,000 columns is read, and one of 2,001 refused', async (_, save) => {
  const readWide = async (width) =>
    read(await save(['Name', 'Ann'].map((first) => [first, ...Array(width - 1).fill('x')])));
  expect((await readWide(2000)).rows[0].cells).toHaveLength(2000);
  await expect(readWide(2001)).rejects.toThrow('more than 2,000 columns');
});

test('a file that cannot be read whole is refused with the cause', async () => {
  await expectRefusal(read(''), EMPTY_FILE);
  await expectRefusal(read('Name,ZIP\n'), EMPTY_FILE);
  await expectRefusal(read('Name\nAnn\nBo\nCy', 2), TOO_MANY_ROWS);
  await expectRefusal(read(Buffer.from('Name\nRenée', 'latin1')), NOT_UTF8);
  await expect(read('Name,ZIP\nAnn,1\n"Bo,2\nCy,3')).rejects.toThrow('Row 3 has no clear end');
  await expect(read(`Name,ZIP\n${','.repeat(1e6)}`)).rejects.toThrow('Row 2 has no clear end');
  await expect(read(`Name\n"Ann${'\nBo'.repeat(5e6)}`)).rejects.toThrow('Row 2 has no clear end');
  await expectRefusal(read(Buffer.from(`Name${'\nAnn Lee'.repeat(9e3)}é`, 'latin1')), NOT_UTF8);
  await expectRefusal(read(`Name\nAnn${'\n'.repeat(2e6)}`), TOO_MANY_ROWS);
});
