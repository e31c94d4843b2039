import { setImmediate } from 'node:timers/promises';
import type { FileContent } from '@open-house/contract/core/endpoint';
import { batchesOf } from '../../../jobs/batches';
import type { Context } from '../../../services';
import { pack } from '../../../thread/parcels';
import { readPhoto } from '../../photos/read-photo';
import { VISITS_PER_STEP } from '../../visits/attendees';
import type { WholeReport } from '../draft';

export async function printReport(
  context: Context,
  { visitors, ...report }: WholeReport,
): Promise<FileContent> {
  const parcels = [];
  for (const some of batchesOf(visitors, VISITS_PER_STEP)) {
    parcels.push(pack(some));
    await setImmediate();
  }
  return context.offThread('drawReport', report, parcels, {
    home: await readPhoto(context, report.listing.coverPhotoId, 'large'),
    agent: await readPhoto(context, report.agent?.photoId ?? null, 'small'),
  });
}
