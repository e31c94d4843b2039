import { WRONG_PASSWORD } from '@open-house/contract/accounts/credentials';
import { accountsApi } from '@open-house/contract/accounts/endpoints';
import type { Session } from '@open-house/contract/accounts/user';
import { isRefusal, refusal, refuseField } from '@open-house/contract/core/errors';
import { formatPhone } from '@open-house/contract/core/phone';
import { useState, type ReactElement } from 'react';
import { useConnection, useSession, useUser } from '@/api/session';
import { CodeFields } from '@/features/accounts/codes/code-fields';
import type { SentCode } from '@/features/accounts/codes/code-flow';
import { TextConsent } from '@/features/accounts/codes/text-consent';
import { Submit } from '@/ui/form/form-screen';
import { TextField } from '@/ui/form/text-field';
import { useForm } from '@/ui/form/use-form';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { useSetKiosk } from './kiosk-context';

const TITLE = 'Forgot the PIN?';

const NOT_HOSTS_PASSWORD = { ...WRONG_PASSWORD, message: "That isn't the host's password." };
const NOT_HOSTS_NUMBER = refusal(422, 'not_hosts_number', "That isn't the host's number.");

interface ProofProps {
  onProved: (session: Session) => Promise<void>;
  onClose: () => void;
}

function PasswordProof({ email, onProved, onClose }: ProofProps & { email: string }): ReactElement {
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

function CodeProof({ sent, onProved, onClose }: ProofProps & { sent: SentCode }): ReactElement {
  const { call } = useConnection();
  const form = useForm({
    schema: accountsApi.signInByPhone.input,
    defaults: { phone: sent.to },
    onSubmit: (proof) => call(accountsApi.signInByPhone, proof).then(onProved),
  });
  return (
    <Sheet title={TITLE} onClose={onClose} footer={<Submit form={form} label="Unlock" />}>
      <CodeFields form={form} sent={sent} />
    </Sheet>
  );
}

function PhoneProof(props: ProofProps): ReactElement {
  const { call } = useConnection();
  const host = useUser();
  const [sent, setSent] = useState<SentCode>();
  const form = useForm({
    schema: accountsApi.sendSignInCode.input,
    onSubmit: ({ phone }) => send(phone),
  });

  async function send(phone: string): Promise<void> {
    if (phone !== host.phone) refuseField('phone', NOT_HOSTS_NUMBER);
    const { notice } = await call(accountsApi.sendSignInCode, { phone });
    setSent({
      to: phone,
      shownTo: formatPhone(phone),
      notice,
      resend: () => send(phone),
      startOver: () => setSent(undefined),
    });
  }

  if (sent) return <CodeProof sent={sent} {...props} />;
  return (
    <Sheet
      title={TITLE}
      onClose={props.onClose}
      footer={<Submit form={form} label="Text me a code" />}
    >
      <Text color="muted">
        A code texted to the host unlocks the kiosk too. It needs a connection.
      </Text>
      <TextField
        form={form}
        name="phone"
        kind="phone"
        label="Mobile number"
        autoComplete="off"
        next="submit"
      />
      <TextConsent />
    </Sheet>
  );
}

/** The host signs in again in place. Signing out would let a visitor take away the panic button. */
export function ForgottenPinSheet({
  eventId,
  onClose,
}: {
  eventId: string;
  onClose: () => void;
}): ReactElement {
  const { email } = useUser();
  const { switchSession } = useSession();
  const setKiosk = useSetKiosk();

  async function leave(session: Session): Promise<void> {
    await setKiosk(null);
    await switchSession(session, `/events/${eventId}/console`);
  }

  return email ? (
    <PasswordProof email={email} onProved={leave} onClose={onClose} />
  ) : (
    <PhoneProof onProved={leave} onClose={onClose} />
  );
}
