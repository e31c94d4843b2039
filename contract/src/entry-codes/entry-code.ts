import { refusal, type Refusal } from '../core/errors';
import { HOUR, later, type Instant } from '../core/time';
import { NOT_BOOKED, SHOWING_OVER } from '../showings/request-rules';
import type { ShowingRequest } from '../showings/showing-request';

export const LOOKS_ARE_LOGGED = 'The listing agent sees each look. Keep the code from your client.';

export const NO_ENTRY_CODE = refusal(
  409,
  'no_entry_code',
  'No entry code is on file. Call the listing agent.',
);
export const TOO_SOON_FOR_CODE = refusal(
  409,
  'too_soon_for_code',
  'The entry code opens here an hour before the showing.',
);
export const CODE_NOT_RELEASED = refusal(
  409,
  'code_not_released',
  'The listing agent has not released the entry code to you. Call them if you need it.',
);
export const NOTHING_TO_RELEASE = refusal(
  409,
  'nothing_to_release',
  'The code is released only to an agent by link whose showing is booked.',
);

/** Why even the agent who attends cannot see the code at this moment. */
export function entryRefusalAt(
  { status, showing, outcome }: Pick<ShowingRequest, 'status' | 'showing' | 'outcome'>,
  now: Instant,
): Refusal | null {
  if (status !== 'confirmed' || !showing) return NOT_BOOKED;
  if (outcome || showing.end <= now) return SHOWING_OVER;
  return now < later(showing.start, -HOUR) ? TOO_SOON_FOR_CODE : null;
}

export const isByLink = ({ askedBy, agent }: Pick<ShowingRequest, 'askedBy' | 'agent'>): boolean =>
  agent !== null && (askedBy === 'link' || askedBy === 'phone');
