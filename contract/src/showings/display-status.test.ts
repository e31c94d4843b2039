import { expect, test } from 'vitest';
import { displayStatusAt } from './display-status';

const at = (time) => `2027-03-06T${time}:00.000Z`;
const OPEN = { status: 'requested', slots: [at('14:00'), at('10:00')], suggestion: null };
const SUGGESTED = { ...OPEN, suggestion: { start: at('17:00'), end: at('17:45') } };

test.each([
  ['14:29', 'requested', OPEN],
  ['14:30', 'lapsed', OPEN],
  ['17:44', 'suggested', SUGGESTED],
  ['17:45', 'lapsed', SUGGESTED],
  ['23:00', 'confirmed', { ...OPEN, status: 'confirmed' }],
])('at %s the request is %s', (time, displayStatus, request) => {
  expect(displayStatusAt(request, at(time))).toBe(displayStatus);
});
