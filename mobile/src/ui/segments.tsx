import { valuesOf } from '@open-house/contract/core/words';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Row } from './layout';
import { Tappable } from './tappable';
import { Text } from './text';
import { MIN_TARGET, radius, space, useColors } from './theme';
import { useEqualShare } from './use-equal-share';

interface SegmentsProps<Value extends string> {
  label: string;
  options: Readonly<Record<Value, string>>;
  value: NoInfer<Value>;
  onChange: (value: NoInfer<Value>) => unknown;
}

/** Switches a screen between two or three views. */
export function Segments<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentsProps<Value>): ReactElement {
  const { sunken, surface, outline } = useColors();
  const equalShare = useEqualShare('min-content');
  return (
    <Row
      role="radiogroup"
      aria-label={label}
      gap={0}
      align="stretch"
      wrap
      style={[styles.track, { backgroundColor: sunken }]}
    >
      {valuesOf(options).map((option) => {
        const isOn = option === value;
        return (
          <Tappable
            key={option}
            role="radio"
            aria-checked={isOn}
            onPress={() => onChange(option)}
            style={[
              styles.segment,
              equalShare,
              isOn && { backgroundColor: surface, borderColor: outline },
            ]}
          >
            <Text size="small" bold center color={isOn ? 'text' : 'muted'}>
              {options[option]}
            </Text>
          </Tappable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  track: { borderRadius: radius.control, maxWidth: space(105) },
  segment: {
    minHeight: MIN_TARGET,
    paddingHorizontal: space(2),
    justifyContent: 'center',
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: 'transparent',
  },
});
