import type { Instant } from '@open-house/contract/core/time';
import {
  FEEDBACK_LOCKED,
  INTERESTS,
  isEditableAt,
  opinions,
  type Feedback,
} from '@open-house/contract/feedback/feedback';
import { describeReaders, FEEDBACK_THANKS } from '@open-house/contract/feedback/feedback-words';
import { describeTags } from '@open-house/contract/feedback/tags';
import type { VNode } from 'preact';
import { Form, MoreFields, useSentForm } from '../../pages/form';
import { Badge } from '../../pages/parts';
import { OpinionFields } from '../feedback/opinion-fields';

interface FeedbackProps {
  feedback: Feedback | null;
  isAnonymous: boolean;
}

function FeedbackForm({ feedback, isAnonymous }: FeedbackProps): VNode {
  const earlier = Object.entries(feedback ?? {}).map(
    ([name, value]) => [name, String(value)] as const,
  );
  const ticked = (feedback?.tags ?? []).map((tag) => [`tags.${tag}`, 'true'] as const);
  return (
    <Form submitLabel="Send feedback" defaults={Object.fromEntries([...earlier, ...ticked])}>
      <OpinionFields readers={describeReaders(isAnonymous)} />
    </Form>
  );
}

export function FeedbackSection({ now, ...props }: FeedbackProps & { now: Instant }): VNode {
  const { feedback } = props;
  const wasRefused = useSentForm().refusal !== undefined;
  if (!feedback) {
    return (
      <>
        <h2>How was your tour?</h2>
        <FeedbackForm {...props} />
      </>
    );
  }
  return (
    <>
      <section class="card">
        <h2>{FEEDBACK_THANKS}</h2>
        <div class="wrap">
          <Badge tone="positive" label={`Overall ${feedback.overall} of 5`} />
          <Badge tone="positive" label={`Condition ${feedback.condition} of 5`} />
          <Badge label={`Price seems ${feedback.priceOpinion}`} />
          <Badge label={INTERESTS[feedback.interest]} />
        </div>
        {feedback.tags.length > 0 && <p class="small muted">{describeTags(feedback.tags)}</p>}
        {feedback.comment && <p class="prose">“{feedback.comment}”</p>}
      </section>
      {isEditableAt(feedback, now) || wasRefused ? (
        <MoreFields label="Change my feedback" names={Object.keys(opinions.fields)}>
          <FeedbackForm {...props} />
        </MoreFields>
      ) : (
        <p class="small muted">{FEEDBACK_LOCKED.message}</p>
      )}
    </>
  );
}
