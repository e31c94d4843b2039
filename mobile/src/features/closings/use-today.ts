import type { Day } from '@open-house/contract/core/days';
import { dayOf, MINUTE } from '@open-house/contract/core/time';
import { useNow } from '@/ui/use-now';

/** The day that it is at the home, which is the day that its deadlines go by. */
export function useToday({ timeZone }: { timeZone: string }): Day {
  return dayOf(useNow(MINUTE), timeZone);
}
