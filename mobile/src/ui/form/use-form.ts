import { yupResolver } from '@hookform/resolvers/yup';
import { ApiError } from '@open-house/contract/core/errors';
import { useRef, useState, type RefObject } from 'react';
import {
  useForm as useHookForm,
  type DefaultValues,
  type FieldValues,
  type Path,
  type Resolver,
  type UseFormReturn,
} from 'react-hook-form';
import type { AnyObjectSchema } from 'yup';
import { messageOf } from '../use-action';

export interface Form<Values extends FieldValues> extends UseFormReturn<Values> {
  submit: () => Promise<void>;
  /** Why the last submission failed. */
  problem: string | null;
  isSaving: RefObject<boolean>;
}

interface FormOptions<Values extends FieldValues> {
  /** As a rule an endpoint's `input`, so that the form and the server judge alike. */
  schema: { __outputType: Values };
  defaults?: DefaultValues<NoInfer<Values>>;
  /** Gets the values as the schema casts them. If it rejects, the form shows why and stays filled. */
  onSubmit: (values: NoInfer<Values>) => unknown;
}

export function useForm<Values extends FieldValues>({
  schema,
  defaults,
  onSubmit,
}: FormOptions<Values>): Form<Values> {
  const form = useHookForm<Values>({
    resolver: yupResolver(schema as AnyObjectSchema) as Resolver<Values>,
    defaultValues: defaults,
  });
  const [problem, setProblem] = useState<string | null>(null);
  const isSaving = useRef(false);

  async function save(values: Values): Promise<void> {
    if (isSaving.current) return;
    isSaving.current = true;
    setProblem(null);
    try {
      await onSubmit(values);
      form.reset(form.getValues(), { keepValues: true });
    } catch (error) {
      const fields = error instanceof ApiError ? error.fields : undefined;
      for (const [name, message] of Object.entries(fields ?? {}))
        form.setError(name as Path<Values>, { message });
      setProblem(messageOf(error));
    } finally {
      isSaving.current = false;
    }
  }

  const submit = (): Promise<void> =>
    form.handleSubmit(save, () => setProblem('Check the fields marked above.'))();
  return { ...form, submit, problem, isSaving };
}
