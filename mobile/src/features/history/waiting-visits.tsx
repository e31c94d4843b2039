import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactNode } from 'react';
import { useConnection, useObserved } from '@/api/session';
import { Notice } from '@/ui/notice';
import { LeaveFeedbackButton } from './leave-feedback-button';

/** Check-ins that are still on this device, so that feedback need not wait for a signal. */
export function WaitingVisits(): ReactNode {
  return useObserved(useConnection().outbox.entries).map((entry) => {
    if (entry.refusal || (entry.kind !== 'checkIn' && entry.kind !== 'checkInByCode')) return null;
    const door =
      entry.kind === 'checkIn'
        ? { eventId: entry.args.eventId }
        : { checkInCode: entry.args.checkInCode };
    return (
      <Notice
        key={entry.key}
        icon={CloudUpload}
        title={entry.label}
        text="Saved on this device, and waiting for a signal."
        action={<LeaveFeedbackButton visitId={entry.args.id} door={door} />}
      />
    );
  });
}
