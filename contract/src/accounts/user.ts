import { object, type InferType } from 'yup';
import { agentProfile } from '../agents/agent-profile';
import { buyerProfile } from '../buyers/buyer-profile';
import { reply } from '../core/reply';
import { valuesOf } from '../core/words';
import { ownTeam } from '../teams/team';

export const ROLES = { buyer: 'Buyer', seller: 'Seller', agent: 'Agent' };
export type Role = keyof typeof ROLES;

/** An account as its owner sees it. */
export const user = object({
  id: reply.text,
  role: reply.oneOf(valuesOf(ROLES)),
  displayName: reply.text,
  email: reply.textOrNull,
  /** A new address that waits for its code, or else the present one if no code has proved it. */
  emailToProve: reply.textOrNull,
  hasPausedLinks: reply.flag,
  /** A verified agent, or one who has hosted or shown a home. */
  hasSafetyTools: reply.flag,
  phone: reply.textOrNull,
  isAdmin: reply.flag,
  isSuspended: reply.flag,
  createdAt: reply.text,
  agentProfile: agentProfile.nullable(),
  buyerProfile: buyerProfile.nullable(),
  team: ownTeam.nullable(),
});
export type User = InferType<typeof user>;

export const session = object({ token: reply.text, user });
export type Session = InferType<typeof session>;
