import { countOf } from '@open-house/contract/core/words';
import { listingFeedApi } from '@open-house/contract/listing-feed/endpoints';
import Rss from 'lucide-react-native/icons/rss';
import type { ReactElement } from 'react';
import { useRead } from '@/api/queries';
import { RowGroup } from '@/ui/list-row';
import { RouteRow } from '@/ui/route-row';

/** For a verified agent. Nothing where the server has no feed. */
export function ClaimRow(): ReactElement | null {
  const claim = useRead(listingFeedApi.myClaim, {}).data;
  if (!claim?.hasFeed) return null;
  return (
    <RowGroup>
      <RouteRow
        route="/claim-listings"
        icon={Rss}
        title={
          claim.claimedBy === 'you' ? 'Your listings arrive by themselves' : 'Claim your listings'
        }
        detail={`${countOf(claim.homes, 'home')} from the listing service`}
      />
    </RowGroup>
  );
}
