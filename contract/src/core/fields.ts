import {
  boolean,
  number,
  object,
  string,
  type InferType,
  type NumberSchema,
  type StringSchema,
} from 'yup';
import { parseMoney } from './money';

export const REQUIRED = 'Fill this in.';
export const CHOOSE_ONE = 'Choose one.';
export const CHOOSE_A_DATE = 'Choose a date.';

type OptionalString = StringSchema<string | null | undefined>;
type OptionalNumber = NumberSchema<number | null | undefined>;

export const countCharacters = (value: string): number => [...value].length;

/**
 * Something that a person typed: trimmed, null when blank, then normalized. Anything but a string
 * is refused, since yup would cast 2139 or 0.1 + 0.2 into a ZIP or a price.
 */
export function typed(normalize: (value: string) => string = (value) => value): OptionalString {
  return string()
    .nullable()
    .typeError('Send this as text.')
    .transform((_, original: unknown) => {
      if (typeof original !== 'string') return original;
      const trimmed = original.trim();
      return trimmed ? normalize(trimmed) : null;
    })
    .test(
      'storable',
      'Remove the unreadable characters.',
      (value) => !/[\0\ud800-\udfff]/u.test(value ?? ''),
    );
}

export function text(maxCharacters: number): OptionalString {
  return typed().test(
    'characters',
    `Use at most ${maxCharacters} characters.`,
    (value) => countCharacters(value ?? '') <= maxCharacters,
  );
}

export function choice<const T extends string>(
  values: readonly T[],
): StringSchema<T | null | undefined> {
  return typed().oneOf(values, CHOOSE_ONE);
}

export function decimal(min: number, max: number): OptionalNumber {
  const inRange = `Enter a number from ${min} to ${max}.`;
  return number()
    .nullable()
    .transform((_, original: unknown) => {
      if (typeof original !== 'string') return original;
      return original.trim() ? Number(original.replace(/,(?=\d{3}\b)/g, '')) : null;
    })
    .typeError('Enter a number.')
    .min(min, inRange)
    .max(max, inRange);
}

export function wholeNumber(min: number, max: number): OptionalNumber {
  return decimal(min, max).integer('Enter a whole number.');
}

/** A code that is read aloud or copied, in any letter case and with any spacing. */
export function shortCode(length: number): OptionalString {
  return typed((value) => value.replace(/[\s#-]/g, '').toUpperCase()).matches(
    new RegExp(`^[A-Z0-9]{${length}}$`),
    `Enter all ${length} characters of the code.`,
  );
}

export function isRealDay(day: string): boolean {
  const midnight = new Date(`${day}T00:00:00Z`);
  return (
    /^(19|2\d)\d\d-/.test(day) &&
    !Number.isNaN(midnight.getTime()) &&
    midnight.toISOString().startsWith(`${day}T`)
  );
}

const INSTANT = /^\d{4}-\d\d-\d\dT\d\d:\d\d(:\d\d(\.\d{1,9})?)?(Z|[+-]\d\d:\d\d)$/;
const isInstant = (value: string): boolean =>
  INSTANT.test(value) && isRealDay(value.slice(0, 10)) && !Number.isNaN(Date.parse(value));

/** Comes out in UTC with milliseconds, so that instants compare as strings. */
export const instant = typed((value) =>
  isInstant(value) ? new Date(value).toISOString() : value,
).test('instant', 'Choose a date and time.', (value) => !value || isInstant(value));

export const day = typed().test('day', CHOOSE_A_DATE, (value) => !value || isRealDay(value));

export const UUID = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/i;
export const id = typed((value) => value.toLowerCase()).matches(UUID, 'Send a UUID.');

/** The caller may name what a write creates. The same id again then gives the first result. */
export const newId = id.nonNullable('Send a UUID.');

/** A test for the input of a PATCH, whose fields may each be left out. */
export const CHANGES_SOMETHING = {
  name: 'changes',
  message: 'Send something to change.',
  test: (changes: object): boolean =>
    Object.values(changes ?? {}).some((value) => value !== undefined),
};

export const yesNo = boolean().nullable().typeError('Answer yes or no.');

export const money = typed((value) => parseMoney(value) ?? value).test(
  'money',
  'Enter dollars, like $500,000.',
  (value) => !value || parseMoney(value) !== null,
);

export const salePrice = money.notOneOf(['0'], 'Price must be greater than 0.');

export const zip = typed((value) => value.replace(/^(\d{5})[- ]?\d{4}$/, '$1')).matches(
  /^\d{5}$/,
  'ZIP must be 5 digits.',
);

export const email = typed((value) => value.toLowerCase())
  .max(254, 'That address is too long.')
  .matches(/^[^\s@]+@[^\s@.]+(\.[^\s@.]+)+$/, 'Enter an email address, like name@example.com.');

export const position = object({
  lat: decimal(-90, 90).required(REQUIRED),
  lng: decimal(-180, 180).required(REQUIRED),
});
export type Position = InferType<typeof position>;
