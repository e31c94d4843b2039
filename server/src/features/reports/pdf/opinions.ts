import { countOf } from '@open-house/contract/core/words';
import { HELD_BACK_TITLE, rankTags, TAG_LABELS } from '@open-house/contract/feedback/tags';
import {
  buyerBreakdowns,
  priceLegend,
  priceSegments,
  type Breakdown,
} from '@open-house/contract/reports/charts';
import {
  describeBuyers,
  describePriceByReadiness,
  describeResponses,
  formatCount,
} from '@open-house/contract/reports/describe';
import type { ReportContent } from '@open-house/contract/reports/report';
import { CONTENT_WIDTH, MARGIN, type Pdf } from '../../../pdf/pdf';
import { drawFacts, drawHeading, drawLegend, drawStackedBar, FACTS_HEIGHT } from './parts';

const SENTENCE_HEIGHT = 28;
const BAR_STEP = 17;
const BREAKDOWN = { width: 240, height: 84 };

export function drawPriceOpinion(pdf: Pdf, { summary }: ReportContent): void {
  const groups = describePriceByReadiness(summary);
  const height = 44 + groups.length * SENTENCE_HEIGHT;
  drawHeading(pdf, 'Price opinion', describeResponses(summary), height);

  const segments = priceSegments(summary.priceSplit);
  drawStackedBar(pdf, segments, { x: MARGIN, y: pdf.doc.y, width: CONTENT_WIDTH, height: 14 });
  pdf.addSpace(21);
  drawLegend(pdf, priceLegend(summary.priceSplit));

  for (const { sentence, counts } of groups) {
    pdf.makeRoom(SENTENCE_HEIGHT);
    pdf.addSpace(7);
    pdf.rule();
    pdf.addSpace(7);
    const bar = { x: MARGIN + CONTENT_WIDTH - 96, y: pdf.doc.y + 4, width: 96, height: 7 };
    drawStackedBar(pdf, priceSegments(counts), bar);
    pdf.write(sentence, { width: CONTENT_WIDTH - bar.width - 12 });
  }
}

function drawBars(
  pdf: Pdf,
  { total, bars }: Omit<Breakdown, 'title'>,
  x: number,
  top: number,
): void {
  for (const [index, { label, size }] of bars.entries()) {
    const line = { x, y: top + index * BAR_STEP, width: BREAKDOWN.width, size: 9, lines: 1 };
    const track = { x: x + 86, y: line.y + 3, width: BREAKDOWN.width - 118, height: 7 };
    pdf.write(label, line);
    pdf.write(formatCount(total > 0 ? size : null), { ...line, face: 'bold', align: 'right' });
    pdf.fill(track, 'sunken', 4);
    if (size > 0) pdf.fill({ ...track, width: (track.width * size) / total }, 'action', 4);
  }
}

function drawBreakdown(pdf: Pdf, breakdown: Breakdown, x: number, top: number): void {
  pdf.write(breakdown.title, { x, y: top, face: 'bold', size: 9.5 });
  drawBars(pdf, breakdown, x, top + 19);
}

export function drawHeldBack(pdf: Pdf, { summary }: ReportContent): void {
  const bars = rankTags(summary.tags).map(({ tag, count }) => ({
    label: TAG_LABELS[tag],
    size: count,
  }));
  if (bars.length === 0) return;
  const height = bars.length * BAR_STEP;
  drawHeading(pdf, HELD_BACK_TITLE, describeResponses(summary), height);
  const top = pdf.doc.y;
  drawBars(pdf, { total: summary.feedbackCount, bars }, MARGIN, top);
  pdf.doc.y = top + height;
}

export function drawBuyers(pdf: Pdf, { summary }: ReportContent): void {
  const height = FACTS_HEIGHT + 16 + BREAKDOWN.height;
  drawHeading(pdf, 'Buyer profiles', countOf(summary.visits, 'visit'), height);
  drawFacts(pdf, describeBuyers(summary));
  const top = pdf.doc.y + 16;
  for (const [index, breakdown] of buyerBreakdowns(summary).entries())
    drawBreakdown(pdf, breakdown, MARGIN + index * (CONTENT_WIDTH - BREAKDOWN.width), top);
  pdf.doc.y = top + BREAKDOWN.height;
}
