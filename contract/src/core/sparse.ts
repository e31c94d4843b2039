import type { AnyObjectSchema } from 'yup';

/**
 * For a busy endpoint with many fields, each valid when it is left out. Only those that were sent
 * are then checked, since yup spends as much on an absent field as on a present one.
 */
export function sparse<S extends AnyObjectSchema>(input: S): S {
  const names = Object.keys(input.fields);
  return input.when('.', ([sent]: (object | undefined)[]) =>
    sent ? input.pick(names.filter((name) => name in sent)) : input,
  );
}
