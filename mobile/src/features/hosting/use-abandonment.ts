import { useEffect, useEffectEvent, useReducer, useState } from 'react';

const WARN_AFTER_MS = 40_000;
const CLEAR_AFTER_MS = 60_000;

interface Abandonment {
  isAboutToClear: boolean;
  noteActivity: () => void;
}

/** Calls back after a minute with no activity, and warns for the last 20 seconds of it. */
export function useAbandonment(onAbandon: () => void): Abandonment {
  const [activity, noteActivity] = useReducer((count: number) => count + 1, 0);
  const [warnedAfter, setWarnedAfter] = useState<number>();
  const abandon = useEffectEvent(onAbandon);

  useEffect(() => {
    const timers = [
      setTimeout(() => setWarnedAfter(activity), WARN_AFTER_MS),
      setTimeout(() => abandon(), CLEAR_AFTER_MS),
    ];
    return () => timers.forEach(clearTimeout);
  }, [activity]);

  return { isAboutToClear: warnedAfter === activity, noteActivity };
}
