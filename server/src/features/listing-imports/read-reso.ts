import { MAX_IMPORT_ROWS } from '@open-house/contract/listing-imports/endpoints';
import { limitColumns } from '../../files/grid';
import { limitRows, type Table, type TableRow } from '../../files/read-table';
import { forEachRecord } from './reso-records';
import { isFields, toCell } from './reso-values';

const MAX_OPEN_HOUSES = 100;

export interface FileRow extends TableRow {
  /** Each is a further list of cells under the same header. */
  openHouses?: string[][];
}

/** A reply's properties as a table, with a column for each field that any of them has. */
export function readReso(bytes: Uint8Array): Table<FileRow> & { hasMorePages: boolean } {
  const columns = new Map<string, number>();

  function toCells(record: unknown): string[] {
    const cells: string[] = [];
    for (const [name, value] of Object.entries(isFields(record) ? record : {})) {
      const column = columns.get(name) ?? columns.size;
      if (typeof value === 'object') continue;
      limitColumns(column + 1);
      columns.set(name, column);
      cells[column] = toCell(value);
    }
    return cells;
  }

  const rows: FileRow[] = [];
  let number = 0;
  const { hasMorePages } = forEachRecord(bytes, (record) => {
    limitRows((number += 1), MAX_IMPORT_ROWS);
    const expanded = isFields(record) && (record.OpenHouse ?? record.OpenHouses);
    rows.push({
      number,
      cells: toCells(record),
      openHouses: expanded ? [expanded].flat().slice(-MAX_OPEN_HOUSES).map(toCells) : [],
    });
  });
  limitRows(number, MAX_IMPORT_ROWS);
  return {
    hasMorePages,
    header: [...columns.keys()],
    forEachRow: (take) => rows.forEach(take),
  };
}
