import { accountsApi } from '@open-house/contract/accounts/endpoints';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { FormScreen } from '@/ui/form/form-screen';
import { useForm } from '@/ui/form/use-form';
import { CodeFields } from '../codes/code-fields';
import { CodeFlow, type SentCode } from '../codes/code-flow';
import { PasswordField } from '../password-field';
import { StreetFrame } from '../welcome/street-frame';
import { useEntrance } from './use-entrance';

const TITLE = 'Reset your password';

function NewPasswordStep({ sent }: { sent: SentCode }): ReactElement {
  const { call, enter, label } = useEntrance();
  const form = useForm({
    schema: accountsApi.resetPassword.input,
    defaults: { email: sent.to },
    onSubmit: async (values) => enter(await call(accountsApi.resetPassword, values)),
  });
  return (
    <FormScreen title={TITLE} form={form} submitLabel={label('Save and sign in')}>
      <CodeFields form={form} sent={sent} />
      <PasswordField form={form} name="password" label="New password" isNew />
    </FormScreen>
  );
}

export function ResetPasswordScreen(): ReactElement {
  const { call, label } = useEntrance();
  const { email: typed } = useLocalSearchParams<{ email?: string }>();
  return (
    <StreetFrame>
      <CodeFlow
        title={TITLE}
        channel="email"
        typed={typed}
        explanation="We'll email you a code to set a new password. Your other devices are then signed out."
        sendLabel={label('Email me a code')}
        send={(email) => call(accountsApi.sendResetCode, { email })}
      >
        {(sent) => <NewPasswordStep sent={sent} />}
      </CodeFlow>
    </StreetFrame>
  );
}
