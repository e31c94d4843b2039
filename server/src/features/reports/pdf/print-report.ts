import type { FileContent } from '@open-house/contract/core/endpoint';
import type { ReportContent } from '@open-house/contract/reports/report';
import type { Attendee } from '@open-house/contract/visits/attendee';
import type { Context } from '../../../services';
import type { Parcel } from '../../../thread/parcels';
import { readPhoto } from '../../photos/read-photo';
import type { Visitors } from '../read-visitors';

export async function printReport(
  context: Context,
  { visitors, ...report }: ReportContent & Visitors<Parcel<Attendee>>,
): Promise<FileContent> {
  return context.offThread('drawReport', report, visitors, {
    home: await readPhoto(context, report.listing.coverPhotoId, 'large'),
    agent: await readPhoto(context, report.agent?.photoId ?? null, 'small'),
  });
}
