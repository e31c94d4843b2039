import type { FileContent } from '@open-house/contract/core/endpoint';
import type { ReportContent } from '@open-house/contract/reports/report';
import type { Attendee } from '@open-house/contract/visits/attendee';
import type { Context } from '../../../services';
import { readLetterhead } from '../../brands/letterhead';
import { readPhoto } from '../../photos/read-photo';
import type { ReportGrant } from '../access';
import { draftReport, type DraftRequest } from '../draft';
import type { Keep, Visitors } from '../read-visitors';
import { readSentReport } from '../sent-reports';
import { drawReport } from './draw-report';

const keepAll: Keep<Attendee[]> = (visitors) => visitors;

async function printReport(
  context: Context,
  { visitors, ...report }: ReportContent & Visitors<Attendee[]>,
): Promise<FileContent> {
  const whole = { ...report, visitors: visitors.flat() };
  return drawReport(whole, {
    home: await readPhoto(context, report.listing.coverPhotoId, 'large'),
    ...(await readLetterhead(context, report.agent)),
  });
}

export async function printDraft(context: DraftRequest): Promise<FileContent> {
  return printReport(context, await draftReport(context, keepAll));
}

export async function printSent(context: Context & ReportGrant): Promise<FileContent> {
  return printReport(context, await readSentReport(context, keepAll));
}
