import type { Event } from '@open-house/contract/events/event';
import Tablet from 'lucide-react-native/icons/tablet';
import { useEffect, useState, type ReactElement } from 'react';
import { Button } from '@/ui/button';
import { Submit } from '@/ui/form/form-screen';
import { TextField } from '@/ui/form/text-field';
import { useForm } from '@/ui/form/use-form';
import { Notice } from '@/ui/notice';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { useSetKiosk, type Kiosk } from './kiosk-context';
import { PIN_LENGTH, pinInput } from './pin-lock';
import { useWelcome } from './use-welcome';

function StartKioskSheet({
  onClose,
  ...kiosk
}: Omit<Kiosk, 'lock'> & { onClose: () => void }): ReactElement {
  const setKiosk = useSetKiosk();
  const form = useForm({
    schema: pinInput,
    onSubmit: ({ pin }) => setKiosk({ ...kiosk, lock: { pin, wrongTries: 0 } }),
  });
  return (
    <Sheet title="Kiosk" onClose={onClose} footer={<Submit form={form} label="Start kiosk" />}>
      <Text color="muted">
        This device becomes a sign-in sheet. It shows nobody's details, clears between guests and
        works with no signal.
      </Text>
      <TextField
        form={form}
        name="pin"
        kind="whole"
        label="Choose a PIN"
        hint={`${PIN_LENGTH} digits, just for today. You need them to leave the kiosk.`}
        maxLength={PIN_LENGTH}
        autoFocus
        autoComplete="off"
        next="submit"
      />
      <Notice text="The PIN locks only this app. To lock the device too, turn on Guided Access or app pinning. Turn on Do Not Disturb, so that guests can't read your texts and sign-in codes." />
    </Sheet>
  );
}

export function StartKioskButton({ event }: { event: Event }): ReactElement {
  const [isAsking, setAsking] = useState(false);
  const welcome = useWelcome(event.id);
  // A browser fetches the kiosk's code now, while there may still be a signal.
  useEffect(() => void import('./kiosk-screen').catch(() => {}), []);
  return (
    <>
      <Button grow kind="secondary" icon={Tablet} label="Kiosk" onPress={() => setAsking(true)} />
      {isAsking && (
        <StartKioskSheet event={event} welcome={welcome} onClose={() => setAsking(false)} />
      )}
    </>
  );
}
