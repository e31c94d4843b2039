import type { Closing } from '@open-house/contract/closings/closing';
import { complianceApi } from '@open-house/contract/compliance/endpoints';
import { describeProgress } from '@open-house/contract/compliance/item';
import FileCheck from 'lucide-react-native/icons/file-check';
import type { ReactElement } from 'react';
import { usePagedRead, useRead } from '@/api/queries';
import { CopyCard } from '@/features/compliance/copy-card';
import { Section } from '@/ui/layout';
import { RowGroup } from '@/ui/list-row';
import { Notice } from '@/ui/notice';
import { PagedItems } from '@/ui/paged-items';
import { RouteRow } from '@/ui/route-row';

function ChecklistRow({ listingId }: { listingId: string }): ReactElement {
  const { data } = useRead(complianceApi.checklist, { listingId });
  return (
    <RowGroup>
      <RouteRow
        icon={FileCheck}
        title="Disclosures"
        detail={data ? describeProgress(data.items) : 'The checklist for this home'}
        route={`/listings/${listingId}/disclosures`}
      />
    </RowGroup>
  );
}

function Copies({ closingId }: { closingId: string }): ReactElement {
  return (
    <Section title="Documents">
      <PagedItems
        query={usePagedRead(complianceApi.myCopies, { closingId })}
        renderItem={(copy) => <CopyCard copy={copy} />}
        empty={
          <Notice icon={FileCheck} text="Disclosures from the listing agent will show here." />
        }
      />
    </Section>
  );
}

/** The listing's side gets the checklist, and the buying side what was delivered to them. */
export function PaperworkSection({ closing }: { closing: Closing }): ReactElement {
  return ['agent', 'seller'].includes(closing.yourRole) ? (
    <ChecklistRow listingId={closing.listing.id} />
  ) : (
    <Copies closingId={closing.id} />
  );
}
