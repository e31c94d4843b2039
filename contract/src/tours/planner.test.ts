import fc from 'fast-check';
import { expect, test } from 'vitest';
import { later, millisecondsBetween, MINUTE } from '../core/time';
import { isWithin } from '../events/span';
import { driveMinutes, GUESSED_DRIVE_MINUTES } from './drives';
import { EXACT_UP_TO, MAX_STOPS, planTour } from './planner';
import { shiftRest } from './running-late';

const START = '2037-03-07T15:00:00.000Z';
const at = (minute) => later(START, minute * MINUTE);
const minuteOf = (instant) => millisecondsBetween(START, instant) / MINUTE;
const span = (from, to) => ({ start: at(from), end: at(to) });

const spots = fc
  .tuple(fc.nat(100), fc.nat(100))
  .map(([north, east]) => ({ lat: 42.3 + north / 1000, lng: -71.2 + east / 1000 }));
const spans = (longest) =>
  fc
    .tuple(fc.integer({ min: -30, max: 300 }), fc.integer({ min: 15, max: longest }))
    .map(([from, length]) => span(from, from + length));
const stops = fc.record({
  home: fc.oneof({ arbitrary: spots, weight: 9 }, fc.constant({ lat: null, lng: null })),
  minutes: fc.constantFrom(15, 20, 30, 45),
  open: fc.oneof(fc.constant([span(0, 600)]), fc.array(spans(180), { maxLength: 3 })),
  fixed: fc.oneof({ arbitrary: fc.constant(null), weight: 5 }, spans(45)),
});
const outings = (minLength, maxLength) =>
  fc.noBias(
    fc.record({
      start: fc.constant(START),
      origin: fc.option(spots, { freq: 2 }),
      stops: fc
        .array(stops, { minLength, maxLength, size: 'max' })
        .map((all) => all.map((stop, index) => ({ ...stop, id: `${index}` }))),
    }),
  );

/** Lower is better, from the left. */
const compare = (a, b) => a.missed - b.missed || a.ends - b.ends || a.driven - b.driven;

/** Tries every order of every subset, and every five minutes for each start. */
function bruteForce({ origin, stops: all }) {
  const inMinutes = ({ start, end }) => [minuteOf(start), minuteOf(end)];
  const wanted = all.map((stop) => ({
    ...stop,
    open: stop.open.map(inMinutes),
    fixed: stop.fixed && inMinutes(stop.fixed),
    from: all.map(({ home }) => driveMinutes(home, stop.home)),
  }));
  let best = { missed: Infinity };
  function walk(left, last, ends, driven) {
    const score = { missed: left.length, ends, driven };
    if (!left.some(({ fixed }) => fixed) && compare(score, best) < 0) best = score;
    for (const stop of left) {
      const drive = last ? stop.from[last.id] : origin ? driveMinutes(origin, stop.home) : 0;
      const others = left.filter((other) => other !== stop);
      if (stop.fixed) {
        const isNext = !left.some(
          ({ id, fixed }) => fixed && (fixed[0] - stop.fixed[0] || id - stop.id) < 0,
        );
        const isMadeLate = last && !last.fixed && ends + drive > stop.fixed[0];
        if (isNext && !isMadeLate)
          walk(others, stop, Math.max(ends, stop.fixed[1]), driven + drive);
        continue;
      }
      const fits = (start) =>
        stop.open.some(([from, to]) => from <= start && start + stop.minutes <= to);
      let start = Math.ceil((ends + drive) / 5) * 5;
      while (start < 600 && !fits(start)) start += 5;
      if (fits(start)) walk(others, stop, start + stop.minutes, driven + drive);
    }
  }
  walk(wanted, null, 0, 0);
  return best;
}

/** Also checks that the plan can be driven. */
function scoreOf(outing) {
  const plan = planTour(outing);
  let [last, ends, driven] = [null, 0, 0];
  for (const [id, time] of plan) {
    const stop = outing.stops[id];
    const from = last?.home ?? outing.origin;
    const drive = from ? driveMinutes(from, stop.home) : 0;
    if (!stop.fixed) {
      expect(stop.open.some((open) => isWithin(time, open))).toBe(true);
      expect(minuteOf(time.end) - minuteOf(time.start)).toBe(stop.minutes);
    }
    if (!stop.fixed || (last && !last.fixed))
      expect(minuteOf(time.start)).toBeGreaterThanOrEqual(ends + drive);
    [last, ends, driven] = [stop, Math.max(ends, minuteOf(time.end)), driven + drive];
  }
  for (const { id, fixed } of outing.stops) if (fixed) expect(plan.get(id)).toEqual(fixed);
  return { missed: outing.stops.length - plan.size, ends, driven };
}

test.each([
  [0, EXACT_UP_TO - 1, 200],
  [EXACT_UP_TO, EXACT_UP_TO, 60],
])('for %i to %i stops, no order beats the plan', (fewest, most, numRuns) => {
  fc.assert(
    fc.property(outings(fewest, most), (outing) => {
      expect(scoreOf(outing)).toEqual(bruteForce(outing));
    }),
    { numRuns },
  );
});

test('past eight stops, the plan can still be driven and keeps every fixed time', () => {
  fc.assert(
    fc.property(outings(EXACT_UP_TO + 1, MAX_STOPS), (outing) => {
      expect(scoreOf(outing).missed).toBeLessThan(outing.stops.length);
    }),
    { numRuns: 20 },
  );
});

const along = (step) => ({ lat: 42.3 + step / 50, lng: -71.1 });

test('twelve homes along one road are seen in the order of the road', () => {
  const steps = [7, 2, 11, 4, 9, 1, 12, 6, 3, 10, 5, 8];
  const plan = planTour({
    start: START,
    origin: along(0),
    stops: steps.map((step) => ({
      id: step,
      home: along(step),
      minutes: 15,
      open: [span(0, 600)],
    })),
  });
  expect([...plan.keys()]).toEqual(steps.toSorted((a, b) => a - b));
});

test('a drive is slow in town and quicker beyond it, and a guess where a place is unknown', () => {
  const cambridge = { lat: 42.3656, lng: -71.104 };
  expect(driveMinutes(cambridge, { lat: 42.3876, lng: -71.0995 })).toBe(10);
  expect(driveMinutes(cambridge, { lat: 42.2626, lng: -71.8023 })).toBe(75);
  expect(driveMinutes(cambridge, { lat: null, lng: null })).toBe(GUESSED_DRIVE_MINUTES);
});

test('a delay passes down the tour until time to spare has taken it up', () => {
  const rest = [span(0, 30), span(40, 70), span(90, 120), span(180, 210)].map((time, step) => ({
    id: step,
    home: along(step),
    time,
  }));
  expect([...shiftRest(rest, 20).values()]).toEqual([span(20, 50), span(60, 90), span(100, 130)]);
});
