import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useColors, type Color } from './theme';

export type IconType = LucideIcon;

interface IconProps {
  of: IconType;
  size?: number;
  color?: Color;
  filled?: boolean;
}

export function Icon({ of: Glyph, size = 20, color = 'text', filled }: IconProps): ReactElement {
  const ink = useColors()[color];
  return (
    <View aria-hidden>
      <Glyph size={size} color={ink} fill={filled ? ink : 'none'} strokeWidth={1.9} />
    </View>
  );
}
