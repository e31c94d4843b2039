import {
  annotation,
  describeCommentNotes,
  type Annotation,
  type CommentNotes,
} from '@open-house/contract/feedback/comment-notes';
import type { ReactElement, ReactNode } from 'react';
import { Button } from '@/ui/button';
import { useConfirm } from '@/ui/confirm';
import { FormButton } from '@/ui/form/form-button';
import { TextField } from '@/ui/form/text-field';
import { Column, Row } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { Text } from '@/ui/text';

const HIDE = {
  title: 'Hide this comment?',
  message:
    'For abuse only. It goes from every list and report, sent ones too, and the seller sees that you hid it. The ratings still count.',
  action: 'Hide it',
};

interface AgentsToolsProps {
  commentNotes: CommentNotes;
  annotate: (annotation: Annotation) => Promise<void>;
}

function AgentsTools({ commentNotes, annotate }: AgentsToolsProps): ReactElement {
  const confirm = useConfirm();
  const hiddenBy = commentNotes?.hiddenBy;

  async function toggle(): Promise<void> {
    if (hiddenBy ?? (await confirm(HIDE))) await annotate({ isHidden: !hiddenBy });
  }

  return (
    <Row wrap gap={2}>
      <FormButton
        label={commentNotes?.context ? 'Edit context' : 'Add context'}
        title="Context for the seller"
        submitLabel="Save context"
        schema={annotation}
        defaults={{ context: commentNotes?.context }}
        onSubmit={({ context }) => annotate({ context })}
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

interface AnnotatedCommentProps extends AgentsToolsProps {
  comment: string | undefined;
  reportButton: ReactNode;
  mayAnnotate?: boolean;
}

/** A comment as the selling side sees it. */
export function AnnotatedComment({
  comment,
  reportButton,
  mayAnnotate,
  ...tools
}: AnnotatedCommentProps): ReactElement | null {
  const notes = describeCommentNotes(tools.commentNotes);
  if (!comment && notes.length === 0) return null;
  return (
    <Column gap={2}>
      {comment ? (
        <Row gap={1}>
          <Text grow>“{comment}”</Text>
          {reportButton}
        </Row>
      ) : null}
      {notes.map((note) => (
        <Notice key={note} text={note} />
      ))}
      {mayAnnotate && <AgentsTools {...tools} />}
    </Column>
  );
}
