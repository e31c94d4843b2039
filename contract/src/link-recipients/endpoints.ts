import { object, type InferType } from 'yup';
import { ROLES } from '../closings/roles';
import { defineEndpoints } from '../core/endpoint';
import { choice, CHOOSE_ONE } from '../core/fields';
import { reply } from '../core/reply';
import { valuesOf } from '../core/words';

/** Kept apart, so that a slip of the thumb cannot send the offers to a bidder. */
const AUDIENCES = ['sellers', 'buyers_agents'] as const;
export type LinkAudience = (typeof AUDIENCES)[number];

const linkRecipient = object({
  name: reply.text,
  /** An email address or a number. */
  sendTo: reply.textOrNull,
  brokerage: reply.textOrNull,
  phone: reply.textOrNull,
});
export type LinkRecipient = InferType<typeof linkRecipient>;

const suggesting = {
  method: 'GET',
  output: object({ recipients: reply.list(linkRecipient) }),
  topics: ['private-links'],
} as const;

export const linkRecipientsApi = defineEndpoints({
  forHome: {
    ...suggesting,
    path: '/listings/:listingId/link-recipients',
    summary: 'People whom you already know for this home, and may want to send a private link',
    access: 'listingPreparer',
    input: object({ audience: choice(AUDIENCES).required(CHOOSE_ONE) }),
  },
  forClosing: {
    ...suggesting,
    path: '/closings/:closingId/link-recipients',
    summary: 'People whom you brought into other closings in such a role',
    access: 'closingSideAgent',
    input: object({ role: choice(valuesOf(ROLES)).required(CHOOSE_ONE) }),
  },
});
