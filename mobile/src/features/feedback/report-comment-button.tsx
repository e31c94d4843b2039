import { feedbackApi } from '@open-house/contract/feedback/endpoints';
import type { Attendee } from '@open-house/contract/visits/attendee';
import type { ReactElement } from 'react';
import { useWrite } from '@/api/writes';
import { ReportButton } from '@/features/moderation/report-button';

export function ReportCommentButton({ attendee }: { attendee: Attendee }): ReactElement {
  const reportAbuse = useWrite(feedbackApi.reportAbuse);
  const { id: visitId, eventId } = attendee;
  return (
    <ReportButton
      iconOnly
      noun="comment"
      send={(report) => reportAbuse({ ...report, eventId, visitId })}
    />
  );
}
