import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import type { FieldProps } from '@/ui/form/field';
import { TextField } from '@/ui/form/text-field';

export function CapacityField<Values extends FieldValues>(
  field: Pick<FieldProps<Values>, 'form' | 'name'>,
): ReactElement {
  return (
    <TextField
      {...field}
      kind="whole"
      label="Capacity (optional)"
      placeholder="No limit"
      hint="It limits RSVPs. Anyone at the door can still check in."
    />
  );
}
