import { object, type InferType } from 'yup';
import { answers } from '../buyers/buyer-profile';
import { refusal } from '../core/errors';
import { email, id, REQUIRED, text } from '../core/fields';
import { phone } from '../core/phone';
import { reply } from '../core/reply';
import { doorAnswer } from '../door-questions/door-question';
import { feedback } from '../feedback/feedback';

export const NAME_IS_KNOWN = refusal(409, 'name_is_known', 'This agent already has your name.');
export const CONTACT_IS_AGENT = refusal(
  409,
  'contact_is_agent',
  'You have an agent, so hosts contact them and never get your phone or email.',
);
export const HOST_CHANGED = refusal(
  409,
  'host_changed',
  'Another agent has taken over this conversation. Check who it is before you share your name.',
);

export const sharedName = object({
  /** The agent whom the preview named. */
  agentId: id.required(REQUIRED),
  name: text(100).required(REQUIRED),
  phone,
  email: email.when('phone', ([number], address) =>
    number ? address : address.required('Give a phone number or an email.'),
  ),
});
export type SharedName = InferType<typeof sharedName>;

export const namePreview = object({
  agentId: reply.text,
  agentName: reply.text,
  anonCode: reply.text,
  /** Every visit under that code, newest first. */
  visits: reply.list(
    object({
      id: reply.text,
      address: reply.text,
      timeZone: reply.text,
      checkedInAt: reply.text,
      /** The agent is on that home's selling side. */
      isKnownToAgent: reply.flag,
      profileSnapshot: answers,
      doorAnswers: reply.list(doorAnswer),
      feedback: feedback.nullable(),
    }),
  ),
});
export type NamePreview = InferType<typeof namePreview>;
