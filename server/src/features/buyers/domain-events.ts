import type { Named } from '../../access/users';
import type { DomainEvent } from '../../domain-events';
import type { AgentChoice } from './choose-agent';

/** The buyer's own link changes once every subscriber has run. */
export const agentChosen: DomainEvent<{ buyer: Named; choice: AgentChoice }> = {
  name: 'agentChosen',
};

export const agentLinked: DomainEvent<{ agentId: string; buyer: Named }> = { name: 'agentLinked' };

export const agentLinksEnded: DomainEvent<{ agentId: string; buyerIds: string[] }> = {
  name: 'agentLinksEnded',
};
