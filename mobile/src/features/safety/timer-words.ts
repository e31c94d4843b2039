import { formatTime } from '@open-house/contract/core/time';
import { reachesAnyone, type SafetyPlan, type TimedEvent } from '@open-house/contract/safety/plan';

export function whyTimerReachesNobody({ contacts, pausedContacts }: SafetyPlan): string {
  const ifNone =
    pausedContacts.length > 0 ? 'Your contacts are turned off' : 'You have no contacts yet';
  const cause = contacts.length === 0 ? ifNone : 'None of your contacts can get a push';
  return `${cause}, so the timer can't alert anyone.`;
}

export function describeDeadline(plan: SafetyPlan, { timerDueAt, home }: TimedEvent): string {
  return reachesAnyone(plan)
    ? `Your timer alerts your contacts at ${formatTime(timerDueAt, home.timeZone)}.`
    : whyTimerReachesNobody(plan);
}
