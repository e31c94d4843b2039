import type { FileContent } from '@open-house/contract/core/endpoint';
import type { Context } from '../../../services';
import { readPhoto } from '../../photos/read-photo';
import type { WholeReport } from '../draft';

export async function printReport(context: Context, report: WholeReport): Promise<FileContent> {
  return context.offThread('drawReport', report, {
    home: await readPhoto(context, report.listing.coverPhotoId, 'large'),
    agent: await readPhoto(context, report.agent?.photoId ?? null, 'small'),
  });
}
