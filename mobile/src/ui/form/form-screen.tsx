import { useContext, useLayoutEffect, type ReactElement } from 'react';
import { useFormState, type FieldValues } from 'react-hook-form';
import { Button } from '../button';
import { Row } from '../layout';
import { Notice } from '../notice';
import { Screen, type ScreenProps } from '../screen';
import { HoldSheetContext } from '../sheet';
import type { Form } from './use-form';
import { useLeaveGuard } from './use-leave-guard';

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
  // At once, or a tap right after the first keystroke would still close the sheet.
  useLayoutEffect(() => holdSheet(hasChanges), [holdSheet, hasChanges]);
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
  useLeaveGuard(useHasChanges(form), form.isSaving);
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
