import { object } from 'yup';
import { refusal } from '../core/errors';
import { email, REQUIRED } from '../core/fields';

export const NO_EMAIL_HERE = refusal(409, 'no_email_here', "This server can't send email.");

/** A mailer reads these marks as a list or a label, which would give one inbox endless names. */
export const mailbox = object({
  email: email.required(REQUIRED).matches(/^[^,;:<>()"\\]*$/, 'Enter just the address.'),
});
