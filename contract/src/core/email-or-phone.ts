import { email, typed } from './fields';
import { formatPhone, parsePhone, phone } from './phone';

/** Of something that is either an email address or a phone number. */
export const isEmail = (address: string): boolean => address.includes('@');

export const formatEmailOrPhone = (address: string): string =>
  isEmail(address) ? address : formatPhone(address);

export const emailOrPhone = typed((value) =>
  isEmail(value) ? value.toLowerCase() : (parsePhone(value) ?? value),
).test('reachable', 'Enter an email address, or a phone number with its area code.', (value) =>
  (isEmail(String(value)) ? email : phone).isValidSync(value),
);
