import {
  NOT_ALLOWED,
  refuse,
  SIGNED_OUT,
  VERIFICATION_REQUIRED,
} from '@open-house/contract/core/errors';
import type { AccessRequest } from './rule';
import type { Caller } from './sessions';

export interface SignedIn {
  caller: Caller;
}

export function anyone({ caller }: AccessRequest): { caller: Caller | null } {
  return { caller };
}

export function signedIn({ caller }: AccessRequest): SignedIn {
  return { caller: caller ?? refuse(SIGNED_OUT) };
}

function signedInAs(isAllowed: (caller: Caller) => boolean): (request: AccessRequest) => SignedIn {
  return (request) => {
    const { caller } = signedIn(request);
    return isAllowed(caller) ? { caller } : refuse(NOT_ALLOWED);
  };
}

export const admin = signedInAs((caller) => caller.isAdmin);

/** A buyer or a seller. Most sellers are buying too, so either may do what the other does. */
export const consumer = signedInAs((caller) => caller.role !== 'agent');

/** An agent, verified or not. */
export const agent = signedInAs((caller) => caller.role === 'agent');

export function isVerifiedAgent(caller: Caller | null): boolean {
  return caller?.role === 'agent' && caller.agentStatus === 'verified';
}

export function verifiedAgent(request: AccessRequest): SignedIn {
  const { caller } = agent(request);
  return isVerifiedAgent(caller) ? { caller } : refuse(VERIFICATION_REQUIRED);
}

export function consumerOrVerifiedAgent(request: AccessRequest): SignedIn {
  return request.caller?.role === 'agent' ? verifiedAgent(request) : consumer(request);
}
