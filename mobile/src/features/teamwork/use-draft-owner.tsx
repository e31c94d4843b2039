import { teamsApi } from '@open-house/contract/teams/endpoints';
import { isWorkingAgent } from '@open-house/contract/teams/team';
import { useState, type ReactElement } from 'react';
import { useRead } from '@/api/queries';
import { useUser } from '@/api/session';
import { Choices } from '@/ui/form/choice-field';
import { FieldFrame } from '@/ui/form/field';

const LABEL = 'Lead agent';

/** Lets an assistant say whose a new draft is. Anyone else gets neither an id nor a field. */
export function useDraftOwner(): { agentId?: string; field?: ReactElement } {
  const { id: ownId, team } = useUser();
  const roster = useRead(teamsApi.roster, team?.seat === 'assistant' ? { teamId: team.id } : null);
  const agents = roster.data?.members.filter(
    (member) => isWorkingAgent(member) || (member.id === ownId && member.isVerified),
  );
  const [agentId = agents?.[0]?.id, setAgentId] = useState<string>();
  if (!agents || agents.length < 2) return { agentId };
  const options = agents.map(({ id, name }) => [id, name] as const);
  return {
    agentId,
    field: (
      <FieldFrame label={LABEL} hint="They check the draft and publish it.">
        <Choices label={LABEL} options={options} value={agentId} onChange={setAgentId} />
      </FieldFrame>
    ),
  };
}
