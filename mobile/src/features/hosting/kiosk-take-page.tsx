import { doorApi } from '@open-house/contract/door/endpoints';
import { GUEST_WORDS } from '@open-house/contract/door/guest-words';
import type { Event } from '@open-house/contract/events/event';
import { mailbox } from '@open-house/contract/guest-emails/mailbox';
import type { ReactElement } from 'react';
import { useConnection } from '@/api/session';
import { useCanSend } from '@/features/notifications/use-can-send';
import { Button } from '@/ui/button';
import { Submit } from '@/ui/form/form-screen';
import { TextField } from '@/ui/form/text-field';
import { useForm } from '@/ui/form/use-form';
import { Column } from '@/ui/layout';
import { Text } from '@/ui/text';
import { DoorCodeCard } from './door-code-card';
import { KioskFrame } from './kiosk-frame';
import { useAbandonment } from './use-abandonment';

interface KioskTakePageProps {
  event: Event;
  visitId: string;
  passUrl: string;
  onMailed: () => void;
  onDone: () => void;
}

export function KioskTakePage({
  event,
  visitId,
  passUrl,
  onMailed,
  onDone,
}: KioskTakePageProps): ReactElement {
  const { call } = useConnection();
  const canMail = useCanSend('email');
  const { noteActivity } = useAbandonment(onDone);
  const form = useForm({
    schema: mailbox,
    async onSubmit({ email }) {
      // Never by the outbox: this device is the host's, and must not keep the address.
      await call(doorApi.mailGuestPage, { eventId: event.id, visitId, email });
      onMailed();
    },
  });
  return (
    <KioskFrame
      event={event}
      title="Your page"
      accessory={<Button kind="quiet" compact label="Done" onPress={onDone} />}
      footer={canMail && <Submit form={form} label={GUEST_WORDS.mailPage} />}
    >
      <Text color="muted">The home, its host and documents, and a place for your feedback.</Text>
      <Column>
        <DoorCodeCard checkInUrl={passUrl} label="QR code of your page">
          <Text bold>Scan with your phone</Text>
          <Text size="small" color="muted">
            It works once. Open your page before you tap Done.
          </Text>
        </DoorCodeCard>
      </Column>
      {canMail && (
        <TextField
          form={form}
          name="email"
          kind="email"
          label="Or have it emailed"
          hint={GUEST_WORDS.mailPromise}
          autoComplete="off"
          next="submit"
          onKeyPress={noteActivity}
        />
      )}
    </KioskFrame>
  );
}
