import fc from 'fast-check';
import Papa from 'papaparse';
import { expect, test } from 'vitest';
import { writeCsv } from './write-csv';

const COLUMNS = { Name: (row) => row.name, Visits: (row) => row.visits };
const readBack = (rows) =>
  Papa.parse(new TextDecoder().decode(writeCsv(COLUMNS, rows)), {
    header: true,
    delimiter: ',',
    newline: '\r\n',
    skipEmptyLines: true,
  }).data;

test('with no rows there is still a header, after the mark that tells Excel it is UTF-8', () => {
  expect(writeCsv(COLUMNS, []).toString()).toBe('\uFEFFName,Visits\r\n');
});

test('any text comes back whole in its own cell, and never as a formula', () => {
  const awkward = fc.string({ unit: fc.constantFrom(...'=+-@\t\r\n",; aễ') });
  fc.assert(
    fc.property(awkward, (name) => {
      const [{ Name, Visits }] = readBack([{ name, visits: 2 }]);
      expect(Name).not.toMatch(/^[=+\-@\t\r]/);
      expect([Name.replace(/^'/, ''), Visits]).toEqual([name, '2']);
    }),
  );
});
