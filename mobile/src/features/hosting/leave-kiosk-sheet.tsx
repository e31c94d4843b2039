import { refusal, refuse } from '@open-house/contract/core/errors';
import { countOf } from '@open-house/contract/core/words';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { Button } from '@/ui/button';
import { Submit } from '@/ui/form/form-screen';
import { TextField } from '@/ui/form/text-field';
import { useForm } from '@/ui/form/use-form';
import { Sheet } from '@/ui/sheet';
import { ForgottenPinSheet } from './forgotten-pin-sheet';
import { useSetKiosk, type Kiosk } from './kiosk-context';
import { minutesToWait, PIN_LENGTH, pinInput, tryPin } from './pin-lock';

const WRONG_PIN = refusal(403, 'wrong_pin', "That isn't the PIN.");

const CLOSES_AFTER_MS = 30_000;
/** Long enough to reset a password on another device. */
const RECOVERY_CLOSES_AFTER_MS = 300_000;

interface LeaveKioskSheetProps {
  kiosk: Kiosk;
  onClose: () => void;
}

export function LeaveKioskSheet({ kiosk, onClose }: LeaveKioskSheetProps): ReactElement {
  const setKiosk = useSetKiosk();
  const [isForgotten, setForgotten] = useState(false);
  const form = useForm({ schema: pinInput, onSubmit: ({ pin }) => unlock(pin) });

  // A curious guest who walks away must not leave it in the next one's way.
  const typedPin = useWatch({ control: form.control, name: 'pin' });
  const close = useEffectEvent(onClose);
  useEffect(() => {
    const timer = setTimeout(
      () => close(),
      isForgotten ? RECOVERY_CLOSES_AFTER_MS : CLOSES_AFTER_MS,
    );
    return () => clearTimeout(timer);
  }, [typedPin, isForgotten]);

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

  if (isForgotten) return <ForgottenPinSheet event={kiosk.event} onClose={onClose} />;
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
