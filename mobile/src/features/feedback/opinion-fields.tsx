import { countCharacters } from '@open-house/contract/core/fields';
import {
  MAX_COMMENT_CHARACTERS,
  PRICE_OPINIONS,
  type Opinions,
} from '@open-house/contract/feedback/feedback';
import { INTEREST_CHOICES, OPINION_LABELS } from '@open-house/contract/feedback/feedback-words';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { ChoiceField } from '@/ui/form/choice-field';
import type { FieldProps } from '@/ui/form/field';
import { StarsField } from '@/ui/form/stars-field';
import { TextField } from '@/ui/form/text-field';
import type { Form } from '@/ui/form/use-form';
import { TagsField } from './tags-field';

export function OpinionFields({
  form,
  readers,
}: {
  form: Form<Opinions>;
  readers: string;
}): ReactElement {
  const comment = useWatch({ control: form.control, name: 'comment' }) ?? '';
  const field = (name: keyof Opinions): FieldProps<Opinions> => ({
    form,
    name,
    label: OPINION_LABELS[name],
  });
  return (
    <>
      <StarsField {...field('overall')} />
      <StarsField {...field('condition')} />
      <ChoiceField {...field('priceOpinion')} options={PRICE_OPINIONS} />
      <ChoiceField {...field('interest')} options={INTEREST_CHOICES} />
      <TagsField {...field('tags')} />
      <TextField
        {...field('comment')}
        kind="paragraph"
        hint={`${countCharacters(comment)} of ${MAX_COMMENT_CHARACTERS}. ${readers}`}
      />
    </>
  );
}
