import { links } from '@open-house/contract/core/links';
import { formatMoney } from '@open-house/contract/core/money';
import { formatSpan } from '@open-house/contract/core/time';
import { dotted } from '@open-house/contract/core/words';
import { EVENT_TYPES } from '@open-house/contract/events/event';
import {
  formatAddress,
  formatFacts,
  isOnMarket,
  LISTING_STATUSES,
} from '@open-house/contract/listings/listing';
import type { PageRoute } from '../../pages/define-pages';
import { Layout } from '../../pages/layout';
import { Badge, LinkButton, Person } from '../../pages/parts';
import { readListingDetail } from '../listing-details/read-listing-detail';
import { listingViewer } from '../listings/access';
import { Gallery, GALLERY_STYLES, previewOf } from './home-parts';

export const listingPage: PageRoute = {
  path: links.sharedListing(':listingId'),

  async show(context) {
    const { listing } = await listingViewer(context);
    const { id, status, timeZone, events, agent, takesRequests } = await readListingDetail(
      context,
      listing,
      null,
    );
    const unusualStatus = status !== 'active' && LISTING_STATUSES[status];
    return (
      <Layout
        title={formatAddress(listing)}
        preview={previewOf(context, links.sharedListing(id), listing, unusualStatus)}
        styles={GALLERY_STYLES}
      >
        <Gallery photos={listing.photos} />
        <div class="stack">
          <header class="tight">
            <div class="row">
              <h1>{formatMoney(listing.price)}</h1>
              {unusualStatus && <Badge tone="warning" label={unusualStatus} />}
            </div>
            <b>{formatFacts(listing)}</b>
            <p class="muted">{formatAddress(listing)}</p>
          </header>
          {events.map((event) => (
            <a class="card" href={links.invitation(event.id)}>
              <div>
                <b>{formatSpan(event, timeZone)}</b>
                <p class="small muted">
                  {dotted(EVENT_TYPES[event.type], event.status === 'live' && 'Happening now')}
                </p>
              </div>
            </a>
          ))}
          {listing.description && <p class="prose">{listing.description}</p>}
          {agent && <Person {...agent} detail={dotted('Listing agent', agent.brokerage)} />}
          <div class="pinned">
            {isOnMarket(status) ? (
              <LinkButton
                href={`/listings/${id}`}
                label={takesRequests ? 'Save it or request a showing' : 'Save this home'}
              />
            ) : (
              <LinkButton href="/" label="Find other homes" />
            )}
          </div>
        </div>
      </Layout>
    );
  },
};
