import { addDays, earlierOf, laterOf, type Day } from '../core/days';
import { addBusinessDays, whyBanksAreShut } from './business-days';
import type { AcceptedOffer, ClosingDates } from './closing';
import type { Milestone } from './milestone';

type UsualStep = { title: string; needsLoan?: true } & (
  { afterAcceptance: number } | { beforeClosing: number }
);

interface Custom {
  daysToClose: number;
  steps: UsualStep[];
}

// Editable defaults, in calendar days. The purchase contract governs.
const CUSTOMS: Record<string, Custom> = {
  MA: {
    daysToClose: 42,
    steps: [
      { title: 'Home inspection', afterAcceptance: 7 },
      { title: 'Purchase and sale agreement', afterAcceptance: 12 },
      { title: 'Mortgage commitment', afterAcceptance: 35, needsLoan: true },
    ],
  },
  NY: {
    daysToClose: 74,
    steps: [
      { title: 'Home inspection', afterAcceptance: 7 },
      { title: "Attorneys' contract", afterAcceptance: 14 },
      { title: 'Mortgage commitment', afterAcceptance: 59, needsLoan: true },
    ],
  },
  FL: {
    daysToClose: 45,
    steps: [
      { title: 'Deposit', afterAcceptance: 3 },
      { title: 'Loan application', afterAcceptance: 5, needsLoan: true },
      { title: 'Home inspection', afterAcceptance: 15 },
      { title: 'Loan approval', afterAcceptance: 30, needsLoan: true },
      { title: 'Title evidence', beforeClosing: 15 },
    ],
  },
};

const ELSEWHERE: Custom = {
  daysToClose: 50,
  steps: [
    { title: 'Home inspection', afterAcceptance: 12 },
    { title: 'Mortgage commitment', afterAcceptance: 32, needsLoan: true },
  ],
};

const WALK_THROUGH: UsualStep = { title: 'Final walk-through', beforeClosing: 1 };

const customOf = (state: string): Custom => CUSTOMS[state] ?? ELSEWHERE;

export const usualDaysToClose = (state: string): number => customOf(state).daysToClose;

const isBankingDay = (day: Day): boolean => !whyBanksAreShut(day);

/** The first banking day once the state's usual time has passed. */
export function usualClosingDay(state: string, acceptedOn: Day): Day {
  return addBusinessDays(addDays(acceptedOn, usualDaysToClose(state) - 1), 1, isBankingDay);
}

type DatedStep = Pick<Milestone, 'title' | 'due' | 'followsClosing' | 'followsAcceptance'>;

/** In a quick sale, a step that would fall after the eve of closing is brought forward to it. */
function dated(step: UsualStep, { acceptedOn, closingOn }: ClosingDates): DatedStep {
  const followsClosing = 'beforeClosing' in step;
  const usual = followsClosing
    ? addDays(closingOn, -step.beforeClosing)
    : addDays(acceptedOn, step.afterAcceptance);
  const due = laterOf(acceptedOn, earlierOf(usual, addDays(closingOn, -1)));
  return { title: step.title, due, followsClosing, followsAcceptance: !followsClosing };
}

export function usualSteps(state: string, offer: AcceptedOffer): DatedStep[] {
  return [...customOf(state).steps, WALK_THROUGH]
    .filter(({ needsLoan }) => offer.financed || !needsLoan)
    .map((step) => dated(step, offer));
}

/** Those that a cash sale goes without. */
export function usualLoanSteps(state: string, dates: ClosingDates): DatedStep[] {
  return customOf(state)
    .steps.filter(({ needsLoan }) => needsLoan)
    .map((step) => dated(step, dates));
}
