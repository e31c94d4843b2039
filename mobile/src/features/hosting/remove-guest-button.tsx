import { hostingApi } from '@open-house/contract/hosting/endpoints';
import type { Attendee } from '@open-house/contract/visits/attendee';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useWrite } from '@/api/writes';
import { IconButton } from '@/ui/button';
import { useConfirm } from '@/ui/confirm';
import { toast } from '@/ui/toast';

export function RemoveGuestButton({ attendee }: { attendee: Attendee }): ReactElement {
  const { id: visitId, eventId, label } = attendee;
  const removeGuest = useWrite(hostingApi.removeGuest);
  const confirm = useConfirm();

  async function remove(): Promise<void> {
    const message =
      'For an entry made by mistake. It leaves this list, the figures and any report that was sent.';
    if (!(await confirm({ title: `Remove ${label}?`, message, action: 'Remove' }))) return;
    await removeGuest({ eventId, visitId });
    toast.success('Entry removed.');
  }

  return <IconButton label={`Remove ${label}`} icon={X} color="muted" onPress={remove} />;
}
