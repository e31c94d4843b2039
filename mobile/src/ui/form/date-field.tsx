import { fromWallClock, toWallClock } from '@open-house/contract/core/wall-clock';
import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { FieldFrame, type FieldProps } from './field';
import { WallClockPicker } from './wall-clock-picker';

/** Holds an instant, and shows it as the clocks of `timeZone` read. */
export function DateTimeField<Values extends FieldValues>({
  form,
  name,
  label,
  hint,
  timeZone,
}: FieldProps<Values> & { timeZone: string }): ReactElement {
  const { field, fieldState } = useController({ control: form.control, name });
  return (
    <FieldFrame label={label} hint={hint} error={fieldState.error?.message}>
      <WallClockPicker
        withTime
        label={label}
        reading={field.value ? toWallClock(field.value, timeZone) : null}
        onChange={(reading) => field.onChange(reading && fromWallClock(reading, timeZone))}
      />
    </FieldFrame>
  );
}

/** Holds a calendar day, as YYYY-MM-DD. */
export function DayField<Values extends FieldValues>({
  form,
  name,
  label,
  hint,
}: FieldProps<Values>): ReactElement {
  const { field, fieldState } = useController({ control: form.control, name });
  return (
    <FieldFrame label={label} hint={hint} error={fieldState.error?.message}>
      <WallClockPicker label={label} reading={field.value ?? null} onChange={field.onChange} />
    </FieldFrame>
  );
}
