import { ACCOUNT_DETAILS_NEEDED } from '@open-house/contract/accounts/credentials';
import { accountsApi, newcomer } from '@open-house/contract/accounts/endpoints';
import type { Input } from '@open-house/contract/core/endpoint';
import { isRefusal } from '@open-house/contract/core/errors';
import { useState, type ReactElement } from 'react';
import { useFormState } from 'react-hook-form';
import { invitationAt } from '@/shell/invitation-routes';
import { FormScreen, Submit } from '@/ui/form/form-screen';
import { useForm } from '@/ui/form/use-form';
import { Screen } from '@/ui/screen';
import { Text } from '@/ui/text';
import { CodeFields } from '../codes/code-fields';
import { CodeFlow, type SentCode } from '../codes/code-flow';
import { useNext } from '../use-next';
import { StreetFrame } from '../welcome/street-frame';
import { NewcomerFields } from './newcomer-fields';
import { useEntrance } from './use-entrance';

const TITLE = 'Continue by phone';

const newAccount = accountsApi.signInByPhone.input.concat(newcomer);

type Proof = Input<typeof accountsApi.signInByPhone>;

function NewAccountStep({ sent, proof }: { sent: SentCode; proof: Proof }): ReactElement {
  const { call, enterNewAccount, label } = useEntrance();
  const form = useForm({
    schema: newAccount,
    defaults: { ...proof, role: invitationAt(useNext())?.role },
    onSubmit: async (values) => enterNewAccount(await call(accountsApi.signInByPhone, values)),
  });
  // The code can expire while they fill this in.
  const { errors, dirtyFields } = useFormState({ control: form.control });
  return (
    <FormScreen title="Create account" form={form} submitLabel={label('Create account')}>
      <Text color="muted">
        No account has {sent.shownTo} yet. If you have one under your email, sign in with that and
        add this number in Settings.
      </Text>
      <NewcomerFields form={form} next="submit" />
      {(errors.code ?? dirtyFields.code) && <CodeFields form={form} sent={sent} />}
    </FormScreen>
  );
}

function CodeStep({ sent }: { sent: SentCode }): ReactElement {
  const { call, enter, label } = useEntrance();
  const [proof, setProof] = useState<Proof>();

  async function signIn(values: Proof): Promise<void> {
    try {
      await enter(await call(accountsApi.signInByPhone, values));
    } catch (error) {
      if (!isRefusal(error, ACCOUNT_DETAILS_NEEDED)) throw error;
      setProof(values);
    }
  }

  const form = useForm({
    schema: accountsApi.signInByPhone.input,
    defaults: { phone: sent.to },
    onSubmit: signIn,
  });
  if (proof) return <NewAccountStep sent={sent} proof={proof} />;
  return (
    <Screen title={TITLE} footer={<Submit form={form} label={label('Continue')} />}>
      <CodeFields form={form} sent={sent} />
    </Screen>
  );
}

export function PhoneSignInScreen(): ReactElement {
  const { call, label } = useEntrance();
  return (
    <StreetFrame>
      <CodeFlow
        title={TITLE}
        channel="sms"
        explanation="We'll text you a code to sign in, or to start a new account."
        sendLabel={label('Text me a code')}
        send={(phone) => call(accountsApi.sendSignInCode, { phone })}
      >
        {(sent) => <CodeStep sent={sent} />}
      </CodeFlow>
    </StreetFrame>
  );
}
