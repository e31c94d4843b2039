import { formatPhone } from '@open-house/contract/core/phone';
import { formatDay } from '@open-house/contract/core/time';
import { dotted } from '@open-house/contract/core/words';
import { leadsApi, type Lead } from '@open-house/contract/leads/endpoints';
import { isWorkingAgent, type Member } from '@open-house/contract/teams/team';
import House from 'lucide-react-native/icons/house';
import Mail from 'lucide-react-native/icons/mail';
import Phone from 'lucide-react-native/icons/phone';
import { useState, type ReactElement } from 'react';
import { useWrite } from '@/api/writes';
import { Avatar } from '@/ui/avatar';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { IconLine } from '@/ui/icon-line';
import { Column, Divider, Row } from '@/ui/layout';
import { ListRow, RowGroup } from '@/ui/list-row';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { toast } from '@/ui/toast';

interface LeadCardProps {
  teamId: string;
  lead: Lead;
  /** Empty for a reader who may not reassign. */
  agents: Member[];
}

export function LeadCard({ teamId, lead, agents }: LeadCardProps): ReactElement {
  const reassign = useWrite(leadsApi.reassign);
  const [isChoosing, setChoosing] = useState(false);
  const others = agents.filter((agent) => isWorkingAgent(agent) && agent.id !== lead.agentId);

  async function giveTo(agent: Member): Promise<void> {
    await reassign({ teamId, visitId: lead.id, agentId: agent.id });
    setChoosing(false);
    toast.success(`${lead.name} is now with ${agent.name}.`);
  }

  return (
    <Card role="article" aria-label={lead.name}>
      <Column gap={1}>
        <Text bold>{lead.name}</Text>
        {lead.phone && (
          <IconLine
            icon={Phone}
            text={dotted(formatPhone(lead.phone), !lead.textConsent && 'No texts')}
          />
        )}
        {lead.email && (
          <IconLine icon={Mail} text={dotted(lead.email, !lead.emailConsent && 'No emails')} />
        )}
        <IconLine icon={House} text={dotted(lead.address, formatDay(lead.checkedInAt))} />
      </Column>
      {agents.length > 0 && (
        <>
          <Divider />
          <Row gap={2}>
            <Avatar name={lead.agentName} size={32} />
            <Text size="small" grow>
              {lead.agentName}
            </Text>
            {others.length > 0 && (
              <Button kind="quiet" compact label="Reassign" onPress={() => setChoosing(true)} />
            )}
          </Row>
        </>
      )}
      {isChoosing && (
        <Sheet title={`Reassign ${lead.name}`} onClose={() => setChoosing(false)}>
          <Text color="muted">Their contact, its notes and any consent go with them.</Text>
          <RowGroup>
            {others.map((agent) => (
              <ListRow
                key={agent.id}
                leading={<Avatar name={agent.name} photoId={agent.photoId} />}
                title={agent.name}
                onPress={() => giveTo(agent)}
              />
            ))}
          </RowGroup>
        </Sheet>
      )}
    </Card>
  );
}
