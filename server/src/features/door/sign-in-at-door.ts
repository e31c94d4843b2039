import { refuse, TOO_MANY_TRIES } from '@open-house/contract/core/errors';
import { HOUR } from '@open-house/contract/core/time';
import { eventStatusAt } from '@open-house/contract/events/event';
import { timingRefusal, VISIT_ID_TAKEN } from '@open-house/contract/visits/check-in-rules';
import type { GuestIdentity } from '@open-house/contract/visits/visit';
import { sql } from 'kysely';
import { hashCode } from '../../access/codes';
import { countTries, type RateLimit } from '../../access/rate-limit';
import { batchCalls } from '../../db/batch-calls';
import { prepare } from '../../db/prepare';
import { atomically } from '../../services';
import type { GuardedEvent } from '../events/access';
import { GUEST_VISIT } from '../guest-emails/mailed-links';
import { claimLinks } from '../private-links/claim-links';
import { checkInGuests, type GuestArrival } from '../visits/check-in';
import { findGuestLink, guestTokenFor, keepBrowserKey, type BrowserContext } from './guest-links';
import type { Ticket } from './ticket';

/** For one event from one address, which a whole crowd shares on the home's Wi-Fi. */
const SIGN_INS: RateLimit = { name: 'door-sign-in', tries: 600, per: HOUR };

const countSignIn = batchCalls((context, crowds: string[]) =>
  countTries(context, SIGN_INS, crowds),
);

interface DoorArrival extends GuestArrival {
  token: string;
  browserHash: string;
  isExtra: boolean;
}

const insertGuestLinks = prepare(
  ({ records }: { records: string }) => sql`
    insert into guest_links (id, visit_id, event_id, checked_in_at, browser_hash, is_extra)
    select id, id, "eventId", "checkedInAt", "browserHash", "isExtra"
    from jsonb_to_recordset(${records}) as link(
      id uuid, "eventId" uuid, "checkedInAt" timestamptz, "browserHash" text, "isExtra" boolean
    )
  `,
);

/**
 * False when the browser has that link already, which is what settles a double tap or two tabs.
 * Sign-ins that come together commit together.
 */
const admit = batchCalls((request, arrivals: DoorArrival[]) =>
  atomically(request, async (context) => {
    const linked = await claimLinks(
      context,
      GUEST_VISIT,
      arrivals.map(({ guest, token }) => ({ subjectId: guest.id, token })),
    );
    const stored = await checkInGuests(
      context,
      arrivals.filter(({ guest }) => linked.has(guest.id)),
    );
    const records = stored.map(({ guest: { id, checkedInAt }, event, browserHash, isExtra }) => ({
      id,
      eventId: event.id,
      checkedInAt,
      browserHash,
      isExtra,
    }));
    await insertGuestLinks(context.db, { records: JSON.stringify(records) });
    return arrivals.map(({ guest }) => linked.has(guest.id));
  }),
);

interface SignInForm {
  ticket: Ticket;
  guest: GuestIdentity;
  /** It is for a further person on this phone. */
  isExtra: boolean;
}

interface SignIn {
  guestToken: string;
  /** This browser had signed in already, with another form. */
  isRepeat: boolean;
}

export async function signInAtDoor(
  request: BrowserContext & { ip: string },
  event: GuardedEvent,
  { ticket: { visitId, openedAt, signature }, guest, isExtra }: SignInForm,
): Promise<SignIn> {
  const { now, ip } = request;
  const { count } = await countSignIn(request, `${event.id}:${ip}`);
  if (count > SIGN_INS.tries) refuse(TOO_MANY_TRIES);
  // A browser that refuses cookies is still known by its form.
  const browserKey = keepBrowserKey(request, signature);
  const guestToken = guestTokenFor(request, browserKey, isExtra ? visitId : event.id);

  const checkedInAt = eventStatusAt(event, now) === 'live' ? now : openedAt;
  const refusal = timingRefusal(event, checkedInAt, now);
  const isAdmitted =
    !refusal &&
    (await admit(request, {
      event,
      guest: { id: visitId, checkedInAt, enteredByHost: false, ...guest },
      arrivedAt: now,
      token: guestToken,
      browserHash: hashCode(request, browserKey),
      isExtra,
    }));
  if (isAdmitted) return { guestToken, isRepeat: false };
  const earlier = (await findGuestLink(request, guestToken)) ?? refuse(refusal ?? VISIT_ID_TAKEN);
  return { guestToken, isRepeat: earlier.visitId !== visitId };
}
