import { accountsApi } from '@open-house/contract/accounts/endpoints';
import type { ReactElement } from 'react';
import { useSession } from '@/api/session';
import { useWrite } from '@/api/writes';
import { Submit } from '@/ui/form/form-screen';
import { TextField } from '@/ui/form/text-field';
import { useForm } from '@/ui/form/use-form';
import { Screen } from '@/ui/screen';

export function SignInScreen(): ReactElement {
  const signIn = useWrite(accountsApi.signIn);
  const { switchSession } = useSession();
  const form = useForm({
    schema: accountsApi.signIn.input,
    onSubmit: async (values) => switchSession(await signIn(values)),
  });
  return (
    <Screen title="Sign in" footer={<Submit form={form} label="Sign in" />}>
      <TextField form={form} name="email" label="Email" kind="email" />
      <TextField
        form={form}
        name="password"
        label="Password"
        kind="password"
        onSubmitEditing={() => void form.submit()}
      />
    </Screen>
  );
}
