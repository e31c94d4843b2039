import { formatTime } from '@open-house/contract/core/time';
import type { SafetyPlan, TimedEvent } from '@open-house/contract/safety/plan';

export const TIMER_REACHES_NOBODY =
  "None of your contacts can get a push, so the timer can't alert anyone.";

export const canPushAnyone = ({ contacts }: SafetyPlan): boolean =>
  contacts.some(({ getsPush }) => getsPush);

export function describeDeadline(plan: SafetyPlan, { timerDueAt, home }: TimedEvent): string {
  return canPushAnyone(plan)
    ? `Your timer alerts your contacts at ${formatTime(timerDueAt, home.timeZone)}.`
    : TIMER_REACHES_NOBODY;
}
