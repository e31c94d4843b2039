import { refuseField, TOO_LARGE } from '@open-house/contract/core/errors';
import { countOf } from '@open-house/contract/core/words';

export const MAX_COLUMNS = 2000;

export function limitColumns(count: number): void {
  if (count <= MAX_COLUMNS) return;
  const message = `That file has more than ${countOf(MAX_COLUMNS, 'column')}. Delete those that you don't need.`;
  refuseField('file', { ...TOO_LARGE, message });
}

export type TakeLine = (cells: string[], index: number) => void;

/** One way to see a file as lines of cells: a sheet, or text split by one separator. */
export interface Grid {
  top(count: number): Promise<string[][]> | string[][];
  forEachLine(take: TakeLine): Promise<unknown>;
}
