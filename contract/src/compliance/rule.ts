import type { LenderForm } from '../closings/mortgage-clock';

/** When a disclosure is due, in the order of a sale. */
export const STAGES = {
  standing: 'At all times',
  first_contact: 'At the first substantive contact',
  first_meeting: 'At the first meeting',
  before_confidences: 'Before a buyer shares anything confidential',
  before_showing: 'Before a showing',
  open_house: 'At an open house',
  at_referral: 'When you refer a provider',
  before_offer: 'Before an offer',
  at_offer: 'With the offer',
  before_contract: 'Before the contract',
  in_contract: 'In the contract',
  after_contract: 'Within 72 hours of the contract',
  after_application: 'After the loan application',
  before_closing: 'Before closing',
  at_closing: 'At closing',
};
export type Stage = keyof typeof STAGES;

/** What a rule was read in. An unconfirmed one was read nowhere, so it has no citation. */
export const BASES = ['official', 'secondary', 'unconfirmed'] as const;

/** How an item is met: the buyer signs it, it is put on display, or the lender sends it. */
export const DUTIES = ['sign', 'post', 'loan_estimate', 'closing_disclosure'] as const;
type Duty = (typeof DUTIES)[number];

export const isLenders = (duty: Duty): duty is LenderForm => duty !== 'sign' && duty !== 'post';

export type Condition =
  | 'building'
  | 'house'
  | 'single family'
  | 'condo'
  | 'HOA'
  | 'condo or HOA'
  | 'built before 1978'
  | 'built before 2011'
  | 'septic'
  | 'well'
  | 'waterfront'
  | 'financed';

export interface Rule {
  /** Starts with the state, or `US` for all. Records point to it, so it never changes. */
  key: `${string}/${string}`;
  title: string;
  stage: Stage;
  /** It is listed when all of these hold. */
  when?: Condition[];
  /** `sign` unless given. */
  duty?: Duty;
  /** What the agent must judge, since the listing cannot tell. */
  note?: string;
  basis: (typeof BASES)[number];
  /** Only as much of it as the source showed. */
  citation?: string;
  /** The site on which it was read. */
  source?: string;
  /** What the source did not show. */
  unconfirmed?: string;
}
