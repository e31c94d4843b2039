import {
  EXAMPLE_FILLINGS,
  writeFollowUp,
  type FollowUpTemplate,
} from '@open-house/contract/follow-ups/follow-up';
import type { ReactElement } from 'react';
import { useUser } from '@/api/session';
import { Card } from '@/ui/card';
import { FieldFrame } from '@/ui/form/field';
import { Divider } from '@/ui/layout';
import { Text } from '@/ui/text';

interface EmailPreviewProps extends Pick<FollowUpTemplate, 'subject' | 'body' | 'postalAddress'> {
  repliesGoTo: string | null;
}

export function EmailPreview({ repliesGoTo, ...template }: EmailPreviewProps): ReactElement | null {
  const { displayName: name, agentProfile } = useUser();
  if (!agentProfile) return null;
  const email = writeFollowUp(template, EXAMPLE_FILLINGS, { ...agentProfile, name });
  const hint = repliesGoTo
    ? `Replies go to ${repliesGoTo}.`
    : "Confirm your own email address in Settings, or replies won't reach you.";
  return (
    <FieldFrame label="Preview" hint={hint}>
      <Card role="group" aria-label="Preview">
        <Text bold>{email.subject}</Text>
        <Divider />
        <Text>{email.body}</Text>
        <Text>{email.signature}</Text>
        <Text size="caption" color="muted">{`${email.smallPrint}\nUnsubscribe`}</Text>
      </Card>
    </FieldFrame>
  );
}
