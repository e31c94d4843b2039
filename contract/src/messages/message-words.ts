// What a visitor reads, in the app and on a guest's page alike.
import { describeAnswers } from '../buyers/buyer-profile';
import { dotted } from '../core/words';
import { describeTags } from '../feedback/tags';
import { describeOpinion, describeScores } from '../reports/describe';
import { anonymousLabel } from '../visits/attendee';
import type { NamePreview } from './shared-name';
import type { Thread } from './thread';

export function describeOwnVisit(visit: NonNullable<Thread['ownVisit']>): string {
  const { anonCode, represented, hasSharedName } = visit;
  const identity =
    anonCode && !hasSharedName
      ? `You are ${anonymousLabel(anonCode)} here, so leave out anything that says who you are.`
      : 'You are here by name.';
  const answers = represented
    ? 'You had an agent at the door, so the host answers through your agent and not here.'
    : "The host can't tell whether you have read, muted or blocked them.";
  return `${identity} ${answers}`;
}

export const BLOCK_EFFECT = "You won't get what they write, and they aren't told.";

export function describeNameSharing({ agentName, anonCode }: NamePreview): string[] {
  return [
    `${agentName} learns the name and contact below, and that you are ${anonymousLabel(anonCode)}. That can't be undone.`,
    "Only your name and contact go in their contacts. The seller, the agent's team and their other software never see that it was you who visited.",
  ];
}

export const NAME_LABELS = { name: 'Your name', phone: 'Phone', email: 'Email' };
export const ONE_CONTACT_IS_ENOUGH = 'A phone or an email is enough.';

/** All that the agent could then put the name to. */
export function describeSharedVisit(
  visit: NamePreview['visits'][number],
  agentName: string,
): string {
  const { isKnownToAgent, profileSnapshot, doorAnswers, feedback } = visit;
  if (!isKnownToAgent) return `This home has other agents, so ${agentName} isn't shown this visit.`;
  return [
    `${agentName} will know that this visit was yours.`,
    dotted(...describeAnswers(profileSnapshot).map(({ text }) => text)),
    ...doorAnswers.map(({ question, answer }) => `${question} ${answer}`),
    feedback &&
      dotted(describeScores(feedback), describeOpinion(feedback), describeTags(feedback.tags)),
    feedback?.comment && `“${feedback.comment}”`,
  ]
    .filter(Boolean)
    .join('\n');
}
