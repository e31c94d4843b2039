export const LARGEST_PARTY = 20;

/** Who came, as they say it at the door. */
export const VISITOR_KINDS = {
  buyer: 'Looking to buy',
  neighbor: 'A neighbor',
  agent: 'An agent, alone',
  agent_with_clients: 'An agent, with clients',
};
export type VisitorKind = keyof typeof VISITOR_KINDS;

/** Those whom the figures count. An agent's clients are buyers. */
export const BUYING_KINDS: readonly VisitorKind[] = ['buyer', 'agent_with_clients'];

export const isAgentKind = (kind?: VisitorKind | null): boolean =>
  kind === 'agent' || kind === 'agent_with_clients';

const KIND_LABELS: Record<VisitorKind, string | false> = {
  buyer: false,
  neighbor: 'Neighbor',
  agent: 'Agent previewing',
  agent_with_clients: 'Agent with clients',
};

export const describePartySize = (size: number): string =>
  size === 1 ? 'Just me' : `${size} people`;

export interface Party {
  kind: VisitorKind;
  partySize: number;
  hasHomeToSell: boolean;
}

/** What sets a party apart from one buyer, in the words that the selling side reads. */
export function describeParty({ kind, partySize, hasHomeToSell }: Party): string[] {
  return [
    KIND_LABELS[kind],
    partySize > 1 && describePartySize(partySize),
    hasHomeToSell && 'Has a home to sell',
  ].filter((fact) => fact !== false);
}
