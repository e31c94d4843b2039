import {
  withDoorAnswers,
  withQuestions,
  type Asked,
} from '@open-house/contract/door-questions/asking';
import type { DoorQuestion } from '@open-house/contract/door-questions/door-question';
import type { Event } from '@open-house/contract/events/event';
import { guestIdentity, type GuestIdentity } from '@open-house/contract/visits/visit';
import { useDevice } from '@/device/device';
import { ONE_BUYER } from '@/features/visits/party-fields';
import type { Delivery } from '@/outbox/outbox';
import { useQueuedWrite } from '@/outbox/use-queued-write';
import { useForm, type Form } from '@/ui/form/use-form';

export const nameOfGuest = ({ guestName }: GuestIdentity): string => guestName ?? 'Anonymous guest';

interface GuestFormOptions {
  startsAnonymous: boolean;
  questions: DoorQuestion[];
  /** On answers to the required questions. */
  insist: boolean;
  onSaved: (delivery: Delivery, visitId: string) => void;
}

export type GuestForm = Form<GuestIdentity & Asked>;

/** One guest's entry, which the outbox stores before anyone is told that it is done. */
export function useGuestForm(
  { id: eventId, listing }: Event,
  { startsAnonymous, questions, insist, onSaved }: GuestFormOptions,
): GuestForm {
  const queue = useQueuedWrite();
  const device = useDevice();
  return useForm({
    schema: withQuestions(guestIdentity, questions, { insist }),
    defaults: { anonymous: startsAnonymous, ...ONE_BUYER },
    async onSubmit(guest) {
      const args = {
        ...withDoorAnswers(guest),
        eventId,
        id: device.newId(),
        checkedInAt: new Date().toISOString(),
      };
      const label = `${nameOfGuest(guest)} at ${listing.address}`;
      const delivery = await queue({ kind: 'guest', args }, label);
      device.haptics.confirm();
      onSaved(delivery, args.id);
    },
  });
}
