import { NOT_FOUND, refuse } from '@open-house/contract/core/errors';
import type { ByPriceOpinion, Summary } from '@open-house/contract/reports/figures';
import { average, percent, split } from '@open-house/contract/reports/formulas';
import { sql, type RawBuilder } from 'kysely';
import { lookUp } from '../../db/look-up';
import type { Context } from '../../services';
import { isInScope, type VisitScope } from '../visits/attendees';

/** PostgreSQL only counts and sums. The contract's formulas do the dividing. */
export type SummaryTally = ByPriceOpinion &
  Pick<Summary, 'visits' | 'feedbackCount' | 'preapproved' | 'preapprovalAnswers'> & {
    overall: number;
    condition: number;
  };

export const SUMMARY_TALLY = sql`
  count(*) as visits,
  count(feedback.id) as feedback_count,
  coalesce(sum(overall), 0) as overall,
  coalesce(sum(condition), 0) as condition,
  count(*) filter (where price_opinion = 'low') as low,
  count(*) filter (where price_opinion = 'fair') as fair,
  count(*) filter (where price_opinion = 'high') as high,
  count(profile_snapshot -> 'preapproved') as preapproval_answers,
  count(*) filter (where profile_snapshot -> 'preapproved' = 'true') as preapproved
`;

export const fromVisitsIn = (scope: VisitScope): RawBuilder<unknown> =>
  sql`
  from visits left join feedback on feedback.visit_id = visits.id
  where ${isInScope(scope)} and not visits.left_out
`;

export function toSummary(tally: SummaryTally): Summary {
  const { visits, feedbackCount, low, fair, high, preapproved, preapprovalAnswers } = tally;
  return {
    visits,
    feedbackCount,
    averageOverall: average(tally.overall, feedbackCount),
    averageCondition: average(tally.condition, feedbackCount),
    priceSplit: split({ low, fair, high }),
    preapprovedPercent: percent(preapproved, preapprovalAnswers),
    preapproved,
    preapprovalAnswers,
  };
}

export async function summarize({ db }: Context, scope: VisitScope): Promise<Summary> {
  const tally = sql<SummaryTally>`(select ${SUMMARY_TALLY} ${fromVisitsIn(scope)})`;
  return toSummary(await db.selectFrom(tally.as('tally')).selectAll().executeTakeFirstOrThrow());
}

const tallyListing = lookUp(
  (wanted) => sql<SummaryTally & { id: string }>`
    select listings.id, tally.* from listings, lateral (
      select ${SUMMARY_TALLY} from visits left join feedback on feedback.visit_id = visits.id
      where visits.listing_id = listings.id and not visits.left_out
    ) tally where listings.id = ${wanted}
  `,
);

export async function summarizeListing(context: Context, listingId: string): Promise<Summary> {
  return toSummary((await tallyListing(context, listingId)) ?? refuse(NOT_FOUND));
}
