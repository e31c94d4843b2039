import { NOT_ALLOWED } from '@open-house/contract/core/errors';
import type { Event } from '@open-house/contract/events/event';
import DoorClosed from 'lucide-react-native/icons/door-closed';
import type { ReactElement, ReactNode } from 'react';
import { VerifiedOnly } from '@/features/agents/verified-only';
import { RouteEvent } from '@/features/events/route-event';
import { MessageScreen } from '@/ui/message-screen';

interface HostedEventProps {
  title: string;
  children: (event: Event) => ReactNode;
}

/** Loads the route's event, for a screen that is only for its host and its listing's agent. */
export function HostedEvent({ title, children }: HostedEventProps): ReactElement {
  const notTheirs = (
    <MessageScreen
      title={title}
      icon={DoorClosed}
      tone="warning"
      headline={NOT_ALLOWED.message}
      hint="Another agent is hosting this event."
    />
  );
  return (
    <VerifiedOnly title={title}>
      <RouteEvent title={title}>
        {(event) => (['agent', 'host'].includes(event.viewerPart) ? children(event) : notTheirs)}
      </RouteEvent>
    </VerifiedOnly>
  );
}
