import DoorOpen from 'lucide-react-native/icons/door-open';
import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { Icon } from '@/ui/icon';
import { Row } from '@/ui/layout';
import { Text } from '@/ui/text';

export function Brand({ style }: { style?: StyleProp<ViewStyle> }): ReactElement {
  return (
    <Row gap={2} style={style}>
      <Icon of={DoorOpen} size={26} color="action" />
      <Text size="title" color="action" allowFontScaling={false}>
        Open House
      </Text>
    </Row>
  );
}
