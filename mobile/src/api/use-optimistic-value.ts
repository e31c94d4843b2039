import { useMutation } from '@tanstack/react-query';
import { useContext, useEffect, useId } from 'react';
import { messageOf, ShowProblemContext } from '@/ui/use-action';
import { useConnection, useObserved } from './session';

/**
 * For a heart, a tick or a switch. Gives the value to show, and a function that changes it at once.
 * Changes are saved in order. One that is refused goes back to `saved`, with the reason shown.
 */
export function useOptimisticValue<Value>(
  saved: Value,
  save: (value: Value) => Promise<unknown>,
): [shown: Value, change: (value: Value) => void] {
  const showProblem = useContext(ShowProblemContext);
  const isOutOfDate = useObserved(useConnection().isOutOfDate);
  const { mutate, reset, variables, status } = useMutation({
    mutationFn: (value: Value) => save(value),
    scope: { id: useId() },
    onMutate: () => showProblem(null),
    onError: (error) => showProblem(messageOf(error)),
  });

  // If the refresh that follows a write fails, `saved` is behind until a retry gets through.
  useEffect(() => {
    if (status === 'success' && !isOutOfDate) reset();
  }, [status, isOutOfDate, reset]);

  return [status === 'pending' || status === 'success' ? variables : saved, mutate];
}
