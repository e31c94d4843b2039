import { object, type InferType } from 'yup';
import { refusal } from '../core/errors';
import { reply } from '../core/reply';
import { DAY } from '../core/time';

/** An alert goes to those who visited at most this long before it. */
export const OFFER_ALERT_REACH = 90 * DAY;
export const OFFER_ALERTS_PER_DAY = 5;
export const MAX_ALERT_CHARACTERS = 500;

export const alertTitle = (address: string): string => `An offer was made on ${address}`;

export const TOO_MANY_ALERTS = refusal(
  429,
  'too_many_alerts',
  `This home has had its ${OFFER_ALERTS_PER_DAY} offer alerts for today. Send the next one tomorrow.`,
);
export const NOT_TAKING_OFFERS = refusal(
  409,
  'not_taking_offers',
  'Offer alerts are for homes that are active or under offer.',
);

export const offerAlert = object({
  id: reply.text,
  listingId: reply.text,
  message: reply.text,
  sentAt: reply.text,
});
export type OfferAlert = InferType<typeof offerAlert>;

const outsideAgent = object({
  name: reply.textOrNull,
  phone: reply.textOrNull,
  visits: reply.number,
});
export type OutsideAgent = InferType<typeof outsideAgent>;

export const alertPreview = object({
  /** The different names and codes, with or without an account. */
  visitors: reply.number,
  /** Those of them who gave a number that may be texted. */
  agreedToTexts: reply.number,
  /** Visitors' agents who are not on the app, and whom an alert therefore does not reach. */
  outsideAgents: reply.list(outsideAgent),
  leftToday: reply.number,
});
export type AlertPreview = InferType<typeof alertPreview>;
