import { REQUIRED, text } from '../core/fields';
import type { Instant } from '../core/time';
import { toWallClock } from '../core/wall-clock';
import { valuesOf } from '../core/words';

export const TEMPLATES = {
  thank_you: 'Thank-you',
  follow_up: 'Follow-up',
  price_change: 'Price change',
  invitation: 'Invitation',
  offer_alert: 'Offer alert',
};
export type TemplateKind = keyof typeof TEMPLATES;

const signed = (words: string): string => `${words}\n{agentName}. Reply STOP to opt out.`;

export const STANDARD_MESSAGES: Record<TemplateKind, string> = {
  thank_you: signed('Hi {firstName}, thank you for visiting {address} on {eventTime}.'),
  follow_up: signed('Hi {firstName}, any questions about {address}? I can set up a second look.'),
  price_change: signed('Hi {firstName}, the price of {address} is now {price}.'),
  invitation: signed("Hi {firstName}, you're invited to see {address} on {eventTime}. {link}"),
  offer_alert: signed('Hi {firstName}, an offer was made on {address}. {alert}'),
};

export const PLACEHOLDERS = {
  firstName: 'First name',
  address: 'Address',
  eventTime: 'Event time',
  price: 'Price',
  link: 'Link',
  agentName: 'Your name',
  alert: 'Offer alert',
};
export type Placeholder = keyof typeof PLACEHOLDERS;
export type Fillings = Record<Placeholder, string | null>;

const BRACED = /(\{{1,2}[^{}\n]{1,30}\}{1,2})/g;

/** "{First name}" and "{{first_name}}" are `firstName` too. */
function placeholderOf(braced: string): Placeholder | undefined {
  const wanted = braced.replace(/[{}\s_-]/g, '').toLowerCase();
  return valuesOf(PLACEHOLDERS).find((name) => name.toLowerCase() === wanted);
}

function fillingOf(braced: string, fillings: Fillings): string | null {
  const name = placeholderOf(braced);
  return name ? fillings[name] : null;
}

/** In one pass, so that a name or an address is never read as a placeholder. */
export function fillMessage(message: string, fillings: Fillings): string {
  return message.replace(BRACED, (braced) => fillingOf(braced, fillings) ?? braced);
}

/** The message in parts. A placeholder with nothing to fill it yet is a blank, under its label. */
export function previewMessage(
  message: string,
  fillings: Fillings,
): { words: string; isBlank: boolean }[] {
  return message.split(BRACED).map((part, index) => {
    const name = index % 2 === 1 ? placeholderOf(part) : undefined;
    if (!name) return { words: part, isBlank: false };
    return { words: fillings[name] ?? PLACEHOLDERS[name], isBlank: fillings[name] === null };
  });
}

export function findUnfilled(message: string, fillings: Fillings): string | undefined {
  return message.match(BRACED)?.find((braced) => fillingOf(braced, fillings) === null);
}

export const textMessage = text(1000)
  .required(REQUIRED)
  .test('placeholders', (value, { createError }) => {
    const unknown = value?.match(BRACED)?.find((braced) => !placeholderOf(braced));
    return !unknown || createError({ message: () => `${unknown} isn't a placeholder.` });
  });

/** From 9 AM until 8 PM. */
export function isTextingHour(now: Instant, timeZone: string): boolean {
  const time = toWallClock(now, timeZone).slice(11);
  return time >= '09:00' && time < '20:00';
}
