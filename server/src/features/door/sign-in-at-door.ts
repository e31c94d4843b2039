import { refuse } from '@open-house/contract/core/errors';
import { HOUR } from '@open-house/contract/core/time';
import { eventStatusAt } from '@open-house/contract/events/event';
import { timingRefusal } from '@open-house/contract/visits/check-in-rules';
import type { GuestIdentity } from '@open-house/contract/visits/visit';
import { hashCode } from '../../access/codes';
import { rateLimit, type RateLimit } from '../../access/rate-limit';
import { lockName } from '../../db/locks';
import { atomically } from '../../services';
import type { GuardedEvent } from '../events/access';
import { issueLink } from '../private-links/issue-link';
import { checkInGuest } from '../visits/check-in';
import {
  findGuestLink,
  GUEST_VISIT,
  guestTokenFor,
  keepBrowserKey,
  type BrowserContext,
} from './guest-links';
import type { Ticket } from './ticket';

/** For one event from one address, which a whole crowd shares on the home's Wi-Fi. */
const SIGN_INS: RateLimit = { name: 'door-sign-in', tries: 600, per: HOUR };

interface SignIn {
  guestToken: string;
  /** This browser had signed in already, with another form. */
  isRepeat: boolean;
}

export async function signInAtDoor(
  request: BrowserContext & { ip: string },
  event: GuardedEvent,
  { visitId, openedAt, signature }: Ticket,
  guest: GuestIdentity,
): Promise<SignIn> {
  const { now, ip } = request;
  await rateLimit(request, SIGN_INS, `${event.id}:${ip}`);
  // A browser that refuses cookies is still known by its form.
  const browserKey = keepBrowserKey(request, signature);
  const guestToken = guestTokenFor(request, browserKey, event.id);

  return atomically(request, async (context) => {
    // A double tap, or two tabs, take turns.
    await lockName(context, hashCode(context, guestToken));
    const earlier = await findGuestLink(context, guestToken);
    if (earlier) return { guestToken, isRepeat: earlier.visitId !== visitId };

    const checkedInAt = eventStatusAt(event, now) === 'live' ? now : openedAt;
    const refusal = timingRefusal(event, checkedInAt, now);
    if (refusal) refuse(refusal);
    await checkInGuest(context, event, {
      ...guest,
      id: visitId,
      checkedInAt,
      enteredByHost: false,
    });
    await context.db
      .insertInto('guestLinks')
      .values({
        id: visitId,
        eventId: event.id,
        visitId,
        checkedInAt,
        browserHash: hashCode(context, browserKey),
      })
      .execute();
    await issueLink(context, GUEST_VISIT, { subjectId: visitId, token: guestToken });
    return { guestToken, isRepeat: false };
  });
}
