import { formatMoment } from '@open-house/contract/core/time';
import { dotted } from '@open-house/contract/core/words';
import { entryCodesApi } from '@open-house/contract/entry-codes/endpoints';
import type { ListingBrief } from '@open-house/contract/listings/listing';
import KeyRound from 'lucide-react-native/icons/key-round';
import type { ReactElement } from 'react';
import { usePagedRead } from '@/api/queries';
import { Section } from '@/ui/layout';
import { ListRow, RowGroup } from '@/ui/list-row';
import { PagedItems } from '@/ui/paged-items';

/** Draws nothing until someone has looked. */
export function EntryCodeLooks({ listing }: { listing: ListingBrief }): ReactElement | null {
  const looks = usePagedRead(entryCodesApi.looks, { listingId: listing.id });
  if (!looks.data?.pages[0]?.items.length && !looks.error) return null;
  return (
    <Section title="Who saw the entry code">
      <PagedItems
        query={looks}
        within={RowGroup}
        renderItem={({ agent, lookedAt }) => (
          <ListRow
            icon={KeyRound}
            title={agent.name}
            detail={dotted(formatMoment(lookedAt, listing.timeZone), agent.brokerage)}
          />
        )}
      />
    </Section>
  );
}
