import { links } from '@open-house/contract/core/links';
import { AgentCard } from '../../../pages/brand';
import { LinkButton } from '../../../pages/parts';
import { Credit, Rooms } from '../home-parts';
import type { GuestSection } from './section';

export const home: GuestSection = {
  name: 'home',
  show: ({ listing }) => (
    <>
      <Rooms home={listing} />
      {listing.isPublic && (
        <LinkButton href={links.sharedListing(listing.id)} label="See photos and details" />
      )}
      <Credit listing={listing} />
    </>
  ),
};

export const host: GuestSection = {
  name: 'host',
  show({ event, visit, ...setting }) {
    const agent = setting.host ?? setting.brand;
    return (
      agent && (
        <AgentCard agent={agent} role={event.hostId ? 'Your host' : 'Listing agent'}>
          {visit?.anonymous && (
            <p class="caption muted">A call or a text shows them your number.</p>
          )}
        </AgentCard>
      )
    );
  },
};
