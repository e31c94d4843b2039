import type { ReportContent } from '@open-house/contract/reports/report';
import type { ReactElement } from 'react';
import { Letterhead } from '@/features/brands/letterhead';
import { Card } from '@/ui/card';
import { Text } from '@/ui/text';
import { space } from '@/ui/theme';

export function AgentNote({
  agent,
  note,
}: Pick<ReportContent, 'agent' | 'note'>): ReactElement | null {
  if (!agent && !note) return null;
  return (
    <Card
      role="group"
      aria-label="Agent's note"
      style={agent?.color ? { borderTopWidth: space(1), borderTopColor: agent.color } : null}
    >
      {agent && <Letterhead {...agent} detail={agent.brokerage} />}
      {note ? <Text>{note}</Text> : null}
    </Card>
  );
}
