import type { Page } from '@open-house/contract/core/reply';

export interface Row {
  id: string;
}

export type ReadPage = (cursor: string | null) => Promise<Page<Row>>;

const rowsOf = (pages: Page<Row>[]): Row[] => pages.flatMap(({ items }) => items);

/**
 * Reads again a list's first page and those with a row that may have changed, and keeps the rest.
 * Gives null if that leaves a row unaccounted for, and the whole list must then be read.
 */
export async function renewPages(
  oldPages: Page<Row>[],
  mayHaveChanged: (row: Row) => boolean,
  readPage: ReadPage,
): Promise<Page<Row>[] | null> {
  const pages: Page<Row>[] = [];
  let hasKeptAny = false;

  const unchangedIds = (rows: Row[]): string =>
    rows.flatMap((row) => (mayHaveChanged(row) ? [] : [row.id])).join();

  // A new row pushes another off its page, so what is kept starts after the last row in hand.
  function rowsToKeep(): Row[] {
    const inHand = rowsOf(pages);
    const last = inHand.at(-1);
    if (!last || mayHaveChanged(last)) return [];
    const old = rowsOf(oldPages.slice(0, pages.length + 1));
    const start = old.findIndex(({ id }) => id === last.id) + 1;
    const linesUp = unchangedIds(inHand) === unchangedIds(old.slice(0, start));
    const rest = old.slice(start);
    return linesUp && !rest.some(mayHaveChanged) ? rest : [];
  }

  for (const oldPage of oldPages) {
    const items = rowsToKeep();
    hasKeptAny ||= items.length > 0;
    const page =
      items.length > 0 ? { ...oldPage, items } : await readPage(pages.at(-1)?.nextCursor ?? null);
    pages.push(page);
    if (!page.nextCursor) break;
  }

  // A row that is missing may have moved into a page that was kept, and one seen twice out of it.
  const rows = rowsOf(pages);
  const ids = new Set(rows.map(({ id }) => id));
  const isWhole = ids.size === rows.length && rowsOf(oldPages).every(({ id }) => ids.has(id));
  return isWhole || !hasKeptAny ? pages : null;
}
