import { clientsApi, type Client } from '@open-house/contract/clients/endpoints';
import UserMinus from 'lucide-react-native/icons/user-minus';
import type { ReactElement } from 'react';
import { useWrite } from '@/api/writes';
import { IconButton } from '@/ui/button';
import { useConfirm } from '@/ui/confirm';
import { toast } from '@/ui/toast';
import { useScreenRouter } from '@/ui/use-screen-router';

export function RemoveClientButton({ id, displayName }: Client): ReactElement {
  const { goBack } = useScreenRouter();
  const confirm = useConfirm();
  const remove = useWrite(clientsApi.remove);
  async function askToRemove(): Promise<void> {
    const isConfirmed = await confirm({
      title: `Remove ${displayName}?`,
      message: "You'll stop seeing their activity, and they'll be told. Only they can link again.",
      action: 'Remove',
    });
    if (!isConfirmed) return;
    // Leaving first spares this screen from showing that its access has ended.
    goBack();
    await remove({ buyerId: id });
    toast.success(`Your link with ${displayName} has ended.`);
  }
  return <IconButton label="Remove client" icon={UserMinus} onPress={askToRemove} />;
}
