import type { ReactElement } from 'react';
import { Avatar } from '@/ui/avatar';
import { Column, Row } from '@/ui/layout';
import { Text } from '@/ui/text';

export function PersonHeading({ name, detail }: { name: string; detail: string }): ReactElement {
  return (
    <Row style={{ flexGrow: 1, flexShrink: 1 }}>
      <Avatar name={name} />
      <Column gap={0} grow>
        <Text bold>{name}</Text>
        <Text size="small" color="muted">
          {detail}
        </Text>
      </Column>
    </Row>
  );
}
