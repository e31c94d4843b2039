import fc from 'fast-check';
import { expect, test } from 'vitest';
import { later, MINUTE } from '../core/time';
import { currentEvent, liveEvents, runningTimer, TIMER_ALERTS_AFTER } from './plan';

const at = (minutes) => later('2037-03-01T18:00:00.000Z', minutes * MINUTE);

const event = (from, length, isTimed = false) => ({
  id: `${from} for ${length}`,
  home: { lat: null, lng: null },
  start: at(from),
  end: at(from + length),
  timerDueAt: isTimed ? later(at(from + length), TIMER_ALERTS_AFTER) : null,
});

const anyDay = fc
  .array(fc.tuple(fc.nat(480), fc.integer({ min: 1, max: 180 }), fc.boolean()), { maxLength: 6 })
  .map((plans) => plans.sort(([a], [b]) => a - b).map((plan) => event(...plan)));
const anyMoment = fc.nat(720).map(at);

test('whenever the panic control shows, there is an event to name, and it has started', () => {
  fc.assert(
    fc.property(anyDay, anyMoment, (events, now) => {
      fc.pre(liveEvents(events, now).length > 0 || runningTimer(events, now) !== undefined);
      expect(currentEvent(events, now).start <= now).toBe(true);
    }),
  );
});

test('the running timer is the first to run out, of those whose event has started', () => {
  fc.assert(
    fc.property(anyDay, anyMoment, (events, now) => {
      const deadlines = events.flatMap(
        ({ start, timerDueAt }) => (start <= now && timerDueAt) || [],
      );
      expect(runningTimer(events, now)?.timerDueAt).toBe(deadlines.sort()[0]);
    }),
  );
});

test('a short showing inside a long open house is named only while it lasts', () => {
  const [openHouse, showing] = [event(0, 180), event(30, 30)];
  const named = [29, 30, 60, 200].map((minute) => currentEvent([openHouse, showing], at(minute)));
  expect(named).toEqual([openHouse, showing, openHouse, openHouse]);
});

test('of two events that are on, the position names one, and else the screen does', () => {
  const earlier = { ...event(0, 180), home: { lat: 42.36, lng: -71.1 } };
  const newer = { ...event(30, 60), home: { lat: 42.4, lng: -71.1 } };
  const named = (clues, minute = 45) => currentEvent([earlier, newer], at(minute), clues);
  const pointAt = ({ home }, minute) => ({ ...home, takenAt: at(minute) });

  expect(named({ point: pointAt(earlier, 40), shownEventId: newer.id })).toBe(earlier);
  expect(named({ point: pointAt(earlier, 29) })).toBe(newer);
  expect(named({ shownEventId: earlier.id })).toBe(earlier);
  expect(named({ shownEventId: newer.id }, 90)).toBe(earlier);
});
