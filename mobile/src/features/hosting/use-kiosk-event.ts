import { eventsApi } from '@open-house/contract/events/endpoints';
import type { Event } from '@open-house/contract/events/event';
import { useRead } from '@/api/queries';

/** The event may have been moved or ended since the kiosk took its copy. */
export function useKioskEvent(kept: Event): Event {
  return useRead(eventsApi.get, { eventId: kept.id }, { keepOffline: true }).data ?? kept;
}
