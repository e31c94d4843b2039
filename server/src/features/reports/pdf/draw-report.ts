import type { FileContent } from '@open-house/contract/core/endpoint';
import { dotted } from '@open-house/contract/core/words';
import { formatPeriod } from '@open-house/contract/reports/report';
import { renderPdf } from '../../../pdf/pdf';
import type { WholeReport } from '../draft';
import { drawAttendance } from './attendance';
import { drawCover, type CoverPhotos } from './cover';
import { drawBuyers, drawHeldBack, drawPriceOpinion } from './opinions';
import { drawBuyersAgents, drawShowingFeedback, drawVisitors } from './people';

export async function drawReport(report: WholeReport, photos: CoverPhotos): Promise<FileContent> {
  const { listing, agent } = report;
  const title = `Seller report for ${listing.address}`;
  const footer = dotted(listing.address, formatPeriod(report), agent?.name, agent?.brokerage);

  const bytes = await renderPdf({ title, footer, color: photos.color }, (pdf) => {
    drawCover(pdf, report, photos);
    drawPriceOpinion(pdf, report);
    drawHeldBack(pdf, report);
    drawAttendance(pdf, report);
    drawShowingFeedback(pdf, report);
    if (report.summary.visits + report.visitors.length === 0) return;
    if (report.summary.visits > 0) drawBuyers(pdf, report);
    drawBuyersAgents(pdf, report);
    drawVisitors(pdf, report);
  });
  return { name: `${title} ${report.to}.pdf`, bytes };
}
