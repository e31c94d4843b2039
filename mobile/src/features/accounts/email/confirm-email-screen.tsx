import { accountsApi } from '@open-house/contract/accounts/endpoints';
import { router } from 'expo-router';
import Mail from 'lucide-react-native/icons/mail';
import MailCheck from 'lucide-react-native/icons/mail-check';
import { useState, type ReactElement } from 'react';
import { useUser } from '@/api/session';
import { useWrite } from '@/api/writes';
import { Button } from '@/ui/button';
import { Submit } from '@/ui/form/form-screen';
import { useForm } from '@/ui/form/use-form';
import { Screen } from '@/ui/screen';
import { Empty } from '@/ui/states';
import { toast } from '@/ui/toast';
import { useScreenRouter } from '@/ui/use-screen-router';
import { CodeFields } from '../codes/code-fields';
import type { SentCode } from '../codes/code-flow';
import { useNext } from '../use-next';

const TITLE = 'Confirm your email';

const changeAddress = (): void => router.push('/settings/password?from=confirm-email');

export function ConfirmEmailScreen(): ReactElement {
  const { emailToProve } = useUser();
  const next = useNext();
  const { goBack, replace } = useScreenRouter();
  const sendProof = useWrite(accountsApi.sendEmailProof);
  const prove = useWrite(accountsApi.proveEmail);
  const [sent, setSent] = useState<SentCode>();
  const moveOn = (): void => (next ? replace(next) : goBack());
  const form = useForm({
    schema: accountsApi.proveEmail.input,
    async onSubmit(proof) {
      await prove(proof);
      toast.success('Email confirmed.');
      moveOn();
    },
  });

  async function send(to: string): Promise<void> {
    const { notice } = await sendProof({});
    setSent({ to, shownTo: to, notice, resend: () => send(to), startOver: changeAddress });
  }

  if (!emailToProve) {
    return (
      <Screen title={TITLE} footer={<Button label="Continue" onPress={moveOn} />}>
        <Empty icon={MailCheck} title="Nothing is waiting to be confirmed" />
      </Screen>
    );
  }
  const notNow = <Button kind="quiet" label="Not now" onPress={moveOn} />;
  if (sent?.to === emailToProve) {
    return (
      <Screen
        title={TITLE}
        footer={
          <>
            <Submit form={form} label="Confirm email" />
            {notNow}
          </>
        }
      >
        <CodeFields form={form} sent={sent} />
      </Screen>
    );
  }
  return (
    <Screen
      title={TITLE}
      footer={
        <>
          <Button label="Email me a code" onPress={() => send(emailToProve)} />
          {notNow}
        </>
      }
    >
      <Empty
        icon={Mail}
        title="Is this address yours?"
        hint={`We'll send a code to ${emailToProve}. Confirming it makes sure that only you can reset your password.`}
        action={
          <Button kind="secondary" compact label="Use another address" onPress={changeAddress} />
        }
      />
    </Screen>
  );
}
