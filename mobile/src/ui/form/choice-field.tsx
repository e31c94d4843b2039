import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { Chip } from '../chip';
import { Row } from '../layout';
import { Toggle } from '../toggle';
import { FieldFrame, type FieldProps } from './field';

/** An enum's labels by value, or pairs where the values are not strings. */
type Options<Value> =
  Readonly<Record<Value & string, string>> | readonly (readonly [Value, string])[];

export const YES_NO = [
  [true, 'Yes'],
  [false, 'No'],
] as const;

interface ChoicesProps<Value> {
  label: string;
  options: Options<NoInfer<Value>>;
  value: Value | undefined;
  onChange: (value: NoInfer<Value>) => unknown;
}

export function Choices<Value>({
  label,
  options,
  value,
  onChange,
}: ChoicesProps<Value>): ReactElement {
  const pairs = (Array.isArray(options) ? options : Object.entries(options)) as [Value, string][];
  return (
    <Row role="radiogroup" aria-label={label} wrap gap={2}>
      {pairs.map(([option, words]) => (
        <Chip
          key={String(option)}
          role="radio"
          label={words}
          isOn={option === value}
          onPress={() => onChange(option)}
        />
      ))}
    </Row>
  );
}

interface ChoiceFieldProps<Values extends FieldValues> extends FieldProps<Values> {
  options: Options<unknown>;
  /** Tapping the chosen option clears it. */
  optional?: boolean;
}

export function ChoiceField<Values extends FieldValues>({
  form,
  name,
  label,
  hint,
  options,
  optional,
}: ChoiceFieldProps<Values>): ReactElement {
  const { field, fieldState } = useController({ control: form.control, name });
  return (
    <FieldFrame label={label} hint={hint} error={fieldState.error?.message}>
      <Choices<unknown>
        label={label}
        options={options}
        value={field.value}
        onChange={(value) => field.onChange(optional && value === field.value ? null : value)}
      />
    </FieldFrame>
  );
}

export function CheckboxField<Values extends FieldValues>({
  form,
  name,
  label,
  hint,
}: FieldProps<Values>): ReactElement {
  const { field, fieldState } = useController({ control: form.control, name });
  return (
    <FieldFrame error={fieldState.error?.message}>
      <Toggle label={label} hint={hint} isOn={field.value === true} onChange={field.onChange} />
    </FieldFrame>
  );
}
