import { formatMoment } from '@open-house/contract/core/time';
import { eventStatusAt, type Event } from '@open-house/contract/events/event';
import { countsFrom, doorOpensAt, statusRefusal } from '@open-house/contract/visits/check-in-rules';
import { useNow } from '@/ui/use-now';
import { useKioskEvent } from './use-kiosk-event';

/** Why the kiosk takes no guest now, if so. One that was left on would file them under the wrong event. */
export function useKioskClosure(kept: Event): string | undefined {
  const event = useKioskEvent(kept);
  const status = eventStatusAt(event, countsFrom(event, useNow()));
  return status === 'scheduled'
    ? `Sign-in opens ${formatMoment(doorOpensAt(event), event.listing.timeZone)}.`
    : statusRefusal(status)?.message;
}
