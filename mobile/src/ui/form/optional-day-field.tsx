import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { IconButton } from '../button';
import { Column, Row } from '../layout';
import { FieldFrame, type FieldProps } from './field';
import { WallClockPicker } from './wall-clock-picker';

/** A `DayField` that can be emptied again, which a phone's own picker does not offer. */
export function OptionalDayField<Values extends FieldValues>({
  form,
  name,
  label,
  hint,
}: FieldProps<Values>): ReactElement {
  const { field, fieldState } = useController({ control: form.control, name });
  return (
    <FieldFrame label={label} hint={hint} error={fieldState.error?.message}>
      <Row gap={1}>
        <Column grow>
          <WallClockPicker label={label} reading={field.value ?? null} onChange={field.onChange} />
        </Column>
        {field.value && (
          <IconButton
            label={`Clear: ${label}`}
            icon={X}
            color="muted"
            onPress={() => field.onChange(null)}
          />
        )}
      </Row>
    </FieldFrame>
  );
}
