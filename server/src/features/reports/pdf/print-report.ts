import type { FileContent } from '@open-house/contract/core/endpoint';
import { inSteps } from '../../../jobs/steps';
import type { Context } from '../../../services';
import { pack } from '../../../thread/parcels';
import { readPhoto } from '../../photos/read-photo';
import type { WholeReport } from '../draft';

export async function printReport(
  context: Context,
  { visitors, ...report }: WholeReport,
): Promise<FileContent> {
  const parcels = [];
  for await (const some of inSteps(visitors)) parcels.push(pack(some));
  return context.offThread('drawReport', report, parcels, {
    home: await readPhoto(context, report.listing.coverPhotoId, 'large'),
    agent: await readPhoto(context, report.agent?.photoId ?? null, 'small'),
  });
}
