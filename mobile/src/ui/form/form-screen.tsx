import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useContext, useEffect, type ReactElement } from 'react';
import { useFormState, type FieldValues } from 'react-hook-form';
import { Button } from '../button';
import { useConfirm } from '../confirm';
import { Row } from '../layout';
import { Notice } from '../notice';
import { Screen, type ScreenProps } from '../screen';
import { HoldSheetContext } from '../sheet';
import type { Form } from './use-form';

function useHasChanges<Values extends FieldValues>({ control }: Form<Values>): boolean {
  return Object.keys(useFormState({ control }).dirtyFields).length > 0;
}

interface SubmitProps<Values extends FieldValues> {
  form: Form<Values>;
  label: string;
  /** A second button, with `grow`, that shares the line. */
  beside?: ReactElement;
}

export function Submit<Values extends FieldValues>({
  form,
  label,
  beside,
}: SubmitProps<Values>): ReactElement {
  const holdSheet = useContext(HoldSheetContext);
  const hasChanges = useHasChanges(form);
  useEffect(() => holdSheet(hasChanges), [holdSheet, hasChanges]);
  return (
    <>
      {form.problem && <Notice tone="danger" text={form.problem} />}
      <Row wrap gap={2}>
        {beside}
        <Button grow label={label} onPress={form.submit} />
      </Row>
    </>
  );
}

interface FormScreenProps<Values extends FieldValues>
  extends ScreenProps, Omit<SubmitProps<Values>, 'label'> {
  submitLabel: string;
}

/** Pins the submit button, and asks before what was typed is left behind. */
export function FormScreen<Values extends FieldValues>({
  form,
  submitLabel,
  beside,
  footer,
  ...screen
}: FormScreenProps<Values>): ReactElement {
  const navigation = useNavigation();
  const confirm = useConfirm();

  usePreventRemove(useHasChanges(form), ({ data: { action } }) => {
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
          <Submit form={form} label={submitLabel} beside={beside} />
          {footer}
        </>
      }
    />
  );
}
