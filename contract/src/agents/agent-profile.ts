import { object, string, type InferType } from 'yup';
import { refusal } from '../core/errors';
import { shortCode } from '../core/fields';
import { reply } from '../core/reply';
import { valuesOf } from '../core/words';

export const AGENT_CODE_LENGTH = 6;
export const agentCode = shortCode(AGENT_CODE_LENGTH);

export const NOT_YOUR_CLIENT = refusal(422, 'not_your_client', 'That buyer is not your client.');

export const AGENT_STATUSES = { pending: 'Pending', verified: 'Verified', rejected: 'Rejected' };
export type AgentStatus = keyof typeof AGENT_STATUSES;

export const agentProfile = object({
  licenseNo: reply.text,
  memberId: reply.text,
  state: reply.text,
  brokerage: reply.text,
  phone: reply.text,
  photoId: reply.textOrNull,
  status: reply.oneOf(valuesOf(AGENT_STATUSES)),
  rejectionReason: reply.textOrNull,
  agentCode: reply.text,
});
export type AgentProfile = InferType<typeof agentProfile>;

const LICENSE_FACTS = ['licenseNo', 'memberId', 'state'] as const;
type License = Pick<AgentProfile, (typeof LICENSE_FACTS)[number]>;

/** An admin vouched for these facts, so a change to any needs verifying again. */
export function changesLicense(before: License, after: License): boolean {
  return LICENSE_FACTS.some((fact) => before[fact].toUpperCase() !== after[fact].toUpperCase());
}

/** How to reach a buyer's agent. One who is not on the app has a name and a phone at most. */
export const agentContact = object({
  /** Given for a buyer's agent who can be messaged in the app. */
  userId: string().nullable(),
  name: reply.text,
  brokerage: reply.textOrNull,
  phone: reply.textOrNull,
  email: reply.textOrNull,
});
export type AgentContact = InferType<typeof agentContact>;
