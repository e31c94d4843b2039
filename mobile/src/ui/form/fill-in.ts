import type { FieldValues } from 'react-hook-form';
import type { Form } from './use-form';

/** Sets some fields as if they had been typed, and clears the marks of a failed submission. */
export function fillIn<Values extends FieldValues>(
  form: Form<Values>,
  values: Partial<NoInfer<Values>>,
): void {
  form.reset({ ...form.getValues(), ...values }, { keepDefaultValues: true });
}
