import type { ReactElement } from 'react';
import type { FieldValues, Path } from 'react-hook-form';
import { TextField } from '@/ui/form/text-field';
import type { Form } from '@/ui/form/use-form';
import { Column, Row } from '@/ui/layout';

interface HoursFieldsProps<Values extends FieldValues> {
  form: Form<Values>;
  label: string;
  from: Path<Values>;
  to: Path<Values>;
}

export function HoursFields<Values extends FieldValues>({
  form,
  label,
  from,
  to,
}: HoursFieldsProps<Values>): ReactElement {
  return (
    <Row align="flex-start">
      <Column grow>
        <TextField form={form} name={from} kind="code" label={`${label} from`} />
      </Column>
      <Column grow>
        <TextField form={form} name={to} kind="code" label="Until" />
      </Column>
    </Row>
  );
}
