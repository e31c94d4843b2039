import { later, millisecondsBetween } from '@open-house/contract/core/time';
import { fromWallClock, toWallClock } from '@open-house/contract/core/wall-clock';
import { comingWeekendDays, usualOpenHouse } from '@open-house/contract/events/days';
import type { Span } from '@open-house/contract/events/span';
import { useEffect, useRef, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { DateTimeField } from '@/ui/form/date-field';
import { FieldFrame } from '@/ui/form/field';
import type { Form } from '@/ui/form/use-form';
import { Row } from '@/ui/layout';
import { space } from '@/ui/theme';
import { useNow } from '@/ui/use-now';
import { DayChoices } from './day-choices';
import { HomeTimeField } from './home-time-field';

const SIDE_BY_SIDE_IF_ROOM = { flexGrow: 1, flexShrink: 1, flexBasis: space(70) };

interface SpanFieldsProps<Values extends Span> {
  form: Form<Values>;
  timeZone: string;
  /** Puts the coming Saturdays and Sundays one tap away. */
  offersWeekends?: boolean;
  /** The zone is the person's own, and no home's. */
  isOwnZone?: boolean;
}

/** As in a calendar app, a new start takes the end along and keeps the length. */
function useEndFollowsStart({ control, setValue }: Form<Span>): void {
  const [start, end] = useWatch({ control, name: ['start', 'end'] });
  const lastWhole = useRef({ start, end });
  useEffect(() => {
    if (!start || !end) return;
    const before = lastWhole.current;
    lastWhole.current = { start, end };
    if (start !== before.start && end === before.end)
      setValue('end', later(end, millisecondsBetween(before.start, start)), {
        shouldValidate: true,
      });
  }, [start, end, setValue]);
}

function WeekendChoices({ form, timeZone }: SpanFieldsProps<Span>): ReactElement {
  const now = useNow();
  const start = useWatch({ control: form.control, name: 'start' });
  const [day, time] = toWallClock(start || usualOpenHouse(now, timeZone).start, timeZone).split(
    'T',
  );
  const label = 'Coming weekends';
  return (
    <FieldFrame label={label}>
      <DayChoices
        label={label}
        days={comingWeekendDays(now, timeZone)}
        value={start ? day : undefined}
        onChange={(chosen) =>
          form.setValue('start', fromWallClock(`${chosen}T${time}`, timeZone), {
            shouldDirty: true,
            shouldValidate: true,
          })
        }
      />
    </FieldFrame>
  );
}

/** A start and an end, by the home's clocks. */
export function SpanFields<Values extends Span>(props: SpanFieldsProps<Values>): ReactElement {
  // react-hook-form's types cannot narrow a form to two of its fields.
  const { form, timeZone, offersWeekends, isOwnZone } = props as unknown as SpanFieldsProps<Span>;
  const EndField = isOwnZone ? DateTimeField : HomeTimeField;
  useEndFollowsStart(form);
  return (
    <>
      {offersWeekends && <WeekendChoices form={form} timeZone={timeZone} />}
      <Row wrap gap={4} align="flex-start">
        <View style={SIDE_BY_SIDE_IF_ROOM}>
          <DateTimeField form={form} name="start" label="Starts" timeZone={timeZone} />
        </View>
        <View style={SIDE_BY_SIDE_IF_ROOM}>
          <EndField form={form} name="end" label="Ends" timeZone={timeZone} />
        </View>
      </Row>
    </>
  );
}
