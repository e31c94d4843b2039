import { showingsApi } from '@open-house/contract/showings/endpoints';
import type { ReactElement } from 'react';
import { FormButton } from '@/ui/form/form-button';
import { TextField } from '@/ui/form/text-field';
import { toast } from '@/ui/toast';

export function DeclineButton({
  decline,
}: {
  decline: (reason?: string | null) => Promise<unknown>;
}): ReactElement {
  return (
    <FormButton
      label="Decline"
      title="Decline this request?"
      submitLabel="Decline request"
      schema={showingsApi.decline.input}
      onSubmit={async ({ reason }) => {
        await decline(reason);
        toast.success('Request declined.');
      }}
    >
      {(form) => (
        <TextField
          form={form}
          name="reason"
          kind="paragraph"
          label="Reason (optional)"
          hint="Whoever asked reads this."
        />
      )}
    </FormButton>
  );
}
