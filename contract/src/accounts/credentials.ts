import { string } from 'yup';
import { refusal } from '../core/errors';
import { REQUIRED, typed } from '../core/fields';

export const CODE_CHANNELS = ['sms', 'email'] as const;
export type CodeChannel = (typeof CODE_CHANNELS)[number];

export const ONE_TIME_CODE_LENGTH = 6;
export const ONE_TIME_CODE_MINUTES = 10;
export const PASSWORD_RULE = 'Use at least 8 characters.';

export const EMAIL_TAKEN = refusal(409, 'email_taken', 'That email already has an account.');
export const NO_EMAIL_TO_PROVE = refusal(
  409,
  'no_email_to_prove',
  'No email of yours is waiting to be confirmed.',
);
export const UNKNOWN_EMAIL = refusal(
  422,
  'unknown_email',
  'No account has that email. Try another, or create an account.',
);
export const PHONE_TAKEN = refusal(
  409,
  'phone_taken',
  'That number is the only way in to another account, so it stays there.',
);
export const LAST_WAY_IN = refusal(
  409,
  'last_way_in',
  'You sign in with this number. Add an email and a password first.',
);
export const WRONG_PASSWORD = refusal(
  401,
  'wrong_password',
  "That email and password don't match.",
);
export const WRONG_CURRENT_PASSWORD = refusal(
  422,
  'wrong_current_password',
  "That isn't your current password.",
);
export const WRONG_ONE_TIME_CODE = refusal(
  422,
  'wrong_one_time_code',
  "That code isn't right. Check it and try again.",
);
export const ONE_TIME_CODE_SPENT = refusal(
  422,
  'one_time_code_spent',
  'That code no longer works. Ask for a new one.',
);
export const CODE_NOT_SENT = refusal(
  422,
  'code_not_sent',
  "We couldn't send a code there. Check what you typed, or try again soon.",
);
export const TEXTS_STOPPED = refusal(
  422,
  'texts_stopped',
  'This number replied STOP to our texts. Reply START to the last one, then ask for a code again.',
);
export const CODES_UNAVAILABLE = refusal(
  409,
  'codes_unavailable',
  "This service isn't set up to send a code that way.",
);
export const ACCOUNT_DETAILS_NEEDED = refusal(
  422,
  'account_details_needed',
  'No account has this number yet. Give a name and a role to create one.',
);

export const password = string()
  .typeError(REQUIRED)
  .max(200, 'Use at most 200 characters.')
  .required(REQUIRED);

export const newPassword = password.min(8, PASSWORD_RULE);

export const oneTimeCode = typed((value) => value.replace(/[\s-]/g, ''))
  .matches(
    new RegExp(`^\\d{${ONE_TIME_CODE_LENGTH}}$`),
    `Enter all ${ONE_TIME_CODE_LENGTH} digits.`,
  )
  .required(REQUIRED);
