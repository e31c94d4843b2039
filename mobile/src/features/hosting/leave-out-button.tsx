import type { Attendee } from '@open-house/contract/visits/attendee';
import { visitsApi } from '@open-house/contract/visits/endpoints';
import CircleMinus from 'lucide-react-native/icons/circle-minus';
import Undo from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { useWrite } from '@/api/writes';
import { IconButton } from '@/ui/button';
import { useConfirm } from '@/ui/confirm';

/** For a visit that someone made on their own phone, which the host cannot remove. */
export function LeaveOutButton({ attendee }: { attendee: Attendee }): ReactElement {
  const { id: visitId, eventId, label } = attendee;
  const write = useWrite(visitsApi.leaveOut);
  const confirm = useConfirm();
  const setLeftOut = (leftOut: boolean): Promise<void> => write({ eventId, visitId, leftOut });

  async function leaveOut(): Promise<void> {
    const isConfirmed = await confirm({
      title: `Leave out ${label}?`,
      message:
        'For a junk or repeated sign-in. No figure will count it. The seller still sees it, marked as left out, and you can undo this.',
      action: 'Leave out',
    });
    if (isConfirmed) await setLeftOut(true);
  }

  return attendee.leftOut ? (
    <IconButton
      label={`Count ${label} again`}
      icon={Undo}
      color="action"
      onPress={() => setLeftOut(false)}
    />
  ) : (
    <IconButton label={`Leave out ${label}`} icon={CircleMinus} color="muted" onPress={leaveOut} />
  );
}
