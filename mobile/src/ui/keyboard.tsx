import { useContext, type ReactElement } from 'react';
import type { ScrollViewProps, ViewProps } from 'react-native';
import { KeyboardAvoidingView, KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { PinnedHeightContext } from './pinned-below';
import { space } from './theme';

export { KeyboardProvider } from 'react-native-keyboard-controller';

/** For the hint or the error under a field. */
const ROOM_UNDER_FIELD = space(10);

/** Pads its foot by as much as the keyboard covers, in step with the keyboard. */
export function AboveKeyboard(props: ViewProps): ReactElement {
  return (
    <KeyboardAvoidingView
      {...props}
      behavior="padding"
      automaticOffset
      // The keyboard may cover the room that was kept for the home bar.
      keyboardVerticalOffset={-useSafeAreaInsets().bottom}
    />
  );
}

/** Scrolls the focused field into view. */
export function FieldScrollView(props: ScrollViewProps): ReactElement {
  const bottomOffset = useContext(PinnedHeightContext) + ROOM_UNDER_FIELD;
  return <KeyboardAwareScrollView {...props} bottomOffset={bottomOffset} />;
}
