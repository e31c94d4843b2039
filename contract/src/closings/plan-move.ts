import type { Closing, ClosingDates } from './closing';
import { addDays, daysBetween, laterOf, type Day } from '../core/days';
import type { Milestone } from './milestone';
import { disclosureDeadlines } from './mortgage-clock';

export type Move = Milestone & { movesTo: Day };

/** The steps that a new closing date moves. The preview and the server both go by this. */
export function planMove(
  closing: Pick<Closing, 'closingOn' | 'milestones'>,
  { acceptedOn, closingOn }: ClosingDates,
): Move[] {
  const shift = daysBetween(closing.closingOn, closingOn);

  function newDueOf({ kind, due, done, followsClosing }: Milestone): Day {
    if (kind === 'closing_disclosure') return disclosureDeadlines(closingOn).receiveBy;
    return followsClosing && !done ? laterOf(acceptedOn, addDays(due, shift)) : due;
  }
  return closing.milestones
    .map((step) => ({ ...step, movesTo: newDueOf(step) }))
    .filter(({ due, movesTo }) => movesTo !== due);
}
