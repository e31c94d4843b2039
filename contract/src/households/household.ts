import { object, type InferType } from 'yup';
import { agentContact } from '../agents/agent-profile';
import { refusal } from '../core/errors';
import { reply } from '../core/reply';

export const MAX_HOUSEHOLD_MEMBERS = 4;

export const HOUSEHOLD_FULL = refusal(
  409,
  'household_full',
  `A household holds at most ${MAX_HOUSEHOLD_MEMBERS} people.`,
);
export const OWN_HOUSEHOLD = refusal(
  422,
  'own_household',
  'That code is to your own household. Pass it to the person who is joining.',
);
export const IN_ANOTHER_HOUSEHOLD = refusal(
  409,
  'in_another_household',
  'Leave your present household before you join another.',
);
export const AGENTS_DIFFER = refusal(
  409,
  'agents_differ',
  'You have different agents. Choose the one that you will share.',
);

const members = reply.list(object({ id: reply.text, displayName: reply.text }));

/** In the order in which they joined. Someone who shops alone is its only member. */
export const household = object({ members });

const candidateAgent = agentContact.pick(['name', 'brokerage']).shape({ isOnApp: reply.flag });
export type CandidateAgent = InferType<typeof candidateAgent>;

export const householdPreview = object({
  memberNames: reply.list(reply.text),
  theirAgent: candidateAgent.nullable(),
  /** Null too if it is the same one. */
  yourAgent: candidateAgent.nullable(),
});
export type HouseholdPreview = InferType<typeof householdPreview>;
