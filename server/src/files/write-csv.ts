import { stringify, type Options } from 'csv-stringify/sync';

const FORMAT: Options = {
  escape_formulas: true,
  // A spreadsheet that also splits at semicolons or tabs would otherwise start a cell there.
  quoted_match: /[;\t\r\n]/,
  record_delimiter: 'windows',
};

type Cell = string | number | null | undefined;

/** Each column's heading, with how to read its cell from a row. */
export type CsvColumns<Row> = Readonly<Record<string, (row: Row) => Cell>>;

/**
 * A cell that would run as a formula gets a leading apostrophe. "+1617…" is one, so pass phone
 * numbers through `formatPhone`.
 */
export function writeCsv<Row>(columns: CsvColumns<Row>, rows: readonly Row[]): Uint8Array {
  const cellsOf = (row: Row): Cell[] => Object.values(columns).map((read) => read(row));
  // Without the mark, Excel reads "Nguyễn" in a legacy encoding.
  return Buffer.from(
    stringify([Object.keys(columns), ...rows.map(cellsOf)], { bom: true, ...FORMAT }),
  );
}
