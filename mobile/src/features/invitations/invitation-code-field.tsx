import type { ReactElement } from 'react';
import type { Path } from 'react-hook-form';
import { TextField } from '@/ui/form/text-field';
import type { Form } from '@/ui/form/use-form';

/** `hint` says who gives the code. */
export function InvitationCodeField<Values extends { code: string }>(props: {
  form: Form<Values>;
  hint: string;
}): ReactElement {
  return (
    <TextField
      {...props}
      name={'code' as Path<Values>}
      kind="code"
      label="Invitation code"
      next="submit"
    />
  );
}
