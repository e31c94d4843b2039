import type { AgentContact } from '@open-house/contract/agents/agent-profile';
import { formatPhone } from '@open-house/contract/core/phone';
import Mail from 'lucide-react-native/icons/mail';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import MessageSquare from 'lucide-react-native/icons/message-square';
import Phone from 'lucide-react-native/icons/phone';
import { useState, type ReactElement } from 'react';
import { useDevice } from '@/device/device';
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
}: {
  agent: AgentContact;
  /** With it, an agent who is on the app can be messaged about this home. */
  listingId?: string | null;
  label?: string;
}): ReactElement | null {
  const { otherApps, composer } = useDevice();
  const [isOpen, setOpen] = useState(false);
  const { userId: agentId, name, brokerage, phone, email } = agent;
  if (!phone && !email) return null;

  const reach = (opening: Promise<string>): Promise<void> =>
    leaveFor(opening.finally(() => setOpen(false)));

  return (
    <>
      <Button kind="secondary" compact icon={Phone} label={label} onPress={() => setOpen(true)} />
      {isOpen && (
        <Sheet title={name} onClose={() => setOpen(false)}>
          {brokerage && <Text color="muted">{brokerage}</Text>}
          <RowGroup>
            {agentId && listingId && (
              <ListRow
                icon={MessageCircle}
                title="Message"
                detail="In Open House"
                onPress={() => {
                  setOpen(false);
                  openThread({ with: 'agents', listingId, agentId });
                }}
              />
            )}
            {phone && (
              <ListRow
                icon={Phone}
                title="Call"
                detail={formatPhone(phone)}
                onPress={() => reach(otherApps.dial(phone))}
              />
            )}
            {phone && (
              <ListRow
                icon={MessageSquare}
                title="Text"
                detail={formatPhone(phone)}
                onPress={() => reach(composer.open([phone], ''))}
              />
            )}
            {email && (
              <ListRow
                icon={Mail}
                title="Email"
                detail={email}
                onPress={() => reach(otherApps.email(email))}
              />
            )}
          </RowGroup>
        </Sheet>
      )}
    </>
  );
}
