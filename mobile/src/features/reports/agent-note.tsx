import type { ReportContent } from '@open-house/contract/reports/report';
import type { ReactElement } from 'react';
import { Avatar } from '@/ui/avatar';
import { Card } from '@/ui/card';
import { Column, Row } from '@/ui/layout';
import { Text } from '@/ui/text';

export function AgentNote({
  agent,
  note,
}: Pick<ReportContent, 'agent' | 'note'>): ReactElement | null {
  if (!agent && !note) return null;
  return (
    <Card role="group" aria-label="Agent's note">
      {agent && (
        <Row>
          <Avatar name={agent.name} photoId={agent.photoId} />
          <Column gap={0} grow>
            <Text bold>{agent.name}</Text>
            <Text size="small" color="muted">
              {agent.brokerage}
            </Text>
          </Column>
        </Row>
      )}
      {note ? <Text>{note}</Text> : null}
    </Card>
  );
}
