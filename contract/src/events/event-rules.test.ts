import fc from 'fast-check';
import { expect, test } from 'vitest';
import { later, MINUTE } from '../core/time';
import { eventStatusAt, withStatusAt } from './event';
import { closedRefusal, moveRefusal } from './event-rules';
import { overlaps, spanFrom } from './span';

const at = (tenMinutes) => later('2037-03-01T18:00:00.000Z', tenMinutes * 10 * MINUTE);
const MOMENTS = Array.from({ length: 30 }, (_, step) => at(step));

const moment = fc.integer({ min: 0, max: 12 }).map(at);
const span = fc
  .tuple(moment, fc.integer({ min: 1, max: 12 }))
  .map(([start, length]) => ({ ...spanFrom(start, length * 10 * MINUTE), cancelledAt: null }));

test('a move that is allowed keeps live every moment at which the event was live', () => {
  fc.assert(
    fc.property(span, span, moment, (event, moved, now) => {
      fc.pre(!closedRefusal(event, now) && !moveRefusal(event, moved, now));
      const lost = MOMENTS.filter(
        (then) =>
          then <= now &&
          eventStatusAt(event, then) === 'live' &&
          eventStatusAt(moved, then) !== 'live',
      );
      expect(lost).toEqual([]);
    }),
  );
});

test('two spans overlap exactly when they share a moment', () => {
  const holds = ({ start, end }, then) => start <= then && then < end;
  fc.assert(
    fc.property(span, span, (a, b) => {
      expect(overlaps(a, b)).toBe(MOMENTS.some((then) => holds(a, then) && holds(b, then)));
    }),
  );
});

test("a phone's clock moves a status on, and never back", () => {
  fc.assert(
    fc.property(span, moment, fc.constantFrom(...MOMENTS), (times, sentAt, phoneTime) => {
      const reply = { ...times, status: eventStatusAt(times, sentAt) };
      const latest = phoneTime > sentAt ? phoneTime : sentAt;
      expect(withStatusAt(reply, phoneTime).status).toBe(eventStatusAt(times, latest));
    }),
  );
});
