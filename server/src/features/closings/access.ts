import type { Right } from '@open-house/contract/parties/parts';
import { signedIn, type SignedIn } from '../../access/roles';
import { param, type AccessRequest } from '../../access/rule';
import { buyingSideOf } from '../parties/closing-parties';
import { requireRight, whoMay } from '../parties/parties';
import { loadClosing, type GuardedClosing } from './guarded-closing';

export interface ClosingGrant extends SignedIn {
  closing: GuardedClosing;
}

function closingRight(right: Right): (request: AccessRequest) => Promise<ClosingGrant> {
  return async (request) => {
    const { caller } = signedIn(request);
    const closing = await loadClosing(request, param(request, 'closingId'));
    requireRight(request, closing, right);
    return { caller, closing };
  };
}

export const closingAgent = closingRight('manage');
export const closingPreparer = closingRight('prepare');

/** The sellers, the buyers, and those who work for either now. */
export async function closingParty(request: AccessRequest): Promise<ClosingGrant> {
  const { caller } = signedIn(request);
  const closing = await loadClosing(request, param(request, 'closingId'));
  if (![...buyingSideOf(closing), ...whoMay(closing, 'sell')].includes(caller.id))
    requireRight(request, closing, 'prepare');
  return { caller, closing };
}
