import { useLayoutEffect } from 'react';
import { useSafety } from './use-safety';

/** For a screen that visitors use. They can reach the panic button, but cannot call anything off. */
export function useStrangersHands(): void {
  const { isInStrangersHands } = useSafety().panic;
  useLayoutEffect(() => {
    isInStrangersHands.set(true);
    return () => isInStrangersHands.set(false);
  }, [isInStrangersHands]);
}
