import { feedbackApi } from '@open-house/contract/feedback/endpoints';
import type { Attendee } from '@open-house/contract/visits/attendee';
import type { ReactElement } from 'react';
import { useWrite } from '@/api/writes';
import { AnnotatedComment } from './annotated-comment';
import { ReportCommentButton } from './report-comment-button';

interface VisitorCommentProps {
  attendee: Attendee;
  mayAnnotate?: boolean;
}

export function VisitorComment({ attendee, mayAnnotate }: VisitorCommentProps): ReactElement {
  const { id: visitId, eventId, feedback, commentNotes } = attendee;
  const annotate = useWrite(feedbackApi.annotate);
  return (
    <AnnotatedComment
      key={visitId}
      comment={feedback?.comment}
      commentNotes={commentNotes}
      reportButton={<ReportCommentButton attendee={attendee} />}
      mayAnnotate={mayAnnotate}
      annotate={(annotation) => annotate({ ...annotation, eventId, visitId })}
    />
  );
}
