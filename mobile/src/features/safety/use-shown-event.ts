import { useEffect } from 'react';
import { useSafety } from './use-safety';

/** For an event's console or kiosk, so that an alert names its home while another event is on too. */
export function useShownEvent(eventId: string): void {
  const { shownEvents } = useSafety().panic;
  useEffect(() => {
    const shown = { eventId };
    shownEvents.add(shown);
    return () => void shownEvents.delete(shown);
  }, [shownEvents, eventId]);
}
