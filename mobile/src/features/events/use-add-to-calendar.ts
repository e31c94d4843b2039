import type { Args, Endpoint } from '@open-house/contract/core/endpoint';
import { callWith } from '@/api/read-options';
import { useConnection } from '@/api/session';
import { useDevice } from '@/device/device';
import { toast } from '@/ui/toast';

/** Gives a function that fetches a calendar file and puts its entries in this device's calendar. */
export function useAddToCalendar<E extends Endpoint & { download: 'text/calendar' }>(
  endpoint: E,
): (args: Args<E>) => Promise<void> {
  const { call } = useConnection();
  const { calendar } = useDevice();
  return async (args) => {
    const outcome = await calendar.add(await callWith(call, endpoint, args));
    if (outcome === 'added') toast.success('Added to your calendar.');
    if (outcome === 'denied')
      toast.error("Allow full calendar access for Open House in your phone's settings.");
    if (outcome === 'unavailable') toast.error("That couldn't be added to this device's calendar.");
  };
}
