import { object, type InferType } from 'yup';
import type { Closing } from '../closings/closing';
import { ROLES, type Role } from '../closings/roles';
import { refusal } from '../core/errors';
import { reply } from '../core/reply';
import { valuesOf } from '../core/words';

export const CLOSING_LINK_DAYS = 180;
export const MAX_PARTICIPANTS_PER_SIDE = 12;

export const TOO_MANY_PARTICIPANTS = refusal(
  409,
  'too_many_participants',
  `Each side can bring in ${MAX_PARTICIPANTS_PER_SIDE} people by link. Remove one first.`,
);
export const NOT_YOURS_TO_INVITE = refusal(
  422,
  'not_yours_to_invite',
  'You cannot invite someone in that role.',
);

/** Someone who takes part in a closing by private link. */
export const participant = object({
  id: reply.text,
  role: reply.oneOf(valuesOf(ROLES)),
  name: reply.text,
  hasLink: reply.flag,
  /** You act for the side that invited them. */
  mayChange: reply.flag,
  /** Only if you may change them. */
  sendTo: reply.textOrNull,
});
export type Participant = InferType<typeof participant>;

/** Whoever keeps the closing can also bring in a side that is not on the app. */
export function rolesToInvite({
  yourRole,
  mayKeep,
  isListedHere,
}: Pick<Closing, 'yourRole' | 'mayKeep' | 'isListedHere'>): Role[] {
  if (!mayKeep) return yourRole === 'buyer_agent' ? ['buyer_attorney', 'lender'] : [];
  return isListedHere
    ? ['seller_attorney', 'buyer_attorney', 'lender', 'buyer_agent']
    : ['buyer_attorney', 'lender', 'seller_attorney', 'agent'];
}
