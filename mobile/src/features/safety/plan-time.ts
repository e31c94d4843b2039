import type { Instant } from '@open-house/contract/core/time';
import type { SafetyPlan } from '@open-house/contract/safety/plan';

/** Never earlier than the server's last word, so a slow clock cannot hide an event that is live. */
export function planTime({ asOf }: SafetyPlan, clock = new Date().toISOString()): Instant {
  return clock > asOf ? clock : asOf;
}
