import { parseState } from '@open-house/contract/core/states';
import type { ImportField } from '@open-house/contract/listing-imports/choices';
import { isBlank, splitPlace, toFlag } from './cells';
import { certainMeaning } from './codes';

/** A column, with the cells of the file's first rows that are not blank. */
export interface Sample {
  column: number;
  name: string;
  cells: string[];
}

export function sampleColumns(header: string[], top: { cells: string[] }[]): Sample[] {
  return header.map((name, column) => ({
    column,
    name,
    cells: top.map(({ cells }) => cells[column] ?? '').filter((cell) => !isBlank(cell)),
  }));
}

type Test = (cell: string) => unknown;

const PHONE_OR_EMAIL =
  /^((\+?1[ .-]?)?(\(\d{3}\) ?|\d{3}[ .-])\d{3}[ .-]\d{4}|[^\s@]{1,64}@[\w.-]{3,200})$/;

export const hasLetters = (cell: string): boolean => /\p{L}/u.test(cell);
const hasDigits: Test = (cell) => /\d/.test(cell);
const isFlag: Test = (cell) => typeof toFlag(cell) === 'boolean';

const LOOKS_RIGHT: Partial<Record<ImportField, Test>> = {
  mlsNumber: hasDigits,
  address: hasLetters,
  city: hasLetters,
  neighborhood: (cell) => /^\p{L}[^,]*$/u.test(cell),
  state: (cell) => parseState(cell) ?? splitPlace(cell).state,
  status: (cell) => hasLetters(cell) && !parseState(cell),
  type: (cell) => certainMeaning('type', cell),
  price: hasDigits,
  squareFeet: hasDigits,
  yearlyTaxes: hasDigits,
  lotSquareFeet: (cell) => hasDigits(cell) && !/\d ?x ?\d/i.test(cell),
  hasHoa: isFlag,
  isWaterfront: isFlag,
};

const mostly = (cells: string[], test: Test): boolean =>
  cells.filter(test).length > cells.length / 2;

export function judgeColumn(field: ImportField, cells: string[]): 'fits' | 'blank' | 'misfits' {
  const test = LOOKS_RIGHT[field];
  if (!test || mostly(cells, test)) return 'fits';
  return cells.length === 0 ? 'blank' : 'misfits';
}

export const holdsContacts = (cells: string[]): boolean =>
  mostly(cells, (cell) => PHONE_OR_EMAIL.test(cell));
