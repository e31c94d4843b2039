import { object, type InferType } from 'yup';
import { contactName } from '../contacts/contact';
import { email, text, yesNo } from '../core/fields';
import { phone } from '../core/phone';

export const leadConsentWording = (agentName: string): string =>
  `I agree to get texts from ${agentName} about homes. Consent is not a condition of any purchase. Reply STOP to opt out.`;

export const emailConsentWording = (agentName: string): string =>
  `I agree to get emails from ${agentName} about homes. Consent is not a condition of any purchase. I can unsubscribe in any email.`;

export const leadInput = object({
  name: contactName,
  phone: phone.when(['email', 'textConsent'], ([givenEmail, textConsent], schema) => {
    if (textConsent) return schema.required('Enter the number to text.');
    return givenEmail ? schema : schema.required('Enter a phone number or an email.');
  }),
  email,
  message: text(1000),
  textConsent: yesNo,
});
export type Lead = InferType<typeof leadInput>;
