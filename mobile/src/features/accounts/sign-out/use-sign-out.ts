import { countOf } from '@open-house/contract/core/words';
import { useConnection, useSession } from '@/api/session';
import { useDevice } from '@/device/device';
import { useSafetyWarnings } from '@/features/safety/use-safety-warnings';
import { useConfirm } from '@/ui/confirm';
import { toast } from '@/ui/toast';
import { rememberSignOut } from './unfinished';

const unsentWarning = (count: number): string =>
  `${countOf(count, 'entry has', 'entries have')} not been sent. Sign-ins, feedback and messages stay on this device, and go out only after you sign in here again.`;

/** Works with no signal too. It first warns if it would leave anything unsent or anyone unprotected. */
export function useSignOut(): () => Promise<void> {
  const { outbox, messageOutbox, isOffline } = useConnection();
  const safetyWarnings = useSafetyWarnings();
  const { switchSession } = useSession();
  const device = useDevice();
  const confirm = useConfirm();
  return async () => {
    const unsent = outbox.entries.get().length + messageOutbox.entries.get().length;
    const message = safetyWarnings.concat(unsent > 0 ? unsentWarning(unsent) : []).join('\n\n');
    if (message && !(await confirm({ title: 'Sign out?', message, action: 'Sign out anyway' })))
      return;
    await rememberSignOut(device);
    await switchSession(null);
    if (isOffline.get()) toast.info("Signed out. Notifications stop once there's a signal.");
  };
}
