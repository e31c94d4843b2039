import { refuse } from '@open-house/contract/core/errors';
import { countOf, dotted } from '@open-house/contract/core/words';
import { formatPeriod, NO_SELLER, type Report } from '@open-house/contract/reports/report';
import { sql } from 'kysely';
import { findCreated } from '../../db/find-created';
import { announce } from '../../live/announce';
import { atomically, type Context } from '../../services';
import { notify } from '../notifications/notify';
import { whoMay } from '../parties/parties';
import { SELLERS } from '../visits/attendees';
import { draftReport, type DraftRequest } from './draft';
import { keepNothing, type Keep } from './read-visitors';
import { readSentReport } from './sent-reports';

const toFrozenJson: Keep<string> = (visitors) =>
  JSON.stringify(visitors.map(({ id, feedback }) => ({ id, feedback })));

async function freezeVisits({ db }: Context, reportId: string, frozen: string): Promise<void> {
  // The join leaves out a guest entry that the host has removed in the meantime.
  await sql`
    insert into report_visits (report_id, visit_id, feedback)
    select ${reportId}, id, feedback
    from jsonb_to_recordset(${frozen}) as frozen (id uuid, feedback jsonb) join visits using (id)
    for key share of visits
  `.execute(db);
}

export async function sendReport(
  request: DraftRequest & { input: { id?: string } },
): Promise<Report> {
  const { id: listingId, agentId, sellerId } = request.listing;
  if (!sellerId) refuse(NO_SELLER);
  const draft = await draftReport(request, toFrozenJson, SELLERS);
  const { from, to, note, summary, listing } = draft;

  return atomically(request, async (context) => {
    const earlier = await findCreated(context, 'reports', context.input.id, { listingId });
    if (earlier) return readSentReport({ ...context, report: earlier }, keepNothing);
    const sent = { id: context.input.id, listingId, agentId, sellerId, sentAt: context.now };
    const report = await context.db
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
    const { id } = report;
    for (const some of draft.visitors) await freezeVisits(context, id, some);
    await notify(context, whoMay(request.listing, 'sell'), {
      type: 'report_ready',
      title: `Your report on ${listing.address} is ready`,
      body: dotted(formatPeriod(draft), countOf(summary.visits, 'visit')),
      route: `/reports/${id}`,
      data: { listingId },
    });
    await announce(context, 'reports', whoMay(request.listing, 'follow'), listingId);
    return readSentReport({ ...context, report }, keepNothing);
  });
}
