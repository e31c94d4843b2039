import { CONTENT_WIDTH, MARGIN, type Pdf, type TextStyle } from './pdf';

const COLUMN_GAP = 12;
const ROW_PADDING = 6;

export type Paragraph = { text: string } & Pick<TextStyle, 'face' | 'color' | 'size' | 'lines'>;

export interface TableColumn<Row> {
  title: string;
  /** Its part of the width, against the other columns'. */
  share: number;
  align?: TextStyle['align'];
  cell: (row: Row) => string | Paragraph[];
}

type Cell = (Paragraph & TextStyle)[];

function layOut<Row>(
  columns: TableColumn<Row>[],
  contentOf: (column: TableColumn<Row>) => string | Paragraph[],
): Cell[] {
  const shares = columns.reduce((sum, { share }) => sum + share, 0);
  let nextX = MARGIN;
  return columns.map((column) => {
    const span = ((CONTENT_WIDTH + COLUMN_GAP) * column.share) / shares;
    const place = { x: nextX, width: span - COLUMN_GAP, align: column.align };
    nextX += span;
    const content = contentOf(column);
    return (typeof content === 'string' ? [{ text: content }] : content).flatMap((paragraph) => {
      // Line breaks are folded, so that no row outgrows a page.
      const text = paragraph.text.replace(/\s+/g, ' ').trim();
      return text ? [{ size: 9, lines: 40, ...paragraph, ...place, text }] : [];
    });
  });
}

function heightOfRow(pdf: Pdf, cells: Cell[]): number {
  const heightOfCell = (cell: Cell): number =>
    cell.reduce((sum, paragraph) => sum + pdf.heightOf(paragraph.text, paragraph), 0);
  return Math.max(...cells.map(heightOfCell)) + 2 * ROW_PADDING;
}

function writeRow(pdf: Pdf, cells: Cell[], height: number): void {
  const top = pdf.doc.y;
  for (const cell of cells) {
    pdf.doc.y = top + ROW_PADDING;
    for (const paragraph of cell) pdf.write(paragraph.text, paragraph);
  }
  pdf.doc.y = top + height;
  pdf.rule();
}

/** Rows stay whole, and the titles repeat on each page. */
export function writeTable<Row>(pdf: Pdf, columns: TableColumn<Row>[], rows: readonly Row[]): void {
  const titles = layOut(columns, ({ title }) => [
    { text: title, face: 'bold', size: 8, color: 'muted' },
  ]);
  const titlesHeight = heightOfRow(pdf, titles);
  for (const [index, row] of rows.entries()) {
    const cells = layOut(columns, ({ cell }) => cell(row));
    const height = heightOfRow(pdf, cells);
    const isOnNewPage = pdf.makeRoom(height + (index === 0 ? titlesHeight : 0));
    if (isOnNewPage || index === 0) writeRow(pdf, titles, titlesHeight);
    writeRow(pdf, cells, height);
  }
}
