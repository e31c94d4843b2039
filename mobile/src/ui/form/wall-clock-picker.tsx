import { formatDate, formatMoment, formatTime } from '@open-house/contract/core/time';
import { fromWallClock } from '@open-house/contract/core/wall-clock';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import Calendar from 'lucide-react-native/icons/calendar';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { Button } from '../button';
import { Row } from '../layout';
import { useColors } from '../theme';

export interface WallClockPickerProps {
  label: string;
  /** YYYY-MM-DD, or with a time YYYY-MM-DDTHH:mm. It belongs to no zone. */
  reading: string | null;
  withTime?: boolean;
  /** Its reading is HH:mm. */
  timeOnly?: boolean;
  onChange: (reading: string | null) => void;
}

// The pickers run in UTC, so that the phone's own zone never shifts a reading.
const ZONE = 'UTC';

export function WallClockPicker({
  label,
  reading,
  withTime,
  timeOnly,
  onChange,
}: WallClockPickerProps): ReactElement {
  const { action } = useColors();
  const instant = reading && fromWallClock(timeOnly ? `2000-01-01T${reading}` : reading, ZONE);
  const choose = (date: Date): void =>
    onChange(date.toISOString().slice(timeOnly ? 11 : 0, withTime || timeOnly ? 16 : 10));
  const firstMode = timeOnly ? 'time' : 'date';

  function openAndroidDialog(mode: 'date' | 'time', value: Date): void {
    DateTimePickerAndroid.open({
      mode,
      value,
      timeZoneName: ZONE,
      onValueChange: (_, date) =>
        withTime && mode === 'date' ? openAndroidDialog('time', date) : choose(date),
    });
  }

  if (Platform.OS === 'ios' && instant) {
    return (
      <Row>
        <DateTimePicker
          accessibilityLabel={label}
          mode={withTime ? 'datetime' : firstMode}
          display="compact"
          accentColor={action}
          timeZoneName={ZONE}
          value={new Date(instant)}
          onValueChange={(_, date) => choose(date)}
        />
      </Row>
    );
  }

  function start(): void {
    const value = instant ? new Date(instant) : new Date(new Date().setUTCHours(12, 0, 0, 0));
    if (Platform.OS === 'ios') choose(value);
    else openAndroidDialog(firstMode, value);
  }
  const formatPart = timeOnly ? formatTime : formatDate;
  const words = instant ? (withTime ? formatMoment : formatPart)(instant, ZONE) : 'Choose';
  return (
    <Button
      kind="secondary"
      icon={Calendar}
      label={words}
      aria-label={`${label}: ${words}`}
      onPress={start}
    />
  );
}
