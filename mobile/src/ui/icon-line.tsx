import type { ReactElement } from 'react';
import type { IconType } from './icon';
import { Row } from './layout';
import { LeadingIcon } from './leading-icon';
import { Text } from './text';
import type { Color } from './theme';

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
  return (
    <Row gap={2} align="flex-start" style={{ maxWidth: '100%' }}>
      <LeadingIcon beside="small" of={icon} size={16} color={color} />
      <Text size="small" color={color}>
        {text}
      </Text>
    </Row>
  );
}
