import { ApiError } from '@open-house/contract/core/errors';
import { useRef, useState } from 'react';
import { toast } from './toast';

/** What a press does. If it gives a promise, the control waits for it and shows its failure. */
export type Action = () => unknown;

export function messageOf(error: unknown): string {
  return error instanceof ApiError ? error.message : "That didn't work. Try again.";
}

export function useAction(action: Action): { run: () => void; isBusy: boolean } {
  const [isBusy, setBusy] = useState(false);
  // State lags a render behind, which is long enough for a double tap.
  const isRunning = useRef(false);

  async function run(): Promise<void> {
    if (isRunning.current) return;
    isRunning.current = true;
    try {
      const work = action();
      if (!(work instanceof Promise)) return;
      setBusy(true);
      await work;
    } catch (error) {
      toast.error(messageOf(error));
    } finally {
      isRunning.current = false;
      setBusy(false);
    }
  }
  return { run: () => void run(), isBusy };
}
