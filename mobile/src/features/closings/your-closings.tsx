import {
  headlineOf,
  isUnderWay,
  yourSteps,
  type Closing,
} from '@open-house/contract/closings/closing';
import { closingsApi } from '@open-house/contract/closings/endpoints';
import { formatMoney } from '@open-house/contract/core/money';
import { dotted } from '@open-house/contract/core/words';
import KeyRound from 'lucide-react-native/icons/key-round';
import type { ReactElement } from 'react';
import { itemsOf, usePagedRead } from '@/api/queries';
import { useUserIfAny } from '@/api/session';
import { RowGroup } from '@/ui/list-row';
import { RouteRow } from '@/ui/route-row';
import { useToday } from './use-today';

function ClosingLink({
  closing,
  namesHome,
}: {
  closing: Closing;
  namesHome: boolean;
}): ReactElement {
  const { id, listing, price } = closing;
  const [lead, headline] = headlineOf(closing, useToday(listing));
  const [next] = yourSteps(closing);
  const [title, detail] = isUnderWay(closing)
    ? [lead, next ? `Yours next: ${next.title}` : headline]
    : [headline, dotted(lead, price && formatMoney(price))];
  return (
    <RouteRow
      icon={KeyRound}
      title={title}
      detail={namesHome ? `${listing.address}\n${detail}` : detail}
      route={`/closings/${id}`}
    />
  );
}

/** A buyer's or a seller's closing on one home, or else all of theirs that are under way. */
export function YourClosings({ listingId }: { listingId?: string }): ReactElement | null {
  const user = useUserIfAny();
  const args = user && user.role !== 'agent' ? {} : null;
  const { data } = usePagedRead(closingsApi.mine, args, { keepOffline: true });
  const closings = itemsOf(data).filter((closing) =>
    listingId
      ? closing.listing.id === listingId && closing.status !== 'fell_through'
      : isUnderWay(closing),
  );
  if (closings.length === 0) return null;
  return (
    <RowGroup>
      {closings.map((closing) => (
        <ClosingLink key={closing.id} closing={closing} namesHome={!listingId} />
      ))}
    </RowGroup>
  );
}
