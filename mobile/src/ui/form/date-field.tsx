import { fromWallClock, toWallClock } from '@open-house/contract/core/wall-clock';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { IconButton } from '../button';
import { Column, Row } from '../layout';
import { FieldFrame, type FieldProps } from './field';
import { WallClockPicker } from './wall-clock-picker';

export interface DayFieldProps<Values extends FieldValues> extends FieldProps<Values> {
  /** Adds a button that empties it again, which a phone's own picker does not offer. */
  optional?: boolean;
}

function ReadingField<Values extends FieldValues>({
  form,
  name,
  label,
  hint,
  optional,
  timeOnly,
  timeZone,
}: DayFieldProps<Values> & { timeOnly?: boolean; timeZone?: string }): ReactElement {
  const { field, fieldState } = useController({ control: form.control, name });
  return (
    <FieldFrame label={label} hint={hint} error={fieldState.error?.message}>
      <Row gap={1}>
        <Column grow>
          <WallClockPicker
            label={label}
            timeOnly={timeOnly}
            withTime={timeZone !== undefined}
            reading={
              timeZone && field.value ? toWallClock(field.value, timeZone) : field.value || null
            }
            onChange={(reading) =>
              field.onChange(timeZone && reading ? fromWallClock(reading, timeZone) : reading)
            }
          />
        </Column>
        {optional && field.value && (
          <IconButton
            label={`Clear: ${label}`}
            icon={X}
            color="muted"
            onPress={() => field.onChange(null)}
          />
        )}
      </Row>
    </FieldFrame>
  );
}

/** Holds an instant, and shows it as the clocks of `timeZone` read. */
export function DateTimeField<Values extends FieldValues>(
  props: DayFieldProps<Values> & { timeZone: string },
): ReactElement {
  return <ReadingField {...props} />;
}

/** Holds a calendar day, as YYYY-MM-DD. */
export function DayField<Values extends FieldValues>(props: DayFieldProps<Values>): ReactElement {
  return <ReadingField {...props} />;
}

/** Holds a time of day, as HH:mm. */
export function TimeField<Values extends FieldValues>(props: DayFieldProps<Values>): ReactElement {
  return <ReadingField {...props} timeOnly />;
}
