import { ApiError } from '@open-house/contract/core/errors';
import { createContext, useContext, useRef, useState } from 'react';
import { toast } from './toast';

/** What a press does. If it gives a promise, the control waits for it and shows its failure. */
export type Action = () => unknown;

export function messageOf(error: unknown): string {
  return error instanceof ApiError ? error.message : "That didn't work. Try again.";
}

/** Null clears the last one, as a new try starts. */
export type ShowProblem = (message: string | null) => void;

export const toastProblem: ShowProblem = (message) => void (message && toast.error(message));

export const ShowProblemContext = createContext(toastProblem);

export function useAction(action: Action): { run: () => void; isBusy: boolean } {
  const showProblem = useContext(ShowProblemContext);
  const [isBusy, setBusy] = useState(false);
  // State lags a render behind, which is long enough for a double tap.
  const isRunning = useRef(false);

  async function run(): Promise<void> {
    if (isRunning.current) return;
    isRunning.current = true;
    showProblem(null);
    try {
      const work = action();
      if (!(work instanceof Promise)) return;
      setBusy(true);
      await work;
    } catch (error) {
      showProblem(messageOf(error));
    } finally {
      isRunning.current = false;
      setBusy(false);
    }
  }
  return { run: () => void run(), isBusy };
}
