import { expect, test } from 'vitest';
import { displayStatusAt } from './display-status';

const at = (time) => `2027-03-06T${time}:00.000Z`;
const OPEN = { status: 'requested', expiresAt: at('14:30'), suggestion: null };
const SUGGESTED = {
  ...OPEN,
  expiresAt: at('17:45'),
  suggestion: { start: at('17:00'), end: at('17:45') },
};

test.each([
  ['14:29', 'requested', OPEN],
  ['14:30', 'expired', OPEN],
  ['17:44', 'suggested', SUGGESTED],
  ['17:45', 'expired', SUGGESTED],
  ['23:00', 'confirmed', { ...OPEN, status: 'confirmed' }],
  ['09:00', 'cancelled', { status: 'declined', endedAs: 'cancelled' }],
])('at %s the request is %s', (time, displayStatus, request) => {
  expect(displayStatusAt(request, at(time))).toBe(displayStatus);
});
