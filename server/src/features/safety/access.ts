import { NOT_FOUND, refuse, VERIFICATION_REQUIRED } from '@open-house/contract/core/errors';
import type { SharedAlert } from '@open-house/contract/safety/alert';
import { agent, isVerifiedAgent, signedIn, type SignedIn } from '../../access/roles';
import { param, type AccessRequest } from '../../access/rule';
import { findSharedAlert } from './shared-alert';

/** A verified agent, or one who has hosted or shown: a lapse of verification must not leave them unguarded. */
export async function trustedHost(request: AccessRequest): Promise<SignedIn> {
  const { caller } = agent(request);
  if (isVerifiedAgent(caller)) return { caller };
  const { db } = request;
  const hosted = await db
    .selectFrom('events')
    .select('id')
    .where((eb) => eb.or({ hostId: caller.id, formerHostId: caller.id }))
    .unionAll(
      db.selectFrom('relievedHosts').select('eventId as id').where('agentId', '=', caller.id),
    )
    .unionAll(db.selectFrom('showingRequests').select('id').where('agentId', '=', caller.id))
    .unionAll(db.selectFrom('tours').select('id').where('agentId', '=', caller.id))
    .limit(1)
    .executeTakeFirst();
  return hosted ? { caller } : refuse(VERIFICATION_REQUIRED);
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
