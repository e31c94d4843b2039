// How the listing's agent records what the seller decided.
import { isOnMarket } from '@open-house/contract/listings/listing';
import { offersApi } from '@open-house/contract/offers/endpoints';
import type { Offer } from '@open-house/contract/offers/offer';
import { isOpen } from '@open-house/contract/offers/status';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Bookmark from 'lucide-react-native/icons/bookmark';
import Eye from 'lucide-react-native/icons/eye';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { useWrite } from '@/api/writes';
import { useConfirm } from '@/ui/confirm';
import { ListRow, RowGroup } from '@/ui/list-row';
import { CounterSheet } from './bargain-sheets';

const QUESTIONS = {
  backup: {
    title: 'Keep it as a backup?',
    message: 'Its sender is told. It stays open when another offer is accepted.',
    action: 'Keep it',
  },
  declined: {
    title: 'Has the seller declined it?',
    message: 'Its sender is told that it was not accepted, and the sellers are told too.',
    action: 'Decline it',
  },
};

export const isAnswerable = (offer: Offer): boolean => isOpen(offer) || offer.status === 'expired';

export function AnswerRows({ offer }: { offer: Offer }): ReactElement | null {
  const { id: offerId, status, listing } = offer;
  const answer = useWrite(offersApi.answer);
  const confirm = useConfirm();
  const [isCountering, setCountering] = useState(false);
  const isWaiting = isAnswerable(offer);

  async function decide(decision: keyof typeof QUESTIONS): Promise<void> {
    if (await confirm(QUESTIONS[decision])) await answer({ offerId, status: decision });
  }

  if (!isWaiting && !(status === 'declined' && isOnMarket(listing.status))) return null;
  return (
    <>
      <RowGroup>
        {status === 'received' && (
          <ListRow
            icon={Eye}
            title="Mark as presented"
            onPress={() => answer({ offerId, status: 'presented' })}
          />
        )}
        {isWaiting && (
          <ListRow
            icon={ArrowLeftRight}
            title="Record a counter"
            onPress={() => setCountering(true)}
          />
        )}
        {status !== 'backup' && (
          <ListRow icon={Bookmark} title="Keep as a backup" onPress={() => decide('backup')} />
        )}
        {isWaiting && <ListRow icon={X} title="Decline" onPress={() => decide('declined')} />}
      </RowGroup>
      {isCountering && <CounterSheet offer={offer} onClose={() => setCountering(false)} />}
    </>
  );
}
