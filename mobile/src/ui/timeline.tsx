import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Avatar } from './avatar';
import type { IconType } from './icon';
import { Column, Row } from './layout';
import { space, useColors, type Tone } from './theme';

interface TimelineStepProps {
  icon: IconType;
  tone?: Tone;
  isLast?: boolean;
  children: ReactNode;
}

/** Stack these with no gap, and their rails join into one line. */
export function TimelineStep({ icon, tone, isLast, children }: TimelineStepProps): ReactElement {
  const { line } = useColors();
  return (
    <Row align="stretch">
      <Column gap={0} align="center">
        <Avatar icon={icon} tone={tone} size={36} />
        {!isLast && <View style={{ flex: 1, width: 2, backgroundColor: line }} />}
      </Column>
      <Column gap={2} grow style={{ paddingTop: space(1), paddingBottom: space(6) }}>
        {children}
      </Column>
    </Row>
  );
}
