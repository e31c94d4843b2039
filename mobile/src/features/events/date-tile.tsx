import { formatDayWithoutYear, type Instant } from '@open-house/contract/core/time';
import type { ReactElement } from 'react';
import { Column } from '@/ui/layout';
import { Text } from '@/ui/text';
import { radius, space, useIsCramped, useTone, type Tone } from '@/ui/theme';

interface DateTileProps {
  instant: Instant;
  timeZone: string;
  tone?: Tone;
}

/** A leaf from a calendar. It gives way to large text, so the words beside it must give the date too. */
export function DateTile({
  instant,
  timeZone,
  tone = 'positive',
}: DateTileProps): ReactElement | null {
  const { ink, fill } = useTone(tone);
  if (useIsCramped()) return null;
  const [, month = '', day] = formatDayWithoutYear(instant, timeZone).split(' ');
  return (
    <Column
      aria-hidden
      gap={0}
      align="center"
      justify="center"
      style={{
        width: space(13),
        height: space(14),
        borderRadius: radius.control,
        backgroundColor: fill,
      }}
    >
      <Text size="caption" bold color={ink} allowFontScaling={false}>
        {month.toUpperCase()}
      </Text>
      <Text size="title" color={ink} allowFontScaling={false}>
        {day}
      </Text>
    </Column>
  );
}
