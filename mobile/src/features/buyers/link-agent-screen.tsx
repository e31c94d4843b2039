import type { AgentContact } from '@open-house/contract/agents/agent-profile';
import { buyersApi } from '@open-house/contract/buyers/endpoints';
import { formatPhone } from '@open-house/contract/core/phone';
import { dotted } from '@open-house/contract/core/words';
import { useLocalSearchParams } from 'expo-router';
import Briefcase from 'lucide-react-native/icons/briefcase-business';
import { useState, type ReactElement } from 'react';
import { useUser } from '@/api/session';
import { useWrite } from '@/api/writes';
import { AgentCard } from '@/features/agents/agent-card';
import { SharedAgentNotice } from '@/features/households/shared-agent-notice';
import { ThreadButton } from '@/features/messages/thread-button';
import { ContactAgentButton } from '@/features/visits/contact-agent-button';
import { Button } from '@/ui/button';
import { useConfirm } from '@/ui/confirm';
import { Row } from '@/ui/layout';
import { MessageScreen } from '@/ui/message-screen';
import { Screen } from '@/ui/screen';
import { Text } from '@/ui/text';
import { toast } from '@/ui/toast';
import { useScreenRouter } from '@/ui/use-screen-router';
import { AgentForm } from './agent-form';
import { WhatAgentSees } from './what-agent-sees';

const TITLE = 'Your agent';

interface PresentAgentProps {
  agent: AgentContact;
  isOnApp: boolean;
  onChange: () => void;
}

function PresentAgent({ agent, isOnApp, onChange }: PresentAgentProps): ReactElement {
  const { name, brokerage, phone } = agent;
  const save = useWrite(buyersApi.saveProfile);
  const { goBack } = useScreenRouter();
  const confirm = useConfirm();

  async function endLink(): Promise<void> {
    const message = `${name} is told, and stops seeing your activity. Hosts will see that you have no agent.`;
    if (!(await confirm({ title: 'End this link?', message, action: 'End link' }))) return;
    await save({ agentCode: null });
    goBack();
  }

  return (
    <Screen
      title={TITLE}
      footer={
        <Row wrap gap={2}>
          {isOnApp && <Button grow kind="quiet" label="End the link" onPress={endLink} />}
          <Button grow kind="secondary" label="Change agent" onPress={onChange} />
        </Row>
      }
    >
      <AgentCard
        name={name}
        detail={brokerage ?? dotted(phone && formatPhone(phone), 'Not on the app')}
      >
        <Row wrap gap={2}>
          {agent.userId && <ThreadButton grow label="Message" opening={{ with: 'agent' }} />}
          <ContactAgentButton grow agent={agent} label="Contact" />
        </Row>
        {isOnApp && <WhatAgentSees heading="What they see" />}
      </AgentCard>
      <SharedAgentNotice />
      <Text size="small" color="muted">
        When you check in, hosts are pointed to your agent. They never get your phone or email.
      </Text>
    </Screen>
  );
}

export function LinkAgentScreen(): ReactElement {
  const { role, buyerProfile: profile } = useUser();
  const { code } = useLocalSearchParams<{ code?: string }>();
  const { goBack } = useScreenRouter();
  const [isChanging, setChanging] = useState(Boolean(code) || !profile?.agent);

  function leave(): void {
    toast.success('Saved.');
    goBack();
  }

  if (role === 'agent') {
    return (
      <MessageScreen
        title={TITLE}
        icon={Briefcase}
        headline="This link is for buyers"
        hint="You're signed in as an agent."
      />
    );
  }
  return profile?.agent && !isChanging ? (
    <PresentAgent
      agent={profile.agent}
      isOnApp={profile.agentId !== null}
      onChange={() => setChanging(true)}
    />
  ) : (
    <AgentForm offeredCode={code} submitLabel="Save" onSaved={leave} />
  );
}
