import { signedIn, type SignedIn } from '../../access/roles';
import { param, type AccessRequest } from '../../access/rule';
import { buyingSideOf } from '../parties/closing-parties';
import { requireRight, whoMay } from '../parties/parties';
import { loadClosing, type GuardedClosing } from './guarded-closing';

export interface ClosingGrant extends SignedIn {
  closing: GuardedClosing;
}

/** The listing's agents, who alone change a closing. */
export async function closingAgent(request: AccessRequest): Promise<ClosingGrant> {
  const { caller } = signedIn(request);
  const closing = await loadClosing(request, param(request, 'closingId'));
  requireRight(request, closing, 'manage');
  return { caller, closing };
}

/** The sellers, the buyers, and those who work for either now. */
export async function closingParty(request: AccessRequest): Promise<ClosingGrant> {
  const { caller } = signedIn(request);
  const closing = await loadClosing(request, param(request, 'closingId'));
  if (![...buyingSideOf(closing), ...whoMay(closing, 'sell')].includes(caller.id))
    requireRight(request, closing, 'prepare');
  return { caller, closing };
}
