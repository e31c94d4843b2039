import type { ListingDetail } from '@open-house/contract/listing-details/listing-detail';
import { listingPeopleApi } from '@open-house/contract/listing-people/endpoints';
import type { ReactElement } from 'react';
import { useWrite } from '@/api/writes';
import { Button } from '@/ui/button';
import { useConfirm } from '@/ui/confirm';
import { toast } from '@/ui/toast';
import { useScreenRouter } from '@/ui/use-screen-router';

export function LeaveButton({ listing }: { listing: ListingDetail }): ReactElement {
  const { id: listingId, address } = listing;
  const isSeller = listing.yourPart === 'seller';
  const leave = useWrite(listingPeopleApi.leave);
  const confirm = useConfirm();
  const { dismissTo } = useScreenRouter();

  async function askToLeave(): Promise<void> {
    const loss = isSeller
      ? 'You will no longer see its visits, feedback, reports or closing.'
      : 'The coming events that you host there pass to its lead agent.';
    const message = `${loss} To come back, you need a new invitation.`;
    if (!(await confirm({ title: `Leave ${address}?`, message, action: 'Leave' }))) return;
    // Going first spares this screen from showing that it is no longer theirs.
    dismissTo(isSeller ? '/seller' : '/agent/listings');
    await leave({ listingId });
    toast.success(`You left ${address}.`);
  }

  return <Button kind="quiet" compact label="Leave this listing" onPress={askToLeave} />;
}
