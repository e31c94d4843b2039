import fc from 'fast-check';
import { expect, test } from 'vitest';
import { isCalledOff, withUnsent } from './safety-writes';

const [ONE, TWO, THREE] = [18, 19, 20].map((hour) => `2037-03-01T${hour}:00:00.000Z`);

const PLAN = {
  contacts: [
    { name: 'Dana', getsPush: true },
    { name: 'Lee', getsPush: false },
  ],
  events: [
    { id: 'ended', end: ONE, timerDueAt: TWO },
    { id: 'live', end: THREE, timerDueAt: THREE },
  ],
  alert: null,
};

const raising = (id) => ({ kind: 'raiseAlert', args: { id } });
const saying = { kind: 'saySafe', args: { saidAt: TWO } };
const refused = (write) => ({ ...write, refusal: { status: 400 } });
const pushesOf = ({ alert }) => alert.recipients.map(({ push }) => push);

test('in any order of holds and all-clears, the alert on screen is the last one not called off', () => {
  fc.assert(
    fc.property(fc.array(fc.boolean()), (holds) => {
      const unsent = holds.map((isHold, index) => (isHold ? raising(`alert-${index}`) : saying));
      const stillOn = unsent.filter(
        (write) => write !== saying && !isCalledOff(write.args, unsent),
      );
      expect(withUnsent(PLAN, unsent).alert?.id).toBe(stillOn.at(-1)?.args.id);
    }),
  );
});

test('a waiting "I\'m safe" answers the ended event, and leaves the live one timed', () => {
  expect(withUnsent(PLAN, [saying]).events.map(({ timerDueAt }) => timerDueAt)).toEqual([
    null,
    THREE,
  ]);
});

test('what the server refused never shows as on its way', () => {
  expect(pushesOf(withUnsent(PLAN, [raising('a')]))).toEqual(['sending', 'none']);
  expect(pushesOf(withUnsent(PLAN, [refused(raising('a'))]))).toEqual(['failed', 'none']);
  expect(withUnsent(PLAN, [refused(saying)])).toEqual(PLAN);
});
