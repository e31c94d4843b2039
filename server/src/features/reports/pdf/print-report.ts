import type { FileContent } from '@open-house/contract/core/endpoint';
import type { PhotoSize } from '@open-house/contract/core/links';
import { dotted } from '@open-house/contract/core/words';
import { formatPeriod } from '@open-house/contract/reports/report';
import { renderPdf } from '../../../pdf/pdf';
import type { Context } from '../../../services';
import type { WholeReport } from '../draft';
import { drawAttendance } from './attendance';
import { drawCover } from './cover';
import { drawBuyers, drawPriceOpinion } from './opinions';
import { drawBuyersAgents, drawVisitors } from './people';

async function readJpeg(
  { db }: Context,
  photoId: string | null | undefined,
  size: PhotoSize,
): Promise<Buffer | undefined> {
  if (!photoId) return undefined;
  const query = db.selectFrom('photos').select(size).where('id', '=', photoId);
  return (await query.executeTakeFirst())?.[size];
}

export async function printReport(context: Context, report: WholeReport): Promise<FileContent> {
  const { listing, agent } = report;
  const photos = {
    home: await readJpeg(context, listing.coverPhotoId, 'large'),
    agent: await readJpeg(context, agent?.photoId, 'small'),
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
