import { stringify } from 'csv-stringify/sync';

type Cell = string | number | null | undefined;

/** Each column's heading, with how to read its cell from a row. */
export type CsvColumns<Row> = Readonly<Record<string, (row: Row) => Cell>>;

/**
 * A cell that would run as a formula gets a leading apostrophe. "+1617…" is one, so pass phone
 * numbers through `formatPhone`.
 */
export function writeCsv<Row>(columns: CsvColumns<Row>, rows: readonly Row[]): Uint8Array {
  const readers = Object.values(columns);
  const records = rows.map((row) => readers.map((read) => read(row)));
  return Buffer.from(
    stringify([Object.keys(columns), ...records], {
      // Without the mark, Excel reads "Nguyễn" in a legacy encoding.
      bom: true,
      escape_formulas: true,
      // A spreadsheet that also splits at semicolons or tabs would otherwise start a cell there.
      quoted_match: /[;\t\r\n]/,
      record_delimiter: 'windows',
    }),
  );
}
