// The federal mortgage clock: 12 CFR 1026.19(e) and (f).
import { addBusinessDays, isFederalHoliday } from './business-days';
import { dayInWords, earlierOf, weekdayOf, type Day } from '../core/days';
import type { Mortgage, Sending } from './mortgage';

const DAYS_TO_SEND_ESTIMATE = 3;
const WAIT_AFTER_ESTIMATE = 7;
const WAIT_AFTER_DISCLOSURE = 3;
const DAYS_IN_TRANSIT = 3;

const CLOSED_WEEKDAYS: Record<Mortgage['lenderWeek'], number[]> = {
  five_days: [0, 6],
  six_days: [0],
  seven_days: [],
};

/** No other correction starts the wait again. */
const RESTART_CAUSES = {
  apr: 'An inaccurate APR',
  product: 'A changed loan product',
  penalty: 'An added prepayment penalty',
};

type Lender = Pick<Mortgage, 'lenderWeek' | 'lenderOpensOnHolidays'>;

/** The one period that counts the lender's own open days. */
export function estimateDueOn(appliedOn: Day, { lenderWeek, lenderOpensOnHolidays }: Lender): Day {
  const isOpen = (day: Day): boolean =>
    !CLOSED_WEEKDAYS[lenderWeek].includes(weekdayOf(day)) &&
    (lenderOpensOnHolidays || !isFederalHoliday(day));
  return addBusinessDays(appliedOn, DAYS_TO_SEND_ESTIMATE, isOpen);
}

/** The day on which it counts as received. Null until it is sent. */
export function receiptOf({ sentOn, method, receivedOn }: Sending): Day | null {
  if (!sentOn) return null;
  const presumed = method === 'hand' ? sentOn : addBusinessDays(sentOn, DAYS_IN_TRANSIT);
  return earlierOf(receivedOn ?? presumed, presumed);
}

export function disclosureDeadlines(closingOn: Day): { receiveBy: Day; mailBy: Day } {
  const receiveBy = addBusinessDays(closingOn, -WAIT_AFTER_DISCLOSURE);
  return { receiveBy, mailBy: addBusinessDays(receiveBy, -DAYS_IN_TRANSIT) };
}

/** The Closing Disclosures that closing must wait for: the first, and each that restarts the wait. */
function awaitedDisclosures({
  disclosure,
  corrections,
}: Mortgage): (Sending & { restart?: string })[] {
  const restarts = corrections.flatMap(({ reason, ...sending }) =>
    reason === 'other' ? [] : [{ ...sending, restart: RESTART_CAUSES[reason] }],
  );
  return [disclosure, ...restarts];
}

export type LenderForm = 'loan_estimate' | 'closing_disclosure';

export function hasSent(facts: Mortgage, form: LenderForm): boolean {
  return form === 'loan_estimate'
    ? Boolean(facts.estimateSentOn)
    : awaitedDisclosures(facts).every(({ sentOn }) => sentOn);
}

interface Wait {
  endsOn: Day;
  /** Why it ends so late, should it outlast the closing date. */
  cause: string;
}

function estimateWait(sentOn: Day | null | undefined, today: Day): Wait {
  return {
    endsOn: addBusinessDays(sentOn ?? today, WAIT_AFTER_ESTIMATE),
    cause: sentOn
      ? `The Loan Estimate went out only on ${dayInWords(sentOn)}`
      : 'No Loan Estimate is on record',
  };
}

/** The rule counts back from closing. From a Sunday or a holiday, counting forward can differ. */
function firstClosingAfter(receipt: Day, planned: Day): Day {
  const allows = (closingOn: Day): boolean => receipt <= disclosureDeadlines(closingOn).receiveBy;
  let first = addBusinessDays(receipt, WAIT_AFTER_DISCLOSURE);
  if (!allows(first)) first = addBusinessDays(first, 1);
  return allows(planned) ? earlierOf(first, planned) : first;
}

function disclosureWait(sending: Sending & { restart?: string }, closingOn: Day, today: Day): Wait {
  const receipt = receiptOf(sending);
  const lateness = receipt
    ? `The Closing Disclosure counts as received only on ${dayInWords(receipt)}`
    : 'The Closing Disclosure has not been sent';
  return {
    endsOn: firstClosingAfter(receipt ?? today, closingOn),
    cause: sending.restart ? `${sending.restart} restarted the three-day wait` : lateness,
  };
}

interface MortgageClock {
  /** From what has happened, with all that is unsent taken as handed over today. */
  earliestClosing: Day;
  isAllSent: boolean;
  /** Why the closing date cannot be kept, with the first that can. */
  risk: string | null;
}

export function readMortgageClock(facts: Mortgage, closingOn: Day, today: Day): MortgageClock {
  const { endsOn, cause } = awaitedDisclosures(facts)
    .map((sending) => disclosureWait(sending, closingOn, today))
    .reduce(
      (longest, wait) => (wait.endsOn >= longest.endsOn ? wait : longest),
      estimateWait(facts.estimateSentOn, today),
    );
  const isAllSent = hasSent(facts, 'loan_estimate') && hasSent(facts, 'closing_disclosure');
  const proviso = isAllSent ? '' : ', if the buyer is handed what is missing today';
  const risk = `${cause}, so the sale cannot close on ${dayInWords(closingOn)}. The first date that works is ${dayInWords(endsOn)}${proviso}.`;
  return {
    earliestClosing: endsOn,
    isAllSent,
    risk: facts.financed && endsOn > closingOn ? risk : null,
  };
}
