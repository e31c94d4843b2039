import { formatMoney } from '@open-house/contract/core/money';
import { countOf } from '@open-house/contract/core/words';
import { closingsApi } from '@open-house/contract/closings/endpoints';
import { offersApi } from '@open-house/contract/offers/endpoints';
import { nameOf, type Offer } from '@open-house/contract/offers/offer';
import { isOpen } from '@open-house/contract/offers/status';
import { router } from 'expo-router';
import Handshake from 'lucide-react-native/icons/handshake';
import type { ReactElement, ReactNode } from 'react';
import { useRead } from '@/api/queries';
import { useWrite } from '@/api/writes';
import { Button } from '@/ui/button';
import { RowGroup } from '@/ui/list-row';
import { Notice } from '@/ui/notice';
import { RouteRow } from '@/ui/route-row';
import { useScreenRouter } from '@/ui/use-screen-router';

function BackupNotice({ offer }: { offer: Offer }): ReactElement {
  const accept = useWrite(offersApi.accept);
  const { replace } = useScreenRouter();

  async function promote(): Promise<void> {
    const { closingId } = await accept({ offerId: offer.id, version: offer.version });
    replace(`/closings/${closingId}`);
  }

  return (
    <Notice
      tone="positive"
      icon={Handshake}
      title={`${nameOf(offer)} is the backup, at ${formatMoney(offer.price)}`}
      text="Once its buyer has confirmed, start its closing. Any of its dates that passed while it waited move on by that wait."
      action={<Button compact label={`Accept ${nameOf(offer)}`} onPress={promote} />}
    />
  );
}

/** For a listing's agents, once a sale has fallen through and no other is under way. */
export function BackupNotices({ listingId }: { listingId: string }): ReactNode {
  const closing = useRead(closingsApi.ofListing, { listingId }).data?.closing;
  const offers = useRead(offersApi.list, closing?.status === 'fell_through' ? { listingId } : null)
    .data?.items;
  return offers?.map(
    (offer) => offer.status === 'backup' && <BackupNotice key={offer.id} offer={offer} />,
  );
}

export function OffersRow({ listingId }: { listingId: string }): ReactElement {
  return (
    <RowGroup>
      <RouteRow
        icon={Handshake}
        title="Offers and net to seller"
        detail="Never shown to the buying side"
        route={`/listings/${listingId}/offers`}
      />
    </RowGroup>
  );
}

/** Steers an agent who is about to type in a sale that an offer here already describes. */
export function OpenOffersNotice({ listingId }: { listingId: string }): ReactElement | null {
  const open = useRead(offersApi.list, { listingId }).data?.items.filter(isOpen) ?? [];
  if (open.length === 0) return null;
  return (
    <Notice
      title={`This home has ${countOf(open.length, 'open offer')}`}
      text="Record the acceptance there, and its price, people and dates are filled in and the others are told."
      action={
        <Button
          compact
          kind="secondary"
          label="See the offers"
          onPress={() => router.push(`/listings/${listingId}/offers`)}
        />
      }
    />
  );
}
