import { fillPath } from '@open-house/contract/core/client';
import { links } from '@open-house/contract/core/links';
import { formatMoney } from '@open-house/contract/core/money';
import { formatSpan } from '@open-house/contract/core/time';
import { dotted } from '@open-house/contract/core/words';
import { eventsApi } from '@open-house/contract/events/endpoints';
import { EVENT_STATUSES, EVENT_TYPES, isOpen } from '@open-house/contract/events/event';
import { formatAddress, formatFacts } from '@open-house/contract/listings/listing';
import type { VNode } from 'preact';
import type { PageRoute } from '../../pages/define-pages';
import { Layout } from '../../pages/layout';
import { Badge, LinkButton, Person } from '../../pages/parts';
import type { Context } from '../../services';
import { findAgent } from '../agents/find-agent';
import { eventViewer, loadEvent, type GuardedEvent } from '../events/access';
import { SHOWING_INVITATION } from '../events/invitation-link';
import { readEvent } from '../events/read-events';
import { loadListing } from '../listings/load-listing';
import { linkPage } from '../private-links/link-page';
import { Credit, Gallery, GALLERY_STYLES, previewOf } from './home-parts';

const DIRECTIONS = 'https://www.google.com/maps/dir/?api=1&destination=';

async function showInvitation(
  context: Context,
  { id, listingId, hostId, type }: GuardedEvent,
): Promise<VNode> {
  const isPublic = type === 'open_house';
  const [event, listing, host] = await Promise.all([
    // Read as a stranger, whoever is looking, so that it cannot hold the QR token.
    readEvent(context, id, null),
    loadListing(context, listingId),
    findAgent(context, hostId),
  ]);
  const what = `${EVENT_TYPES[event.type]} at ${listing.address}`;
  const when = formatSpan(event, listing.timeZone);
  const over = !isOpen(event) && EVENT_STATUSES[event.status];
  const isLive = event.status === 'live';
  const invitation = isLive ? 'Happening now' : "You're invited";
  const directions = DIRECTIONS + encodeURIComponent(formatAddress(listing));
  return (
    <Layout
      // Messages shows only the title and the picture, so the time goes in the title.
      title={dotted(over, what, when)}
      preview={
        isPublic
          ? previewOf(context, links.invitation(id), listing, formatAddress(listing))
          : undefined
      }
      styles={GALLERY_STYLES}
    >
      <Gallery photos={listing.photos} />
      <div class="stack">
        <header class="tight">
          <div class="wrap">
            <Badge tone={over ? 'warning' : 'positive'} label={over || invitation} />
          </div>
          <h1 class="title">{what}</h1>
          <b>{when}</b>
        </header>
        {isLive && (
          <LinkButton kind="secondary" href={links.doorCode()} label="At the door? Sign in" />
        )}
        {isPublic && event.status === 'scheduled' && (
          <div class="row small">
            <LinkButton
              kind="secondary"
              href={fillPath(eventsApi.calendar.path, { eventId: id }).path}
              label="Add to calendar"
            />
            <LinkButton kind="secondary" href={directions} label="Directions" />
          </div>
        )}
        <a class="card" href={listing.isPublic ? links.sharedListing(listingId) : undefined}>
          <div>
            <b>{dotted(formatMoney(listing.price), formatFacts(listing))}</b>
            <p class="small muted">{formatAddress(listing)}</p>
          </div>
        </a>
        {host && <Person {...host} detail={dotted('Your host', host.brokerage)} />}
        <Credit listedBy={listing.listedBy} />
        {!over && (
          <div class="pinned">
            {isLive || !isPublic ? (
              <LinkButton href={directions} label="Directions" />
            ) : (
              <LinkButton href={`/events/${id}`} label="RSVP" />
            )}
          </div>
        )}
      </div>
    </Layout>
  );
}

export const invitationPage: PageRoute = {
  path: links.invitation(':eventId'),
  show: async (context) => showInvitation(context, (await eventViewer(context)).event),
};

export const showingInvitationPage = linkPage(SHOWING_INVITATION, {
  show: async (context) =>
    showInvitation(context, await loadEvent(context, context.link.subjectId)),
});
