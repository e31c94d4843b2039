import type { ByPriceOpinion, Figures, Summary } from '@open-house/contract/reports/figures';
import { average, percent, split } from '@open-house/contract/reports/formulas';
import { sql, type RawBuilder } from 'kysely';
import { lookUp } from '../../db/look-up';
import { nestedRow } from '../../db/nested';
import type { Context } from '../../services';
import { partiesOf, type WithParties } from '../parties/parties';
import { isGivenIn } from '../showing-feedback/read-feedback';
import { isInScope, type VisitScope } from '../visits/attendees';
import { IS_BUYING } from '../visits/is-buying';

type FeedbackTally = ByPriceOpinion & Record<'feedbackCount' | 'overall' | 'condition', number>;

/** PostgreSQL only counts and sums. The contract's formulas do the dividing. */
export type SummaryTally = FeedbackTally &
  Pick<Summary, 'visits' | 'others' | 'preapproved' | 'preapprovalAnswers'> & {
    fromAgents: FeedbackTally & Figures['interest'];
  };

/** The `others` of a summary, among the rows named `visits` that meet the condition. */
export const tallyOthers = (among: RawBuilder<unknown>): RawBuilder<unknown> => sql`(
  select json_build_object(
    'neighbors', count(*) filter (where kind = 'neighbor'), 'agents', count(*) filter (where kind = 'agent')
  ) from visits where kind in ('neighbor', 'agent') and ${among}
) as others`;

export const othersIn = (scope: VisitScope): RawBuilder<unknown> =>
  tallyOthers(sql`${isInScope(scope)} and not visits.left_out`);

const FEEDBACK_TALLY = sql`
  count(feedback.id) as feedback_count,
  coalesce(sum(overall), 0) as overall,
  coalesce(sum(condition), 0) as condition,
  count(*) filter (where price_opinion = 'low') as low,
  count(*) filter (where price_opinion = 'fair') as fair,
  count(*) filter (where price_opinion = 'high') as high
`;

/** The feedback of agents who showed the home. Takes a condition on a row named `feedback`. */
export const tallyFromAgents = (where: RawBuilder<boolean>): RawBuilder<unknown> =>
  sql`${nestedRow(sql`
    select ${FEEDBACK_TALLY},
      count(*) filter (where interest = 'strong') as strong,
      count(*) filter (where interest = 'maybe') as maybe,
      count(*) filter (where interest = 'none') as none
    from showing_feedback feedback where ${where}
  `)} as from_agents`;

export const SUMMARY_TALLY = sql`
  count(*) as visits,
  ${FEEDBACK_TALLY},
  count(profile_snapshot -> 'preapproved') as preapproval_answers,
  count(*) filter (where profile_snapshot -> 'preapproved' = 'true') as preapproved
`;

export const fromVisitsIn = (scope: VisitScope): RawBuilder<unknown> =>
  sql`
  from visits left join feedback on feedback.visit_id = visits.id
  where ${isInScope(scope)} and not visits.left_out and ${IS_BUYING}
`;

export function toSummary(tally: SummaryTally): Summary {
  const { visits, preapproved, preapprovalAnswers } = tally;
  const total = (name: keyof FeedbackTally): number => tally[name] + tally.fromAgents[name];
  const feedbackCount = total('feedbackCount');
  return {
    visits,
    others: tally.others,
    feedbackCount,
    averageOverall: average(total('overall'), feedbackCount),
    averageCondition: average(total('condition'), feedbackCount),
    priceSplit: split({ low: total('low'), fair: total('fair'), high: total('high') }),
    preapprovedPercent: percent(preapproved, preapprovalAnswers),
    preapproved,
    preapprovalAnswers,
  };
}

export async function summarize({ db }: Context, scope: VisitScope): Promise<Summary> {
  const tally = sql<SummaryTally>`(
    select ${SUMMARY_TALLY}, ${othersIn(scope)}, ${tallyFromAgents(isGivenIn(scope))} ${fromVisitsIn(scope)}
  )`;
  return toSummary(await db.selectFrom(tally.as('tally')).selectAll().executeTakeFirstOrThrow());
}

/** With its parties, so that one trip tells both who may see the figures and what they are. */
export const tallyListing = lookUp(
  (wanted) => sql<SummaryTally & WithParties & { id: string }>`
    select listings.id, ${partiesOf('listings.id')} as parties, tally.*,
      ${tallyFromAgents(sql`feedback.listing_id = listings.id`)},
      ${tallyOthers(sql`visits.listing_id = listings.id and not visits.left_out`)}
    from listings, lateral (
      select ${SUMMARY_TALLY} from visits left join feedback on feedback.visit_id = visits.id
      where visits.listing_id = listings.id and not visits.left_out and ${IS_BUYING}
    ) tally where listings.id = ${wanted}
  `,
);
