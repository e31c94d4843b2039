import { light } from '@open-house/contract/core/theme';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check-big';
import type { ReactElement } from 'react';
import { ActivityIndicator, Platform, StyleSheet, Switch, View } from 'react-native';
import { Column, Row } from './layout';
import { LeadingIcon } from './leading-icon';
import { Tappable } from './tappable';
import { Text } from './text';
import { MIN_TARGET, space, useColors } from './theme';

interface ToggleProps {
  label: string;
  hint?: string;
  isOn: boolean;
  /** A switch takes effect at once; a checkbox waits for its form. */
  role?: 'checkbox' | 'switch';
  disabled?: boolean;
  onChange: (isOn: boolean) => unknown;
}

/** The platform's switch, to look at. Its row is the control, so that the words can be tapped too. */
function SwitchMark({ isOn }: { isOn: boolean }): ReactElement {
  const { action, outline } = useColors();
  const isWeb = Platform.OS === 'web';
  return (
    <View aria-hidden {...(isWeb && { inert: true })} style={{ pointerEvents: 'none' }}>
      <Switch
        value={isOn}
        trackColor={{ false: outline, true: action }}
        thumbColor={Platform.OS === 'ios' ? undefined : light.surface}
        {...(isWeb && { activeThumbColor: light.surface, style: { height: space(6) } })}
      />
    </View>
  );
}

export function Toggle({
  label,
  hint,
  isOn,
  role = 'checkbox',
  disabled,
  onChange,
}: ToggleProps): ReactElement {
  const { action } = useColors();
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
              <LeadingIcon
                beside="body"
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
          {role === 'switch' && isBusy && <ActivityIndicator aria-hidden color={action} />}
          {role === 'switch' && <SwitchMark isOn={isOn} />}
        </>
      )}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: MIN_TARGET, flexDirection: 'row', alignItems: 'center', gap: space(3) },
});
