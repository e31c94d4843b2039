export const MAX_COLUMNS = 2000;

export type TakeLine = (cells: string[], index: number) => void;

/** One way to see a file as lines of cells: a sheet, or text split by one separator. */
export interface Grid {
  top(count: number): Promise<string[][]> | string[][];
  forEachLine(take: TakeLine): Promise<unknown>;
}
