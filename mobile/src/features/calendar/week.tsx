import type { CalendarEntry } from '@open-house/contract/calendar/entry';
import { dayInWords } from '@open-house/contract/core/days';
import { formatHours, HOUR, millisecondsBetween, timeOfDay } from '@open-house/contract/core/time';
import { dotted } from '@open-house/contract/core/words';
import { timeInWords } from '@open-house/contract/showing-rules/hours';
import { router } from 'expo-router';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import type { Route } from '@/shell/route';
import { Card } from '@/ui/card';
import { Icon } from '@/ui/icon';
import { Column, Row } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { Tappable } from '@/ui/tappable';
import { Text } from '@/ui/text';
import { MIN_TARGET, space, useColors, useTone, type Tone } from '@/ui/theme';
import { Agenda, type DaysProps } from './agenda';
import { ENTRY_ICONS } from './entry-icons';
import { intoLanes, type Stretch } from './lanes';

const SHORTEST_HOURS = 0.5;
const HOUR_HEIGHT = (MIN_TARGET + 2) / SHORTEST_HOURS;
/** More entries side by side than this would be too thin to read or press. */
const MOST_LANES = 3;

/** In hours since midnight. */
function withHours(entry: CalendarEntry): (CalendarEntry & Stretch)[] {
  if (!entry.time) return [];
  const { start, end } = entry.time;
  const [hour = 0, minute = 0] = timeOfDay(start, entry.timeZone).split(':').map(Number);
  const top = Math.min(hour + minute / 60, 24 - SHORTEST_HOURS);
  const length = Math.max(millisecondsBetween(start, end) / HOUR, SHORTEST_HOURS);
  return [{ ...entry, top, bottom: Math.min(top + length, 24) }];
}

const headlineOf = ({ time, timeZone, title }: CalendarEntry): string =>
  dotted(time && formatHours(time, timeZone), title);

function toneOf({ clash, kind, isTentative }: CalendarEntry): Tone {
  if (clash) return 'warning';
  return kind === 'deadline' || isTentative ? 'neutral' : 'positive';
}

function Block({ entry, isTall }: { entry: CalendarEntry; isTall?: boolean }): ReactElement {
  const { kind, title, day, time, timeZone, address, detail, clash, route } = entry;
  const { ink, fill } = useTone(toneOf(entry));
  const borderColor = useColors()[ink];
  const lines = [kind !== 'tour' && address, time && formatHours(time, timeZone), detail].filter(
    Boolean,
  );
  return (
    <Tappable
      role="link"
      tintsOnHover
      aria-label={dotted(title, ...lines, dayInWords(day), clash)}
      onPress={() => router.push(route as Route)}
      style={[styles.block, { backgroundColor: fill, borderColor }]}
    >
      <Row gap={1}>
        <Icon of={clash ? TriangleAlert : ENTRY_ICONS[kind]} size={14} color={ink} />
        <Text size="caption" bold grow color={ink} numberOfLines={isTall || !time ? 2 : 1}>
          {title}
        </Text>
      </Row>
      {lines.slice(0, isTall ? undefined : 1).map((line, index) => (
        <Text key={index} size="caption" color={ink} numberOfLines={1}>
          {line}
        </Text>
      ))}
    </Tappable>
  );
}

/** A grid of the hours that are in use. A week with none, or too full for a grid, is an agenda. */
export function Week({ days, today, entries }: DaysProps): ReactElement {
  const borderColor = useColors().line;
  const timed = entries.flatMap(withHours);
  const placed = days.flatMap((day) => intoLanes(timed.filter((entry) => entry.day === day)));
  if (timed.length === 0 || placed.some(({ lanes }) => lanes > MOST_LANES))
    return <Agenda {...{ days, today, entries }} />;

  const first = Math.floor(Math.min(...timed.map(({ top }) => top)));
  const last = Math.ceil(Math.max(...timed.map(({ bottom }) => bottom)));
  const hours = Array.from({ length: last - first }, (_, step) => first + step);
  const clashes = entries.flatMap((entry) =>
    entry.clash ? `${dotted(dayInWords(entry.day), headlineOf(entry))}. ${entry.clash}` : [],
  );

  const band = (margin: ReactNode, cell: (day: string) => ReactNode): ReactElement => (
    <Row gap={0} align="stretch">
      <View style={styles.margin}>{margin}</View>
      {days.map((day) => (
        <View key={day} style={[styles.day, { borderColor }]}>
          {cell(day)}
        </View>
      ))}
    </Row>
  );

  const heading = (day: string): ReactElement => (
    <Column gap={0.5} style={styles.heading}>
      <Text size="small" center bold color={day === today ? 'action' : 'muted'} style={styles.date}>
        {day === today ? 'Today' : dayInWords(day)}
      </Text>
      {entries.map(
        (entry) => entry.day === day && !entry.time && <Block key={entry.id} entry={entry} />,
      )}
    </Column>
  );

  const grid = (day: string): ReactElement => (
    <>
      {hours.map((hour) => (
        <View key={hour} style={[styles.hour, { borderColor }]} />
      ))}
      {placed
        .filter((entry) => entry.day === day)
        .map(({ top, bottom, lane, lanes, ...entry }) => {
          const place: ViewStyle = {
            top: (top - first) * HOUR_HEIGHT,
            height: (bottom - top) * HOUR_HEIGHT,
            left: `${(100 * lane) / lanes}%`,
            width: `${100 / lanes}%`,
          };
          return (
            <View key={entry.id} style={[styles.place, place]}>
              <Block entry={entry} isTall={bottom - top >= 1} />
            </View>
          );
        })}
    </>
  );

  const hourLabels = hours.map((hour) => (
    <View key={hour} aria-hidden style={[styles.hour, { borderColor }]}>
      <Text size="caption" color="muted" center>
        {timeInWords(`${String(hour).padStart(2, '0')}:00`)}
      </Text>
    </View>
  ));

  return (
    <>
      {clashes.length > 0 && (
        <Notice tone="warning" title="Booked in two places" text={clashes.join('\n')} />
      )}
      <Card flush>
        {band(null, heading)}
        {band(hourLabels, grid)}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  margin: { width: space(14) },
  day: { flex: 1, minWidth: 0, borderLeftWidth: 1 },
  heading: { padding: space(0.5) },
  date: { paddingVertical: space(2) },
  hour: { height: HOUR_HEIGHT, borderTopWidth: 1 },
  place: { position: 'absolute', padding: 1 },
  block: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: MIN_TARGET,
    padding: space(1),
    borderLeftWidth: 2,
    borderRadius: space(1),
    overflow: 'hidden',
  },
});
