import type { ClosingBuyer } from '../parties/closing-parties';

export interface Signatures {
  /** The parties who acknowledged in the app. */
  signedInApp: number[];
  /** Who signed on paper, as the agent typed it. */
  signedOnPaper: string[];
}

/** A paper record counts for the buyers whom it names. A sole buyer may have signed under any name. */
export function isAcknowledgedByAll(
  buyers: ClosingBuyer[],
  { signedInApp, signedOnPaper }: Signatures,
): boolean {
  const isNamedIn = (signers: string, name: string): boolean =>
    buyers.length === 1 || signers.toLowerCase().includes(name.toLowerCase());
  return buyers.every(
    ({ partyId, name }) =>
      signedInApp.includes(partyId) || signedOnPaper.some((signers) => isNamedIn(signers, name)),
  );
}
