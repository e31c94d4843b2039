import { object, type InferType } from 'yup';
import { refusal } from '../core/errors';
import { CHOOSE_ONE, REQUIRED, text, wholeNumber, yesNo } from '../core/fields';
import { formatPhone } from '../core/phone';
import { dotted } from '../core/words';
import type { DeliveryKind } from '../deliveries/endpoints';
import { fillMessage, findUnfilled, type Fillings } from '../texting/message';

export const FOLLOW_UP_KINDS = ['thank_you', 'second_note'] as const satisfies DeliveryKind[];
export type FollowUpKind = (typeof FOLLOW_UP_KINDS)[number];

export const EMAIL_UNAVAILABLE = refusal(
  409,
  'email_unavailable',
  "This server isn't set up to send email.",
);

/** For a preview. A template may use only the placeholders that have a value here. */
export const EXAMPLE_FILLINGS: Fillings = {
  firstName: 'Jordan',
  address: '12 Elm Street',
  eventTime: 'Sun, Mar 7, 1-3 PM',
  price: '$500,000',
  link: "(a link to the home's page)",
  agentName: 'Your name',
  alert: null,
};

const withPlaceholders = (maxCharacters: number) =>
  text(maxCharacters)
    .required(REQUIRED)
    .test('placeholders', (value, { createError }) => {
      const unknown = findUnfilled(value ?? '', EXAMPLE_FILLINGS);
      return !unknown || createError({ message: () => `${unknown} isn't a placeholder.` });
    });

export const followUpTemplate = object({
  isOn: yesNo.required(CHOOSE_ONE),
  subject: withPlaceholders(150),
  body: withPlaceholders(3000),
  /** After the visit. On the same day it goes in the evening, and on a later one in the morning. */
  days: wholeNumber(0, 14).required(CHOOSE_ONE),
  postalAddress: text(200).when('isOn', ([isOn], schema) =>
    isOn ? schema.required('The law asks for a postal address in each email.') : schema,
  ),
});
export type FollowUpTemplate = InferType<typeof followUpTemplate>;

export const STANDARD_TEMPLATES: Record<FollowUpKind, FollowUpTemplate> = {
  thank_you: {
    isOn: false,
    days: 0,
    subject: 'Thank you for visiting {address}',
    body: 'Hi {firstName},\n\nThank you for coming to see {address}. If a question has come up since, just ask.\n\n{link}',
  },
  second_note: {
    isOn: false,
    days: 3,
    subject: 'Still thinking about {address}?',
    body: "Hi {firstName},\n\nWould you like a second look at {address}? If it wasn't the one, tell me what was missing and I'll keep an eye out.\n\n{link}",
  },
};

export interface FollowUpSender {
  name: string;
  brokerage: string;
  phone: string;
}

export interface FollowUpEmail {
  subject: string;
  body: string;
  signature: string;
  smallPrint: string;
}

/** The preview and the server both write an email with this, so they cannot differ. */
export function writeFollowUp(
  { subject, body, postalAddress }: Pick<FollowUpTemplate, 'subject' | 'body' | 'postalAddress'>,
  given: Fillings,
  { name, brokerage, phone }: FollowUpSender,
): FollowUpEmail {
  const fillings = { ...given, agentName: name };
  return {
    subject: fillMessage(subject, fillings).replace(/\s+/g, ' '),
    body: fillMessage(body, fillings).trim(),
    signature: `${name}\n${dotted(brokerage, formatPhone(phone))}`,
    smallPrint: `You agreed to emails when you signed in at ${given.address}.\n${dotted(brokerage, postalAddress)}`,
  };
}
