import { object } from 'yup';
import { defineEndpoints } from '../core/endpoint';
import { refusal } from '../core/errors';
import { CHOOSE_ONE, yesNo } from '../core/fields';
import { reply } from '../core/reply';

export const NOT_YOUR_OPEN_HOUSE = refusal(
  409,
  'not_your_open_house',
  'Your standing code opens only an open house that you host.',
);
export const CODE_REPLACED = refusal(
  404,
  'code_replaced',
  'This sign is no longer in use. Ask the host how to sign in.',
);

const standingCode = object({
  url: reply.text,
  /** The coming events for which it is switched on. */
  eventIds: reply.list(reply.text),
});

export const standingCodesApi = defineEndpoints({
  mine: {
    method: 'GET',
    path: '/me/standing-code',
    summary: 'Your QR code that serves all year',
    access: 'verifiedAgent',
    output: standingCode,
    topics: ['events'],
  },
  replace: {
    method: 'POST',
    path: '/me/standing-code/replacement',
    summary: 'Take a new one. Signs with the old one stop working.',
    access: 'verifiedAgent',
    output: standingCode,
    topics: ['events'],
  },
  sign: {
    method: 'GET',
    path: '/me/standing-code/sign.pdf',
    summary: 'A sign to print with it, which names no home',
    access: 'verifiedAgent',
    download: 'application/pdf',
  },
  switchFor: {
    method: 'PUT',
    path: '/events/:eventId/standing-code',
    summary: 'Let it open an open house that you host while that is live, or stop that',
    access: 'eventHost',
    input: object({ isOn: yesNo.required(CHOOSE_ONE) }),
    topics: ['events'],
  },
});
