import House from 'lucide-react-native/icons/house';
import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { Icon } from '@/ui/icon';
import { Column } from '@/ui/layout';
import { Text } from '@/ui/text';
import { useColors } from '@/ui/theme';

/** Says so in words, since a bare frame looks like a photo that is still loading. */
export function NoPhotos({ style }: { style: StyleProp<ViewStyle> }): ReactElement {
  const backgroundColor = useColors().sunken;
  return (
    <Column gap={1} align="center" justify="center" style={[{ backgroundColor }, style]}>
      <Icon of={House} size={36} color="outline" />
      <Text size="small" color="muted">
        No photos yet
      </Text>
    </Column>
  );
}
