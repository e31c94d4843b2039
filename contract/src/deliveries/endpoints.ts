import { object, type InferType } from 'yup';
import { defineEndpoints } from '../core/endpoint';
import { reply } from '../core/reply';
import { valuesOf } from '../core/words';

export const DELIVERY_KINDS = {
  crm: 'Lead to your CRM',
  thank_you: 'Thank-you email',
  second_note: 'Second email',
};
export type DeliveryKind = keyof typeof DELIVERY_KINDS;

export const DELIVERY_STATES = {
  waiting: 'Waiting',
  sending: 'Sending',
  sent: 'Sent',
  /** The server stopped in the middle, and trying again might send it twice. */
  unconfirmed: 'May have been sent',
  failed: 'Failed',
  skipped: 'Not sent',
};
export type DeliveryState = keyof typeof DELIVERY_STATES;

/** Something that the app sends by itself, to a lead or about one. */
const delivery = object({
  id: reply.text,
  kind: reply.oneOf(valuesOf(DELIVERY_KINDS)),
  state: reply.oneOf(valuesOf(DELIVERY_STATES)),
  reason: reply.textOrNull,
  /** When it is due, or when it was settled. */
  at: reply.text,
});
export type Delivery = InferType<typeof delivery>;

export const deliveriesApi = defineEndpoints({
  ofContact: {
    method: 'GET',
    path: '/contacts/:contactId/deliveries',
    summary: "The state of a contact's latest follow-up emails and CRM leads",
    access: 'contactOwner',
    output: object({ deliveries: reply.list(delivery) }),
    topics: ['contacts'],
  },
});
