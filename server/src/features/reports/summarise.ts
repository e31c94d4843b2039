import type { Summary } from '@open-house/contract/reports/endpoints';
import { average, percent, split } from '@open-house/contract/reports/figures';
import { sql, type RawBuilder } from 'kysely';
import type { Context } from '../../services';
import { isInScope, type VisitScope } from '../visits/attendees';

const countWhere = (condition: RawBuilder<unknown>): RawBuilder<number> =>
  sql`count(*) filter (where ${condition})`;

export async function summarise({ db }: Context, scope: VisitScope): Promise<Summary> {
  const { low, fair, high, ...tally } = await db
    .selectFrom('visits')
    .leftJoin('feedback', 'feedback.visitId', 'visits.id')
    .select([
      sql<number>`count(*)`.as('visits'),
      sql<number>`count(feedback.id)`.as('feedbackCount'),
      sql<number>`coalesce(sum(overall), 0)`.as('overall'),
      sql<number>`coalesce(sum(condition), 0)`.as('condition'),
      countWhere(sql`price_opinion = 'low'`).as('low'),
      countWhere(sql`price_opinion = 'fair'`).as('fair'),
      countWhere(sql`price_opinion = 'high'`).as('high'),
      countWhere(sql`profile_snapshot ? 'preapproved'`).as('preapprovalAnswers'),
      countWhere(sql`profile_snapshot -> 'preapproved' = 'true'`).as('preapproved'),
    ])
    .where(isInScope(scope))
    .executeTakeFirstOrThrow();
  return {
    visits: tally.visits,
    feedbackCount: tally.feedbackCount,
    averageOverall: average(tally.overall, tally.feedbackCount),
    averageCondition: average(tally.condition, tally.feedbackCount),
    priceSplit: split({ low, fair, high }),
    preapprovedPercent: percent(tally.preapproved, tally.preapprovalAnswers),
    preapprovalAnswers: tally.preapprovalAnswers,
  };
}
