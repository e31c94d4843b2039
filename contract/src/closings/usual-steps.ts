import { addDays, earlierOf, laterOf, type Day } from '../core/days';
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

/** In a quick sale, a step that would fall after the eve of closing is brought forward to it. */
export function usualSteps(
  state: string,
  { acceptedOn, closingOn, financed }: { acceptedOn: Day; closingOn: Day; financed: boolean },
): Pick<Milestone, 'title' | 'due' | 'followsClosing'>[] {
  const eve = addDays(closingOn, -1);
  return [...customOf(state).steps, WALK_THROUGH]
    .filter(({ needsLoan }) => financed || !needsLoan)
    .map((step) => {
      const followsClosing = 'beforeClosing' in step;
      const usual = followsClosing
        ? addDays(closingOn, -step.beforeClosing)
        : addDays(acceptedOn, step.afterAcceptance);
      return { title: step.title, due: laterOf(acceptedOn, earlierOf(usual, eve)), followsClosing };
    });
}
