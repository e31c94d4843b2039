import parsePhoneNumber from 'libphonenumber-js/min/es6';
import { typed } from './fields';

/** A number as people type it, in E.164. Null when it cannot be dialed. */
export function parsePhone(value: string): string | null {
  const parsed = parsePhoneNumber(value, 'US');
  // The library lets a seven-digit North American number pass, though it lacks its area code.
  const lacksAreaCode = parsed?.countryCallingCode === '1' && parsed.nationalNumber.length !== 10;
  return parsed?.isPossible() && !lacksAreaCode ? parsed.number : null;
}

const NORTH_AMERICAN = /^\+1(\d{3})(\d{3})(\d{4})$/;

export function formatPhone(e164: string): string {
  // The library first tries such a number against 25 countries, too slowly for a long list.
  if (NORTH_AMERICAN.test(e164)) return e164.replace(NORTH_AMERICAN, '($1) $2-$3');
  return parsePhoneNumber(e164)?.formatInternational() ?? e164;
}

export const phone = typed((value) => parsePhone(value) ?? value).test(
  'phone',
  'Enter a phone number with its area code.',
  (value) => !value || parsePhone(value) !== null,
);
