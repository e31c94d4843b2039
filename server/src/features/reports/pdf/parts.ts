import { light } from '@open-house/contract/core/theme';
import type { Segment } from '@open-house/contract/reports/charts';
import type { Fact } from '@open-house/contract/reports/describe';
import { CONTENT_WIDTH, MARGIN, type Box, type Pdf } from '../../../pdf/pdf';

export const FACTS_HEIGHT = 72;
const FACT_GAP = 8;
const STAR = 'M5 0L6.5 3.3L10 3.7L7.4 6.2L8.1 9.7L5 8L1.9 9.7L2.6 6.2L0 3.7L3.5 3.3Z';
const STAR_STEP = 11;

/** Starts a section, on a new page unless `keepWith` points of it fit under the title. */
export function drawHeading(pdf: Pdf, title: string, detail: string, keepWith: number): void {
  if (!pdf.makeRoom(52 + keepWith)) pdf.addSpace(22);
  const { y } = pdf.doc;
  pdf.write(detail, { y: y + 5, size: 9, color: 'muted', align: 'right' });
  pdf.write(title, { y, face: 'heading', size: 16 });
  pdf.addSpace(10);
}

function drawStars({ doc }: Pdf, rating: number, x: number, y: number): void {
  const layers = [
    { color: light.line, stars: 5 },
    { color: light.gold, stars: rating },
  ];
  for (const { color, stars } of layers) {
    doc.save().translate(x, y);
    doc.rect(-0.5, 0, stars * STAR_STEP, STAR_STEP).clip();
    for (let star = 0; star < 5; star += 1) doc.path(STAR).fill(color).translate(STAR_STEP, 0);
    doc.restore();
  }
}

/** A figure that lost its last digits would be a wrong one, so a long one is set smaller. */
function sizeToFit(pdf: Pdf, figure: string, width: number, size = 20): number {
  const style = { face: 'heading', size, width } as const;
  const isOneLine = pdf.heightOf(figure, style) < 2 * size;
  return isOneLine ? size : sizeToFit(pdf, figure, width, size - 1);
}

/** A row of tiles, each with one figure. */
export function drawFacts(pdf: Pdf, facts: (Fact & { rating?: number | null })[]): void {
  const { y } = pdf.doc;
  const step = (CONTENT_WIDTH + FACT_GAP) / facts.length;
  for (const [index, { label, value, detail = '', rating }] of facts.entries()) {
    const tile = { x: MARGIN + index * step, y, width: step - FACT_GAP, height: FACTS_HEIGHT };
    const line = { x: tile.x + 11, width: tile.width - 14, lines: 1 };
    pdf.fill(tile, 'ground', 8);
    pdf.write(label, { ...line, y: y + 9, face: 'bold', size: 8.5, color: 'muted' });
    pdf.write(value, {
      ...line,
      y: y + 23,
      face: 'heading',
      size: sizeToFit(pdf, value, line.width),
    });
    pdf.write(detail, { ...line, y: y + 51, size: 7.5, color: 'muted' });
    if (rating) drawStars(pdf, rating, line.x, y + 51);
  }
  pdf.doc.y = y + FACTS_HEIGHT;
}

export function drawStackedBar(pdf: Pdf, segments: Segment[], bar: Box): void {
  const total = segments.reduce((sum, { size }) => sum + size, 0);
  pdf.doc.save();
  pdf.doc.roundedRect(bar.x, bar.y, bar.width, bar.height, bar.height / 2).clip();
  if (total === 0) pdf.fill(bar, 'sunken');
  let { x } = bar;
  for (const { size, color } of segments.filter(({ size }) => size > 0)) {
    // Each segment gives up a sliver, so that neighbors stay apart on a black-and-white printer.
    const width = ((bar.width + 1.5) * size) / total;
    pdf.fill({ ...bar, x, width: Math.max(0.5, width - 1.5) }, color);
    x += width;
  }
  pdf.doc.restore();
}

export function drawLegend(
  pdf: Pdf,
  entries: readonly { label: string; fill: Segment['color']; edge?: Segment['color'] }[],
): void {
  const { y } = pdf.doc;
  for (const [index, { label, fill, edge = fill }] of entries.entries()) {
    const x = MARGIN + index * 84;
    pdf.doc
      .circle(x + 4, y + 6.5, 3.5)
      .lineWidth(0.6)
      .fillAndStroke(light[fill], light[edge]);
    pdf.write(label, { x: x + 13, y, size: 9 });
  }
}
