import type { Instant } from '@open-house/contract/core/time';
import {
  FEEDBACK_LOCKED,
  INTERESTS,
  isEditableAt,
  MAX_COMMENT_CHARACTERS,
  opinions,
  PRICE_OPINIONS,
  type Feedback,
} from '@open-house/contract/feedback/feedback';
import {
  describeReaders,
  FEEDBACK_THANKS,
  INTEREST_CHOICES,
  OPINION_LABELS,
} from '@open-house/contract/feedback/feedback-words';
import type { VNode } from 'preact';
import { ChoiceField, Form, MoreFields, TextField, useSentForm } from '../../pages/form';
import { Badge } from '../../pages/parts';

const STARS = { 1: '1 star', 2: '2 stars', 3: '3 stars', 4: '4 stars', 5: '5 stars' };
const STAR =
  'polygon(50% 0,65% 33%,100% 38%,74% 63%,81% 98%,50% 81%,19% 98%,26% 63%,0 38%,35% 33%)';

// Each choice is drawn as a gold star, hollowed out when it comes after the chosen one.
export const FEEDBACK_STYLES = `
.stars .wrap{gap:0;margin-left:-7px}
.stars .wrap .chip{min-width:48px;padding:0;border:0;background:none;font-size:0}
.stars .chip::before,.stars .chip::after{content:"";position:absolute;width:34px;height:33px;background:var(--gold);clip-path:${STAR};pointer-events:none}
.stars .chip::after{background:var(--ground);transform:translateY(.5px) scale(.76)}
.stars .chip:has(:checked)::after,.stars .chip:has(~.chip :checked)::after,.stars .chip :checked+span::before{display:none}
`;

interface FeedbackProps {
  feedback: Feedback | null;
  isAnonymous: boolean;
}

function FeedbackForm({ feedback, isAnonymous }: FeedbackProps): VNode {
  const earlier = Object.entries(feedback ?? {}).map(
    ([name, value]) => [name, String(value)] as const,
  );
  return (
    <Form submitLabel="Send feedback" defaults={Object.fromEntries(earlier)}>
      <div class="stars stack">
        <ChoiceField required name="overall" label={OPINION_LABELS.overall} options={STARS} />
        <ChoiceField required name="condition" label={OPINION_LABELS.condition} options={STARS} />
      </div>
      <ChoiceField
        required
        name="priceOpinion"
        label={OPINION_LABELS.priceOpinion}
        options={PRICE_OPINIONS}
      />
      <ChoiceField
        required
        name="interest"
        label={OPINION_LABELS.interest}
        options={INTEREST_CHOICES}
      />
      <TextField
        name="comment"
        kind="paragraph"
        label={OPINION_LABELS.comment}
        hint={`Up to ${MAX_COMMENT_CHARACTERS} characters. ${describeReaders(isAnonymous)}`}
      />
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
