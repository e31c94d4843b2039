import { refuse } from '@open-house/contract/core/errors';
import { countOf, dotted } from '@open-house/contract/core/words';
import { formatPeriod, NO_SELLER, type Report } from '@open-house/contract/reports/report';
import { sql } from 'kysely';
import { findCreated } from '../../db/find-created';
import { announce } from '../../live/announce';
import { atomically, type Context } from '../../services';
import { notify } from '../notifications/notify';
import { whoMay } from '../parties/parties';
import type { Viewer } from '../visits/attendees';
import { reportViewerOf } from './access';
import { draftReport, type DraftRequest } from './draft';
import { keepNothing, type Keep } from './read-visitors';
import { recountReport } from './recount';
import { readSentReport } from './sent-reports';

/** A report is stored whole, and each reader is shown their part of it. */
const EVERY_VISIT: Viewer = { userId: null, seesContact: false };

const toFrozenJson: Keep<string> = (visitors) =>
  JSON.stringify(visitors.map(({ id, feedback, leftOut }) => ({ id, feedback, leftOut })));

/** Gives how many it stored, which leaves out a guest whom the host has removed in the meantime. */
async function freezeVisits({ db }: Context, reportId: string, frozen: string): Promise<number> {
  const { numAffectedRows } = await sql`
    insert into report_visits (report_id, visit_id, feedback, left_out)
    select ${reportId}, id, feedback, "leftOut"
    from jsonb_to_recordset(${frozen}) as frozen (id uuid, feedback jsonb, "leftOut" boolean)
    join visits using (id) for share of visits
  `.execute(db);
  return Number(numAffectedRows);
}

export async function sendReport(
  request: DraftRequest & { input: { id?: string; byLink?: boolean | null } },
): Promise<Report> {
  const { id: listingId, sellerId } = request.listing;
  const [agentId, viewer] = [request.caller.id, reportViewerOf(request)];
  if (!sellerId && !request.input.byLink) refuse(NO_SELLER);
  const draft = await draftReport(request, toFrozenJson, EVERY_VISIT);
  const { from, to, note, summary, listing } = draft;

  return atomically(request, async (context) => {
    const earlier = await findCreated(context, 'reports', context.input.id, { listingId });
    if (earlier) return readSentReport({ ...context, report: earlier, viewer }, keepNothing);
    const sent = { id: context.input.id, listingId, agentId, sellerId, sentAt: context.now };
    const stored = await context.db
      .insertInto('reports')
      .values({
        ...sent,
        from,
        to,
        note,
        summary,
        price: listing.price,
        timeZone: listing.timeZone,
      })
      .returningAll()
      .executeTakeFirstOrThrow();
    const { id } = stored;
    let missing =
      summary.visits + summary.leftOut + summary.others.neighbors + summary.others.agents;
    for (const some of draft.visitors) missing -= await freezeVisits(context, id, some);
    const report = missing > 0 ? await recountReport(context, stored) : stored;
    await notify(context, whoMay(request.listing, 'sell'), {
      type: 'report_ready',
      title: `Your report on ${listing.address} is ready`,
      body: dotted(formatPeriod(draft), countOf(report.summary.visits, 'visit')),
      route: `/reports/${id}`,
      data: { listingId },
    });
    await announce(context, 'reports', whoMay(request.listing, 'follow'), listingId);
    return readSentReport({ ...context, report, viewer }, keepNothing);
  });
}
