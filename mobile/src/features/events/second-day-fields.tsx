import type { Input } from '@open-house/contract/core/endpoint';
import { formatDay } from '@open-house/contract/core/time';
import { onTheNextDay } from '@open-house/contract/events/days';
import type { eventsApi } from '@open-house/contract/events/endpoints';
import { isSameSpan, type Span } from '@open-house/contract/events/span';
import { useEffect, useRef, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { DateTimeField } from '@/ui/form/date-field';
import type { Form } from '@/ui/form/use-form';
import { Toggle } from '@/ui/toggle';

interface SecondDayFieldsProps {
  form: Form<Input<typeof eventsApi.create>>;
  timeZone: string;
}

/** Sunday with Saturday. It follows the first day until its own times are changed. */
export function SecondDayFields({ form, timeZone }: SecondDayFieldsProps): ReactElement | null {
  const { control, setValue, getValues } = form;
  const [start, end, secondDay] = useWatch({ control, name: ['start', 'end', 'secondDay'] });
  const isOn = Boolean(secondDay);
  const followed = useRef<Span>(null);
  useEffect(() => {
    if (!start || !end) return;
    const [shown, before] = [getValues('secondDay'), followed.current];
    followed.current = onTheNextDay({ start, end }, timeZone);
    if (shown && before && isSameSpan(shown, before)) setValue('secondDay', followed.current);
  }, [start, end, timeZone, setValue, getValues]);
  if (!start || !end) return null;

  const nextDay = onTheNextDay({ start, end }, timeZone);
  return (
    <>
      <Toggle
        label={`Also on ${formatDay(secondDay?.start || nextDay.start, timeZone)}`}
        hint="One link invites people to both days."
        isOn={isOn}
        onChange={(wanted) => setValue('secondDay', wanted ? nextDay : null)}
      />
      {isOn && (
        <>
          <DateTimeField
            form={form}
            name="secondDay.start"
            label="Second day starts"
            timeZone={timeZone}
          />
          <DateTimeField
            form={form}
            name="secondDay.end"
            label="Second day ends"
            timeZone={timeZone}
          />
        </>
      )}
    </>
  );
}
