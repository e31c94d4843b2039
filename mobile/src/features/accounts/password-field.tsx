import { PASSWORD_RULE } from '@open-house/contract/accounts/credentials';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState, type ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { IconButton } from '@/ui/button';
import { FieldFrame, type FieldProps } from '@/ui/form/field';
import { Input } from '@/ui/form/text-field';
import { Column } from '@/ui/layout';
import { space } from '@/ui/theme';

export function PasswordField<Values extends FieldValues>({
  form,
  name,
  label,
  isNew,
  hint = isNew ? PASSWORD_RULE : undefined,
}: FieldProps<Values> & { isNew?: boolean }): ReactElement {
  const [isShown, setShown] = useState(false);
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control: form.control, name });
  return (
    <FieldFrame label={label} hint={hint} error={fieldState.error?.message}>
      <Column justify="center">
        <Input
          ref={ref}
          label={label}
          kind={isNew ? 'newPassword' : 'password'}
          secureTextEntry={!isShown}
          value={value ?? ''}
          onChangeText={onChange}
          onSubmitEditing={() => void form.submit()}
          isInvalid={fieldState.invalid}
          style={{ paddingRight: space(12) }}
        />
        <IconButton
          icon={isShown ? EyeOff : Eye}
          color="muted"
          label={isShown ? 'Hide what you typed' : 'Show what you typed'}
          onPress={() => setShown(!isShown)}
          style={{ position: 'absolute', right: space(1) }}
        />
      </Column>
    </FieldFrame>
  );
}
