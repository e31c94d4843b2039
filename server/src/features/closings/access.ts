import { actsForSide, sideOf, type Standing } from '@open-house/contract/closings/roles';
import { NOT_ALLOWED, refuse } from '@open-house/contract/core/errors';
import { signedIn, verifiedAgent, type SignedIn } from '../../access/roles';
import { param, type AccessRequest } from '../../access/rule';
import { standingIn } from '../parties/closing-parties';
import { requireRight } from '../parties/parties';
import { loadClosing, type GuardedClosing } from './guarded-closing';

export interface ClosingGrant extends SignedIn {
  closing: GuardedClosing;
  standing: Standing;
}

function partyWho(
  isAllowed: (standing: Standing) => boolean,
): (request: AccessRequest) => Promise<ClosingGrant> {
  return async (request) => {
    const { caller } = signedIn(request);
    const closing = await loadClosing(request, param(request, 'closingId'));
    const standing = standingIn(closing, caller);
    if (!standing || !isAllowed(standing)) {
      verifiedAgent(request);
      refuse(NOT_ALLOWED);
    }
    if (sideOf(standing.yourRole) === 'selling') requireRight(request, closing, 'coordinate');
    return { caller, closing, standing };
  };
}

export const closingAgent = partyWho(({ mayRun }) => mayRun);
export const closingPreparer = partyWho(({ mayKeep }) => mayKeep);
export const closingSideAgent = partyWho(actsForSide);

/** The sellers, the buyers, and those who work for either now. */
export const closingParty = partyWho(() => true);
