import { useEffect } from 'react';
import { useSafety } from './use-safety';

/** For an event's console or kiosk, so that an alert names its home while another event is on too. */
export function useShownEvent(eventId: string): void {
  const { shownEventId } = useSafety().panic;
  useEffect(() => {
    shownEventId.set(eventId);
    return () => shownEventId.set(null);
  }, [shownEventId, eventId]);
}
