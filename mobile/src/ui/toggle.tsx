import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check-big';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Icon } from './icon';
import { Column, Row } from './layout';
import { Tappable } from './tappable';
import { Text } from './text';
import { MIN_TARGET, radius, space, useColors } from './theme';

interface ToggleProps {
  label: string;
  hint?: string;
  isOn: boolean;
  /** A switch takes effect at once; a checkbox waits for its form. */
  role?: 'checkbox' | 'switch';
  disabled?: boolean;
  onChange: (isOn: boolean) => unknown;
}

export function Toggle({
  label,
  hint,
  isOn,
  role = 'checkbox',
  disabled,
  onChange,
}: ToggleProps): ReactElement {
  const { action, outline, surface } = useColors();
  return (
    <Tappable
      role={role}
      aria-checked={isOn}
      disabled={disabled}
      onPress={() => onChange(!isOn)}
      style={styles.row}
    >
      {(isBusy) => (
        <>
          <Row grow align="flex-start">
            {role === 'checkbox' && (
              <Icon
                of={isOn ? SquareCheck : Square}
                size={24}
                color={isOn ? 'action' : 'outline'}
              />
            )}
            <Column gap={0} grow>
              <Text>{label}</Text>
              {hint && (
                <Text size="small" color="muted">
                  {hint}
                </Text>
              )}
            </Column>
          </Row>
          {role === 'switch' && (
            <Column
              align={isOn ? 'flex-end' : 'flex-start'}
              style={[styles.track, { backgroundColor: isOn ? action : outline }]}
            >
              <View style={[styles.thumb, { backgroundColor: surface }]}>
                {isBusy && <ActivityIndicator aria-hidden color={action} />}
              </View>
            </Column>
          )}
        </>
      )}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: MIN_TARGET, flexDirection: 'row', alignItems: 'center', gap: space(3) },
  track: { width: space(13), padding: space(1), borderRadius: radius.pill },
  thumb: { justifyContent: 'center', width: space(6), height: space(6), borderRadius: radius.pill },
});
