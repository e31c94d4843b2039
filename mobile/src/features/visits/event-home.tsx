import { formatSpan } from '@open-house/contract/core/time';
import type { Event } from '@open-house/contract/events/event';
import type { ReactElement } from 'react';
import { HomeHeading } from '@/features/listings/home-heading';

/** Says where and when an event is. */
export function EventHome({ event }: { event: Event }): ReactElement {
  return <HomeHeading home={event.listing} detail={formatSpan(event, event.listing.timeZone)} />;
}
