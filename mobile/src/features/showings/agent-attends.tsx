import { showingsApi } from '@open-house/contract/showings/endpoints';
import type { ShowingRequest } from '@open-house/contract/showings/showing-request';
import type { ReactElement } from 'react';
import { useWrite } from '@/api/writes';
import { Card } from '@/ui/card';
import { useConfirm } from '@/ui/confirm';
import { Toggle } from '@/ui/toggle';

const STAY_AWAY = {
  title: 'Let your client go without you?',
  message: 'The showing was approved with you there, so it will need approval again.',
  action: "I won't attend",
};

/** For a buyer's agent, before their client's showing starts. */
export function AgentAttends({ request }: { request: ShowingRequest }): ReactElement {
  const confirm = useConfirm();
  const setAgentAttends = useWrite(showingsApi.setAgentAttends);

  async function change(agentAttends: boolean): Promise<void> {
    const losesBooking = !agentAttends && request.hostAttends === false;
    if (losesBooking && !(await confirm(STAY_AWAY))) return;
    await setAgentAttends({ requestId: request.id, agentAttends });
  }

  return (
    <Card>
      <Toggle
        role="switch"
        label="I attend with my client"
        hint="You then get the instructions and entry code, and your safety timer covers it."
        isOn={request.isAttending}
        onChange={change}
      />
    </Card>
  );
}
