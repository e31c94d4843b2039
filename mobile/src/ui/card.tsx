import type { ReactElement } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';
import { Tappable } from './tappable';
import { radius, space, useColors } from './theme';
import type { Action } from './use-action';

interface CardProps extends ViewProps {
  /** Makes the whole card a link. It may then hold no other control. */
  onPress?: Action;
  /** No padding or gaps, for a photo or rows that reach the edges. */
  flush?: boolean;
}

export function Card({ onPress, flush, style, children, ...props }: CardProps): ReactElement {
  const { surface, line } = useColors();
  const look: ViewStyle = {
    backgroundColor: surface,
    borderColor: line,
    borderWidth: 1,
    borderRadius: radius.card,
    overflow: 'hidden',
    ...(!flush && { padding: space(4), gap: space(3) }),
  };
  if (!onPress)
    return (
      <View {...props} style={[look, style]}>
        {children}
      </View>
    );
  return (
    <Tappable role="link" tintsOnHover {...props} onPress={onPress} style={[look, style]}>
      {children}
    </Tappable>
  );
}
