// All of these are of a row named `visits`.
import { valuesOf } from '@open-house/contract/core/words';
import { SIGNALS, type Signal } from '@open-house/contract/event-console/readiness';
import { sql, type RawBuilder } from 'kysely';
import { IS_BUYING } from '../visits/is-buying';

export const feedbackHas = (test: RawBuilder<unknown>): RawBuilder<boolean> =>
  sql`(select ${test} from feedback where feedback.visit_id = visits.id)`;

const cameBefore = (isSamePerson: RawBuilder<unknown>): RawBuilder<boolean> => sql`exists (
  select from visits earlier
  where ${isSamePerson} and earlier.listing_id = visits.listing_id and earlier.event_id <> visits.event_id
    and earlier.checked_in_at < visits.checked_in_at and not earlier.left_out
)`;

export const SIGNAL_TESTS: Record<Signal, RawBuilder<boolean>> = {
  strong_interest: feedbackHas(sql`interest = 'strong'`),
  preapproved: sql`visits.profile_snapshot ->> 'preapproved' = 'true'`,
  closing_soon: sql`visits.profile_snapshot ->> 'closeWindow' = '0-3'`,
  // An anonymous visit has neither column, so it matches nothing and nothing matches it.
  returning: sql`(${cameBefore(sql`earlier.buyer_id = visits.buyer_id`)}
    or ${cameBefore(sql`lower(earlier.guest_name) = lower(visits.guest_name)`)})`,
  closing_later: sql`visits.profile_snapshot ->> 'closeWindow' = '3-6'`,
  some_interest: feedbackHas(sql`interest = 'maybe'`),
  rated_highly: feedbackHas(sql`overall >= 4`),
  no_interest: feedbackHas(sql`interest = 'none'`),
  not_buying: sql`not ${IS_BUYING}`,
  left_out: sql`visits.left_out`,
};

const forEachSignal = (valueOf: (signal: Signal) => string | number): RawBuilder<unknown> =>
  sql`array[${sql.join(valuesOf(SIGNALS).map((signal) => sql`case when ${SIGNAL_TESTS[signal]} then ${sql.lit(valueOf(signal))} end`))}]`;

export const SIGNALS_SHOWN = sql<
  Signal[]
>`array_remove(${forEachSignal((signal) => signal)}, null)`;

export const POINTS = sql<number>`(
  select coalesce(sum(points), 0) from unnest(${forEachSignal((signal) => SIGNALS[signal].points)}) points
)`;
