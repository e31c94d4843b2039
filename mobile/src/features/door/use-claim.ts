import { doorApi } from '@open-house/contract/door/endpoints';
import { useWrite } from '@/api/writes';
import { toast } from '@/ui/toast';

/** Gives a function that claims a guest's visit and says what became of it. */
export function useClaim(): (guestToken: string) => Promise<void> {
  const claim = useWrite(doorApi.claim);
  return async (guestToken) => {
    const { isInHistory } = await claim({ guestToken });
    if (isInHistory) toast.success('This visit is in your history.');
    else toast.info('You already have a visit to that event, so this one stays on its own page.');
  };
}
