import { pickAnswers } from '@open-house/contract/buyers/buyer-profile';
import { questionsSharedIn } from '@open-house/contract/compliance/held-back';
import { refuse } from '@open-house/contract/core/errors';
import type { Instant } from '@open-house/contract/core/time';
import {
  ALREADY_CHECKED_IN,
  countsFrom,
  EMAIL_CONSENT_WORDING,
  OWN_HOME,
  TEXT_CONSENT_WORDING,
  timingRefusal,
  VISIT_ID_TAKEN,
} from '@open-house/contract/visits/check-in-rules';
import { hasWaited, originalTime } from '@open-house/contract/visits/original-time';
import type { CheckInInput, GuestInput } from '@open-house/contract/visits/visit';
import { violates } from '../../db/database';
import type { Context } from '../../services';
import { ensureBuyerProfile, issueAnonCode } from '../buyers/profiles';
import { wordAnswers } from '../door-questions/word-answers';
import type { EventGrant, GuardedEvent } from '../events/access';
import { partOf } from '../parties/parties';
import { findOwnVisit } from './owners';
import { proofRefusal, type Proof } from './proof';
import { recordBuyerVisit, recordGuestVisits } from './record-visits';
import type { VisitRow } from './tables';

/** An input whose time has been judged. */
type Timed<Input> = Input & { checkedInAt: Instant };

/** All that is known of a visitor. `draftVisit` keeps only what their choices allow. */
type Visitor = Pick<VisitRow, 'represented' | 'profileSnapshot' | 'enteredByHost'> &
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

export function timeOf({ checkedInAt, sentAt }: CheckInInput, now: Instant): Instant {
  return originalTime({ madeAt: checkedInAt, sentAt }, now);
}

/** Every way in passes here. */
async function draftVisit(
  context: Context,
  event: GuardedEvent,
  input: Timed<CheckInInput>,
  visitor: Visitor,
): Promise<VisitRow> {
  const { id, anonymous } = input;
  const kind = input.kind ?? 'buyer';
  const represented = visitor.represented || kind === 'agent_with_clients';
  const onlyIf = (isAllowed: boolean, fact?: string | null): string | null =>
    isAllowed ? (fact ?? null) : null;
  const phone = onlyIf(!anonymous && !represented, input.phone);
  const email = onlyIf(!anonymous && !represented, input.email);
  return {
    id,
    eventId: event.id,
    listingId: event.listingId,
    guest: !visitor.buyerId,
    enteredByHost: visitor.enteredByHost,
    leftOut: false,
    anonymous,
    anonCode: anonymous ? (visitor.anonCode ?? (await issueAnonCode(context))) : null,
    buyerId: onlyIf(!anonymous, visitor.buyerId),
    guestName: onlyIf(!anonymous, visitor.guestName),
    represented,
    buyerAgentId: onlyIf(represented, visitor.buyerAgentId),
    outsideAgentName: onlyIf(represented, visitor.outsideAgentName),
    outsideAgentPhone: onlyIf(represented, visitor.outsideAgentPhone),
    profileSnapshot: pickAnswers(visitor.profileSnapshot),
    kind,
    partySize: input.partySize ?? 1,
    hasHomeToSell: !anonymous && input.hasHomeToSell === true,
    doorAnswers: await wordAnswers(context, input.doorAnswers ?? [], anonymous),
    phone,
    consentWording: phone && input.textConsent ? TEXT_CONSENT_WORDING : null,
    email,
    emailConsentWording: email && input.emailConsent ? EMAIL_CONSENT_WORDING : null,
    checkedInAt: input.checkedInAt,
    arrivedAt: context.now,
  };
}

async function admitBuyer(
  context: Context & EventGrant,
  input: Timed<CheckInInput>,
): Promise<VisitRow | undefined> {
  const { event, caller } = context;
  const profile = await ensureBuyerProfile(context, caller.id);
  const { anonCode, agentId, agent } = profile;
  const visit = await draftVisit(context, event, input, {
    buyerId: caller.id,
    enteredByHost: false,
    // The host of a private showing knows who is coming, and would learn whose the usual code is.
    anonCode: event.type === 'private' ? null : anonCode,
    profileSnapshot: input.answers ?? pickAnswers(profile, questionsSharedIn(event.state)),
    represented: agent !== null,
    ...(agentId
      ? { buyerAgentId: agentId }
      : { outsideAgentName: agent?.name, outsideAgentPhone: agent?.phone }),
  });
  try {
    return (await recordBuyerVisit(context, { event, caller, visit })) ? visit : undefined;
  } catch (error) {
    if (violates(error, 'visits_pkey')) return undefined;
    throw error;
  }
}

/** The same id again gives the first success, since a phone resends when a reply is lost. */
export async function checkInBuyer(
  request: Context & EventGrant,
  input: CheckInInput,
  proof: Proof,
): Promise<VisitRow> {
  const { event, caller, now } = request;
  const madeAt = timeOf(input, now);
  const checkedInAt = input.checkedInAt ? countsFrom(event, madeAt) : now;
  // A seller's visit is not stored, since one marked as theirs would give their anonymous code away.
  const refusal = partOf(event, caller, 'sell')
    ? OWN_HOME
    : ((await proofRefusal(request, event, proof, madeAt)) ??
      timingRefusal(event, checkedInAt, now));
  const keepsTime = !input.anonymous || hasWaited({ ...input, madeAt: input.checkedInAt }, now);
  const dated = { ...input, checkedInAt: keepsTime ? checkedInAt : now };
  const recorded = refusal ? undefined : await admitBuyer(request, dated);
  if (recorded) return recorded;
  const earlier =
    (await findOwnVisit(request, event.id, caller.id)) ?? refuse(refusal ?? VISIT_ID_TAKEN);
  return earlier.id === input.id ? earlier : refuse(ALREADY_CHECKED_IN);
}

export interface GuestArrival {
  event: GuardedEvent;
  guest: Timed<GuestInput> & Pick<VisitRow, 'enteredByHost'>;
  arrivedAt: Instant;
}

/** People with no account. Call it in a transaction. Gives those whose entry is new. */
export async function checkInGuests<Arrival extends GuestArrival>(
  context: Context,
  arrivals: Arrival[],
): Promise<Arrival[]> {
  const drafted = arrivals.map(async (arrival) => {
    const { event, guest, arrivedAt } = arrival;
    const visit = await draftVisit(context, event, guest, {
      enteredByHost: guest.enteredByHost,
      guestName: guest.guestName,
      profileSnapshot: guest.answers ?? {},
      represented: guest.represented,
      outsideAgentName: guest.kind === 'agent_with_clients' ? guest.guestName : guest.agentName,
      outsideAgentPhone: guest.agentPhone,
    });
    return { visit: { ...visit, arrivedAt }, ...arrival };
  });
  return recordGuestVisits(context, await Promise.all(drafted));
}
