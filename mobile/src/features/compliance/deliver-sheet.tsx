import { NO_ACCEPTED_BUYER, NO_DOCUMENT } from '@open-house/contract/compliance/document';
import { complianceApi } from '@open-house/contract/compliance/endpoints';
import type { ItemDetail } from '@open-house/contract/compliance/item';
import { router } from 'expo-router';
import Handshake from 'lucide-react-native/icons/handshake';
import Printer from 'lucide-react-native/icons/printer';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useWrite } from '@/api/writes';
import { ListRow, RowGroup } from '@/ui/list-row';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { toast } from '@/ui/toast';
import { AttachButton } from './attach-button';

interface DeliverSheetProps {
  item: ItemDetail;
  onPaper: () => void;
  onClose: () => void;
}

export function DeliverSheet({ item, onPaper, onClose }: DeliverSheetProps): ReactElement {
  const { id: disclosureId, listingId, acceptedBuyerName, hasReachedBuyer } = item;
  const [latest] = item.documents;
  const deliver = useWrite(complianceApi.deliver);

  async function sendTo(to: 'visitors' | 'buyer'): Promise<void> {
    onClose();
    if (to === 'buyer' && !acceptedBuyerName) return router.push(`/listings/${listingId}/closing`);
    await deliver({ disclosureId, to });
    toast.success('Delivered.');
  }

  return (
    <Sheet title="Deliver" onClose={onClose}>
      {latest ? (
        <Text color="muted">
          In the app, version {latest.version} goes out at once and can't be taken back.
        </Text>
      ) : (
        <>
          <Text color="muted">{NO_DOCUMENT.message}</Text>
          <AttachButton item={item} />
        </>
      )}
      <RowGroup>
        {latest && (
          <ListRow
            icon={Handshake}
            title={hasReachedBuyer ? 'The accepted buyer has it' : 'To the accepted buyer'}
            detail={acceptedBuyerName ?? NO_ACCEPTED_BUYER.message}
            onPress={hasReachedBuyer ? undefined : () => sendTo('buyer')}
          />
        )}
        {latest && (
          <ListRow
            icon={Users}
            title="To visitors"
            detail="All who have signed in so far, in the app or on their guest page. Anonymous buyers stay anonymous."
            onPress={() => sendTo('visitors')}
          />
        )}
        <ListRow
          icon={Printer}
          title="On paper"
          detail="You handed it over or mailed it"
          onPress={onPaper}
        />
      </RowGroup>
    </Sheet>
  );
}
