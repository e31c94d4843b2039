import type { Instant } from '@open-house/contract/core/time';
import { safetyApi } from '@open-house/contract/safety/endpoints';
import {
  liveEvents,
  runningTimer,
  type SafetyPlan,
  type TimedEvent,
} from '@open-house/contract/safety/plan';
import { createContext } from 'react';
import { useRead } from '@/api/queries';
import { useObserved, useUserIfAny } from '@/api/session';
import type { Loadable } from '@/ui/states';
import { useNow } from '@/ui/use-now';
import { useProvided } from '@/ui/use-provided';
import type { Panic } from './panic';
import { planTime } from './plan-time';
import type { SafetyStore } from './safety-store';
import { withUnsent, type SafetyWrite } from './safety-writes';

const TICK_MS = 5_000;

export interface Safety {
  store: SafetyStore;
  panic: Panic;
}

export const SafetyContext = createContext<Safety | undefined>(undefined);

export const useSafety = (): Safety => useProvided(SafetyContext);

const useIsAgent = (): boolean => useUserIfAny()?.role === 'agent';

export function usePlanRead(): Loadable<SafetyPlan> {
  const user = useUserIfAny();
  // An account that an earlier release stored does not say.
  const hasPlan = user?.role === 'agent' && user.hasSafetyTools !== false;
  return useRead(safetyApi.plan, hasPlan ? {} : null);
}

export interface Watch {
  plan: SafetyPlan;
  now: Instant;
  isHosting: boolean;
  timer?: TimedEvent;
  /** The last write that has yet to reach the server. */
  sending?: SafetyWrite['kind'];
  /** That write is waiting, for a signal or for a session. */
  isHeldUp: boolean;
}

/** How things stand by the clock and by what is on this device. It needs no signal. */
export function useWatch(): Watch | undefined {
  const { stored, outbox } = useSafety().store;
  const known = useObserved(stored)?.plan;
  const unsent = useObserved(outbox.entries);
  const isBehind = useObserved(outbox.isBehind);
  const clock = useNow(TICK_MS);
  if (!useIsAgent() || !known) return undefined;

  const plan = withUnsent(known, unsent);
  const now = planTime(plan, clock);
  const sending = unsent.filter(({ refusal }) => !refusal).at(-1)?.kind;
  return {
    plan,
    now,
    isHosting: liveEvents(plan.events, now).length > 0,
    timer: runningTimer(plan.events, now),
    sending,
    isHeldUp: isBehind && sending !== undefined,
  };
}
