import { parsePhoneNumberFromString } from 'libphonenumber-js/min';
import { typed } from './fields';

/** A number as people type it, in E.164. Null when it cannot be dialled. */
export function parsePhone(value: string): string | null {
  const parsed = parsePhoneNumberFromString(value, 'US');
  // The library lets a seven-digit North American number pass, though it lacks its area code.
  const lacksAreaCode = parsed?.countryCallingCode === '1' && parsed.nationalNumber.length !== 10;
  return parsed?.isPossible() && !lacksAreaCode ? parsed.number : null;
}

export function formatPhone(e164: string): string {
  const parsed = parsePhoneNumberFromString(e164);
  if (!parsed) return e164;
  return parsed.countryCallingCode === '1' ? parsed.formatNational() : parsed.formatInternational();
}

export const phone = typed((value) => parsePhone(value) ?? value).test(
  'phone',
  'Enter a phone number with its area code.',
  (value) => !value || parsePhone(value) !== null,
);
