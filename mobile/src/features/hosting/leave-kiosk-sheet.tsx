import { refusal, refuse } from '@open-house/contract/core/errors';
import { countOf } from '@open-house/contract/core/words';
import { useState, type ReactElement } from 'react';
import { Button } from '@/ui/button';
import { Submit } from '@/ui/form/form-screen';
import { TextField } from '@/ui/form/text-field';
import { useForm } from '@/ui/form/use-form';
import { Sheet } from '@/ui/sheet';
import { ForgottenPinSheet } from './forgotten-pin-sheet';
import { useSetKiosk, type Kiosk } from './kiosk-context';
import { minutesToWait, PIN_LENGTH, pinInput, tryPin } from './pin-lock';

const WRONG_PIN = refusal(403, 'wrong_pin', "That isn't the PIN.");

interface LeaveKioskSheetProps {
  kiosk: Kiosk;
  onClose: () => void;
}

export function LeaveKioskSheet({ kiosk, onClose }: LeaveKioskSheetProps): ReactElement {
  const setKiosk = useSetKiosk();
  const [isForgotten, setForgotten] = useState(false);
  const form = useForm({ schema: pinInput, onSubmit: ({ pin }) => unlock(pin) });

  async function unlock(pin: string): Promise<void> {
    const now = new Date().toISOString();
    const lock = tryPin(kiosk.lock, pin, now);
    // A wrong try is stored before it is answered, so that a reload does not undo it.
    await setKiosk(lock && { ...kiosk, lock });
    if (!lock) return;
    form.reset({ pin: '' });
    const wait = minutesToWait(lock, now);
    const message = `Too many tries. Try again in ${countOf(wait, 'minute')}.`;
    refuse(wait > 0 ? { ...WRONG_PIN, message } : WRONG_PIN);
  }

  if (isForgotten) return <ForgottenPinSheet eventId={kiosk.event.id} onClose={onClose} />;
  return (
    <Sheet title="For the host" onClose={onClose} footer={<Submit form={form} label="Unlock" />}>
      <TextField
        form={form}
        name="pin"
        kind="whole"
        label="PIN"
        maxLength={PIN_LENGTH}
        secureTextEntry
        autoFocus
        autoComplete="off"
        next="submit"
      />
      <Button kind="quiet" compact label="Forgot the PIN?" onPress={() => setForgotten(true)} />
    </Sheet>
  );
}
