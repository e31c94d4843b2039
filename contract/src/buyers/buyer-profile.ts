import { object, type InferType } from 'yup';
import { agentContact } from '../agents/agent-profile';
import { choice, money, wholeNumber, yesNo } from '../core/fields';
import { formatMoney } from '../core/money';
import { reply } from '../core/reply';
import { countOf, valuesOf } from '../core/words';

export const ANON_CODE_LENGTH = 5;

export const CLOSE_WINDOWS = {
  '0-3': '0–3 months',
  '3-6': '3–6 months',
  '6-12': '6–12 months',
  '12+': '12+ months',
};
export type CloseWindow = keyof typeof CLOSE_WINDOWS;

/** Every one may be skipped. Fair housing: nothing here may hint at a protected class. */
export const answers = object({
  preapproved: yesNo,
  firstTime: yesNo,
  downPayment: money,
  monthsSearching: wholeNumber(0, 240),
  closeWindow: choice(valuesOf(CLOSE_WINDOWS)),
});
export type Answers = InferType<typeof answers>;
export type Question = keyof Answers;

export const QUESTIONS = valuesOf<Question>(answers.fields);

export const buyerProfile = answers.shape({
  anonCode: reply.text,
  /** Set only for an agent who is on the app. */
  agentId: reply.textOrNull,
  agent: agentContact.nullable(),
});
export type BuyerProfile = InferType<typeof buyerProfile>;

/** The given questions' answers, with no trace of those skipped or held back. */
export function pickAnswers(from: Answers, questions: readonly Question[] = QUESTIONS): Answers {
  return Object.fromEntries(
    questions.flatMap((question) => (from[question] == null ? [] : [[question, from[question]]])),
  );
}

/** The answers in the words that hosts, sellers and the buyer's own preview all use. */
export function describeAnswers(given: Answers): { question: Question; text: string }[] {
  const { preapproved, firstTime, downPayment, monthsSearching, closeWindow } = given;
  const texts: Record<Question, string | false> = {
    preapproved: preapproved != null && (preapproved ? 'Preapproved' : 'No preapproval yet'),
    firstTime: firstTime != null && (firstTime ? 'First-time buyer' : 'Has bought before'),
    downPayment: downPayment != null && `${formatMoney(downPayment)} down`,
    monthsSearching:
      monthsSearching != null &&
      (monthsSearching === 0
        ? 'Just started looking'
        : `Looking for ${countOf(monthsSearching, 'month')}`),
    closeWindow: closeWindow != null && `Close in ${CLOSE_WINDOWS[closeWindow]}`,
  };
  return QUESTIONS.flatMap((question) => {
    const text = texts[question];
    return text ? [{ question, text }] : [];
  });
}
