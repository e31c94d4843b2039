import type { Named } from '../../access/users';
import type { DomainEvent } from '../../domain-events';

/** The agent's account or role is about to go. What they hold is still theirs. */
export const agentRetired: DomainEvent<{ agent: Named }> = { name: 'agentRetired' };

export const agentRejected: DomainEvent<{ agent: Named }> = { name: 'agentRejected' };

export const agentVerified: DomainEvent<{ agent: Named }> = { name: 'agentVerified' };
