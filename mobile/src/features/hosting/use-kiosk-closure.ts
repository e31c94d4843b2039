import { formatMoment } from '@open-house/contract/core/time';
import { eventsApi } from '@open-house/contract/events/endpoints';
import { eventStatusAt, type Event } from '@open-house/contract/events/event';
import { countsFrom, doorOpensAt, statusRefusal } from '@open-house/contract/visits/check-in-rules';
import { useRead } from '@/api/queries';
import { useNow } from '@/ui/use-now';

/** Why the kiosk takes no guest now, if so. One that was left on would file them under the wrong event. */
export function useKioskClosure(kept: Event): string | undefined {
  // The event may have been moved or ended since the kiosk took its copy.
  const event = useRead(eventsApi.get, { eventId: kept.id }, { keepOffline: true }).data ?? kept;
  const status = eventStatusAt(event, countsFrom(event, useNow()));
  return status === 'scheduled'
    ? `Sign-in opens ${formatMoment(doorOpensAt(event), event.listing.timeZone)}.`
    : statusRefusal(status)?.message;
}
