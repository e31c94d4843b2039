import type { Day } from '@open-house/contract/core/days';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { DayChoices } from '@/features/events/day-choices';
import { IconButton } from '@/ui/button';
import { Column, Row } from '@/ui/layout';
import { GUTTER } from '@/ui/screen';
import { space, useIsWide } from '@/ui/theme';

const DAYS_AT_ONCE = 5;

interface DayStripProps {
  days: Day[];
  marked: Day[];
  value: Day;
  onChange: (day: Day) => void;
}

function DaysByArrows({ days, ...choice }: DayStripProps): ReactElement {
  const start = Math.floor(Math.max(0, days.indexOf(choice.value)) / DAYS_AT_ONCE) * DAYS_AT_ONCE;
  const turningTo = (day: Day | undefined): { disabled: boolean; onPress: () => void } => ({
    disabled: !day,
    onPress: () => day && choice.onChange(day),
  });
  return (
    <Row gap={0}>
      <IconButton
        label="Earlier days"
        icon={ChevronLeft}
        repeats
        {...turningTo(days[start - DAYS_AT_ONCE])}
      />
      <Column grow>
        <DayChoices {...choice} label="Day" days={days.slice(start, start + DAYS_AT_ONCE)} />
      </Column>
      <IconButton
        label="Later days"
        icon={ChevronRight}
        repeats
        {...turningTo(days[start + DAYS_AT_ONCE])}
      />
    </Row>
  );
}

/** Days to swipe through. A mouse cannot, so on a wide screen they turn by arrows. */
export function DayStrip(strip: DayStripProps): ReactElement {
  if (useIsWide()) return <DaysByArrows {...strip} />;
  return (
    <ScrollView
      horizontal
      style={{ marginHorizontal: -GUTTER }}
      contentContainerStyle={{ paddingHorizontal: GUTTER, paddingBottom: space(1) }}
    >
      <DayChoices {...strip} label="Day" />
    </ScrollView>
  );
}
