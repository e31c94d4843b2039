import { NOT_ALLOWED, refuse } from '@open-house/contract/core/errors';
import { MINUTE } from '@open-house/contract/core/time';
import { readStampedCode } from '@open-house/contract/standing-codes/stamped-code';
import { WRONG_CODE } from '@open-house/contract/visits/check-in-rules';
import { limitGuesses, type RateLimit } from '../../access/rate-limit';
import { agent, consumer } from '../../access/roles';
import { param, type AccessRequest } from '../../access/rule';
import { findEventByCode, loadEvent, type EventGrant } from '../events/access';
import { couldHaveHosted } from '../parties/listing-parties';
import { findScannedDoor } from '../standing-codes/standing-codes';

const CODE_GUESSES: RateLimit = { name: 'check-in-code', tries: 10, per: 10 * MINUTE };

/** Any buyer may knock. The handler asks for proof that they are at the door. */
export async function visitor(request: AccessRequest): Promise<EventGrant> {
  return { ...consumer(request), event: await loadEvent(request, param(request, 'eventId')) };
}

/** A buyer who knows the short code or has scanned a standing one, which is itself the proof. */
export async function visitorWithCode(request: AccessRequest): Promise<EventGrant> {
  const { caller } = consumer(request);
  const code = param(request, 'checkInCode');
  const scan = readStampedCode(code);
  const event = await limitGuesses(request, CODE_GUESSES, caller.id, () =>
    scan ? findScannedDoor(request, scan) : findEventByCode(request, code.toUpperCase()),
  );
  return { caller, event: event ?? refuse(WRONG_CODE) };
}

/** The host, even once replaced or no longer verified: entries queued at the door must not be lost. */
export async function presentOrFormerHost(request: AccessRequest): Promise<EventGrant> {
  const { caller } = agent(request);
  const event = await loadEvent(request, param(request, 'eventId'));
  return (await couldHaveHosted(request, event, caller.id))
    ? { caller, event }
    : refuse(NOT_ALLOWED);
}
