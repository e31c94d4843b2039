import { describeZone } from '@open-house/contract/events/days';
import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { DateTimeField } from '@/ui/form/date-field';
import type { FieldProps } from '@/ui/form/field';

/** A date and time that says whose clocks it goes by. */
export function HomeTimeField<Values extends FieldValues>(
  field: FieldProps<Values> & { timeZone: string },
): ReactElement {
  return <DateTimeField {...field} hint={describeZone(field.timeZone)} />;
}
