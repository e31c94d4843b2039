import type { Instant } from '@open-house/contract/core/time';
import { useEffect, useState } from 'react';

const present = (): Instant => new Date().toISOString();

/** The time, for what changes by the clock alone, such as an event going live with no signal. */
export function useNow(everyMilliseconds = 15_000): Instant {
  const [now, setNow] = useState(present);
  useEffect(() => {
    const ticking = setInterval(() => setNow(present()), everyMilliseconds);
    return () => clearInterval(ticking);
  }, [everyMilliseconds]);
  return now;
}
