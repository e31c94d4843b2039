import { NOT_ALLOWED, refuse } from '@open-house/contract/core/errors';
import { MINUTE } from '@open-house/contract/core/time';
import { WRONG_CODE } from '@open-house/contract/visits/check-in-rules';
import { agent, consumer } from '../../access/roles';
import { param, type AccessRequest } from '../../access/rule';
import { limitGuesses, type RateLimit } from '../../access/rate-limit';
import { findEventByCode, loadEvent, type EventGrant } from '../events/access';

const CODE_GUESSES: RateLimit = { name: 'check-in-code', tries: 10, per: 10 * MINUTE };

/** Any buyer may knock. The handler asks for proof that they are at the door. */
export async function visitor(request: AccessRequest): Promise<EventGrant> {
  return { ...consumer(request), event: await loadEvent(request, param(request, 'eventId')) };
}

/** A buyer who knows the short code, which is itself the proof. */
export async function visitorWithCode(request: AccessRequest): Promise<EventGrant> {
  const { caller } = consumer(request);
  const code = param(request, 'checkInCode').toUpperCase();
  const event = await limitGuesses(request, CODE_GUESSES, caller.id, () =>
    findEventByCode(request, code),
  );
  return { caller, event: event ?? refuse(WRONG_CODE) };
}

/** The host, even once replaced or no longer verified: entries queued at the door must not be lost. */
export async function presentOrFormerHost(request: AccessRequest): Promise<EventGrant> {
  const { caller } = agent(request);
  const event = await loadEvent(request, param(request, 'eventId'));
  if ([event.hostId, event.agentId].includes(caller.id)) return { caller, event };
  const hosted = await request.db
    .selectFrom('formerHosts')
    .select('hostId')
    .where('eventId', '=', event.id)
    .where('hostId', '=', caller.id)
    .executeTakeFirst();
  return hosted ? { caller, event } : refuse(NOT_ALLOWED);
}
