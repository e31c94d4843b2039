import { useEffect, useEffectEvent, useState } from 'react';
import { useDevice } from '@/device/device';

export const HOLD_SECONDS = 2;

const HOLD_MS = HOLD_SECONDS * 1_000;
const PULSE_EVERY_MS = 450;
const FRAME_MS = 30;

interface Hold {
  /** From 0 to 1, or null when nothing is held. */
  progress: number | null;
  begin: () => void;
  letGo: () => void;
}

/** Not `onLongPress`, which a trembling finger cancels and a keyboard never starts. */
export function useHold(onHeld: () => void): Hold {
  const { haptics } = useDevice();
  const [hold, setHold] = useState<{ since: number; progress: number } | null>(null);
  const since = hold?.since;
  const finish = useEffectEvent(onHeld);

  useEffect(() => {
    if (since === undefined) return;
    const elapsed = (): number => performance.now() - since;
    haptics.tick();
    const pulsing = setInterval(() => haptics.tick(), PULSE_EVERY_MS);
    const filling = setInterval(() => {
      const progress = Math.min(1, elapsed() / HOLD_MS);
      setHold((held) => held && { ...held, progress });
    }, FRAME_MS);
    const finishing = setTimeout(() => {
      setHold(null);
      finish();
    }, HOLD_MS - elapsed());
    return () => {
      clearInterval(pulsing);
      clearInterval(filling);
      clearTimeout(finishing);
    };
  }, [since, haptics]);

  return {
    progress: hold?.progress ?? null,
    begin: () => setHold({ since: performance.now(), progress: 0 }),
    letGo: () => setHold(null),
  };
}
