import { describeCommentNotes } from '@open-house/contract/feedback/comment-notes';
import { feedbackApi } from '@open-house/contract/feedback/endpoints';
import type { Attendee } from '@open-house/contract/visits/attendee';
import type { ReactElement } from 'react';
import { useWrite } from '@/api/writes';
import { Button } from '@/ui/button';
import { useConfirm } from '@/ui/confirm';
import { FormButton } from '@/ui/form/form-button';
import { TextField } from '@/ui/form/text-field';
import { Column, Row } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { Text } from '@/ui/text';
import { ReportCommentButton } from './report-comment-button';

const HIDE = {
  title: 'Hide this comment?',
  message:
    'For abuse only. It goes from every list and report, sent ones too, and the seller sees that you hid it. The ratings still count.',
  action: 'Hide it',
};

function AgentsTools({ id: visitId, eventId, commentNotes }: Attendee): ReactElement {
  const confirm = useConfirm();
  const annotate = useWrite(feedbackApi.annotate);
  const hiddenBy = commentNotes?.hiddenBy;

  async function toggle(): Promise<void> {
    if (hiddenBy ?? (await confirm(HIDE)))
      await annotate({ eventId, visitId, isHidden: !hiddenBy });
  }

  return (
    <Row wrap gap={2}>
      <FormButton
        label={commentNotes?.context ? 'Edit context' : 'Add context'}
        title="Context for the seller"
        submitLabel="Save context"
        schema={feedbackApi.annotate.input}
        defaults={{ context: commentNotes?.context }}
        onSubmit={({ context }) => annotate({ eventId, visitId, context })}
      >
        {(form) => (
          <TextField
            form={form}
            name="context"
            kind="paragraph"
            label="Your words"
            hint="The seller reads them under the comment, in reports too."
          />
        )}
      </FormButton>
      {hiddenBy !== 'admin' && (
        <Button
          kind="secondary"
          compact
          grow
          label={hiddenBy ? 'Show it again' : 'Hide comment'}
          onPress={toggle}
        />
      )}
    </Row>
  );
}

interface VisitorCommentProps {
  attendee: Attendee;
  mayAnnotate?: boolean;
}

/** A comment as the selling side sees it. */
export function VisitorComment({
  attendee,
  mayAnnotate,
}: VisitorCommentProps): ReactElement | null {
  const comment = attendee.feedback?.comment;
  const notes = describeCommentNotes(attendee.commentNotes);
  if (!comment && notes.length === 0) return null;
  return (
    <Column gap={2}>
      {comment ? (
        <Row gap={1}>
          <Text grow>“{comment}”</Text>
          <ReportCommentButton attendee={attendee} />
        </Row>
      ) : null}
      {notes.map((note) => (
        <Notice key={note} text={note} />
      ))}
      {mayAnnotate && <AgentsTools key={attendee.id} {...attendee} />}
    </Column>
  );
}
