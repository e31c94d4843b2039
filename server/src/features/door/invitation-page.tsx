import { links } from '@open-house/contract/core/links';
import { formatSpan } from '@open-house/contract/core/time';
import { dotted, listOf } from '@open-house/contract/core/words';
import { EVENT_STATUSES, EVENT_TYPES, isOpen, type Event } from '@open-house/contract/events/event';
import { formatAddress } from '@open-house/contract/listings/listing';
import type { VNode } from 'preact';
import { param } from '../../access/rule';
import { idsOf } from '../../db/any-of';
import { AgentCard } from '../../pages/brand';
import { CoverPage } from '../../pages/cover-page';
import type { PageContext, PageRoute } from '../../pages/define-pages';
import { eventViewer, loadEvent } from '../events/access';
import { SHOWING_INVITATION } from '../events/invitation-link';
import { comingEventsOf, readEvent } from '../events/read-events';
import { listingViewer } from '../listings/access';
import { linkPage } from '../private-links/link-page';
import { EventCard, HomeAtAGlance } from './event-card';
import { TILE_STYLES } from './event-tile';
import { coverOf, Credit, previewOf, ROOMS_STYLES } from './home-parts';
import { readSetting } from './read-setting';
import { RsvpForm, takeRsvp } from './rsvp-form';

const MOST_TIMES_IN_TITLE = 2;

/**
 * The events were read as a stranger, whoever is looking, so they cannot hold the QR token. A page
 * with no `publicPath` is private.
 */
async function showInvitation(
  context: PageContext,
  events: [Event, ...Event[]],
  publicPath?: string,
): Promise<VNode> {
  const [first] = events;
  const { listing, host, brand } = await readSetting(context, await loadEvent(context, first.id));
  const coming = publicPath ? await comingEventsOf(context, listing.id, null) : [];
  const hasOtherDays = coming.some(({ id }) => !idsOf(events).includes(id));
  const what = `${EVENT_TYPES[first.type]} at ${listing.address}`;
  const when = listOf(
    events.slice(0, MOST_TIMES_IN_TITLE).map((event) => formatSpan(event, listing.timeZone)),
  );
  const over = !isOpen(first) && EVENT_STATUSES[first.status];
  const invitation = first.status === 'live' ? 'Happening now' : "You're invited";
  return (
    <CoverPage
      // Messages shows only the title and the picture, so the time goes in the title.
      title={dotted(over, what, when)}
      preview={
        publicPath ? previewOf(context, publicPath, listing, formatAddress(listing)) : undefined
      }
      {...coverOf(listing)}
      eyebrow={over || invitation}
      heading={what}
      brand={brand}
      styles={TILE_STYLES + ROOMS_STYLES}
      isTall
    >
      {events.map((event) => (
        <EventCard event={event} />
      ))}
      {hasOtherDays && (
        <a class="card" href={links.openHouses(listing.id)}>
          <b>See other days</b>
        </a>
      )}
      <RsvpForm context={context} events={events} />
      <HomeAtAGlance listing={listing} />
      {host && <AgentCard agent={host} role="Your host" />}
      <Credit listing={listing} />
    </CoverPage>
  );
}

const eventOf = async (context: PageContext): Promise<Event> =>
  readEvent(context, (await eventViewer(context)).event.id, null);

export const invitationPage: PageRoute = {
  path: links.invitation(':eventId'),
  async show(context) {
    const event = await eventOf(context);
    return showInvitation(
      context,
      [event],
      event.type === 'open_house' ? links.invitation(event.id) : undefined,
    );
  },
  async submit(context, form) {
    const event = await eventOf(context);
    return links.invitation(event.id) + (await takeRsvp(context, [event], form));
  },
};

const openHousesOf = async (context: PageContext): Promise<Event[]> =>
  comingEventsOf(context, (await listingViewer(context)).listing.id, null);

/** One link for all of a home's coming open houses. With none left, it leads to the home. */
export const openHousesPage: PageRoute = {
  path: links.openHouses(':listingId'),
  async show(context) {
    const listingId = param(context, 'listingId');
    const [first, ...later] = await openHousesOf(context);
    return first
      ? showInvitation(context, [first, ...later], links.openHouses(listingId))
      : links.sharedListing(listingId);
  },
  async submit(context, form) {
    const thanks = await takeRsvp(context, await openHousesOf(context), form);
    return links.openHouses(param(context, 'listingId')) + thanks;
  },
};

export const showingInvitationPage = linkPage(SHOWING_INVITATION, {
  show: async (context) =>
    showInvitation(context, [await readEvent(context, context.link.subjectId, null)]),
});
