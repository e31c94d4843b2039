import { WRONG_PASSWORD } from '@open-house/contract/accounts/credentials';
import { accountsApi } from '@open-house/contract/accounts/endpoints';
import type { Session } from '@open-house/contract/accounts/user';
import { isRefusal, refuseField } from '@open-house/contract/core/errors';
import { formatTime, later } from '@open-house/contract/core/time';
import { EVENT_GRACE, type Event } from '@open-house/contract/events/event';
import type { ReactElement } from 'react';
import { useConnection, useSession, useUser } from '@/api/session';
import { useSignOut } from '@/features/accounts/sign-out/use-sign-out';
import { Button } from '@/ui/button';
import { Submit } from '@/ui/form/form-screen';
import { TextField } from '@/ui/form/text-field';
import { useForm } from '@/ui/form/use-form';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { useNow } from '@/ui/use-now';
import { useSetKiosk } from './kiosk-context';
import { useKioskEvent } from './use-kiosk-event';

const TITLE = 'Forgot the PIN?';

const NOT_HOSTS_PASSWORD = { ...WRONG_PASSWORD, message: "That isn't the host's password." };

interface ForgottenPinSheetProps {
  event: Event;
  onClose: () => void;
}

interface ProofProps {
  email: string;
  onProved: (session: Session) => Promise<void>;
  onClose: () => void;
}

function PasswordProof({ email, onProved, onClose }: ProofProps): ReactElement {
  const { call } = useConnection();
  const form = useForm({
    schema: accountsApi.signIn.input.pick(['password']),
    onSubmit: ({ password }) =>
      call(accountsApi.signIn, { email, password }).then(onProved, (error: unknown) => {
        if (isRefusal(error, WRONG_PASSWORD)) refuseField('password', NOT_HOSTS_PASSWORD);
        throw error;
      }),
  });
  return (
    <Sheet title={TITLE} onClose={onClose} footer={<Submit form={form} label="Unlock" />}>
      <Text color="muted">
        The host's account password unlocks the kiosk too. It needs a connection.
      </Text>
      {/* Marked as a one-time code, so that a password manager does not fill it in for a visitor. */}
      <TextField
        kind="password"
        autoComplete="one-time-code"
        autoFocus
        next="submit"
        form={form}
        name="password"
        label="Password"
        hint="Forgot that too? Reset it on another device."
      />
    </Sheet>
  );
}

/** A texted code would prove nothing, since the kiosk is often the very phone that gets the text. */
function WithoutPassword({ event, onClose }: ForgottenPinSheetProps): ReactElement {
  const signOut = useSignOut();
  const closesAt = later(useKioskEvent(event).end, EVENT_GRACE);
  const isOver = useNow() >= closesAt;
  return (
    <Sheet
      title={TITLE}
      onClose={onClose}
      footer={isOver && <Button label="Sign out" onPress={signOut} />}
    >
      <Text color="muted">
        {isOver
          ? 'Sign out, and then sign in again. Every sign-in on this device is kept.'
          : `Only the PIN unlocks this kiosk while guests are here. From ${formatTime(closesAt, event.listing.timeZone)} you can sign out here, and sign in again.`}
      </Text>
    </Sheet>
  );
}

/** The host signs in again in place. Signing out would let a visitor take away the panic button. */
export function ForgottenPinSheet({ event, onClose }: ForgottenPinSheetProps): ReactElement {
  const { email } = useUser();
  const { switchSession } = useSession();
  const setKiosk = useSetKiosk();

  async function leave(session: Session): Promise<void> {
    await setKiosk(null);
    await switchSession(session, `/events/${event.id}/console`);
  }

  return email ? (
    <PasswordProof email={email} onProved={leave} onClose={onClose} />
  ) : (
    <WithoutPassword event={event} onClose={onClose} />
  );
}
