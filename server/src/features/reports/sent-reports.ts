import type { Page } from '@open-house/contract/core/reply';
import type { Report, ReportCard } from '@open-house/contract/reports/report';
import type { Attendee } from '@open-house/contract/visits/attendee';
import { sql } from 'kysely';
import { idsOf } from '../../db/any-of';
import { readPage } from '../../db/paging';
import type { Context } from '../../services';
import { findBrandedAgent } from '../brands/branded-agent';
import { listingBriefOf } from '../listings/brief';
import { listingsWhere } from '../parties/parties';
import { readShowingFeedback } from '../showing-feedback/read-feedback';
import { countAttendees, pageOfAttendees, type VisitScope } from '../visits/attendees';
import { isForSeller, type ReportGrant } from './access';
import { rangeOf, scopeAsSent } from './draft';
import { readVisitors, type Keep, type Visitors } from './read-visitors';

type ReportRequest = Context & ReportGrant;

function scopeOf({ report }: ReportRequest): VisitScope {
  return { listingId: report.listingId, ...rangeOf(report, report.timeZone) };
}

/** Those of these visitors whom the report held, as they counted then. */
async function asSent(
  { db }: Context,
  reportId: string,
  visitors: Attendee[],
): Promise<Attendee[]> {
  // One by one, or the planner would read the whole report for each few visitors.
  const { rows: frozen } = await sql<{ visitId: string } & Pick<Attendee, 'feedback' | 'leftOut'>>`
    select visit_id, left_out, case
      when (select is_comment_hidden from feedback present where present.visit_id = wanted)
      then feedback || '{"comment": ""}' else feedback end as feedback
    from unnest(${idsOf(visitors)}::uuid[]) wanted, lateral (
      select * from report_visits where report_id = ${reportId} and visit_id = wanted offset 0
    ) frozen
  `.execute(db);
  const thenByVisit = new Map(frozen.map(({ visitId, ...then }) => [visitId, then]));
  return visitors.flatMap((visitor) => {
    const then = thenByVisit.get(visitor.id);
    return then ? [{ ...visitor, ...then }] : [];
  });
}

export async function readSentReport<Kept>(
  request: ReportRequest,
  keep: Keep<Kept>,
): Promise<Report & Visitors<Kept>> {
  const { report, listing, viewer } = request;
  const isHeld = sql<boolean>`visits.id in (select visit_id from report_visits where report_id = ${report.id})`;
  const { onlyInTotals } = await countAttendees(request, scopeOf(request), viewer, isHeld);
  const visitors = await readVisitors(request, scopeOf(request), viewer, keep, (context, some) =>
    asSent(context, report.id, some),
  );
  return {
    ...report,
    ...visitors,
    showingFeedback: await readShowingFeedback(request, scopeAsSent(report)),
    onlyInTotals,
    listedBy: listing.listedBy,
    listing: { ...listing, price: report.price, timeZone: report.timeZone },
    agent: await findBrandedAgent(request, report.agentId),
  };
}

export async function pageOfSentVisitors(
  context: ReportRequest,
  cursor?: string | null,
): Promise<Page<Attendee>> {
  const { items, nextCursor } = await pageOfAttendees(
    context,
    scopeOf(context),
    context.viewer,
    cursor,
  );
  const visitors = await asSent(context, context.report.id, items);
  // A whole page of visitors can have come after the report was sent.
  if (visitors.length === 0 && nextCursor) return pageOfSentVisitors(context, nextCursor);
  return { items: visitors, nextCursor };
}

export function pageOfReports(
  { db }: Context,
  whose: { listingId: string } | { sellerId: string },
  cursor?: string | null,
): Promise<Page<ReportCard>> {
  const reports = db
    .selectFrom('reports')
    .selectAll('reports')
    .select(listingBriefOf('reports.listingId').as('listing'));
  const theirs =
    'listingId' in whose
      ? reports.where('listingId', '=', whose.listingId)
      : reports
          .where('listingId', '=', listingsWhere(whose.sellerId, 'sell'))
          .where(isForSeller(whose.sellerId));
  return readPage(theirs, { by: 'reports.sentAt', id: 'reports.id', direction: 'desc', cursor });
}
