import { accountsApi } from '@open-house/contract/accounts/endpoints';
import type { ReactElement } from 'react';
import { useUser } from '@/api/session';
import { useWrite } from '@/api/writes';
import { FormScreen } from '@/ui/form/form-screen';
import { TextField } from '@/ui/form/text-field';
import { useForm } from '@/ui/form/use-form';
import { useScreenRouter } from '@/ui/use-screen-router';

export function NameScreen(): ReactElement {
  const { displayName, role } = useUser();
  const rename = useWrite(accountsApi.rename);
  const { goBack } = useScreenRouter();
  const form = useForm({
    schema: accountsApi.rename.input,
    defaults: { displayName },
    onSubmit: (values) => rename(values).then(goBack),
  });
  return (
    <FormScreen title="Your name" form={form} submitLabel="Save">
      <TextField
        form={form}
        name="displayName"
        kind="name"
        label="Full name"
        hint={
          role === 'agent'
            ? 'It shows on your listings, reports and eCard.'
            : 'It never shows on an anonymous check-in.'
        }
        next="submit"
      />
    </FormScreen>
  );
}
