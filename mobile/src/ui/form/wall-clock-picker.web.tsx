import { useState, type ReactElement } from 'react';
import { radius, space, typeSizes, useColors, useIsDark, WEB_BODY_FONT } from '../theme';
import type { WallClockPickerProps } from './wall-clock-picker';

const HAS_WHOLE_YEAR = /^(19|2\d)\d\d-/;

export function WallClockPicker({
  label,
  reading,
  withTime,
  timeOnly,
  onChange,
}: WallClockPickerProps): ReactElement {
  const colors = useColors();
  const isDark = useIsDark();
  // Typing 2027 passes through 0002 and 0020, which must stay on screen but not reach the form.
  const [unfinished, setUnfinished] = useState('');

  function change(typed: string): void {
    const isWhole = timeOnly ? typed !== '' : HAS_WHOLE_YEAR.test(typed);
    setUnfinished(isWhole ? '' : typed);
    onChange(isWhole ? typed : null);
  }

  return (
    <input
      type={withTime ? 'datetime-local' : 'date'}
      aria-label={label}
      max={withTime ? '2999-12-31T23:59' : '2999-12-31'}
      {...(timeOnly && { type: 'time', max: undefined })}
      value={reading ?? unfinished}
      onChange={({ target }) => change(target.value)}
      style={{
        boxSizing: 'border-box',
        width: '100%',
        minHeight: space(12),
        padding: space(3),
        border: `1px solid ${colors.outline}`,
        borderRadius: radius.control,
        background: colors.surface,
        color: reading ? colors.text : colors.muted,
        colorScheme: isDark ? 'dark' : 'light',
        font: `${typeSizes.body.fontSize}px ${WEB_BODY_FONT}`,
      }}
    />
  );
}
