import { router } from 'expo-router';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ComponentProps, ReactElement } from 'react';
import { useConnection, useObserved } from '@/api/session';
import { useHasDraft } from '@/features/feedback/use-has-draft';
import { Button } from '@/ui/button';
import { IconLine } from '@/ui/icon-line';

interface LeaveFeedbackProps extends Pick<ComponentProps<typeof Button>, 'kind'> {
  visitId: string;
  door: { eventId?: string; checkInCode?: string };
}

/** For a visit of whose feedback the server knows nothing, though this device may. */
export function LeaveFeedbackButton({ visitId, door, kind }: LeaveFeedbackProps): ReactElement {
  const params = { ...door, visitId };
  const hasDraft = useHasDraft(params);
  const isQueued = useObserved(useConnection().outbox.entries).some(
    (entry) =>
      !entry.refusal &&
      ((entry.kind === 'feedback' && entry.args.eventId === door.eventId) ||
        (entry.kind === 'feedbackByCode' && entry.args.checkInCode === door.checkInCode)),
  );
  const unsent = hasDraft ? 'Finish your feedback' : 'Leave feedback';
  return (
    <>
      {isQueued && (
        <IconLine icon={CloudUpload} text="Your feedback is saved, and waiting to send." />
      )}
      <Button
        kind={kind}
        compact
        label={isQueued ? 'Edit feedback' : unsent}
        onPress={() => router.push({ pathname: '/feedback', params })}
      />
    </>
  );
}
