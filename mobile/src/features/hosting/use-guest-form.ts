import type { Event } from '@open-house/contract/events/event';
import { guestIdentity, type GuestIdentity } from '@open-house/contract/visits/visit';
import { useDevice } from '@/device/device';
import type { Delivery } from '@/outbox/outbox';
import { useQueuedWrite } from '@/outbox/use-queued-write';
import { useForm, type Form } from '@/ui/form/use-form';

export const nameOfGuest = ({ guestName }: GuestIdentity): string => guestName ?? 'Anonymous guest';

interface GuestFormOptions {
  startsAnonymous: boolean;
  onSaved: (delivery: Delivery) => void;
}

/** One guest's entry, which the outbox stores before anyone is told that it is done. */
export function useGuestForm(
  { id: eventId, listing }: Event,
  { startsAnonymous, onSaved }: GuestFormOptions,
): Form<GuestIdentity> {
  const queue = useQueuedWrite();
  const device = useDevice();
  return useForm({
    schema: guestIdentity,
    defaults: { anonymous: startsAnonymous },
    async onSubmit(guest) {
      const args = { ...guest, eventId, id: device.newId(), checkedInAt: new Date().toISOString() };
      const label = `${nameOfGuest(guest)} at ${listing.address}`;
      const delivery = await queue({ kind: 'guest', args }, label);
      device.haptics.confirm();
      onSaved(delivery);
    },
  });
}
