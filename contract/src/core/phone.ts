import parsePhoneNumber from 'libphonenumber-js/min/es6';
import { typed } from './fields';

// As RFC 3966 writes it: +16175550100;ext=201
const EXTENSION_MARK = ';ext=';

export const withExtension = (number: string, extension?: string | null): string =>
  extension ? number + EXTENSION_MARK + extension : number;

export function splitExtension(whole: string): { number: string; extension: string | null } {
  const [number = '', extension = null] = whole.split(EXTENSION_MARK);
  return { number, extension };
}

export const withoutExtension = (whole: string): string => splitExtension(whole).number;

export function parsePhoneWithExtension(value: string): string | null {
  const parsed = parsePhoneNumber(value, 'US');
  // The library lets a seven-digit North American number pass, though it lacks its area code.
  const lacksAreaCode = parsed?.countryCallingCode === '1' && parsed.nationalNumber.length !== 10;
  return parsed?.isPossible() && !lacksAreaCode ? withExtension(parsed.number, parsed.ext) : null;
}

/** A number as people type it, in E.164. Null when it cannot be dialed. */
export function parsePhone(value: string): string | null {
  const whole = parsePhoneWithExtension(value);
  return whole && withoutExtension(whole);
}

const NORTH_AMERICAN = /^\+1(\d{3})(\d{3})(\d{4})$/;

export function formatPhone(whole: string): string {
  const { number, extension } = splitExtension(whole);
  if (extension) return `${formatPhone(number)} ext. ${extension}`;
  // The library first tries such a number against 25 countries, too slowly for a long list.
  if (NORTH_AMERICAN.test(number)) return number.replace(NORTH_AMERICAN, '($1) $2-$3');
  return parsePhoneNumber(number)?.formatInternational() ?? number;
}

const phoneField = (parse: typeof parsePhone): ReturnType<typeof typed> =>
  typed((value) => parse(value) ?? value).test(
    'phone',
    'Enter a phone number with its area code.',
    (value) => !value || parse(value) !== null,
  );

export const phone = phoneField(parsePhone);

/** For someone who may sit behind a switchboard. */
export const phoneWithExtension = phoneField(parsePhoneWithExtension);
