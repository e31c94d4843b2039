import {
  MAX_COMMENT_CHARACTERS,
  opinions,
  PRICE_OPINIONS,
  type Opinions,
} from '@open-house/contract/feedback/feedback';
import { INTEREST_CHOICES, OPINION_LABELS } from '@open-house/contract/feedback/feedback-words';
import { FEEDBACK_TAGS, TAG_LABELS } from '@open-house/contract/feedback/tags';
import type { VNode } from 'preact';
import { validate } from '../../http/read-request';
import { ChipsField, ChoiceField, TextField, type FormValues } from '../../pages/form';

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

export function OpinionFields({ readers }: { readers: string }): VNode {
  return (
    <>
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
      <ChipsField name="tags" label={OPINION_LABELS.tags} options={TAG_LABELS} />
      <TextField
        name="comment"
        kind="paragraph"
        label={OPINION_LABELS.comment}
        hint={`Up to ${MAX_COMMENT_CHARACTERS} characters. ${readers}`}
      />
    </>
  );
}

export function readOpinions(form: FormValues): Opinions {
  const tags = FEEDBACK_TAGS.filter((tag) => form[`tags.${tag}`]);
  return validate(opinions, { ...form, tags });
}
