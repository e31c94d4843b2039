import { IMPORT_FIELDS, type ImportField } from '@open-house/contract/listing-imports/choices';
import type { Schema } from 'yup';
import { isBlank } from './cells';
import type { Columns } from './columns';

const LONGEST_QUOTE = 60;
const CONTROL_CHARACTERS = /(?!\s)\p{Cc}/gu;
const FULL_WIDTH_FORMS = /[！-～]+/g;

export function shorten(text: string): string {
  const start = [...text.slice(0, 2 * LONGEST_QUOTE)].slice(0, LONGEST_QUOTE).join('');
  return start === text ? text : `${start}…`;
}

function clean(cell: string): string {
  return cell
    .replace(CONTROL_CHARACTERS, '')
    .replace(FULL_WIDTH_FORMS, (wide) => wide.normalize('NFKC'))
    .normalize()
    .trim();
}

/** One row's cells by field. It remembers those that it could not read. */
export class RowReader {
  readonly unread = new Map<ImportField, string>();

  constructor(
    private readonly cells: string[],
    private readonly columns: Columns,
  ) {}

  /** Empty for a blank cell, "N/A" and the like, or a column that the file lacks. */
  text(field: ImportField): string {
    const column = this.columns[field];
    const given = column !== undefined && this.cells[column];
    if (!given) return '';
    const cell = clean(given);
    if (isBlank(cell)) return '';
    return field === 'description' ? cell : cell.replace(/\s+/g, ' ');
  }

  value<Value>(
    field: ImportField,
    rule: Schema<Value>,
    tidy: (cell: string) => unknown = (cell) => cell,
    cell = this.text(field),
  ): NonNullable<Value> | undefined {
    if (!cell) return undefined;
    try {
      return rule.validateSync(tidy(cell), { disableStackTrace: true }) ?? undefined;
    } catch {
      this.unread.set(field, `${IMPORT_FIELDS[field]} “${shorten(cell)}” can't be used.`);
      return undefined;
    }
  }
}
