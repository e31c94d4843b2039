import { accountsApi } from '@open-house/contract/accounts/endpoints';
import { isRefusal, refusal, refuse, SIGNED_OUT } from '@open-house/contract/core/errors';
import { countOf } from '@open-house/contract/core/words';
import { useState, type ReactElement } from 'react';
import { useConnection } from '@/api/session';
import { useEndSession } from '@/features/accounts/sign-out/use-sign-out';
import { useSafety } from '@/features/safety/use-safety';
import { Button } from '@/ui/button';
import { Submit } from '@/ui/form/form-screen';
import { TextField } from '@/ui/form/text-field';
import { useForm } from '@/ui/form/use-form';
import { Notice } from '@/ui/notice';
import { Sheet } from '@/ui/sheet';
import { useSetKiosk, type Kiosk } from './kiosk-context';
import { minutesToWait, PIN_LENGTH, pinInput, tryPin } from './pin-lock';

const WRONG_PIN = refusal(403, 'wrong_pin', "That isn't the PIN.");

/** Signing out shows a guest nothing, so it needs no PIN. */
function ForgottenPin(): ReactElement {
  const { call, outbox } = useConnection();
  const { store } = useSafety();
  const endSession = useEndSession();
  const [isExplained, setExplained] = useState(false);

  async function signOut(): Promise<void> {
    // With no signal the host could not sign in again, and would be left with no panic button.
    await call(accountsApi.me).catch((error: unknown) => {
      if (!isRefusal(error, SIGNED_OUT)) throw error;
    });
    await Promise.all([store.outbox.flush(), outbox.flush()]);
    await endSession();
  }

  if (!isExplained)
    return (
      <Button kind="quiet" compact label="Forgot the PIN?" onPress={() => setExplained(true)} />
    );
  return (
    <Notice
      title="Sign out, then sign in again"
      text="That ends the kiosk, and no guest's entry is lost. It needs a connection."
      action={<Button kind="secondary" compact label="Sign out" onPress={signOut} />}
    />
  );
}

interface LeaveKioskSheetProps {
  kiosk: Kiosk;
  onClose: () => void;
}

export function LeaveKioskSheet({ kiosk, onClose }: LeaveKioskSheetProps): ReactElement {
  const setKiosk = useSetKiosk();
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
      <ForgottenPin />
    </Sheet>
  );
}
