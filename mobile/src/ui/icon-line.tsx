import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { Icon, type IconType } from './icon';
import { Column, Row } from './layout';
import { Text } from './text';
import { typeSizes, type Color } from './theme';

/** One small fact, led by its icon. */
export function IconLine({
  icon,
  text,
  color = 'muted',
}: {
  icon: IconType;
  text: string;
  color?: Color;
}): ReactElement {
  const { fontScale } = useWindowDimensions();
  return (
    <Row gap={2} align="flex-start" style={{ maxWidth: '100%' }}>
      <Column justify="center" style={{ height: typeSizes.small.lineHeight * fontScale }}>
        <Icon of={icon} size={16} color={color} />
      </Column>
      <Text size="small" color={color}>
        {text}
      </Text>
    </Row>
  );
}
