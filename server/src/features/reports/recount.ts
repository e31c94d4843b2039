import { sql } from 'kysely';
import { announce } from '../../live/announce';
import type { Context } from '../../services';
import { partiesOf, whoMay } from '../parties/parties';
import { isGivenIn } from '../showing-feedback/read-feedback';
import { IS_BUYING } from '../visits/is-buying';
import { scopeAsSent } from './draft';
import { figuresFromAgents, toFigures, VISIT_TALLY, type VisitTally } from './figures';
import { tallyOthers } from './summarize';
import type { ReportRow } from './tables';

/** Counts a sent report's visits again, with their feedback as it was sent. */
export async function recountReport({ db }: Context, report: ReportRow): Promise<ReportRow> {
  const { id, summary } = report;
  const fromItsVisits = sql`
    from report_visits frozen join visits on visits.id = frozen.visit_id, lateral (
      select feedback ->> 'id' as id, (feedback ->> 'overall')::int as overall,
        (feedback ->> 'condition')::int as condition,
        feedback ->> 'priceOpinion' as price_opinion, feedback ->> 'interest' as interest,
        array(select jsonb_array_elements_text(feedback -> 'tags')) as tags
    ) feedback where report_id = ${id}
  `;
  const counts = sql<VisitTally & { leftOut: number; eventIds: string[] }>`(
    select ${VISIT_TALLY}, coalesce(json_agg(event_id), '[]') as event_ids,
      ${figuresFromAgents(isGivenIn(scopeAsSent(report)))},
      ${tallyOthers(sql`visits.id in (select visit_id from report_visits where report_id = ${id} and not left_out)`)},
      (select count(*) from report_visits where report_id = ${id} and left_out) as left_out
    ${fromItsVisits} and not frozen.left_out and ${IS_BUYING}
  )`;
  const { eventIds, ...tally } = await db
    .selectFrom(counts.as('counts'))
    .selectAll()
    .executeTakeFirstOrThrow();
  const attendance = summary.attendance.map((event) => ({
    ...event,
    visits: event.visits && eventIds.filter((eventId) => eventId === event.id).length,
  }));
  return db
    .updateTable('reports')
    .set({ summary: toFigures({ ...tally, attendance, favorites: summary.favorites }) })
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirstOrThrow();
}

/** A removed visit leaves the reports that listed it, so it must leave their figures too. */
export async function dropFromReports(context: Context, visitId: string): Promise<void> {
  const { db } = context;
  const holding = db.selectFrom('reportVisits').select('reportId').where('visitId', '=', visitId);
  const reports = await db
    .selectFrom('reports')
    .selectAll()
    .select(partiesOf('reports.listingId').as('parties'))
    .where('id', 'in', holding)
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
  await db.deleteFrom('reportVisits').where('visitId', '=', visitId).execute();
  for (const report of reports) {
    await recountReport(context, report);
    await announce(context, 'reports', whoMay(report, 'follow'), report.listingId);
  }
}
