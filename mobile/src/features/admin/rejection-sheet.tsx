import {
  agentsApi,
  rejectionReason,
  type Application,
} from '@open-house/contract/agents/endpoints';
import { REQUIRED } from '@open-house/contract/core/fields';
import type { ReactElement } from 'react';
import { object } from 'yup';
import { useWrite } from '@/api/writes';
import { Submit } from '@/ui/form/form-screen';
import { TextField } from '@/ui/form/text-field';
import { useForm } from '@/ui/form/use-form';
import { Sheet } from '@/ui/sheet';

export type Rejecting = Pick<Application, 'id' | 'displayName' | 'appliedAt'>;

const rejection = object({ reason: rejectionReason.required(REQUIRED) });

export function RejectionSheet({
  application: { id: userId, displayName, appliedAt },
  onClose,
}: {
  application: Rejecting;
  onClose: () => void;
}): ReactElement {
  const setStatus = useWrite(agentsApi.setStatus);
  const form = useForm({
    schema: rejection,
    onSubmit: ({ reason }) =>
      setStatus({ userId, appliedAt, status: 'rejected', reason }).then(onClose),
  });
  return (
    <Sheet
      title={`Reject ${displayName}?`}
      onClose={onClose}
      footer={<Submit form={form} label="Send rejection" />}
    >
      <TextField
        form={form}
        name="reason"
        kind="paragraph"
        label="Reason"
        hint="They read this and can apply again. Their agent tools are locked meanwhile."
        autoFocus
      />
    </Sheet>
  );
}
