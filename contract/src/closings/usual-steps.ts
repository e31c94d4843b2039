import { addDays, earlierOf, laterOf, type Day } from '../core/days';
import { valuesOf } from '../core/words';
import { addBusinessDays, whyBanksAreShut } from './business-days';
import type { AcceptedOffer, ClosingDates } from './closing';
import type { Step } from './step';

const CONTINGENCY_STEPS = {
  appraisal: { title: 'Appraisal', owner: 'lender' },
  homeSale: { title: "Sale of the buyer's home", owner: 'buyer' },
} as const;
export type Contingency = 'inspection' | 'mortgage' | keyof typeof CONTINGENCY_STEPS;

/** What an offer says in place of the usual days. */
export interface OfferDates {
  deposits?: { amount: string; due: Day }[];
  /** Null for one that is waived. */
  contingencies?: Partial<Record<Contingency, Day | null>>;
}

type UsualStep = Pick<Step, 'title' | 'owner'> & {
  kind?: 'deposit';
  contingency?: Contingency;
  needsLoan?: true;
} & ({ afterAcceptance: number } | { beforeClosing: number });

interface Custom {
  daysToClose: number;
  steps: UsualStep[];
}

const INSPECTION = { title: 'Home inspection', owner: 'buyer', contingency: 'inspection' } as const;
const COMMITMENT = {
  title: 'Mortgage commitment',
  owner: 'lender',
  contingency: 'mortgage',
  needsLoan: true,
} as const;

// Editable defaults, in calendar days. The purchase contract governs.
const CUSTOMS: Record<string, Custom> = {
  MA: {
    daysToClose: 42,
    steps: [
      { ...INSPECTION, afterAcceptance: 7 },
      { title: 'Purchase and sale agreement', owner: 'seller_attorney', afterAcceptance: 12 },
      { ...COMMITMENT, afterAcceptance: 35 },
    ],
  },
  NY: {
    daysToClose: 74,
    steps: [
      { ...INSPECTION, afterAcceptance: 7 },
      { title: "Attorneys' contract", owner: 'seller_attorney', afterAcceptance: 14 },
      { ...COMMITMENT, afterAcceptance: 59 },
    ],
  },
  FL: {
    daysToClose: 45,
    steps: [
      { title: 'Deposit', owner: 'buyer', kind: 'deposit', afterAcceptance: 3 },
      { title: 'Loan application', owner: 'buyer', afterAcceptance: 5, needsLoan: true },
      { ...INSPECTION, afterAcceptance: 15 },
      { ...COMMITMENT, title: 'Loan approval', afterAcceptance: 30 },
      { title: 'Title evidence', owner: 'seller_attorney', beforeClosing: 15 },
    ],
  },
};

const ELSEWHERE: Custom = {
  daysToClose: 50,
  steps: [
    { ...INSPECTION, afterAcceptance: 12 },
    { ...COMMITMENT, afterAcceptance: 32 },
  ],
};

const WALK_THROUGH: UsualStep = { title: 'Final walk-through', owner: 'buyer', beforeClosing: 1 };

const customOf = (state: string): Custom => CUSTOMS[state] ?? ELSEWHERE;

export const usualDaysToClose = (state: string): number => customOf(state).daysToClose;

const isBankingDay = (day: Day): boolean => !whyBanksAreShut(day);

/** The first banking day once the state's usual time has passed. */
export function usualClosingDay(state: string, acceptedOn: Day): Day {
  return addBusinessDays(addDays(acceptedOn, usualDaysToClose(state) - 1), 1, isBankingDay);
}

export type DatedStep = Pick<Step, 'kind' | 'title' | 'owner' | 'due' | 'followsClosing'> &
  Partial<Pick<Step, 'followsAcceptance' | 'amount'>>;

/** In a quick closing, a step that would fall after its eve is brought forward to that. */
function dated(step: UsualStep, { acceptedOn, closingOn }: ClosingDates): DatedStep {
  const { kind = 'step', title, owner } = step;
  const followsClosing = 'beforeClosing' in step;
  const usual = followsClosing
    ? addDays(closingOn, -step.beforeClosing)
    : addDays(acceptedOn, step.afterAcceptance);
  const due = laterOf(acceptedOn, earlierOf(usual, addDays(closingOn, -1)));
  return { kind, title, owner, due, followsClosing, followsAcceptance: !followsClosing };
}

/** A date that the offer spells out moves with no other. */
function fixed({ title, owner }: Pick<Step, 'title' | 'owner'>, due?: Day | null): DatedStep[] {
  return due ? [{ kind: 'step', title, owner, due, followsClosing: false }] : [];
}

/** The state's usual steps, with the offer's own dates where it gives them. */
export function usualSteps(state: string, offer: AcceptedOffer & OfferDates): DatedStep[] {
  const { deposits = [], contingencies = {} } = offer;
  const usual = [...customOf(state).steps, WALK_THROUGH]
    .filter(({ needsLoan }) => offer.financed || !needsLoan)
    .filter(({ kind }) => kind !== 'deposit' || deposits.length === 0)
    .flatMap((step) => {
      const agreed = step.contingency && contingencies[step.contingency];
      // A loan needs its approval even when the offer does not hang on it.
      const isUsual = agreed === undefined || (agreed === null && step.needsLoan);
      return isUsual ? dated(step, offer) : fixed(step, agreed);
    });
  return [
    ...usual,
    ...valuesOf(CONTINGENCY_STEPS).flatMap((name) =>
      fixed(CONTINGENCY_STEPS[name], contingencies[name]),
    ),
    ...deposits.map(({ amount, due }, index): DatedStep => {
      const title = deposits.length > 1 ? `Deposit ${index + 1} of ${deposits.length}` : 'Deposit';
      return { kind: 'deposit', title, owner: 'buyer', amount, due, followsClosing: false };
    }),
  ];
}

/** Those that a cash buyer goes without. */
export function usualLoanSteps(state: string, dates: ClosingDates): DatedStep[] {
  return customOf(state)
    .steps.filter(({ needsLoan }) => needsLoan)
    .map((step) => dated(step, dates));
}
