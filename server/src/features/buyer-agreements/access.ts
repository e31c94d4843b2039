import { NOT_ALLOWED, NOT_FOUND, refuse } from '@open-house/contract/core/errors';
import { sql } from 'kysely';
import { signedIn, type SignedIn } from '../../access/roles';
import { param, type AccessRequest } from '../../access/rule';
import { findAgreements, type Agreement } from './read-agreements';

export interface AgreementGrant extends SignedIn {
  agreement: Agreement;
}

/** A buyer keeps their copy after the link has ended. The agent's view ends with it. */
export async function agreementParty(request: AccessRequest): Promise<AgreementGrant> {
  const { caller } = signedIn(request);
  const [agreement = refuse(NOT_FOUND)] = await findAgreements(
    request,
    sql`agreement.id = ${param(request, 'agreementId')}`,
  );
  const { coveredIds, agentId, isLinked } = agreement;
  const isParty = coveredIds.includes(caller.id) || (agentId === caller.id && isLinked);
  return isParty ? { caller, agreement } : refuse(NOT_FOUND);
}

export async function agreementAgent(request: AccessRequest): Promise<AgreementGrant> {
  const grant = await agreementParty(request);
  return grant.agreement.agentId === grant.caller.id ? grant : refuse(NOT_ALLOWED);
}
