import { formatMoney, parseMoney } from '@open-house/contract/core/money';
import type { ReactElement, Ref } from 'react';
import { useController, type FieldValues, type Path } from 'react-hook-form';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { useMostGrowth } from '../text';
import { radius, space, typeSizes, useColors } from '../theme';
import { webStyle } from '../web-style';
import { FieldFrame, type FieldProps } from './field';

const VERBATIM = { autoCapitalize: 'none', autoCorrect: false } as const;

/** The keyboard and the autofill that suit each kind of text. */
const KINDS = {
  text: {},
  words: { autoCapitalize: 'words', autoComplete: 'off' },
  paragraph: { multiline: true, textAlignVertical: 'top' },
  name: { autoCapitalize: 'words', autoComplete: 'name' },
  email: { ...VERBATIM, inputMode: 'email', autoComplete: 'email' },
  password: { ...VERBATIM, secureTextEntry: true, autoComplete: 'current-password' },
  newPassword: { ...VERBATIM, secureTextEntry: true, autoComplete: 'new-password' },
  oneTimeCode: { inputMode: 'numeric', autoComplete: 'one-time-code' },
  code: { autoCapitalize: 'characters', autoCorrect: false, autoComplete: 'off' },
  phone: { inputMode: 'tel', autoComplete: 'tel' },
  zip: { inputMode: 'numeric', autoComplete: 'postal-code' },
  whole: { inputMode: 'numeric' },
  decimal: { inputMode: 'decimal' },
  money: { inputMode: 'decimal' },
  search: { autoCorrect: false, autoComplete: 'off', inputMode: 'search', enterKeyHint: 'search' },
} satisfies Record<string, TextInputProps>;

interface InputProps extends TextInputProps {
  label: string;
  kind?: keyof typeof KINDS;
}

/** A bare text box, for text that belongs to no form, such as a search. */
export function Input({
  label,
  kind = 'text',
  isInvalid,
  style,
  ...props
}: InputProps & { isInvalid?: boolean; ref?: Ref<TextInput> }): ReactElement {
  const colors = useColors();
  const look = {
    color: colors.text,
    backgroundColor: colors.surface,
    borderColor: isInvalid ? colors.danger : colors.outline,
  };
  return (
    <TextInput
      aria-label={label}
      aria-invalid={isInvalid}
      placeholderTextColor={colors.muted}
      maxFontSizeMultiplier={useMostGrowth('body')}
      {...KINDS[kind]}
      {...props}
      style={[styles.input, kind === 'paragraph' && styles.paragraph, look, style]}
    />
  );
}

interface TextFieldProps<Values extends FieldValues> extends FieldProps<Values>, InputProps {
  /** Where the Enter key leads. */
  next?: Path<NoInfer<Values>> | 'submit';
}

export function TextField<Values extends FieldValues>({
  form,
  name,
  hint,
  next,
  ...input
}: TextFieldProps<Values>): ReactElement {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control: form.control, name });
  const text = String(value ?? '');

  function leave(): void {
    // With its commas, an amount shows a missing zero.
    const amount = input.kind === 'money' && fieldState.isDirty && parseMoney(text);
    if (amount) onChange(formatMoney(amount));
    onBlur();
  }

  return (
    <FieldFrame label={input.label} hint={hint} error={fieldState.error?.message}>
      <Input
        ref={ref}
        value={text}
        onChangeText={onChange}
        onBlur={leave}
        isInvalid={fieldState.invalid}
        {...(next && {
          enterKeyHint: next === 'submit' ? 'done' : 'next',
          onSubmitEditing: () => (next === 'submit' ? void form.submit() : form.setFocus(next)),
        })}
        {...input}
      />
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  input: {
    minHeight: space(12),
    minWidth: 0,
    padding: space(3),
    borderWidth: 1,
    borderRadius: radius.control,
    fontSize: typeSizes.body.fontSize,
  },
  paragraph: {
    minHeight: space(26),
    lineHeight: typeSizes.body.lineHeight,
    ...webStyle({ fieldSizing: 'content' }),
  },
});
