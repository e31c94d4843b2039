import { listingsApi } from '@open-house/contract/listings/endpoints';
import type { ListingBrief } from '@open-house/contract/listings/listing';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useWrite } from '@/api/writes';
import { IconButton } from '@/ui/button';
import { useConfirm } from '@/ui/confirm';
import { toast } from '@/ui/toast';
import { useScreenRouter } from '@/ui/use-screen-router';

export function DeleteDraftButton({ listing }: { listing: ListingBrief }): ReactElement {
  const { goBack } = useScreenRouter();
  const confirm = useConfirm();
  const deleteDraft = useWrite(listingsApi.deleteDraft);

  async function askToDelete(): Promise<void> {
    const isConfirmed = await confirm({
      title: 'Delete this draft?',
      message: `${listing.address} goes for good, with its photos and documents.`,
      action: 'Delete',
    });
    if (!isConfirmed) return;
    // Leaving first spares this screen from showing that its listing is gone.
    goBack();
    await deleteDraft({ listingId: listing.id });
    toast.success('Draft deleted.');
  }

  return <IconButton label="Delete draft" icon={Trash} onPress={askToDelete} />;
}
