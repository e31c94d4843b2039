import type { Opinions } from './feedback';

/** The feedback form's labels, in the app and on a guest's page alike. */
export const OPINION_LABELS: Record<keyof Opinions, string> = {
  overall: 'Overall',
  condition: 'Condition',
  priceOpinion: 'The price seems',
  interest: 'Your interest',
  tags: 'What holds you back? (optional)',
  comment: 'Comment (optional)',
};

/** Under their label the choices need no noun, and so fit one line. */
export const INTEREST_CHOICES: Record<Opinions['interest'], string> = {
  none: 'None',
  maybe: 'Maybe',
  strong: 'Strong',
};

export const FEEDBACK_THANKS = 'Thanks! Your feedback is in.';

export function describeReaders(isAnonymous: boolean): string {
  const caution = isAnonymous ? ', so leave out anything that says who you are' : '';
  return `The host and the seller read this${caution}.`;
}
