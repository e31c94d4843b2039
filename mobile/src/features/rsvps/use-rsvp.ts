import type { Refusal } from '@open-house/contract/core/errors';
import type { Event } from '@open-house/contract/events/event';
import { rsvpsApi } from '@open-house/contract/rsvps/endpoints';
import { rsvpRefusal } from '@open-house/contract/rsvps/rsvp-rules';
import { useOptimisticValue } from '@/api/use-optimistic-value';
import { useWrite } from '@/api/writes';
import { SHOPPING_ACTIONS } from '@/features/accounts/pending-action';
import { useShopper } from '@/features/favorites/use-shopper';
import { toast } from '@/ui/toast';
import { useNow } from '@/ui/use-now';

interface Rsvp {
  isGoing: boolean;
  /** Why someone who is not going cannot RSVP. */
  refusal: Refusal | null;
  go: () => void;
  cancel: () => void;
}

export function useRsvp(event: Event): Rsvp {
  const { id: eventId, hasRsvp } = event;
  const now = useNow();
  const { onceSignedIn } = useShopper();
  const [save, cancel] = [useWrite(rsvpsApi.save), useWrite(rsvpsApi.cancel)];
  const [isGoing, setGoing] = useOptimisticValue(hasRsvp, async (wantsToGo) => {
    if (!wantsToGo) return cancel({ eventId });
    await save({ eventId });
    toast.success(SHOPPING_ACTIONS.rsvp.done);
  });
  const rsvpCount = event.rsvpCount - Number(hasRsvp);
  return {
    isGoing,
    refusal: rsvpRefusal({ ...event, rsvpCount }, now),
    go: onceSignedIn(() => setGoing(true), { kind: 'rsvp', args: { eventId } }),
    cancel: () => setGoing(false),
  };
}
