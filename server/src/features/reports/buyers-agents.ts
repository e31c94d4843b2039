import type { BuyersAgent } from '@open-house/contract/reports/report';
import type { Attendee } from '@open-house/contract/visits/attendee';

/** Each agent once, those with the keenest clients first. */
export function buyersAgentsOf(visitors: Attendee[]): BuyersAgent[] {
  const agents = new Map<string, BuyersAgent>();
  for (const { buyerAgent, feedback } of visitors) {
    if (!buyerAgent) continue;
    const key = `${buyerAgent.phone} ${buyerAgent.name.toLowerCase()}`;
    const agent = agents.get(key) ?? { ...buyerAgent, visits: 0, strongInterest: 0 };
    agent.visits += 1;
    if (feedback?.interest === 'strong') agent.strongInterest += 1;
    agents.set(key, agent);
  }
  return [...agents.values()].sort(
    (a, b) => b.strongInterest - a.strongInterest || b.visits - a.visits,
  );
}
