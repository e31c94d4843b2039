import { formatTime } from '@open-house/contract/core/time';
import { reachesAnyone, type SafetyPlan, type TimedEvent } from '@open-house/contract/safety/plan';

export function whyTimerReachesNobody({ contacts }: SafetyPlan): string {
  const cause =
    contacts.length === 0 ? 'You have no contacts yet' : 'None of your contacts can get a push';
  return `${cause}, so the timer can't alert anyone.`;
}

export function describeDeadline(plan: SafetyPlan, { timerDueAt, home }: TimedEvent): string {
  return reachesAnyone(plan)
    ? `Your timer alerts your contacts at ${formatTime(timerDueAt, home.timeZone)}.`
    : whyTimerReachesNobody(plan);
}
