import { countOf } from '@open-house/contract/core/words';
import { offersApi } from '@open-house/contract/offers/endpoints';
import { isOpen } from '@open-house/contract/offers/status';
import Handshake from 'lucide-react-native/icons/handshake';
import type { ReactElement } from 'react';
import { useRead } from '@/api/queries';
import { RowGroup } from '@/ui/list-row';
import { RouteRow } from '@/ui/route-row';

export function OpenOffersRow({ listingId }: { listingId: string }): ReactElement | null {
  const count = useRead(offersApi.list, { listingId }).data?.items.filter(isOpen).length;
  if (!count) return null;
  return (
    <RowGroup>
      <RouteRow
        icon={Handshake}
        title={countOf(count, 'open offer')}
        detail="See what you would be left with"
        route={`/listings/${listingId}/offers`}
      />
    </RowGroup>
  );
}
