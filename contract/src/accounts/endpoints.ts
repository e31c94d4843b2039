import { object, string } from 'yup';
import { defineEndpoints } from '../core/endpoint';
import { refusal } from '../core/errors';
import { choice, CHOOSE_ONE, email, REQUIRED, text } from '../core/fields';
import { valuesOf } from '../core/words';
import { ROLES, session, user } from './user';

export const EMAIL_TAKEN = refusal(
  409,
  'email_taken',
  'That email already has an account. Sign in instead.',
);
export const WRONG_PASSWORD = refusal(
  401,
  'wrong_password',
  "That email and password don't match.",
);

const password = string()
  .typeError(REQUIRED)
  .max(200, 'Use at most 200 characters.')
  .required(REQUIRED);
const newPassword = password.min(8, 'Use at least 8 characters.');

export const accountsApi = defineEndpoints({
  register: {
    method: 'POST',
    path: '/auth/register',
    summary: 'Create an account',
    access: 'anyone',
    input: object({
      role: choice(valuesOf(ROLES)).required(CHOOSE_ONE),
      displayName: text(80).required(REQUIRED),
      email: email.required(REQUIRED),
      password: newPassword,
    }),
    output: session,
  },
  signIn: {
    method: 'POST',
    path: '/auth/sign-in',
    summary: 'Sign in with an email and a password',
    access: 'anyone',
    input: object({ email: email.required(REQUIRED), password }),
    output: session,
  },
  signOut: {
    method: 'POST',
    path: '/auth/sign-out',
    summary: 'End this session',
    access: 'signedIn',
  },
  me: {
    method: 'GET',
    path: '/me',
    summary: 'The signed-in account',
    access: 'signedIn',
    output: user,
    topics: ['accounts'],
  },
});
