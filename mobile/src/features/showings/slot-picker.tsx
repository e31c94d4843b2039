import { dayOf, formatTime, type Instant } from '@open-house/contract/core/time';
import { comingDays, describeZone } from '@open-house/contract/events/days';
import {
  DAYS_OFFERED,
  isFree,
  type FreeTimes,
} from '@open-house/contract/showing-rules/free-times';
import { slotsOn } from '@open-house/contract/showing-rules/slots';
import { MAX_SLOTS } from '@open-house/contract/showings/request-rules';
import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { ChoiceTile } from '@/features/events/choice-tile';
import { Column, Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { space, useTextGrowth } from '@/ui/theme';
import { toast } from '@/ui/toast';
import { useNow } from '@/ui/use-now';
import { DayStrip } from './day-strip';

const WIDTH_FOR_A_TIME = 90;

export interface SlotsProps {
  timeZone: string;
  slots: Instant[];
  onChange: (slots: Instant[]) => void;
}

/** A strip of days over that day's half hours, by the home's clocks. */
export function SlotPicker({
  timeZone,
  times,
  slots,
  onChange,
}: SlotsProps & { times: FreeTimes }): ReactElement {
  const roomFor = Math.floor(useWindowDimensions().width / (WIDTH_FOR_A_TIME * useTextGrowth()));
  const minWidth = `${99.9 / Math.max(2, Math.min(roomFor, 4))}%` as const;
  const now = useNow();
  const days = useMemo(() => {
    const [today = '', ...others] = comingDays(now, timeZone, DAYS_OFFERED);
    return slotsOn(today, timeZone, times).some((slot) => slot > now) ? [today, ...others] : others;
  }, [now, timeZone, times]);
  const [day = dayOf(now, timeZone), setDay] = useState(
    () =>
      days.find((each) => slotsOn(each, timeZone, times).some((slot) => isFree(times, slot))) ??
      days[0],
  );
  const offered = useMemo(() => slotsOn(day, timeZone, times), [day, timeZone, times]).filter(
    (slot) => slot > now,
  );

  function toggle(slot: Instant): void {
    if (slots.includes(slot)) onChange(slots.filter((other) => other !== slot));
    else if (slots.length < MAX_SLOTS) onChange([...slots, slot]);
    else toast.error(`You can pick ${MAX_SLOTS} times. Remove one first.`);
  }

  return (
    <Column>
      <DayStrip
        days={days}
        marked={slots.map((slot) => dayOf(slot, timeZone))}
        value={day}
        onChange={setDay}
      />

      <Row role="group" aria-label="Time" wrap gap={0} style={styles.grid}>
        {offered.map((slot) => {
          const isBlocked = !isFree(times, slot);
          return (
            <View key={slot} style={[styles.cell, { minWidth }]}>
              <ChoiceTile
                role="checkbox"
                isOn={slots.includes(slot)}
                disabled={isBlocked}
                onPress={() => toggle(slot)}
                style={styles.time}
              >
                {(ink) => (
                  <Text size="small" bold color={ink} style={isBlocked && styles.blocked}>
                    {formatTime(slot, timeZone)}
                  </Text>
                )}
              </ChoiceTile>
            </View>
          );
        })}
      </Row>
      <Text size="small" color="muted">
        {describeZone(timeZone)} A showing lasts {times.minutes} minutes.
        {offered.some((slot) => !isFree(times, slot)) &&
          " It can't be shown at the times crossed out."}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  grid: { margin: -space(1) },
  cell: { padding: space(1) },
  time: { paddingHorizontal: space(1) },
  blocked: { textDecorationLine: 'line-through' },
});
