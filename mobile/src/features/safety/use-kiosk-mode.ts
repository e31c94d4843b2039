import { useLayoutEffect } from 'react';
import { useSafety } from './use-safety';

/** For a screen that visitors use. They can reach the panic button, but cannot call anything off. */
export function useKioskMode(): void {
  const { isKioskMode } = useSafety().panic;
  useLayoutEffect(() => {
    isKioskMode.set(true);
    return () => isKioskMode.set(false);
  }, [isKioskMode]);
}
