import { refusal } from '../core/errors';

/** How someone takes part in a listing. The last three do so through the listing's team. */
export const PARTS = {
  lead: 'Lead agent',
  co_agent: 'Co-agent',
  seller: 'Seller',
  team_lead: 'Team lead',
  team_agent: 'Team agent',
  assistant: 'Assistant',
} as const;
export type Part = keyof typeof PARTS;

const RIGHTS = {
  /** See it as a draft, and its private events. */
  view: ['lead', 'co_agent', 'seller', 'team_lead', 'team_agent', 'assistant'],
  /** Work on drafts, the calendar, showing requests and a closing's steps. */
  prepare: ['lead', 'co_agent', 'team_lead', 'assistant'],
  /** Block times, and read its closing. */
  coordinate: ['lead', 'co_agent', 'seller', 'team_lead', 'assistant'],
  /** Be picked to host, keep the leads from that, and text them. */
  host: ['lead', 'co_agent', 'team_lead', 'team_agent'],
  /** See its visitors, feedback, reports and offers. */
  follow: ['lead', 'co_agent', 'seller'],
  /** Publish, and send anything to visitors. */
  manage: ['lead', 'co_agent'],
  /** Remove people, and hand it over. */
  lead: ['lead'],
  sell: ['seller'],
} satisfies Record<string, Part[]>;
export type Right = keyof typeof RIGHTS;

export const partsThatMay = (right: Right): readonly Part[] => RIGHTS[right];

export const may = (part: Part | null | undefined, right: Right): boolean =>
  part != null && partsThatMay(right).includes(part);

export const needsLicense = (part: Part): boolean => part !== 'seller' && part !== 'assistant';

export const MAX_PARTIES = { seller: 6, co_agent: 3 } as const;
export type InvitedPart = keyof typeof MAX_PARTIES;

export const ALREADY_A_PARTY = refusal(
  409,
  'already_a_party',
  'You already take part in this listing.',
);
export const TOO_MANY_PARTIES = refusal(
  409,
  'too_many_parties',
  `A listing can have ${MAX_PARTIES.seller} sellers and ${MAX_PARTIES.co_agent} co-agents. Its lead agent can remove one.`,
);
