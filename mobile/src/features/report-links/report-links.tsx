import type { Listing } from '@open-house/contract/listings/listing';
import {
  REPORT_LINK_DAYS,
  REPORT_LINK_PURPOSE,
  reportLinksApi,
} from '@open-house/contract/report-links/endpoints';
import type { ReactElement } from 'react';
import { useWrite } from '@/api/writes';
import type { NewLinkProps } from '@/features/private-links/new-link-sheet';
import { PrivateLinks } from '@/features/private-links/private-links';

type Home = Pick<Listing, 'id' | 'listedBy'>;

export function useNewReportLink({ id: listingId, listedBy }: Home): NewLinkProps {
  const share = useWrite(reportLinksApi.share);
  return {
    label: 'Send a report link',
    explanation: `${listedBy ? 'The listing agent' : 'A seller'} can read the home's sent reports for ${REPORT_LINK_DAYS} days, with no account. No visitor's phone or email is shown.`,
    known: { listingId, audience: 'sellers' },
    defaults: { recipient: listedBy?.name },
    issue: (request) => share({ ...request, listingId }),
  };
}

export function ReportLinks(home: Home): ReactElement {
  return (
    <PrivateLinks {...useNewReportLink(home)} purpose={REPORT_LINK_PURPOSE} subjectId={home.id} />
  );
}
