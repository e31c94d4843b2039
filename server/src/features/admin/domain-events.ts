import type { Named } from '../../access/users';
import type { DomainEvent } from '../../domain-events';

/** A buyer or a seller was given the agent's role. */
export const becameAgent: DomainEvent<{ user: Named }> = { name: 'becameAgent' };
