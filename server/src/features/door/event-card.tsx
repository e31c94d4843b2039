import { endpointPath } from '@open-house/contract/core/client';
import { links } from '@open-house/contract/core/links';
import { eventsApi } from '@open-house/contract/events/endpoints';
import type { Event } from '@open-house/contract/events/event';
import { formatAddress } from '@open-house/contract/listings/listing';
import type { VNode } from 'preact';
import { LinkButton } from '../../pages/parts';
import type { ListingRow } from '../listings/tables';
import { EventTile } from './event-tile';
import { Rooms } from './home-parts';

const DIRECTIONS = 'https://www.google.com/maps/dir/?api=1&destination=';

/** An event, with the one thing that can be done about it now. */
export function EventCard({ event }: { event: Event }): VNode {
  const calendar = endpointPath(eventsApi.calendar, { eventId: event.id });
  return (
    <div class="card">
      <EventTile event={event}>
        {event.status === 'scheduled' && event.type === 'open_house' && (
          <a href={calendar}>Add to calendar</a>
        )}
      </EventTile>
      {event.status === 'live' && (
        <LinkButton href={links.doorCode()} label="At the door? Sign in" />
      )}
    </div>
  );
}

/** What the home is, and how to get there. */
export function HomeAtAGlance({ listing }: { listing: ListingRow }): VNode {
  const directions = DIRECTIONS + encodeURIComponent(formatAddress(listing));
  return (
    <>
      <Rooms home={listing} />
      <div class="row">
        {listing.isPublic && (
          <LinkButton kind="secondary" href={links.sharedListing(listing.id)} label="Photos" />
        )}
        <LinkButton kind="secondary" href={directions} label="Directions" />
      </div>
    </>
  );
}
