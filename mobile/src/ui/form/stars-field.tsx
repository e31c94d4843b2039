import { countOf } from '@open-house/contract/core/words';
import Star from 'lucide-react-native/icons/star';
import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { Icon } from '../icon';
import { Row } from '../layout';
import { RATINGS } from '../stars';
import { Tappable } from '../tappable';
import { space } from '../theme';
import { FieldFrame, type FieldProps } from './field';

export function StarsField<Values extends FieldValues>({
  form,
  name,
  label,
}: FieldProps<Values>): ReactElement {
  const { field, fieldState } = useController({ control: form.control, name });
  return (
    <FieldFrame label={label} error={fieldState.error?.message}>
      <Row
        role="radiogroup"
        aria-label={label}
        gap={0}
        style={{ margin: -space(2), marginBottom: -space(1) }}
      >
        {RATINGS.map((rating) => (
          <Tappable
            key={rating}
            role="radio"
            aria-label={countOf(rating, 'star')}
            aria-checked={rating === field.value}
            onPress={() => field.onChange(rating)}
            style={{ padding: space(2) }}
          >
            <Icon of={Star} size={34} color="gold" filled={rating <= field.value} />
          </Tappable>
        ))}
      </Row>
    </FieldFrame>
  );
}
