import type { AgentContact } from '@open-house/contract/agents/agent-profile';
import { formatPhone } from '@open-house/contract/core/phone';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import MessageSquare from 'lucide-react-native/icons/message-square';
import Phone from 'lucide-react-native/icons/phone';
import { useState, type ReactElement } from 'react';
import { useDevice } from '@/device/device';
import { CallRow, EmailRow } from '@/features/contacts/reach-rows';
import { openThread } from '@/features/messages/thread-button';
import { Button } from '@/ui/button';
import { leaveFor } from '@/ui/leave-for';
import { ListRow, RowGroup } from '@/ui/list-row';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';

export function ContactAgentButton({
  agent,
  listingId,
  label = "Contact buyer's agent",
  grow,
}: {
  agent: AgentContact;
  /** With it, an agent who is on the app can be messaged about this home. */
  listingId?: string | null;
  label?: string;
  grow?: boolean;
}): ReactElement | null {
  const { composer } = useDevice();
  const [isOpen, setOpen] = useState(false);
  const { userId: agentId, name, brokerage, phone, email } = agent;
  if (!phone && !email) return null;

  const close = (): void => setOpen(false);

  return (
    <>
      <Button
        kind="secondary"
        compact
        grow={grow}
        icon={Phone}
        label={label}
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <Sheet title={name} onClose={close}>
          {brokerage && <Text color="muted">{brokerage}</Text>}
          <RowGroup>
            {agentId && listingId && (
              <ListRow
                icon={MessageCircle}
                title="Message"
                detail="In Open House"
                onPress={() => {
                  close();
                  openThread({ with: 'agents', listingId, agentId });
                }}
              />
            )}
            {phone && <CallRow phone={phone} onLeft={close} />}
            {phone && (
              <ListRow
                icon={MessageSquare}
                title="Text"
                detail={formatPhone(phone)}
                onPress={() => leaveFor(composer.open([phone], '').finally(close))}
              />
            )}
            {email && <EmailRow email={email} onLeft={close} />}
          </RowGroup>
        </Sheet>
      )}
    </>
  );
}
