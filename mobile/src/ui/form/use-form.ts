import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { ApiError } from '@open-house/contract/core/errors';
import { useEffect, useRef, useState, type RefObject } from 'react';
import {
  useForm as useHookForm,
  type DefaultValues,
  type FieldValues,
  type Path,
  type Resolver,
  type UseFormReturn,
} from 'react-hook-form';
import type { AnyObjectSchema } from 'yup';
import { toast } from '../toast';
import { messageOf } from '../use-action';
import { useIsMounted } from '../use-is-mounted';

const CHECK_THE_FIELDS = 'Check the fields marked above.';

export interface Form<Values extends FieldValues> extends UseFormReturn<Values> {
  submit: () => Promise<void>;
  /** Why the last submission failed, until the fields that it marked are corrected. */
  problem: string | null;
  isSaving: RefObject<boolean>;
}

interface FormOptions<Values extends FieldValues> {
  /** As a rule an endpoint's `input`, so that the form and the server judge alike. */
  schema: { __outputType: Values };
  defaults?: DefaultValues<NoInfer<Values>>;
  /** In place of `defaults`, for what a read may yet change. Untouched fields follow it. */
  saved?: DefaultValues<NoInfer<Values>>;
  /** Gets the values as the schema casts them. If it rejects, the form shows why and stays filled. */
  onSubmit: (values: NoInfer<Values>) => unknown;
}

export function useForm<Values extends FieldValues>({
  schema,
  saved,
  defaults = saved,
  onSubmit,
}: FormOptions<Values>): Form<Values> {
  const form = useHookForm<Values>({
    resolver: standardSchemaResolver(schema as AnyObjectSchema) as Resolver<Values>,
    defaultValues: defaults,
  });
  const [failure, setFailure] = useState<{ message: string; isInFields: boolean }>();
  const isSaving = useRef(false);
  const isShown = useIsMounted();

  const followed = useRef(saved);
  useEffect(() => {
    if (JSON.stringify(saved) === JSON.stringify(followed.current)) return;
    followed.current = saved;
    form.reset(saved, { keepDirtyValues: true });
  });

  function showRefusal(error: unknown): void {
    const fields = Object.entries((error instanceof ApiError && error.fields) || {}) as [
      Path<Values>,
      string,
    ][];
    for (const [name, message] of fields) form.setError(name, { message }, { shouldFocus: true });
    // A text field has now come into view with the reason under it. Any other may be out of sight.
    const isInView = fields.some(
      ([name]) => 'focus' in (form.getFieldState(name).error?.ref ?? {}),
    );
    setFailure({
      message: isInView ? CHECK_THE_FIELDS : messageOf(error),
      isInFields: fields.length > 0,
    });
  }

  async function save(values: Values): Promise<void> {
    if (isSaving.current) return;
    isSaving.current = true;
    setFailure(undefined);
    try {
      await onSubmit(values);
      form.reset(form.getValues(), { keepValues: true });
    } catch (error) {
      // On a weak signal, people leave a form before its save has failed.
      if (!isShown.current) toast.error(`Not saved. ${messageOf(error)}`);
      showRefusal(error);
    } finally {
      isSaving.current = false;
    }
  }

  const submit = (): Promise<void> =>
    form.handleSubmit(save, () => setFailure({ message: CHECK_THE_FIELDS, isInFields: true }))();
  const hasMarkedFields = Object.keys(form.formState.errors).length > 0;
  const problem = failure && (hasMarkedFields || !failure.isInFields) ? failure.message : null;
  return { ...form, submit, problem, isSaving };
}
