import type { agentsApi } from '@open-house/contract/agents/endpoints';
import { buyersApi } from '@open-house/contract/buyers/endpoints';
import type { Output } from '@open-house/contract/core/endpoint';
import type { ReactElement } from 'react';
import { useUser } from '@/api/session';
import { useWrite } from '@/api/writes';
import { AgentCard } from '@/features/agents/agent-card';
import { Button } from '@/ui/button';
import { Notice } from '@/ui/notice';
import { Sheet } from '@/ui/sheet';
import { WhatAgentSees } from './what-agent-sees';

export type AgentToLink = Output<typeof agentsApi.preview> & { agentCode: string };

interface LinkSheetProps {
  agent: AgentToLink;
  onLinked: () => void;
  onClose: () => void;
}

/** The only way to link an agent, so the buyer has always seen who it is and what they will see. */
export function LinkSheet({ agent, onLinked, onClose }: LinkSheetProps): ReactElement {
  const profile = useUser().buyerProfile;
  const saveProfile = useWrite(buyersApi.saveProfile);

  async function link(): Promise<void> {
    await saveProfile({ agentCode: agent.agentCode });
    onClose();
    onLinked();
  }

  return (
    <Sheet
      title="Is this your agent?"
      onClose={onClose}
      footer={<Button label="Link this agent" onPress={link} />}
    >
      <AgentCard name={agent.name} detail={agent.brokerage} photoId={agent.photoId}>
        <WhatAgentSees heading="What they will see, until either of you ends the link" />
      </AgentCard>
      {profile?.agent && profile.agentId !== agent.id && (
        <Notice tone="warning" text={`They take the place of ${profile.agent.name}.`} />
      )}
    </Sheet>
  );
}
