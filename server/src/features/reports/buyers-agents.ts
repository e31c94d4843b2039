import type { BuyersAgent } from '@open-house/contract/reports/report';
import type { Attendee } from '@open-house/contract/visits/attendee';

export class BuyersAgents {
  private readonly byKey = new Map<string, BuyersAgent>();

  count(visitors: Attendee[]): void {
    for (const { buyerAgent, feedback } of visitors) {
      if (!buyerAgent) continue;
      const key = `${buyerAgent.phone} ${buyerAgent.name.toLowerCase()}`;
      const agent = this.byKey.get(key) ?? { ...buyerAgent, visits: 0, strongInterest: 0 };
      agent.visits += 1;
      if (feedback?.interest === 'strong') agent.strongInterest += 1;
      this.byKey.set(key, agent);
    }
  }

  /** Each agent once, those with the keenest clients first. */
  ranked(): BuyersAgent[] {
    return [...this.byKey.values()].sort(
      (a, b) => b.strongInterest - a.strongInterest || b.visits - a.visits,
    );
  }
}
