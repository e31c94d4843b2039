import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, type IconType } from './icon';
import { Tappable } from './tappable';
import { Text } from './text';
import { MIN_TARGET, space, useColors } from './theme';
import type { Action } from './use-action';

interface ChipProps {
  label: string;
  isOn?: boolean;
  role?: 'radio' | 'checkbox' | 'button';
  icon?: IconType;
  /** Cuts a long label short, so that the next chip in a rail still shows. */
  narrow?: boolean;
  disabled?: boolean;
  onPress: Action;
}

export function Chip({
  label,
  isOn = false,
  role = 'checkbox',
  icon = isOn ? Check : undefined,
  narrow,
  ...props
}: ChipProps): ReactElement {
  const colors = useColors();
  const ink = isOn ? 'onAction' : 'text';
  const look = isOn
    ? { backgroundColor: colors.action, borderColor: colors.action }
    : { backgroundColor: colors.surface, borderColor: colors.outline };
  return (
    <Tappable
      {...props}
      tintsOnHover
      role={role}
      aria-checked={role === 'button' ? undefined : isOn}
      style={[styles.chip, narrow && styles.narrow, look]}
    >
      {icon && <Icon of={icon} size={16} color={ink} />}
      <Text
        size="small"
        bold
        color={ink}
        numberOfLines={narrow ? 1 : undefined}
        style={narrow && styles.shrinks}
      >
        {label}
      </Text>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: MIN_TARGET,
    minWidth: space(14),
    maxWidth: '100%',
    paddingHorizontal: space(3),
    paddingVertical: space(1),
    borderRadius: MIN_TARGET / 2,
    borderWidth: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space(1),
  },
  narrow: { maxWidth: space(56) },
  shrinks: { flexShrink: 1 },
});
