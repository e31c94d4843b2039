import { object, type InferType } from 'yup';
import { dayInWords, type Day } from '../core/days';
import { choice, CHOOSE_A_DATE, day, money, REQUIRED, text, typed, yesNo } from '../core/fields';
import { formatMoney } from '../core/money';
import { reply } from '../core/reply';
import { formatTime } from '../core/time';
import { fromWallClock } from '../core/wall-clock';
import { dotted, valuesOf } from '../core/words';
import { listingBrief } from '../listings/listing';
import { actsForSide, roleOf, ROLES, sideOf, SIDES, type ClosingRights, type Side } from './roles';

export const DUE_SOON_DAYS = 7;

export const STEP_KINDS = [
  'step',
  'deposit',
  'loan_estimate',
  'closing_disclosure',
  'closing',
] as const;
export type StepKind = (typeof STEP_KINDS)[number];

/** The other kinds take their date and tick from the closing and its loan. */
export const isSetByHand = (kind: StepKind): kind is 'step' | 'deposit' =>
  kind === 'step' || kind === 'deposit';

/** The table, the API, a job and two notifications keep its released name, "milestone". */
export const step = object({
  id: reply.text,
  closingId: reply.text,
  listingId: reply.text,
  kind: reply.oneOf(STEP_KINDS),
  title: reply.text,
  owner: reply.oneOf(valuesOf(ROLES)),
  due: reply.text,
  /** HH:MM, by the home's clock. */
  time: reply.textOrNull,
  /** Of a deposit. */
  amount: reply.textOrNull,
  /** For a deposit, received. */
  done: reply.flag,
  doneOn: reply.textOrNull,
  /** It moves when the closing date does. */
  followsClosing: reply.flag,
  /** It moves when the acceptance date is corrected. No step follows both. */
  followsAcceptance: reply.flag,
  /** The one side that sees it. */
  privateTo: reply.oneOf(valuesOf(SIDES)).nullable(),
});
export type Step = InferType<typeof step>;

export const dueStep = step.shape({ listing: listingBrief });
export type DueStep = InferType<typeof dueStep>;

const amount = money.notOneOf(['0'], 'Enter more than 0.');

export const stepInput = object({
  title: text(120).required(REQUIRED),
  owner: choice(valuesOf(ROLES)),
  due: day.required(CHOOSE_A_DATE),
  time: typed().matches(/^([01]\d|2[0-3]):[0-5]\d$/, 'Choose a time.'),
  /** A new step with one is a deposit. */
  amount,
  followsClosing: yesNo,
  followsAcceptance: yesNo,
  /** Only your own side sees it. */
  isPrivate: yesNo,
  /** Of a step that is done. */
  doneOn: day,
});
export type StepInput = InferType<typeof stepInput>;

export const depositInput = stepInput.shape({ amount: amount.required(REQUIRED) });

export function isOverdue({ due, done }: Pick<Step, 'due' | 'done'>, today: Day): boolean {
  return !done && due < today;
}

/** "Sun, Mar 7 · 10 AM" */
export function describeDue({ due, time }: Pick<Step, 'due' | 'time'>): string {
  return dotted(dayInWords(due), time && formatTime(fromWallClock(`${due}T${time}`, 'UTC'), 'UTC'));
}

/** "Deposit · $25,000" */
export const nameOf = ({ title, amount }: Step): string =>
  dotted(title, amount && formatMoney(amount));

/** Where a step stands, in a line. */
export function describeStep(step: Step): string {
  const { kind, done, doneOn } = step;
  const due = describeDue(step);
  if (kind === 'deposit')
    return done ? `Received${doneOn ? ` ${dayInWords(doneOn)}` : ''}` : `Due ${due}`;
  return done ? dotted('Done', kind === 'closing' ? due : `Was due ${due}`) : due;
}

export const WIRE_WARNING =
  'Wiring instructions never come through this app. Before you send money, call the office that holds it on a number that you already know.';

export const isSeenBy = (side: Side, { privateTo }: Pick<Step, 'privateTo'>): boolean =>
  (privateTo ?? side) === side;

/** On another agent's listing, a buyer's agent changes only the steps that are their side's alone. */
export const mayEdit = (rights: ClosingRights, { privateTo }: Step): boolean =>
  rights.mayKeep || (actsForSide(rights) && privateTo !== null);

/** Whoever pays a deposit is not the one to say that it has arrived. */
export function mayTick(rights: ClosingRights, step: Step): boolean {
  if (step.kind === 'closing') return rights.mayRun;
  const isTheirs = actsForSide(rights)
    ? sideOf(step.owner) === sideOf(rights.yourRole)
    : step.owner === roleOf(rights);
  return mayEdit(rights, step) || (step.kind === 'step' && isTheirs);
}
