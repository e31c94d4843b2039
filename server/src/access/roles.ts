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

/** A verified agent, or a team's assistant, who needs no license. */
export function agentOrAssistant(request: AccessRequest): SignedIn {
  return request.caller?.seat === 'assistant' ? signedIn(request) : verifiedAgent(request);
}

export function consumerAgentOrAssistant(request: AccessRequest): SignedIn {
  return request.caller?.role === 'agent' ? agentOrAssistant(request) : consumer(request);
}
