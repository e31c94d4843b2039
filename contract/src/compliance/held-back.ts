import { QUESTIONS, type Question } from '../buyers/buyer-profile';

export const MONEY_AND_TIMING: readonly Question[] = [
  'preapproved',
  'downPayment',
  'monthsSearching',
  'closeWindow',
];

// RIGL 5-20.6-8(b) and FS 475.278(5), as in the rules RI/agency and FL/agency.
const REASONS: Readonly<Record<string, string>> = {
  RI: "In Rhode Island, the state's relationship form comes before you tell an agent anything confidential.",
  FL: 'In Florida, a host who asks for anything confidential may first owe you a notice of whom they work for.',
};

export const ANSWER_ANYWAY = 'Answer them anyway';

/** Null in a state where a visitor's answers about money and timing need no form first. */
export function whyStateHoldsBack(state = ''): string | null {
  const reason = REASONS[state];
  return reason ? `${reason} So answers about money and timing start held back.` : null;
}

/** What is shared with the host unless the visitor chooses otherwise. */
export function questionsSharedIn(state?: string): readonly Question[] {
  return QUESTIONS.filter(
    (question) => !(whyStateHoldsBack(state) && MONEY_AND_TIMING.includes(question)),
  );
}
