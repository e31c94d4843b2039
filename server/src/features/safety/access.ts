import { NOT_FOUND, refuse, VERIFICATION_REQUIRED } from '@open-house/contract/core/errors';
import type { SharedAlert } from '@open-house/contract/safety/alert';
import { agent, isVerifiedAgent, signedIn, type SignedIn } from '../../access/roles';
import { param, type AccessRequest } from '../../access/rule';
import { hasHostedOrShown } from '../accounts/safety-tools';
import { findSharedAlert } from './shared-alert';

/** The rule behind a user's `hasSafetyTools`. */
export async function trustedHost(request: AccessRequest): Promise<SignedIn> {
  const { caller } = agent(request);
  const isTrusted = isVerifiedAgent(caller) || (await hasHostedOrShown(request, caller.id));
  return isTrusted ? { caller } : refuse(VERIFICATION_REQUIRED);
}

export async function contactKeeper(
  request: AccessRequest,
): Promise<SignedIn & { contactId: string }> {
  const { caller } = agent(request);
  const contact = await request.db
    .selectFrom('emergencyContacts')
    .select('id')
    .where('id', '=', param(request, 'emergencyContactId'))
    .where('agentId', '=', caller.id)
    .executeTakeFirst();
  return { caller, contactId: contact?.id ?? refuse(NOT_FOUND) };
}

export async function alertRecipient(request: AccessRequest): Promise<{ alert: SharedAlert }> {
  const { caller } = signedIn(request);
  const recipient = await request.db
    .selectFrom('alertRecipients')
    .select('alertId')
    .where('alertId', '=', param(request, 'alertId'))
    .where('userId', '=', caller.id)
    .executeTakeFirst();
  const alert = recipient && (await findSharedAlert(request, recipient.alertId));
  return { alert: alert ?? refuse(NOT_FOUND) };
}
