import { choose, tap, type } from './fixtures';

export async function fillFeedback(page, { stars = 4, comment } = {}) {
  await choose(page, 'Overall', `${stars} stars`);
  await choose(page, 'Condition', '4 stars');
  await choose(page, 'The price seems', 'Fair');
  await choose(page, 'Your interest', 'Strong interest');
  if (comment) await type(page, 'Comment (optional)', comment);
  await tap(page, 'Send feedback');
}

/** With no camera, the check-in tab asks for the code. */
export async function typeDoorCode(page, code) {
  await tap(page, 'Check in', 'tab');
  await type(page, 'Check-in code', code);
  await tap(page, 'Continue');
}
