import { PASSWORD_RULE } from '@open-house/contract/accounts/credentials';
import { accountsApi } from '@open-house/contract/accounts/endpoints';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useUser } from '@/api/session';
import { useWrite } from '@/api/writes';
import { FormScreen } from '@/ui/form/form-screen';
import { TextField } from '@/ui/form/text-field';
import { useForm } from '@/ui/form/use-form';
import { toast } from '@/ui/toast';
import { useScreenRouter } from '@/ui/use-screen-router';
import { useSendsCodes } from '../codes/use-sends-codes';
import { PasswordField } from '../password-field';

export function CredentialsScreen(): ReactElement {
  const { email, emailToProve } = useUser();
  const { from } = useLocalSearchParams();
  const canProveEmail = useSendsCodes('email');
  const save = useWrite(accountsApi.saveCredentials);
  const { goBack, replace } = useScreenRouter();
  const form = useForm({
    schema: accountsApi.saveCredentials.input,
    defaults: { email: emailToProve ?? email ?? '' },
    async onSubmit(values) {
      await save(values);
      const awaitsProof = canProveEmail && values.email !== email;
      if (values.newPassword) toast.success('Password saved.');
      else if (!awaitsProof) toast.success('Email saved.');
      if (awaitsProof && from !== 'confirm-email') replace('/confirm-email');
      else goBack();
    },
  });
  return (
    <FormScreen title="Email and password" form={form} submitLabel="Save">
      <TextField form={form} name="email" kind="email" label="Email" />
      {email && <PasswordField form={form} name="currentPassword" label="Current password" />}
      <PasswordField
        form={form}
        name="newPassword"
        label={email ? 'New password (optional)' : 'New password'}
        hint={`${PASSWORD_RULE} A new password signs out your other devices.`}
        isNew
      />
    </FormScreen>
  );
}
