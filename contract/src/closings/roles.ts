export const SIDES = { selling: 'selling side', buying: 'buying side' };
export type Side = keyof typeof SIDES;

/** Who can own a step. */
export const ROLES = {
  agent: 'Listing agent',
  seller: 'Seller',
  seller_attorney: "Seller's attorney",
  buyer_agent: "Buyer's agent",
  buyer: 'Buyer',
  buyer_attorney: "Buyer's attorney",
  lender: 'Lender',
};
export type Role = keyof typeof ROLES;

/** `team` is the listing team's lead or assistant. */
export const ACCOUNT_ROLES = ['agent', 'team', 'seller', 'buyer', 'buyer_agent'] as const;
export type AccountRole = (typeof ACCOUNT_ROLES)[number];

/** How someone with an account takes part in a closing. */
export interface ClosingRights {
  yourRole: AccountRole;
  /** Invite and remove buyers, and end the closing. */
  mayRun: boolean;
  /** Keep its dates, steps and terms. */
  mayKeep: boolean;
}

export const sideOf = (role: Role | AccountRole): Side =>
  ['agent', 'team', 'seller', 'seller_attorney'].includes(role) ? 'selling' : 'buying';

export const roleOf = ({ yourRole }: ClosingRights): Role =>
  yourRole === 'team' ? 'agent' : yourRole;

/** An agent or a team member, who may add steps and bring in that side's people. */
export const actsForSide = ({ yourRole, mayKeep }: ClosingRights): boolean =>
  mayKeep || yourRole === 'buyer_agent';
