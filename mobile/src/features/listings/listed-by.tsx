import type { ListingDetail } from '@open-house/contract/listing-details/listing-detail';
import type { ReactElement } from 'react';
import { AgentRow } from '@/features/agents/agent-row';
import { FeedNotice } from '@/features/listing-feed/feed-notice';
import { Section } from '@/ui/layout';
import { RowGroup } from '@/ui/list-row';

export function ListedBy({ listing }: { listing: ListingDetail }): ReactElement | null {
  if (!listing.agent) return null;
  return (
    <Section title="Listed by">
      <RowGroup>
        {[listing.agent, ...listing.coAgents].map((agent, index) => (
          <AgentRow key={index} agent={agent} />
        ))}
      </RowGroup>
      {listing.feedSource && <FeedNotice source={listing.feedSource} />}
    </Section>
  );
}
