import type { ReactElement, ReactNode } from 'react';
import { Avatar } from '@/ui/avatar';
import { Card } from '@/ui/card';
import { Column, Divider, Row } from '@/ui/layout';
import { Text } from '@/ui/text';

interface AgentCardProps {
  name: string;
  detail: string;
  photoId?: string | null;
  children: ReactNode;
}

export function AgentCard({ name, detail, photoId, children }: AgentCardProps): ReactElement {
  return (
    <Card role="group" aria-label={name}>
      <Row>
        <Avatar name={name} photoId={photoId} size={52} />
        <Column gap={0} grow>
          <Text bold>{name}</Text>
          <Text size="small" color="muted">
            {detail}
          </Text>
        </Column>
      </Row>
      <Divider />
      {children}
    </Card>
  );
}
