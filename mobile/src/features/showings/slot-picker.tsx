import {
  dayOf,
  formatDay,
  formatMoment,
  formatTime,
  type Instant,
} from '@open-house/contract/core/time';
import { comingDays, describeZone } from '@open-house/contract/events/days';
import type { Span } from '@open-house/contract/events/span';
import { MAX_SLOTS, slotRefusal } from '@open-house/contract/showings/showing-rules';
import { slotsOn } from '@open-house/contract/showings/slots';
import X from 'lucide-react-native/icons/x';
import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Chip } from '@/ui/chip';
import { Column, Row } from '@/ui/layout';
import { Tappable, type TappableProps } from '@/ui/tappable';
import { Text } from '@/ui/text';
import { MIN_TARGET, radius, space, useColors, type Color } from '@/ui/theme';
import { toast } from '@/ui/toast';
import { useNow } from '@/ui/use-now';

const DAYS_OFFERED = 28;

interface TileProps extends Omit<TappableProps, 'children'> {
  isOn: boolean;
  style?: StyleProp<ViewStyle>;
  children: (ink: Color) => ReactNode;
}

function Tile({ isOn, style, children, ...props }: TileProps): ReactElement {
  const { action, surface, outline } = useColors();
  const look = { backgroundColor: isOn ? action : surface, borderColor: isOn ? action : outline };
  return (
    <Tappable {...props} aria-checked={isOn} style={[styles.tile, look, style]}>
      {children(isOn ? 'onAction' : 'text')}
    </Tappable>
  );
}

interface DayTileProps {
  day: string;
  isOn: boolean;
  hasPick: boolean;
  onPress: () => void;
}

function DayTile({ day, hasPick, ...tile }: DayTileProps): ReactElement {
  const colors = useColors();
  const label = formatDay(day, 'UTC');
  const [weekday, month, number] = label.split(/,? /);
  return (
    <Tile {...tile} role="radio" aria-label={label} style={styles.day}>
      {(ink) => (
        <>
          <Text size="caption" bold color={ink}>
            {weekday}
          </Text>
          <Text size="title" color={ink}>
            {number}
          </Text>
          <Text size="caption" color={ink}>
            {month}
          </Text>
          {hasPick && (
            <View style={[styles.dot, { backgroundColor: colors[tile.isOn ? ink : 'action'] }]} />
          )}
        </>
      )}
    </Tile>
  );
}

interface SlotsProps {
  timeZone: string;
  slots: Instant[];
  onChange: (slots: Instant[]) => void;
}

/** A strip of days over that day's half hours, by the home's clocks. */
export function SlotPicker({
  timeZone,
  blocked,
  slots,
  onChange,
}: SlotsProps & { blocked: Span[] }): ReactElement {
  const now = useNow();
  const days = useMemo(() => {
    const [today = '', ...others] = comingDays(now, timeZone, DAYS_OFFERED);
    return slotsOn(today, timeZone).some((slot) => slot > now) ? [today, ...others] : others;
  }, [now, timeZone]);
  const [day = dayOf(now, timeZone), setDay] = useState(days[0]);
  const offered = useMemo(() => slotsOn(day, timeZone), [day, timeZone]).filter(
    (slot) => slot > now,
  );

  function toggle(slot: Instant): void {
    if (slots.includes(slot)) onChange(slots.filter((other) => other !== slot));
    else if (slots.length < MAX_SLOTS) onChange([...slots, slot]);
    else toast.error(`You can pick ${MAX_SLOTS} times. Remove one first.`);
  }

  return (
    <Column>
      <ScrollView horizontal contentContainerStyle={styles.strip}>
        <Row role="radiogroup" aria-label="Day" gap={2}>
          {days.map((each) => (
            <DayTile
              key={each}
              day={each}
              isOn={each === day}
              hasPick={slots.some((slot) => dayOf(slot, timeZone) === each)}
              onPress={() => setDay(each)}
            />
          ))}
        </Row>
      </ScrollView>
      <Row role="group" aria-label="Time" wrap gap={0} style={styles.grid}>
        {offered.map((slot) => {
          const isBlocked = slotRefusal(slot, blocked, now) !== null;
          return (
            <View key={slot} style={styles.cell}>
              <Tile
                role="checkbox"
                isOn={slots.includes(slot)}
                disabled={isBlocked}
                onPress={() => toggle(slot)}
              >
                {(ink) => (
                  <Text size="small" bold color={ink} style={isBlocked && styles.blocked}>
                    {formatTime(slot, timeZone)}
                  </Text>
                )}
              </Tile>
            </View>
          );
        })}
      </Row>
      <Text size="small" color="muted">
        {describeZone(timeZone)}
        {offered.some((slot) => slotRefusal(slot, blocked, now)) &&
          " It can't be shown at the times crossed out."}
      </Text>
    </Column>
  );
}

/** The picks so far, from any day. A tap takes one back. */
export function PickedSlots({ timeZone, slots, onChange }: SlotsProps): ReactElement {
  return (
    <Row wrap gap={2}>
      {slots.map((slot) => (
        <Chip
          key={slot}
          isOn
          icon={X}
          label={formatMoment(slot, timeZone)}
          onPress={() => onChange(slots.filter((other) => other !== slot))}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  tile: {
    minHeight: MIN_TARGET,
    borderWidth: 1,
    borderRadius: radius.control,
    alignItems: 'center',
    justifyContent: 'center',
  },
  day: { minWidth: space(15), padding: space(2) },
  dot: {
    position: 'absolute',
    top: space(1),
    right: space(1),
    width: space(2),
    height: space(2),
    borderRadius: radius.pill,
  },
  strip: { paddingBottom: space(2) },
  grid: { margin: -space(1) },
  cell: { minWidth: '25%', padding: space(1) },
  blocked: { textDecorationLine: 'line-through' },
});
