import { countOf, dotted } from '@open-house/contract/core/words';
import { EVENT_TYPES, isOpen, type Event } from '@open-house/contract/events/event';
import { describeRsvps } from '@open-house/contract/rsvps/rsvp-rules';
import type { ReactElement } from 'react';
import { EventStatusBadge } from './event-status-badge';
import { SpanHeading } from './span-heading';

/** The selling side cares how many are coming; a guest, whether there is room. */
function describeTurnout(event: Event): string | null {
  if (event.type === 'private') return null;
  if (event.viewerPart !== 'guest') return describeRsvps(event);
  if (!event.capacity || !isOpen(event)) return null;
  const spots = event.capacity - event.rsvpCount;
  return spots > 0 ? `${countOf(spots, 'spot')} left` : 'Full';
}

/** "Open house · 3 RSVPs" */
export function describeEvent(event: Event): string {
  return dotted(EVENT_TYPES[event.type], describeTurnout(event));
}

export function EventHeading({ event }: { event: Event }): ReactElement {
  return (
    <SpanHeading
      span={event}
      timeZone={event.listing.timeZone}
      tone={isOpen(event) ? 'positive' : 'neutral'}
      detail={describeEvent(event)}
      badge={<EventStatusBadge status={event.status} />}
    />
  );
}
