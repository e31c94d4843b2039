import { messagesApi } from '@open-house/contract/messages/endpoints';
import type { Thread } from '@open-house/contract/messages/thread';
import Ban from 'lucide-react-native/icons/ban';
import type { ReactElement } from 'react';
import { useUser } from '@/api/session';
import { useWrite } from '@/api/writes';
import { ContactAgentButton } from '@/features/visits/contact-agent-button';
import type { Destination } from '@/outbox/queued-messages';
import { Button } from '@/ui/button';
import { Notice } from '@/ui/notice';
import { MessageComposer } from './message-composer';

interface ThreadFooterProps {
  thread: Thread | undefined;
  to: Destination;
}

/** The composer, or why there is none. */
export function ThreadFooter({ thread, to }: ThreadFooterProps): ReactElement {
  const block = useWrite(messagesApi.block);
  const isAboutVisit = thread ? thread.kind === 'visit' : 'with' in to && to.with === 'visit';
  const isVisitor = useUser().role !== 'agent' && isAboutVisit;

  if (thread?.closedBecause) {
    const { closedBecause, buyerAgent, listingId } = thread;
    const contact = buyerAgent && <ContactAgentButton agent={buyerAgent} listingId={listingId} />;
    return <Notice text={closedBecause} action={contact} />;
  }
  const [other, ...rest] = thread?.others ?? [];
  if (thread && other?.isBlocked && rest.length === 0) {
    const unblock = { threadId: thread.id, personId: other.id, isBlocked: false };
    return (
      <Notice
        icon={Ban}
        text={`You blocked ${other.name}.`}
        action={<Button kind="secondary" compact label="Unblock" onPress={() => block(unblock)} />}
      />
    );
  }
  return <MessageComposer to={to} takesFiles={!isVisitor} />;
}
