import { CLOSING_STILL_OPEN } from '@open-house/contract/closings/closing';
import { isRefusal } from '@open-house/contract/core/errors';
import { valuesOf } from '@open-house/contract/core/words';
import { listingsApi } from '@open-house/contract/listings/endpoints';
import {
  isOnMarket,
  LISTING_STATUSES,
  type Listing,
  type ListingStatus,
} from '@open-house/contract/listings/listing';
import Signpost from 'lucide-react-native/icons/signpost';
import { useState, type ReactElement } from 'react';
import { useWrite } from '@/api/writes';
import { OpenClosingQuestion } from '@/features/closings/open-closing-question';
import { Button } from '@/ui/button';
import { Choices } from '@/ui/form/choice-field';
import { ListRow } from '@/ui/list-row';
import { Notice } from '@/ui/notice';
import { Sheet } from '@/ui/sheet';
import { messageOf } from '@/ui/use-action';
import { StatusBadge } from './status-badge';

const CANCELS =
  'Coming events and open requests are cancelled for good, and the people involved are told.';

const EFFECTS: Record<ListingStatus, { action: string; effect: string; isGrave?: true }> = {
  draft: { action: 'Keep it a draft', effect: 'Only its agents and sellers can see it.' },
  active: { action: 'Make it active', effect: 'Buyers can find it in search.' },
  under_offer: {
    action: 'Mark under offer',
    effect: 'It leaves search, but keeps its page and its events.',
  },
  closed: { action: 'Mark closed', effect: `The sale is done. ${CANCELS}`, isGrave: true },
  withdrawn: {
    action: 'Withdraw it',
    effect: `It leaves the market, though its link still opens. ${CANCELS}`,
    isGrave: true,
  },
};

function effectOf(status: ListingStatus, { isPublic, listedBy }: Listing): string {
  const { effect, isGrave } = EFFECTS[status];
  if (isGrave && !isPublic) return `It was never published, so it stays private. ${CANCELS}`;
  return listedBy && isOnMarket(status)
    ? 'Its page and its events are open to anyone with a link.'
    : effect;
}

function StatusSheet({
  listing,
  onClose,
}: {
  listing: Listing;
  onClose: () => void;
}): ReactElement {
  const update = useWrite(listingsApi.update);
  const [status, setStatus] = useState(listing.status);
  const [problem, setProblem] = useState<Error>();
  const { action, isGrave } = EFFECTS[status];
  const options = valuesOf(LISTING_STATUSES)
    .filter((option) => option !== 'draft' || !listing.isPublic)
    .map((option) => [option, LISTING_STATUSES[option]] as const);
  const isChanged = status !== listing.status;
  const save = (): Promise<void> =>
    update({ listingId: listing.id, status }).then(onClose, setProblem);

  if (isRefusal(problem, CLOSING_STILL_OPEN))
    return <OpenClosingQuestion listingId={listing.id} onClose={onClose} />;
  return (
    <Sheet
      title="Status"
      onClose={onClose}
      footer={<Button label={isChanged ? action : 'Done'} onPress={isChanged ? save : onClose} />}
    >
      <Choices label="Status" options={options} value={status} onChange={setStatus} />
      <Notice
        tone={isGrave && isChanged ? 'warning' : 'neutral'}
        text={effectOf(status, listing)}
      />
      {problem && <Notice tone="danger" text={messageOf(problem)} />}
    </Sheet>
  );
}

export function StatusRow({ listing }: { listing: Listing }): ReactElement {
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <ListRow
        icon={Signpost}
        title="Status"
        trailing={<StatusBadge status={listing.status} />}
        onPress={() => setOpen(true)}
      />
      {isOpen && <StatusSheet listing={listing} onClose={() => setOpen(false)} />}
    </>
  );
}
