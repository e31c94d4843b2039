import { opinions } from '@open-house/contract/feedback/feedback';
import { FEEDBACK_THANKS } from '@open-house/contract/feedback/feedback-words';
import { showingFeedbackApi } from '@open-house/contract/showing-feedback/endpoints';
import { AGENT_FEEDBACK_READERS } from '@open-house/contract/showing-feedback/showing-feedback';
import type { ReactElement } from 'react';
import { useRead } from '@/api/queries';
import { useWrite } from '@/api/writes';
import { FeedbackSummary } from '@/features/feedback/feedback-summary';
import { OpinionFields } from '@/features/feedback/opinion-fields';
import { Card } from '@/ui/card';
import { Submit } from '@/ui/form/form-screen';
import { useForm } from '@/ui/form/use-form';
import { useLeaveGuard } from '@/ui/form/use-leave-guard';
import { Text } from '@/ui/text';

interface Props {
  requestId: string;
}

function FeedbackCard({ requestId }: Props): ReactElement {
  const give = useWrite(showingFeedbackApi.give);
  const form = useForm({ schema: opinions, onSubmit: (given) => give({ requestId, ...given }) });
  useLeaveGuard(Object.keys(form.formState.dirtyFields).length > 0, form.isSaving);
  return (
    <Card>
      <Text size="title" heading={2}>
        What did your client think?
      </Text>
      <OpinionFields form={form} readers={AGENT_FEEDBACK_READERS} />
      <Submit form={form} label="Send feedback" />
    </Card>
  );
}

/** For the agent who attended: the form, and then what they said. */
export function OwnShowingFeedback({ requestId }: Props): ReactElement | null {
  const { data } = useRead(showingFeedbackApi.get, { requestId });
  if (!data?.feedback) return data?.isWanted ? <FeedbackCard requestId={requestId} /> : null;
  return (
    <Card>
      <Text bold>{FEEDBACK_THANKS}</Text>
      <FeedbackSummary feedback={data.feedback} />
    </Card>
  );
}
