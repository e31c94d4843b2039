import { refusal } from '../core/errors';
import { MAX_STOPS } from './planner';

export const TOO_MANY_STOPS = refusal(
  409,
  'too_many_stops',
  `A tour can have ${MAX_STOPS} homes. Remove one to add this.`,
);
export const NO_STOPS = refusal(409, 'no_stops', 'Add a home that fits the day first.');
export const NO_OPEN_HOUSES = refusal(
  409,
  'no_open_houses',
  'None of your saved homes has an open house that day. Try another day, or save more homes.',
);
export const TOUR_CANCELLED = refusal(409, 'tour_cancelled', 'This tour was cancelled.');
export const TOUR_OVER = refusal(409, 'tour_over', "This tour's day is over.");
export const TOUR_BEGUN = refusal(
  409,
  'tour_begun',
  'This tour has begun, so it keeps its start. Say that you are late, or plan a new one.',
);
export const STOP_BEGUN = refusal(
  409,
  'stop_begun',
  'This visit has begun, so it stays on the tour.',
);
export const NOT_THAT_DAY = refusal(422, 'not_that_day', "Choose a time on the tour's day.");
export const BOOKED_HERE = refusal(
  409,
  'booked_here',
  "This home's time is settled by its showing request.",
);
export const PLAN_CHANGED = refusal(
  409,
  'plan_changed',
  'The times have changed since you looked. Check them again.',
);
export const VOTE_ON_THE_LISTING = refusal(
  409,
  'vote_on_the_listing',
  'This home is listed here, so votes and notes go on its listing.',
);
