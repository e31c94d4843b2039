import { addDays } from '@open-house/contract/core/days';
import { dayOf, later } from '@open-house/contract/core/time';
import { fromWallClock } from '@open-house/contract/core/wall-clock';
import type { Period, ReportContent, ReportInput } from '@open-house/contract/reports/report';
import type { Attendee } from '@open-house/contract/visits/attendee';
import type { Context } from '../../services';
import { findBrandedAgent } from '../brands/branded-agent';
import type { ListingGrant } from '../listings/access';
import { readShowingFeedback } from '../showing-feedback/read-feedback';
import { countAttendees, type Viewer } from '../visits/attendees';
import { reportViewerOf } from './access';
import { readActivity } from './activity';
import type { TimeRange } from './figures';
import { readVisitors, type Keep, type Visitors } from './read-visitors';
import type { ReportRow } from './tables';

export type WholeReport = ReportContent & { visitors: Attendee[] };

export type DraftRequest = Context & ListingGrant & { input: ReportInput };

export function periodOf({ listing, now, input }: DraftRequest): Period {
  const listed = dayOf(listing.createdAt, listing.timeZone);
  const today = dayOf(now, listing.timeZone);
  const from = input.from ?? (input.to && input.to < listed ? input.to : listed);
  return { from, to: input.to ?? (from > today ? from : today) };
}

export function rangeOf({ from, to }: Period, timeZone: string): TimeRange {
  return { from: fromWallClock(from, timeZone), until: fromWallClock(addDays(to, 1), timeZone) };
}

/** A sent report's days, as far as they had gone when it was sent. */
export function scopeAsSent(report: ReportRow): TimeRange & { listingId: string } {
  const { from, until } = rangeOf(report, report.timeZone);
  return {
    listingId: report.listingId,
    from,
    until: report.sentAt < until ? later(report.sentAt, 1) : until,
  };
}

/** Read in one snapshot, so that the figures and the visitors agree while a door is open. */
export function draftReport<Kept>(
  request: DraftRequest,
  keep: Keep<Kept>,
  viewer: Viewer = reportViewerOf(request),
): Promise<ReportContent & Visitors<Kept>> {
  const { id: listingId, listedBy, timeZone } = request.listing;
  const period = periodOf(request);
  const range = rangeOf(period, timeZone);
  const snapshot = request.db.transaction().setIsolationLevel('repeatable read');
  return snapshot.execute(async (db) => {
    const context = { ...request, db };
    const { listing, summary } = await readActivity(context, listingId, range);
    const scope = { listingId, ...range };
    const { onlyInTotals } = await countAttendees(context, scope, viewer);
    return {
      ...period,
      listing,
      listedBy,
      onlyInTotals,
      summary,
      showingFeedback: await readShowingFeedback(context, scope),
      ...(await readVisitors(context, scope, viewer, keep)),
      agent: await findBrandedAgent(context, request.caller.id),
      note: request.input.note ?? '',
    };
  });
}
