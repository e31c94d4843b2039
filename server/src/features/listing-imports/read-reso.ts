import { refuseField } from '@open-house/contract/core/errors';
import { UNREADABLE_FILE } from '@open-house/contract/core/file-errors';
import { MAX_IMPORT_ROWS } from '@open-house/contract/listing-imports/endpoints';
import { limitRows, MAX_COLUMNS, type Table, type TableRow } from '../../files/read-table';
import { readText } from '../../files/read-text';

const MAX_OPEN_HOUSES = 100;

const NOT_RESO = {
  ...UNREADABLE_FILE,
  message: 'That JSON is broken, or is not a RESO Web API reply like {"value": […]}.',
};

type Fields = Record<string, unknown>;

export interface FileRow extends TableRow {
  /** Each is a further list of cells under the same header. */
  openHouses?: string[][];
}

const isFields = (value: unknown): value is Fields => typeof value === 'object' && value !== null;

export const looksLikeJson = (bytes: Uint8Array): boolean =>
  /^\s*(\[\s*)?[{\]]/.test(Buffer.from(bytes.subarray(0, 1000)).toString());

function readRecords(text: string): unknown[] | undefined {
  try {
    const reply = JSON.parse(text) as Fields;
    return [reply, reply.value, reply.ListingId && [reply]].find(Array.isArray);
  } catch {
    return undefined;
  }
}

/** A reply's properties as a table, with a column for each field that any of them has. */
export function readReso(bytes: Uint8Array): Table<FileRow> {
  const records = readRecords(readText(bytes)) ?? refuseField('file', NOT_RESO);
  limitRows(records.length, MAX_IMPORT_ROWS);
  const columns = new Map<string, number>();

  function toCells(record: unknown): string[] {
    const cells: string[] = [];
    for (const [name, value] of Object.entries(isFields(record) ? record : {})) {
      const column = columns.get(name) ?? columns.size;
      if (typeof value === 'object' || column >= MAX_COLUMNS) continue;
      columns.set(name, column);
      cells[column] = typeof value === 'string' ? value.trim() : JSON.stringify(value);
    }
    return cells;
  }

  const rows = records.map((record, index) => {
    const expanded = isFields(record) && (record.OpenHouse ?? record.OpenHouses);
    return {
      number: index + 1,
      cells: toCells(record),
      openHouses: expanded ? [expanded].flat().slice(-MAX_OPEN_HOUSES).map(toCells) : [],
    };
  });
  return { header: [...columns.keys()], forEachRow: (take) => rows.forEach(take) };
}
