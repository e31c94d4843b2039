import type { KeyboardEvent, ReactElement, ReactNode } from 'react';
import {
  Platform,
  Pressable,
  type PressableProps,
  type Role,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useAction, type Action } from './use-action';

export interface TappableProps extends Omit<PressableProps, 'onPress' | 'style' | 'children'> {
  onPress: Action;
  /** For what has a shape of its own to tint under a mouse. */
  tintsOnHover?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode | ((isBusy: boolean) => ReactNode);
}

/** The key that should press each role, where react-native-web does not see to it. */
const UNHANDLED_KEYS: Partial<Record<Role, string>> = {
  checkbox: ' ',
  radio: ' ',
  switch: ' ',
  tab: ' ',
  link: 'Enter',
};

/** react-native-web adds `hovered`. */
interface PressState {
  pressed: boolean;
  hovered?: boolean;
}

// A mid gray darkens a light fill and lightens a dark one.
const TINT: ViewStyle = { boxShadow: 'inset 0 0 0 999px #80808018' };

/** The base of all that can be pressed. */
export function Tappable({
  onPress,
  role = 'button',
  disabled,
  tintsOnHover,
  style,
  children,
  ...props
}: TappableProps): ReactElement {
  const { run, isBusy } = useAction(onPress);

  function onKeyDown(event: KeyboardEvent): void {
    if (event.key !== UNHANDLED_KEYS[role] || disabled) return;
    event.preventDefault();
    run();
  }

  return (
    <Pressable
      {...props}
      {...(Platform.OS === 'web' && ({ onKeyDown } as object))}
      role={role}
      disabled={disabled}
      aria-busy={isBusy}
      onPress={run}
      style={({ pressed, hovered }: PressState) => [
        style,
        hovered && tintsOnHover && TINT,
        pressed && { opacity: 0.7 },
        disabled && { opacity: 0.45 },
      ]}
    >
      {typeof children === 'function' ? children(isBusy) : children}
    </Pressable>
  );
}
