import type { Refusal } from '@open-house/contract/core/errors';
import type { Position } from '@open-house/contract/core/fields';
import type { Instant } from '@open-house/contract/core/time';
import {
  distanceRefusal,
  PROOF_NEEDED,
  WRONG_CODE,
} from '@open-house/contract/visits/check-in-rules';
import { isSameToken } from '../../access/codes';
import type { Context } from '../../services';
import type { GuardedEvent } from '../events/access';

export interface Proof {
  qrToken?: string | null;
  location?: Position;
}

/** A position may be near the home's pin as it is now, or as it has been since the check-in. */
export async function proofRefusal(
  { db }: Context,
  event: GuardedEvent,
  { qrToken, location }: Proof,
  madeAt: Instant,
): Promise<Refusal | null> {
  if (qrToken && isSameToken(qrToken, event.qrToken)) return null;
  if (!location) return qrToken ? WRONG_CODE : PROOF_NEEDED;
  const tooFar = distanceRefusal(location, event);
  if (!tooFar) return null;
  const formerPins = await db
    .selectFrom('formerPositions')
    .select(['lat', 'lng'])
    .where('listingId', '=', event.listingId)
    .where('until', '>', madeAt)
    .execute();
  return formerPins.some((pin) => !distanceRefusal(location, pin)) ? null : tooFar;
}
