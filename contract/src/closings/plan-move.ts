import type { Closing, ClosingDates } from './closing';
import { addDays, daysBetween, earlierOf, laterOf, type Day } from '../core/days';
import type { Step } from './step';
import { disclosureDeadlines } from './mortgage-clock';

export type Move = Step & { movesTo: Day };

/** The steps that new dates move. The preview and the server both go by this. */
export function planMove(
  closing: ClosingDates & Pick<Closing, 'milestones'>,
  { acceptedOn, closingOn }: ClosingDates,
): Move[] {
  const acceptanceShift = daysBetween(closing.acceptedOn, acceptedOn);
  const closingShift = daysBetween(closing.closingOn, closingOn);

  function newDueOf({ kind, due, done, followsClosing, followsAcceptance }: Step): Day {
    if (kind === 'closing_disclosure') return disclosureDeadlines(closingOn).receiveBy;
    if (done) return due;
    if (followsClosing) return laterOf(acceptedOn, addDays(due, closingShift));
    if (!followsAcceptance) return due;
    return earlierOf(addDays(due, acceptanceShift), laterOf(due, closingOn));
  }
  return closing.milestones
    .map((step) => ({ ...step, movesTo: newDueOf(step) }))
    .filter(({ due, movesTo }) => movesTo !== due);
}
