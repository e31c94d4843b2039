import type { FileContent } from '@open-house/contract/core/endpoint';
import { dotted } from '@open-house/contract/core/words';
import { formatPeriod } from '@open-house/contract/reports/report';
import { renderPdf } from '../../../pdf/pdf';
import type { Context } from '../../../services';
import { readPhoto } from '../../photos/read-photo';
import type { WholeReport } from '../draft';
import { drawAttendance } from './attendance';
import { drawCover } from './cover';
import { drawBuyers, drawPriceOpinion } from './opinions';
import { drawBuyersAgents, drawVisitors } from './people';

export async function printReport(context: Context, report: WholeReport): Promise<FileContent> {
  const { listing, agent } = report;
  const photos = {
    home: await readPhoto(context, listing.coverPhotoId, 'large'),
    agent: await readPhoto(context, agent?.photoId ?? null, 'small'),
  };
  const title = `Seller report for ${listing.address}`;
  const footer = dotted(listing.address, formatPeriod(report), agent?.name, agent?.brokerage);

  const bytes = await renderPdf({ title, footer }, async (pdf) => {
    drawCover(pdf, report, photos);
    drawPriceOpinion(pdf, report);
    await drawAttendance(pdf, report);
    if (report.summary.visits === 0) return;
    drawBuyers(pdf, report);
    await drawBuyersAgents(pdf, report);
    await drawVisitors(pdf, report);
  });
  return { name: `${title} ${report.to}.pdf`, bytes };
}
