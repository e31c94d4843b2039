import { NOT_ALLOWED } from '@open-house/contract/core/errors';
import { leadsApi } from '@open-house/contract/leads/endpoints';
import { teamsApi } from '@open-house/contract/teams/endpoints';
import type { OwnTeam } from '@open-house/contract/teams/team';
import Contact from 'lucide-react-native/icons/contact-round';
import Lock from 'lucide-react-native/icons/lock';
import { useState, type ReactElement } from 'react';
import { usePagedRead, useRead } from '@/api/queries';
import { useUser } from '@/api/session';
import { VerifiedOnly } from '@/features/agents/verified-only';
import { Chip } from '@/ui/chip';
import { ChipRail } from '@/ui/chip-rail';
import { ListScreen } from '@/ui/list-screen';
import { MessageScreen } from '@/ui/message-screen';
import { Empty } from '@/ui/states';
import { LeadCard } from './lead-card';

const TITLE = 'Leads';

function TeamLeads({ team: { id: teamId, seat: ownSeat } }: { team: OwnTeam }): ReactElement {
  const [agentId, setAgentId] = useState<string>();
  const members =
    useRead(teamsApi.roster, ownSeat === 'lead' ? { teamId } : null).data?.members ?? [];
  const agents = members.filter(({ seat }) => seat !== 'assistant');
  return (
    <ListScreen
      wide
      title={TITLE}
      query={usePagedRead(leadsApi.ofTeam, { teamId, agentId }, { keepPrevious: true })}
      renderItem={(lead) => <LeadCard teamId={teamId} lead={lead} agents={agents} />}
      empty={
        <Empty
          icon={Contact}
          title="No leads yet"
          hint="Visitors who leave their number at the team's listings show here."
        />
      }
    >
      {agents.length > 1 && (
        <ChipRail>
          {agents.map(({ id, name }) => (
            <Chip
              key={id}
              label={name}
              isOn={id === agentId}
              onPress={() => setAgentId(id === agentId ? undefined : id)}
            />
          ))}
        </ChipRail>
      )}
    </ListScreen>
  );
}

export function TeamLeadsScreen(): ReactElement {
  const { team } = useUser();
  if (!team)
    return (
      <MessageScreen
        title={TITLE}
        icon={Lock}
        headline={NOT_ALLOWED.message}
        hint="You are not in a team. Your own leads are in your client folder."
      />
    );
  return (
    <VerifiedOnly title={TITLE}>
      <TeamLeads team={team} />
    </VerifiedOnly>
  );
}
