import type { Right } from '@open-house/contract/parties/parts';

/** One kind of private link, declared by the feature whose page it opens. It opens nothing else. */
export interface LinkPurpose {
  /** It is stored, so it never changes. */
  name: string;
  /** One of the contract's `links`. */
  path: (token: string) => string;
  /** Milliseconds, or null for a link that never expires. */
  lasts: number | null;
}

/** A kind that agents issue, see in their list and can revoke. */
export interface SharedLinkPurpose extends LinkPurpose {
  /** What the list calls it, such as "Seller's reports". */
  title: string;
  /**
   * The issuer has a copy of the address, so the link works only while they have this right to its
   * listing. With null, the feature itself calls `revokeLinks` when their part ends.
   */
  issuerRight: Right | null;
}
