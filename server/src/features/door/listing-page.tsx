import { links } from '@open-house/contract/core/links';
import { formatMoney } from '@open-house/contract/core/money';
import {
  formatAddress,
  formatPlace,
  isOnMarket,
  LISTING_STATUSES,
} from '@open-house/contract/listings/listing';
import type { VNode } from 'preact';
import { AgentCard, BrandLogo } from '../../pages/brand';
import type { PageRoute } from '../../pages/define-pages';
import { Layout } from '../../pages/layout';
import { LinkButton, Photo } from '../../pages/parts';
import { findBrandedAgent, type BrandedAgent } from '../brands/branded-agent';
import { readListingDetail } from '../listing-details/read-listing-detail';
import { listingViewer } from '../listings/access';
import { TILE_STYLES } from './event-tile';
import { previewOf, Rooms, ROOMS_STYLES } from './home-parts';
import { LISTING_SECTIONS } from './listing-sections';
import { LISTING_STYLES } from './listing-styles';

function Top({ brand, photos }: { brand: BrandedAgent | null; photos: string[] }): VNode {
  return (
    <header>
      {brand && (
        <div class="masthead row">
          {brand.logoId ? <BrandLogo {...brand} /> : <p class="title">{brand.brokerage}</p>}
          <LinkButton kind="secondary" href="#agents" label="Contact" />
        </div>
      )}
      {photos.length > 0 && (
        <div class="gallery" role="group" aria-label="Photos" tabindex={0}>
          {photos.map((photoId, index) => (
            <Photo photoId={photoId} label={`Photo ${index + 1} of ${photos.length}`} />
          ))}
        </div>
      )}
    </header>
  );
}

export const listingPage: PageRoute = {
  path: links.sharedListing(':listingId'),

  async show(context) {
    const { listing } = await listingViewer(context);
    const [home, brand] = await Promise.all([
      readListingDetail(context, listing, null),
      // Another firm's listing must not pass for the host's own.
      listing.listedBy ? null : findBrandedAgent(context, listing.agentId),
    ]);
    const sections = await Promise.all(
      LISTING_SECTIONS.map(async (section) => section({ ...context, listing, home })),
    );
    const { id, status, takesRequests } = home;
    const agent = brand ?? home.agent;
    const unusualStatus = status !== 'active' && LISTING_STATUSES[status];
    return (
      <Layout
        title={formatAddress(home)}
        preview={previewOf(context, links.sharedListing(id), listing, unusualStatus)}
        styles={LISTING_STYLES + ROOMS_STYLES + TILE_STYLES}
        color={brand?.color}
        top={<Top brand={brand} photos={home.photos} />}
      >
        <div class="stack story">
          <div class="stack">
            <div class="tight">
              <p class="eyebrow">{unusualStatus || 'For sale'}</p>
              <h1>{home.address}</h1>
              <p class="muted">{formatPlace(home)}</p>
              <p class="display asking">{formatMoney(home.price)}</p>
            </div>
            <Rooms home={home} />
          </div>
          {sections}
        </div>
        <div class="stack" id="agents">
          {agent && <AgentCard agent={agent} role="Listing agent" />}
          {home.coAgents.map((coAgent) => (
            <AgentCard agent={coAgent} role="Co-agent" />
          ))}
          {isOnMarket(status) && takesRequests && (
            <LinkButton
              kind="secondary"
              href={links.bookShowing(id)}
              label="Agents: book a showing"
            />
          )}
        </div>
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
      </Layout>
    );
  },
};
