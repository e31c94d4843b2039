import { pickAnswers } from '@open-house/contract/buyers/buyer-profile';
import { refuse, type Refusal } from '@open-house/contract/core/errors';
import type { Position } from '@open-house/contract/core/fields';
import type { Instant } from '@open-house/contract/core/time';
import {
  ALREADY_CHECKED_IN,
  distanceRefusal,
  PROOF_NEEDED,
  TEXT_CONSENT_WORDING,
  timingRefusal,
  VISIT_ID_TAKEN,
  WRONG_CODE,
} from '@open-house/contract/visits/check-in-rules';
import { originalTime } from '@open-house/contract/visits/original-time';
import type { CheckInInput, GuestInput } from '@open-house/contract/visits/visit';
import { isSameToken } from '../../access/codes';
import { announce } from '../../live/announce';
import { atomically, type Context } from '../../services';
import { ensureBuyerProfile, issueAnonCode } from '../buyers/profiles';
import { sellingSide, type EventGrant, type GuardedEvent } from '../events/access';
import { notify } from '../notifications/notify';
import { buyingSide, claimVisit, findOwnVisit } from './owners';
import { dropIfRemoved } from './remove-visit';
import type { VisitRow } from './tables';

interface Proof {
  qrToken?: string | null;
  location?: Position;
}

/** All that is known of a visitor. `recordVisit` stores only what their choices allow. */
type Visitor = Pick<VisitRow, 'represented' | 'profileSnapshot'> &
  Partial<
    Pick<
      VisitRow,
      | 'buyerId'
      | 'guestName'
      | 'anonCode'
      | 'buyerAgentId'
      | 'outsideAgentName'
      | 'outsideAgentPhone'
    >
  >;

export function proofRefusal(event: GuardedEvent, { qrToken, location }: Proof): Refusal | null {
  if (qrToken && isSameToken(qrToken, event.qrToken)) return null;
  if (location) return distanceRefusal(location, event);
  return qrToken ? WRONG_CODE : PROOF_NEEDED;
}

function timeOf({ checkedInAt, sentAt }: CheckInInput, now: Instant): Instant {
  return originalTime({ madeAt: checkedInAt, sentAt }, now);
}

/** Every way in ends here. Gives nothing when a visit with this id exists already. */
async function recordVisit(
  context: Context,
  event: GuardedEvent,
  input: CheckInInput,
  visitor: Visitor,
): Promise<VisitRow | undefined> {
  const { id, anonymous } = input;
  const { buyerId, guestName, anonCode, represented, profileSnapshot, ...agent } = visitor;
  const phone = anonymous || represented ? null : input.phone;
  return context.db
    .insertInto('visits')
    .values({
      id,
      eventId: event.id,
      listingId: event.listingId,
      guest: !buyerId,
      anonymous,
      ...(anonymous
        ? { anonCode: anonCode ?? (await issueAnonCode(context)) }
        : { buyerId, guestName }),
      represented,
      ...(represented && agent),
      profileSnapshot: pickAnswers(profileSnapshot),
      phone,
      consentWording: phone && input.textConsent ? TEXT_CONSENT_WORDING : null,
      checkedInAt: timeOf(input, context.now),
      arrivedAt: context.now,
    })
    .onConflict((conflict) => conflict.column('id').doNothing())
    .returningAll()
    .executeTakeFirst();
}

async function recordBuyerVisit(
  context: Context & EventGrant,
  input: CheckInInput,
): Promise<VisitRow | undefined> {
  const { event, caller } = context;
  const { anonCode, agentId, agent, ...answers } = await ensureBuyerProfile(context, caller.id);
  const visit = await recordVisit(context, event, input, {
    buyerId: caller.id,
    // The host of a private showing knows who is coming, and would learn whose the usual code is.
    anonCode: event.type === 'private' ? null : anonCode,
    profileSnapshot: input.answers ?? answers,
    represented: agent !== null,
    ...(agentId
      ? { buyerAgentId: agentId }
      : { outsideAgentName: agent?.name, outsideAgentPhone: agent?.phone }),
  });
  if (!visit) return undefined;
  if (!(await claimVisit(context, visit, caller.id))) refuse(ALREADY_CHECKED_IN);

  const informedAgentId = agentId && (await buyingSide(context, visit.id)).agentId;
  if (informedAgentId && informedAgentId !== event.hostId) {
    await notify(context, [informedAgentId], {
      type: 'client_checked_in',
      title: `${caller.displayName} checked in`,
      body: `At ${event.address}.`,
      route: `/clients/${caller.id}`,
      aboutUserId: caller.id,
      data: { listingId: event.listingId, eventId: event.id },
    });
  }
  await announce(context, 'visits', [...sellingSide(event), caller.id, informedAgentId]);
  return visit;
}

/** The same id again gives the first success, since a phone resends when a reply is lost. */
export async function checkInBuyer(
  request: Context & EventGrant,
  input: CheckInInput,
  proof: Proof,
): Promise<VisitRow> {
  const { event, caller, now } = request;
  const refusal = proofRefusal(event, proof) ?? timingRefusal(event, timeOf(input, now), now);
  const recorded = refusal
    ? undefined
    : await atomically(request, (context) => recordBuyerVisit(context, input));
  if (recorded) return recorded;
  const earlier =
    (await findOwnVisit(request, event.id, caller.id)) ?? refuse(refusal ?? VISIT_ID_TAKEN);
  return earlier.id === input.id ? earlier : refuse(ALREADY_CHECKED_IN);
}

/** Someone with no account. Gives nothing when this entry was recorded before. */
export function checkInGuest(
  request: Context,
  event: GuardedEvent,
  input: GuestInput,
): Promise<VisitRow | undefined> {
  return atomically(request, async (context) => {
    const visit = await recordVisit(context, event, input, {
      guestName: input.guestName,
      profileSnapshot: input.answers ?? {},
      represented: input.represented,
      outsideAgentName: input.agentName,
      outsideAgentPhone: input.agentPhone,
    });
    if (!visit) {
      const earlier = await context.db
        .selectFrom('visits')
        .select(['eventId', 'guest'])
        .where('id', '=', input.id)
        .executeTakeFirst();
      return earlier?.guest && earlier.eventId === event.id ? undefined : refuse(VISIT_ID_TAKEN);
    }
    if (await dropIfRemoved(context, visit.id)) return undefined;
    await announce(context, 'visits', sellingSide(event));
    return visit;
  });
}
