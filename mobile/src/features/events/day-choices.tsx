import { formatDay } from '@open-house/contract/core/time';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { radius, space, useColors } from '@/ui/theme';
import { ChoiceTile } from './choice-tile';

interface DayChoicesProps {
  label: string;
  /** As YYYY-MM-DD. */
  days: string[];
  /** Those that get a dot. */
  marked?: string[];
  value: string | undefined;
  onChange: (day: string) => void;
}

export function DayChoices({
  label,
  days,
  marked,
  value,
  onChange,
}: DayChoicesProps): ReactElement {
  const { action, onAction } = useColors();
  return (
    <Row role="radiogroup" aria-label={label} gap={2}>
      {days.map((day) => {
        const words = formatDay(day, 'UTC');
        const [weekday, month, number] = words.split(/,? /);
        const isOn = day === value;
        return (
          <ChoiceTile
            key={day}
            role="radio"
            aria-label={words}
            isOn={isOn}
            onPress={() => onChange(day)}
            style={styles.day}
          >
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
                {marked?.includes(day) && (
                  <View style={[styles.dot, { backgroundColor: isOn ? onAction : action }]} />
                )}
              </>
            )}
          </ChoiceTile>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  day: { flexGrow: 1, minWidth: space(15), padding: space(2) },
  dot: {
    position: 'absolute',
    top: space(1),
    right: space(1),
    width: space(2),
    height: space(2),
    borderRadius: radius.pill,
  },
});
