import { describeZone } from '@open-house/contract/events/days';
import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { DateTimeField, type DayFieldProps } from '@/ui/form/date-field';

/** A date and time that says whose clocks it goes by. */
export function HomeTimeField<Values extends FieldValues>(
  field: DayFieldProps<Values> & { timeZone: string },
): ReactElement {
  return <DateTimeField {...field} hint={describeZone(field.timeZone)} />;
}
