import type { Question } from './buyer-profile';

/** How each profile question is asked: in profile setup, on the door page and at the kiosk. */
export const QUESTION_LABELS: Record<Question, string> = {
  preapproved: 'Preapproved for a loan?',
  firstTime: 'First-time buyer?',
  downPayment: 'Down payment',
  monthsSearching: 'Months searching',
  closeWindow: 'How soon do you want to close?',
};
