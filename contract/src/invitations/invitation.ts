import { object, type InferType } from 'yup';
import { refusal } from '../core/errors';
import { REQUIRED, shortCode } from '../core/fields';
import { reply } from '../core/reply';

export const INVITATION_CODE_LENGTH = 8;
export const INVITATION_DAYS = 14;
export const MAX_OPEN_INVITATIONS = 50;

export const UNKNOWN_INVITATION = refusal(
  422,
  'unknown_invitation',
  'That code is wrong, used or expired. Ask for a new one.',
);
export const TOO_MANY_INVITATIONS = refusal(
  409,
  'too_many_invitations',
  `${MAX_OPEN_INVITATIONS} invitations are still unused. Cancel one first.`,
);

export const newInvitation = object({ code: reply.text, expiresAt: reply.text });
export type NewInvitation = InferType<typeof newInvitation>;

export const invitationInput = object({
  code: shortCode(INVITATION_CODE_LENGTH).required(REQUIRED),
});
