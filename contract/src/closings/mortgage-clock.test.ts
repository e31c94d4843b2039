import fc from 'fast-check';
import { beforeAll, describe, expect, test } from 'vitest';
import { addDays } from '../core/days';
import { takeYearFrom } from '../core/time';
import { addBusinessDays } from './business-days';
import { anyDay } from './days.test-data';
import { CORRECTION_REASONS, mortgageFaults, newMortgage, SENDING_METHODS } from './mortgage';
import { disclosureDeadlines, estimateDueOn, readMortgageClock, receiptOf } from './mortgage-clock';

beforeAll(() => takeYearFrom({ now: () => '2026-06-01T00:00:00.000Z' }));

const june = (date) => date && `2026-06-${String(date).padStart(2, '0')}`;
const loan = (facts) => ({ ...newMortgage(true), estimateSentOn: '2020-01-02', ...facts });
const sending = (method, sent, received) => ({
  method,
  sentOn: june(sent),
  receivedOn: june(received),
});

// June 1, 2026 is a Monday. Each case names its comment in 12 CFR 1026, Supplement I.
describe("the CFPB's worked examples", () => {
  test.each([
    ['19(e)(1)(iii)-1', 1, 4],
    ['19(e)(1)(iii)-5.iii', 8, 11],
  ])('%s: applied June %i, the Loan Estimate is due June %i', (_, applied, due) => {
    expect(estimateDueOn(june(applied), { lenderWeek: 'five_days' })).toBe(june(due));
  });

  test('19(e)(1)(iii)-2: a Loan Estimate sent June 1 allows closing on June 9', () => {
    const facts = loan({ estimateSentOn: june(1), disclosure: sending('hand', 2) });
    expect(readMortgageClock(facts, june(9), june(2))).toMatchObject({
      earliestClosing: june(9),
      risk: null,
    });
  });

  test.each([
    ['19(e)(1)(iv)-1', sending('courier', 1, 2), 2],
    ['19(e)(1)(iv)-2', sending('email', 1), 4],
    ['19(e)(1)(iv)-2', sending('email', 2, 2), 2],
    ['19(f)(1)(ii)-2', sending('mail', 4), 8],
    ['19(e)(4)(ii)-1.iv', sending('mail', 11), 15],
  ])('%s: %j counts as received June %i', (_, sent, received) => {
    expect(receiptOf(sent)).toBe(june(received));
  });

  test('19(f)(1)(ii)-1 and -2: to close June 11, receive by June 8 or mail by June 4', () => {
    expect(disclosureDeadlines(june(11))).toEqual({ receiveBy: june(8), mailBy: june(4) });
  });

  test.each([
    ['19(f)(1)(ii)-1', sending('hand', 8), 11, true],
    ['19(f)(1)(ii)-2', sending('mail', 4), 11, true],
    ['19(f)(1)(ii)-2', sending('mail', 8), 11, false],
    ['19(f)(1)(ii)-2', sending('email', 8, 8), 11, true],
    ['19(f)(2)(i)-1.ii', sending('courier', 1, 2), 5, true],
    ['19(e)(1)(v)-2', sending('hand', 2), 5, true],
    ['19(e)(4)(ii)-1.iii', sending('hand', 1), 4, true],
    ['19(e)(4)(ii)-1.iv', sending('hand', 5), 10, true],
    ['19(e)(4)(ii)-1.v', sending('hand', 9), 12, true],
  ])('%s: %j is in time for June %i: %s', (_, disclosure, closing, isInTime) => {
    const { risk } = readMortgageClock(loan({ disclosure }), june(closing), june(closing));
    expect(risk === null).toBe(isInTime);
  });
});

test("the Loan Estimate goes by the lender's own open days", () => {
  const dueFor = (lenderWeek, lenderOpensOnHolidays) =>
    estimateDueOn(june(18), { lenderWeek, lenderOpensOnHolidays });
  expect([
    dueFor('five_days'),
    dueFor('six_days'),
    dueFor('seven_days'),
    dueFor('seven_days', true),
  ]).toEqual([24, 23, 22, 21].map(june));
});

test.each([
  [
    { estimateSentOn: null },
    'No Loan Estimate is on record',
    'Wed, Jun 17, if the buyer is handed what is missing today',
  ],
  [
    { estimateSentOn: june(5), disclosure: sending('hand', 8) },
    'The Loan Estimate went out only on Fri, Jun 5',
    'Sat, Jun 13',
  ],
  [
    {},
    'The Closing Disclosure has not been sent',
    'Fri, Jun 12, if the buyer is handed what is missing today',
  ],
  [
    { disclosure: sending('mail', 8) },
    'The Closing Disclosure counts as received only on Thu, Jun 11',
    'Mon, Jun 15',
  ],
  [
    { disclosure: sending('hand', 1), corrections: [{ reason: 'apr', ...sending('hand', 9) }] },
    'An inaccurate APR restarted the three-day wait',
    'Fri, Jun 12',
  ],
])('a risk is told with its cause and the first date that works: %#', (facts, cause, first) => {
  expect(readMortgageClock(loan(facts), june(11), june(9)).risk).toBe(
    `${cause}, so the sale cannot close on Thu, Jun 11. The first date that works is ${first}.`,
  );
});

test('only three kinds of correction restart the wait, and a cash closing has none', () => {
  const isAtRisk = (reason, financed = true) => {
    const facts = loan({
      financed,
      disclosure: sending('hand', 1),
      corrections: [{ reason, ...sending('hand', 10) }],
    });
    return readMortgageClock(facts, june(11), june(10)).risk !== null;
  };
  expect(Object.keys(CORRECTION_REASONS).filter((reason) => isAtRisk(reason))).toEqual([
    'apr',
    'product',
    'penalty',
  ]);
  expect(isAtRisk('apr', false)).toBe(false);
});

test('the last days to receive and to mail are in time, and the next business day is not', () => {
  fc.assert(
    fc.property(anyDay, (closingOn) => {
      const { receiveBy, mailBy } = disclosureDeadlines(closingOn);
      const riskOf = (method, sentOn) =>
        readMortgageClock(loan({ disclosure: { method, sentOn } }), closingOn, closingOn).risk;
      expect([riskOf('hand', receiveBy), riskOf('mail', mailBy)]).toEqual([null, null]);
      expect(riskOf('hand', addDays(receiveBy, 1))).not.toBeNull();
      expect(riskOf('mail', addBusinessDays(mailBy, 1))).not.toBeNull();
    }),
  );
});

test('the first date that works does work, and the business day before it does not', () => {
  const daysAgo = fc.option(fc.nat(12));
  const sent = fc.tuple(daysAgo, fc.constantFrom(...Object.keys(SENDING_METHODS)));
  const corrections = fc.array(
    fc.tuple(fc.constantFrom(...Object.keys(CORRECTION_REASONS)), sent),
    { maxLength: 3 },
  );
  fc.assert(
    fc.property(anyDay, daysAgo, sent, corrections, (today, estimate, disclosure, changes) => {
      const on = (ago) => (ago === null ? null : addDays(today, -ago));
      const toSending = ([ago, method]) => ({ sentOn: on(ago), method });
      const facts = loan({
        estimateSentOn: on(estimate),
        disclosure: toSending(disclosure),
        corrections: changes.map(([reason, how]) => ({ reason, ...toSending(how) })),
      });
      const { earliestClosing } = readMortgageClock(facts, today, today);
      expect(readMortgageClock(facts, earliestClosing, today).risk).toBeNull();
      expect(
        readMortgageClock(facts, addBusinessDays(earliestClosing, -1), today).risk,
      ).not.toBeNull();
    }),
  );
});

test('what cannot have happened is named by its field', () => {
  const facts = loan({
    appliedOn: june(2),
    estimateSentOn: june(1),
    disclosure: sending(null, 8, 7),
    corrections: [
      { reason: 'apr', ...sending('hand', 11) },
      { reason: 'other', ...sending(null, null, 9) },
    ],
  });
  expect(mortgageFaults(facts, june(10))).toEqual({
    estimateSentOn: 'That is before the application.',
    'disclosure.method': 'Choose one.',
    'disclosure.receivedOn': 'That is before it was sent.',
    'corrections.0.sentOn': "That day hasn't come yet. Enter it once it has happened.",
    'corrections.1.sentOn': 'Say when it was sent.',
  });
});
