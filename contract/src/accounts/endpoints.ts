import { object } from 'yup';
import { defineEndpoints } from '../core/endpoint';
import { choice, CHOOSE_ONE, email, REQUIRED, text, yesNo } from '../core/fields';
import { phone } from '../core/phone';
import { reply } from '../core/reply';
import { valuesOf } from '../core/words';
import { CODE_CHANNELS, newPassword, oneTimeCode, password } from './credentials';
import { pausedLink } from './paused-link';
import { ROLES, session, user } from './user';

export const newcomer = object({
  role: choice(valuesOf(ROLES)).required(CHOOSE_ONE),
  displayName: text(80).required(REQUIRED),
});

const byEmail = object({ email: email.required(REQUIRED) });
const byPhone = object({ phone: phone.required(REQUIRED) });
const provedPhone = byPhone.shape({ code: oneTimeCode });
const codeSent = object({ notice: reply.text });
const blankAsAbsent = (value: unknown): unknown => (value === '' ? undefined : value);

export const accountsApi = defineEndpoints({
  options: {
    method: 'GET',
    path: '/auth/options',
    summary: 'The ways in which this server can send a one-time code',
    access: 'anyone',
    isEssential: true,
    output: object({ codeChannels: reply.list(reply.oneOf(CODE_CHANNELS)) }),
  },
  register: {
    method: 'POST',
    path: '/auth/register',
    summary: 'Create an account',
    access: 'anyone',
    input: newcomer.concat(byEmail).shape({ password: newPassword }),
    output: session,
  },
  signIn: {
    method: 'POST',
    path: '/auth/sign-in',
    summary: 'Sign in with an email and a password',
    access: 'anyone',
    isEssential: true,
    input: byEmail.shape({ password }),
    output: session,
  },
  sendSignInCode: {
    method: 'POST',
    path: '/auth/phone-codes',
    summary: 'Text a sign-in code',
    access: 'anyone',
    isEssential: true,
    input: byPhone,
    output: codeSent,
  },
  signInByPhone: {
    method: 'POST',
    path: '/auth/phone-sign-in',
    summary: 'Sign in with a texted code. A new number also needs a role and a name.',
    access: 'anyone',
    isEssential: true,
    input: provedPhone.concat(newcomer.partial()),
    output: session,
  },
  sendResetCode: {
    method: 'POST',
    path: '/auth/reset-codes',
    summary: 'Email a code that resets the password',
    access: 'anyone',
    isEssential: true,
    input: byEmail,
    output: codeSent,
  },
  resetPassword: {
    method: 'POST',
    path: '/auth/password-reset',
    summary: 'Set a new password with an emailed code, and end every other session',
    access: 'anyone',
    isEssential: true,
    input: byEmail.shape({ code: oneTimeCode, password: newPassword }),
    output: session,
  },
  signOut: {
    method: 'POST',
    path: '/auth/sign-out',
    summary: 'End this session',
    access: 'signedIn',
    isEssential: true,
  },
  me: {
    method: 'GET',
    path: '/me',
    summary: 'The signed-in account',
    access: 'signedIn',
    isEssential: true,
    output: user,
    topics: ['accounts'],
  },
  rename: {
    method: 'PATCH',
    path: '/me',
    summary: 'Change your name',
    access: 'signedIn',
    input: newcomer.pick(['displayName']),
    topics: ['accounts'],
  },
  saveCredentials: {
    method: 'PUT',
    path: '/me/credentials',
    summary:
      'Set your email, which waits for its code, and any new password, which ends every other session',
    access: 'signedIn',
    input: byEmail.shape({
      currentPassword: password.optional().transform(blankAsAbsent),
      newPassword: newPassword.optional().transform(blankAsAbsent),
    }),
    topics: ['accounts'],
  },
  sendEmailProof: {
    method: 'POST',
    path: '/me/email-codes',
    summary: 'Email a code to your address that is not yet proved',
    access: 'signedIn',
    output: codeSent,
  },
  proveEmail: {
    method: 'PUT',
    path: '/me/email',
    summary: 'Prove that address with its emailed code',
    access: 'signedIn',
    input: object({ code: oneTimeCode }),
    topics: ['accounts'],
  },
  pausedLinks: {
    method: 'GET',
    path: '/me/paused-links',
    summary: 'What a password reset through an unproved address has paused',
    access: 'signedIn',
    output: object({ links: reply.list(pausedLink) }),
    topics: ['accounts'],
  },
  answerPausedLink: {
    method: 'PUT',
    path: '/me/paused-links/:pausedLinkId',
    summary: 'Keep a paused link, which turns it back on, or remove it',
    access: 'pausedLinkOwner',
    input: object({ keep: yesNo.required(CHOOSE_ONE) }),
    topics: ['accounts'],
  },
  sendPhoneProof: {
    method: 'POST',
    path: '/me/phone-codes',
    summary: 'Text a code that proves a number is yours',
    access: 'signedIn',
    input: byPhone,
    output: codeSent,
  },
  provePhone: {
    method: 'PUT',
    path: '/me/phone',
    summary: 'Make a number yours with its texted code',
    access: 'signedIn',
    input: provedPhone,
    topics: ['accounts'],
  },
  removePhone: {
    method: 'DELETE',
    path: '/me/phone',
    summary: 'Take the number off your account',
    access: 'signedIn',
    topics: ['accounts'],
  },
  deleteAccount: {
    method: 'DELETE',
    path: '/me',
    summary: 'Delete your account. Visits stay, untied from you.',
    access: 'signedIn',
    isEssential: true,
    isSlow: true,
  },
});
