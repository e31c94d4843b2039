import { object, type InferType } from 'yup';
import { emailOrPhone } from '../core/email-or-phone';
import { NOT_FOUND, refusal } from '../core/errors';
import { REQUIRED, text } from '../core/fields';
import { reply } from '../core/reply';

const ASK_AGAIN = 'Ask whoever sent it for a new one.';

export const LINK_UNKNOWN = {
  ...NOT_FOUND,
  message: "We don't know this link. Check that all of it was copied.",
};
export const LINK_EXPIRED = refusal(410, 'link_expired', `This link has expired. ${ASK_AGAIN}`);
export const LINK_REVOKED = refusal(
  410,
  'link_revoked',
  `This link has been turned off. ${ASK_AGAIN}`,
);

export const LINK_STATUSES = ['active', 'expired', 'revoked'] as const;
export type LinkStatus = (typeof LINK_STATUSES)[number];

/** The input of every endpoint by which an agent issues a link. */
export const linkRequest = object({
  recipient: text(100).required(REQUIRED),
  sendTo: emailOrPhone,
});
export type LinkRequest = InferType<typeof linkRequest>;

/** Their output. The address is given this once, since only its hash is kept. */
export const newLink = object({
  id: reply.text,
  url: reply.text,
  /** What to send, with the address in it. */
  message: reply.text,
  expiresAt: reply.textOrNull,
  /** It went to `sendTo`. Otherwise the agent shares it from their own device. */
  isSent: reply.flag,
});
export type NewLink = InferType<typeof newLink>;

export const issuedLink = object({
  id: reply.text,
  title: reply.text,
  recipient: reply.text,
  address: reply.textOrNull,
  status: reply.oneOf(LINK_STATUSES),
  issuedAt: reply.text,
  expiresAt: reply.textOrNull,
});
export type IssuedLink = InferType<typeof issuedLink>;
