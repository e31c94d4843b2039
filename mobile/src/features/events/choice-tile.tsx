import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Tappable, type TappableProps } from '@/ui/tappable';
import { MIN_TARGET, radius, useColors, type Color } from '@/ui/theme';

interface ChoiceTileProps extends Omit<TappableProps, 'children'> {
  isOn: boolean;
  children: (ink: Color) => ReactNode;
}

/** One cell of a grid of days or times. */
export function ChoiceTile({ isOn, style, children, ...props }: ChoiceTileProps): ReactElement {
  const { action, surface, outline } = useColors();
  const look = { backgroundColor: isOn ? action : surface, borderColor: isOn ? action : outline };
  return (
    <Tappable {...props} tintsOnHover aria-checked={isOn} style={[styles.tile, look, style]}>
      {children(isOn ? 'onAction' : 'text')}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  tile: {
    minHeight: MIN_TARGET,
    borderWidth: 1,
    borderRadius: radius.control,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
