import type { LenderForm } from '../closings/mortgage-clock';

/** When a disclosure is due, from first to last. */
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
export const BASES = {
  official: 'Official text',
  official_copy: 'Copy of an official text',
  secondary: 'Secondary source',
  unconfirmed: 'Not confirmed by any source',
};

/** How an item is met: the buyer signs it, it is put on display, or the lender sends it. */
export const DUTIES = ['sign', 'post', 'loan_estimate', 'closing_disclosure'] as const;
type Duty = (typeof DUTIES)[number];

export const isLenders = (duty: Duty): duty is LenderForm => duty !== 'sign' && duty !== 'post';

export type Condition =
  | 'building'
  | 'house'
  | 'single family'
  | 'condo'
  | 'not a condo'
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
  /** A special case, which stays off the list until the agent says that this holds. */
  onlyIf?: string;
  /** It is listed no more, and stays for the records that point to it. */
  isRetired?: true;
  /** Its PDF would hold what fair housing forbids the app to keep. */
  isPaperOnly?: true;
  /** `sign` unless given. */
  duty?: Duty;
  /** What the agent must judge, since the listing cannot tell. */
  note?: string;
  basis: keyof typeof BASES;
  /** Only as much of it as the source showed. */
  citation?: string;
  /** The site on which it was read. */
  source?: string;
  /** What the source did not show. */
  unconfirmed?: string;
}
