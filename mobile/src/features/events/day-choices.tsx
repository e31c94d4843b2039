import { dayInWords, type Day } from '@open-house/contract/core/days';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { radius, space, useColors } from '@/ui/theme';
import { ChoiceTile } from './choice-tile';

interface DayChoicesProps {
  label: string;
  days: Day[];
  /** Those that get a dot. */
  marked?: Day[];
  value: Day | undefined;
  onChange: (day: Day) => void;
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
        const words = dayInWords(day);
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
