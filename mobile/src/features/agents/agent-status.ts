import type { User } from '@open-house/contract/accounts/user';

export const isVerified = ({ agentProfile }: User): boolean => agentProfile?.status === 'verified';

/** They have a team's tools alone. An assistant with a verified license has an agent's too. */
export const isOnlyAssistant = (user: User): boolean =>
  user.team?.seat === 'assistant' && !isVerified(user);

export const isAgentOrAssistant = (user: User): boolean =>
  isVerified(user) || isOnlyAssistant(user);
