import { useState, type ReactElement, type ReactNode } from 'react';
import type { DefaultValues, FieldValues } from 'react-hook-form';
import { Button } from '../button';
import type { IconType } from '../icon';
import { Sheet } from '../sheet';
import { Submit } from './form-screen';
import { useForm, type Form } from './use-form';

interface FormButtonProps<Values extends FieldValues> {
  label: string;
  icon?: IconType;
  title: string;
  submitLabel: string;
  schema: { __outputType: Values };
  defaults?: DefaultValues<NoInfer<Values>>;
  onSubmit: (values: NoInfer<Values>) => Promise<void>;
  children: (form: Form<Values>) => ReactNode;
}

/** A button that opens a short form in a sheet. What was typed is still there if it is reopened. */
export function FormButton<Values extends FieldValues>({
  label,
  icon,
  title,
  submitLabel,
  schema,
  defaults,
  onSubmit,
  children,
}: FormButtonProps<Values>): ReactElement {
  const [isOpen, setOpen] = useState(false);
  const form = useForm<Values>({
    schema,
    saved: defaults,
    async onSubmit(values) {
      await onSubmit(values);
      setOpen(false);
    },
  });
  return (
    <>
      <Button
        kind="secondary"
        compact
        grow
        icon={icon}
        label={label}
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <Sheet
          title={title}
          onClose={() => setOpen(false)}
          footer={<Submit form={form} label={submitLabel} />}
        >
          {children(form)}
        </Sheet>
      )}
    </>
  );
}
