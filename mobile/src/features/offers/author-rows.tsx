import { offersApi } from '@open-house/contract/offers/endpoints';
import { isOpen, mayRevise } from '@open-house/contract/offers/status';
import Pencil from 'lucide-react-native/icons/pencil';
import Undo from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { useWrite } from '@/api/writes';
import { useConfirm } from '@/ui/confirm';
import { ListRow, RowGroup } from '@/ui/list-row';
import { RouteRow } from '@/ui/route-row';
import type { OfferProps } from './offer-parts';

const WITHDRAW = {
  title: 'Has the buyer withdrawn?',
  message: 'Both sides are told, and the offer stays in the record.',
  action: 'Withdraw the offer',
};

/** What the buyer decides, entered by their agent or by the listing's. */
export function AuthorRows({ offer }: OfferProps): ReactElement | null {
  const withdraw = useWrite(offersApi.withdraw);
  const confirm = useConfirm();
  if (!mayRevise(offer)) return null;
  return (
    <RowGroup>
      <RouteRow
        icon={Pencil}
        title="Enter the buyer's revision"
        route={`/offers/${offer.id}/revise`}
      />
      {isOpen(offer) && (
        <ListRow
          icon={Undo}
          title="The buyer withdrew"
          onPress={async () => (await confirm(WITHDRAW)) && withdraw({ offerId: offer.id })}
        />
      )}
    </RowGroup>
  );
}
