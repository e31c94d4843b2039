import type { KeyboardEvent, ReactElement, ReactNode } from 'react';
import {
  Platform,
  Pressable,
  type GestureResponderEvent,
  type PressableProps,
  type Role,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { isSecondTap, notePointer } from './double-tap';
import { useAction, type Action } from './use-action';

export interface TappableProps extends Omit<PressableProps, 'onPress' | 'style' | 'children'> {
  onPress: Action;
  /** For what has a shape of its own to tint under a mouse. The rule is in index.html. */
  tintsOnHover?: boolean;
  /** For a stepper, where each of several quick taps counts. Elsewhere a double tap acts once. */
  repeats?: boolean;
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

/** The base of all that can be pressed. */
export function Tappable({
  onPress,
  role = 'button',
  disabled,
  tintsOnHover,
  repeats,
  style,
  children,
  ...props
}: TappableProps): ReactElement {
  const { run, isBusy } = useAction(onPress);

  function press(event?: GestureResponderEvent): void {
    if (repeats || !event || !isSecondTap(event)) run();
  }

  function onKeyDown(event: KeyboardEvent): void {
    if (event.key !== UNHANDLED_KEYS[role] || disabled) return;
    event.preventDefault();
    run();
  }

  return (
    <Pressable
      {...props}
      {...(Platform.OS === 'web' &&
        ({ onKeyDown, onPointerDown: notePointer, dataSet: { tintsOnHover } } as object))}
      role={role}
      disabled={disabled}
      aria-busy={isBusy}
      onPress={press}
      style={({ pressed }) => [style, pressed && { opacity: 0.7 }, disabled && { opacity: 0.45 }]}
    >
      {typeof children === 'function' ? children(isBusy) : children}
    </Pressable>
  );
}
