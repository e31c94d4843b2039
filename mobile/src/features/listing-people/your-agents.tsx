import { listingPeopleApi } from '@open-house/contract/listing-people/endpoints';
import type { ReactElement } from 'react';
import { useRead } from '@/api/queries';
import { AgentRow } from '@/features/agents/agent-row';
import { RowGroup } from '@/ui/list-row';

/** Heads each of a seller's tabs. */
export function YourAgents(): ReactElement | null {
  const agents = useRead(listingPeopleApi.sellersAgents, {}, { keepOffline: true }).data?.items;
  if (!agents?.length) return null;
  return (
    <RowGroup>
      {agents.map((agent) => (
        <AgentRow key={agent.id} agent={agent} detail="Your agent" />
      ))}
    </RowGroup>
  );
}
