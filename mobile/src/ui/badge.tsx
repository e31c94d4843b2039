import type { ReactElement } from 'react';
import { Icon, type IconType } from './icon';
import { Row } from './layout';
import { Text } from './text';
import { radius, space, useTone, type Tone } from './theme';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconType;
}

export function Badge({ label, tone = 'neutral', icon }: BadgeProps): ReactElement {
  const { ink, fill } = useTone(tone);
  return (
    <Row style={{ maxWidth: '100%' }}>
      <Row
        gap={1}
        style={{
          flexShrink: 1,
          backgroundColor: fill,
          borderRadius: radius.control,
          paddingHorizontal: space(2),
          paddingVertical: space(1),
        }}
      >
        {icon && <Icon of={icon} size={14} color={ink} />}
        <Text size="caption" bold color={ink}>
          {label}
        </Text>
      </Row>
    </Row>
  );
}
