// The one source of the dashboard's, the preview's and the PDF's figures.
import { CLOSE_WINDOWS } from '@open-house/contract/buyers/buyer-profile';
import type { Instant } from '@open-house/contract/core/time';
import { INTERESTS, PRICE_OPINIONS } from '@open-house/contract/feedback/feedback';
import { FEEDBACK_TAGS, TAG_LABELS } from '@open-house/contract/feedback/tags';
import type { Figures, Summary } from '@open-house/contract/reports/figures';
import { average } from '@open-house/contract/reports/formulas';
import { sql, type RawBuilder } from 'kysely';
import { nestedInstant, nestedRow } from '../../db/nested';
import { isGivenIn } from '../showing-feedback/read-feedback';
import { isInScope, type VisitScope } from '../visits/attendees';
import { IS_BUYING } from '../visits/is-buying';
import {
  fromVisitsIn,
  othersIn,
  SUMMARY_TALLY,
  tallyFromAgents,
  toSummary,
  type SummaryTally,
} from './summarize';

/** From an instant up to but not including another. */
export interface TimeRange {
  from: Instant;
  until: Instant;
}

export const ALL_TIME: TimeRange = { from: '-infinity', until: 'infinity' };

type Tally = SummaryTally &
  Omit<Figures, keyof Summary | 'rsvps' | 'averageMonthsSearching'> & {
    tagsFromAgents: Figures['tags'];
    monthsSearching: number;
    monthsSearchingAnswers: number;
  };

export type VisitTally = Omit<Tally, 'attendance' | 'favorites' | 'leftOut'>;

type Sql = RawBuilder<unknown>;

const scopeOf = (range: TimeRange): VisitScope => ({ listingId: sql.ref('listings.id'), ...range });

/** An object with a count for each of an enum's values. */
function countEach(value: Sql, labels: object, among: Sql = sql`true`): Sql {
  const counts = Object.keys(labels).map(
    (key) => sql`${sql.lit(key)}, count(*) filter (where ${among} and ${sql.lit(key)} = ${value})`,
  );
  return sql`json_build_object(${sql.join(counts)})`;
}

const opinionsAmong = (visitors: Sql): Sql =>
  countEach(sql`price_opinion`, PRICE_OPINIONS, visitors);

const TAG_TALLY = countEach(sql`any(feedback.tags)`, TAG_LABELS);

/** `tallyFromAgents`, with what only the full figures count. */
export const figuresFromAgents = (where: RawBuilder<boolean>): Sql => sql`
  ${tallyFromAgents(where)},
  (select ${TAG_TALLY} from showing_feedback feedback where ${where}) as tags_from_agents
`;

const DOWN_PAYMENT = sql`(profile_snapshot ->> 'downPayment')::numeric`;

// percentile_cont would give the median in floating point, so the two middle amounts are averaged.
const BUYER_TALLY = sql`
  json_build_object(
    'preapproved', ${opinionsAmong(sql`profile_snapshot -> 'preapproved' = 'true'`)},
    'notPreapproved', ${opinionsAmong(sql`profile_snapshot -> 'preapproved' = 'false'`)},
    'closingSoon', ${opinionsAmong(sql`profile_snapshot ->> 'closeWindow' = '0-3'`)}
  ) as price_by_readiness,
  ${countEach(sql`interest`, INTERESTS)} as interest,
  ${TAG_TALLY} as tags,
  ${countEach(sql`profile_snapshot ->> 'closeWindow'`, CLOSE_WINDOWS)} as close_windows,
  count(*) filter (where represented) as represented,
  count(*) filter (where profile_snapshot -> 'firstTime' = 'true') as first_time,
  count(profile_snapshot -> 'firstTime') as first_time_answers,
  coalesce(sum((profile_snapshot -> 'monthsSearching')::integer), 0) as months_searching,
  count(profile_snapshot -> 'monthsSearching') as months_searching_answers,
  round((
    percentile_disc(0.5) within group (order by ${DOWN_PAYMENT}) +
    percentile_disc(0.5) within group (order by ${DOWN_PAYMENT} desc)
  ) / 2)::text as median_down_payment
`;

/** To select from `visits` and their `feedback`. */
export const VISIT_TALLY = sql`${SUMMARY_TALLY}, ${BUYER_TALLY}`;

function attendanceIn(range: TimeRange, now: Instant): Sql {
  return sql`(
    select coalesce(json_agg(held order by start, id), '[]') from (
      select events.id, events.type,
        ${nestedInstant('events.start')} as start, ${nestedInstant('events.end')} as "end",
        (select count(*) from rsvps where event_id = events.id and not cancelled) as rsvps,
        case when events.start <= ${now} or came.count > 0 then came.count end as visits
      from events, lateral (
        select count(*) from visits
        where event_id = events.id and not left_out and ${IS_BUYING} and ${isInScope(scopeOf(range))}
      ) came
      where events.listing_id = listings.id and (
        came.count > 0
        or cancelled_at is null and events.start >= ${range.from} and events.start < ${range.until}
      )
    ) held
  )`;
}

/** To select beside a row of `listings`, and hand to `toFigures`. */
export function tallyOfListing(range: TimeRange, now: Instant): RawBuilder<Tally> {
  return nestedRow(sql`
    select ${VISIT_TALLY}, ${othersIn(scopeOf(range))}, ${attendanceIn(range, now)} as attendance,
      ${figuresFromAgents(isGivenIn(scopeOf(range)))},
      (select count(*) from visits where left_out and ${isInScope(scopeOf(range))}) as left_out,
      (
        select count(*) from favorites
        where favorites.listing_id = listings.id and favorites.created_at < ${range.until}
      ) as favorites
    ${fromVisitsIn(scopeOf(range))}
  `);
}

export function toFigures(tally: Tally): Figures {
  const { interest, fromAgents, tagsFromAgents, ...counts } = tally;
  const tags = { ...tally.tags };
  for (const tag of FEEDBACK_TAGS) tags[tag] += tagsFromAgents[tag];
  return {
    ...counts,
    ...toSummary(tally),
    tags,
    interest: {
      strong: interest.strong + fromAgents.strong,
      maybe: interest.maybe + fromAgents.maybe,
      none: interest.none + fromAgents.none,
    },
    rsvps: tally.attendance.reduce((sum, { rsvps }) => sum + rsvps, 0),
    averageMonthsSearching: average(tally.monthsSearching, tally.monthsSearchingAnswers),
  };
}
