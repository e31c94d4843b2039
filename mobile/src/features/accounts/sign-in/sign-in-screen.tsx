import { accountsApi } from '@open-house/contract/accounts/endpoints';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useUserIfAny } from '@/api/session';
import { withNext } from '@/shell/landing';
import { Button } from '@/ui/button';
import { Submit } from '@/ui/form/form-screen';
import { TextField } from '@/ui/form/text-field';
import { useForm } from '@/ui/form/use-form';
import { Screen } from '@/ui/screen';
import { space } from '@/ui/theme';
import { useSendsCodes } from '../codes/use-sends-codes';
import { PasswordField } from '../password-field';
import { useSignOut } from '../sign-out/use-sign-out';
import { useNext } from '../use-next';
import { StreetFrame } from '../welcome/street-frame';
import { PhoneButton } from './phone-button';
import { useEntrance } from './use-entrance';

export function SignInScreen(): ReactElement {
  const { call, enter, label } = useEntrance();
  const next = useNext();
  const canReset = useSendsCodes('email');
  // Someone whose session has ended is still known on this device.
  const known = useUserIfAny();
  const signOut = useSignOut();
  const form = useForm({
    schema: accountsApi.signIn.input,
    defaults: { email: known?.email ?? '' },
    onSubmit: async (values) => enter(await call(accountsApi.signIn, values)),
  });

  return (
    <StreetFrame>
      <Screen title="Welcome back">
        <TextField form={form} name="email" label="Email" kind="email" next="password" />
        <PasswordField form={form} name="password" label="Password" />
        {canReset && (
          <Button
            kind="quiet"
            compact
            label="Forgot your password?"
            onPress={() =>
              router.push({
                pathname: '/reset-password',
                params: { email: form.getValues('email'), ...(next && { next }) },
              })
            }
            style={{ alignSelf: 'flex-start', paddingHorizontal: 0, marginVertical: -space(2) }}
          />
        )}
        <Submit form={form} label={label('Sign in')} />
        <PhoneButton />
        <Button
          kind="quiet"
          label="New here? Create an account"
          onPress={() => router.replace(withNext('/sign-up', next))}
        />
        {known && (
          <Button kind="quiet" label="Remove this account from the device" onPress={signOut} />
        )}
      </Screen>
    </StreetFrame>
  );
}
