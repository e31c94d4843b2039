import { accountsApi } from '@open-house/contract/accounts/endpoints';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { LegalLinks } from '@/features/legal/legal-links';
import { invitationAt } from '@/shell/invitation-routes';
import { withNext } from '@/shell/landing';
import { Button } from '@/ui/button';
import { FormScreen } from '@/ui/form/form-screen';
import { TextField } from '@/ui/form/text-field';
import { useForm } from '@/ui/form/use-form';
import { PasswordField } from '../password-field';
import { useNext } from '../use-next';
import { StreetFrame } from '../welcome/street-frame';
import { NewcomerFields } from './newcomer-fields';
import { PhoneButton } from './phone-button';
import { useEntrance } from './use-entrance';

export function SignUpScreen(): ReactElement {
  const { call, enterNewAccount, label } = useEntrance();
  const next = useNext();
  const form = useForm({
    schema: accountsApi.register.input,
    defaults: { role: invitationAt(next)?.role },
    onSubmit: async (values) => enterNewAccount(await call(accountsApi.register, values)),
  });

  return (
    <StreetFrame>
      <FormScreen
        title="Create account"
        actions={
          <Button
            kind="quiet"
            compact
            label="Sign in"
            onPress={() => router.replace(withNext('/sign-in', next))}
          />
        }
        form={form}
        submitLabel={label('Create account')}
      >
        <PhoneButton before />
        <NewcomerFields form={form} next="email" />
        <TextField form={form} name="email" label="Email" kind="email" next="password" />
        <PasswordField form={form} name="password" label="Password" isNew />
        <LegalLinks agreement="By creating an account, you agree to our terms and privacy policy." />
      </FormScreen>
    </StreetFrame>
  );
}
