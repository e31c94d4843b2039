import type { ReactElement } from 'react';
import { Avatar } from './avatar';
import { Column, Row } from './layout';
import { Text } from './text';

interface PersonHeadingProps {
  name: string;
  detail: string;
  photoId?: string | null;
}

export function PersonHeading({ name, detail, photoId }: PersonHeadingProps): ReactElement {
  return (
    <Row style={{ flexGrow: 1, flexShrink: 1 }}>
      <Avatar name={name} photoId={photoId} />
      <Column gap={0} grow>
        <Text bold>{name}</Text>
        <Text size="small" color="muted">
          {detail}
        </Text>
      </Column>
    </Row>
  );
}
