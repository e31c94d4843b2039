import type { Call } from '@open-house/contract/core/client';
import type { Args } from '@open-house/contract/core/endpoint';
import type { Refusal } from '@open-house/contract/core/errors';
import type { Instant } from '@open-house/contract/core/time';
import type { OwnAlert, PushState } from '@open-house/contract/safety/alert';
import { safetyApi } from '@open-house/contract/safety/endpoints';
import type { SafetyPlan } from '@open-house/contract/safety/plan';

export type Raising = Args<typeof safetyApi.raiseAlert> & { firedAt: Instant };
type Saying = Args<typeof safetyApi.saySafe> & { saidAt: Instant };

export type SafetyWrite = { kind: 'raiseAlert'; args: Raising } | { kind: 'saySafe'; args: Saying };
type UnsentWrite = SafetyWrite & { refusal?: Refusal };

/** An outbox of its own, so that an alert never waits behind a day of queued sign-ins. */
export const safetyLineOf = (accountId: string): string => `safety-${accountId}`;

/** The alert as the phone knows it, before the server does. */
export function draftAlert(
  { contacts, sendsTexts, events }: SafetyPlan,
  { id, token, firedAt, eventId }: Raising,
  state: PushState,
): OwnAlert {
  return {
    id,
    token,
    firedAt,
    kind: 'panic',
    home: events.find((event) => event.id === eventId)?.home ?? null,
    recipients: contacts.map(({ name, phone, getsPush }) => ({
      name,
      phone,
      push: getsPush ? state : 'none',
      text: sendsTexts ? state : 'none',
    })),
  };
}

function applyWrite(plan: SafetyPlan, { kind, args, refusal }: UnsentWrite): SafetyPlan {
  if (kind === 'raiseAlert')
    return { ...plan, alert: draftAlert(plan, args, refusal ? 'failed' : 'sending') };
  if (refusal) return plan;
  const events = plan.events.map((event) =>
    event.id === args.eventId || event.end <= args.saidAt ? { ...event, timerDueAt: null } : event,
  );
  return { ...plan, events, alert: null };
}

/** The plan as it will be once the waiting writes have arrived. */
export function withUnsent(plan: SafetyPlan, unsent: UnsentWrite[]): SafetyPlan {
  return unsent.reduce(applyWrite, plan);
}

/** Whether "I'm safe" already waits behind this alert. */
export function isCalledOff({ id }: Raising, unsent: SafetyWrite[]): boolean {
  const place = unsent.findIndex(({ kind, args }) => kind === 'raiseAlert' && args.id === id);
  return place >= 0 && unsent.slice(place).some(({ kind }) => kind === 'saySafe');
}

export function sendSafetyWrite(
  call: Call,
  { kind, args }: SafetyWrite,
  unsent: SafetyWrite[],
): Promise<SafetyPlan> {
  const sentAt = new Date().toISOString();
  return kind === 'saySafe'
    ? call(safetyApi.saySafe, { ...args, sentAt })
    : call(safetyApi.raiseAlert, { ...args, sentAt, isOver: isCalledOff(args, unsent) });
}
