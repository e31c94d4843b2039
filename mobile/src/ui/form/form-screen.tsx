import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import type { ReactElement } from 'react';
import { useFormState, type FieldValues } from 'react-hook-form';
import { Button } from '../button';
import { useConfirm } from '../confirm';
import { Notice } from '../notice';
import { Screen, type ScreenProps } from '../screen';
import type { Form } from './use-form';

export function Submit<Values extends FieldValues>({
  form,
  label,
}: {
  form: Form<Values>;
  label: string;
}): ReactElement {
  return (
    <>
      {form.problem && <Notice tone="danger" text={form.problem} />}
      <Button label={label} onPress={form.submit} />
    </>
  );
}

interface FormScreenProps<Values extends FieldValues> extends ScreenProps {
  form: Form<Values>;
  submitLabel: string;
}

/** Pins the submit button, and asks before what was typed is left behind. */
export function FormScreen<Values extends FieldValues>({
  form,
  submitLabel,
  footer,
  ...screen
}: FormScreenProps<Values>): ReactElement {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const { dirtyFields } = useFormState({ control: form.control });

  usePreventRemove(Object.keys(dirtyFields).length > 0, ({ data: { action } }) => {
    if (form.isSaving.current) return navigation.dispatch(action);
    void confirm({
      title: 'Discard your changes?',
      message: "What you entered here hasn't been saved.",
      action: 'Discard',
    }).then((isConfirmed) => isConfirmed && navigation.dispatch(action));
  });

  return (
    <Screen
      {...screen}
      footer={
        <>
          <Submit form={form} label={submitLabel} />
          {footer}
        </>
      }
    />
  );
}
