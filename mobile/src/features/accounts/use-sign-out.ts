import { countOf } from '@open-house/contract/core/words';
import { useConnection, useSession } from '@/api/session';
import { useDevice } from '@/device/device';
import { useConfirm } from '@/ui/confirm';
import { toast } from '@/ui/toast';
import { rememberSignOut } from './sign-out/unfinished';

/** Gives a function that signs out with no question, and with or without a signal. */
export function useEndSession(): () => Promise<void> {
  const { switchSession } = useSession();
  const device = useDevice();
  return async () => {
    await rememberSignOut(device);
    await switchSession(null);
  };
}

/** The same, after a warning if anything is unsent. */
export function useSignOut(): () => Promise<void> {
  const { outbox, isOffline } = useConnection();
  const endSession = useEndSession();
  const confirm = useConfirm();
  return async () => {
    const unsent = outbox.entries.get().length;
    const question = {
      title: `${countOf(unsent, 'entry has', 'entries have')} not been sent`,
      message:
        'Unsent sign-ins and feedback stay on this device, and go out only after you sign in here again.',
      action: 'Sign out anyway',
    };
    if (unsent > 0 && !(await confirm(question))) return;
    await endSession();
    if (isOffline.get()) toast.info("Signed out. Notifications stop once there's a signal.");
  };
}
