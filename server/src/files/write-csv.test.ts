import fc from 'fast-check';
import Papa from 'papaparse';
import { expect, test } from 'vitest';
import { writeCsv } from './write-csv';

const COLUMNS = { Name: (row) => row.name, Visits: (row) => row.visits };
const readBack = async (rows) =>
  Papa.parse(new TextDecoder().decode(await writeCsv(COLUMNS, rows)), {
    header: true,
    delimiter: ',',
    newline: '\r\n',
    skipEmptyLines: true,
  }).data;

test('with no rows there is still a header, after the mark that tells Excel it is UTF-8', async () => {
  expect(String(await writeCsv(COLUMNS, []))).toBe('\uFEFFName,Visits\r\n');
});

test('any text comes back whole in its own cell, and never as a formula', async () => {
  const awkward = fc.string({ unit: fc.constantFrom(...'=+-@\t\r\n",; aễ') });
  await fc.assert(
    fc.asyncProperty(awkward, async (name) => {
      const [{ Name, Visits }] = await readBack([{ name, visits: 2 }]);
      expect(Name).not.toMatch(/^[=+\-@\t\r]/);
      expect([Name.replace(/^'/, ''), Visits]).toEqual([name, '2']);
    }),
  );
});

test('a long list keeps every row, in order, under one header', async () => {
  const rows = Array.from({ length: 1234 }, (_, visits) => ({ name: 'Ann', visits }));
  expect(await readBack(rows)).toEqual(
    rows.map(({ visits }) => ({ Name: 'Ann', Visits: `${visits}` })),
  );
});
