import { object, type InferType } from 'yup';
import { agentCode } from '../agents/agent-profile';
import { defineEndpoints } from '../core/endpoint';
import { refusal } from '../core/errors';
import { REQUIRED, text } from '../core/fields';
import { phoneWithExtension } from '../core/phone';
import { answers, buyerProfile } from './buyer-profile';

export const UNKNOWN_AGENT_CODE = refusal(
  422,
  'unknown_agent_code',
  'No verified agent has that code.',
);

/** An agent who is not on the app. */
export const outsideAgent = object({
  name: text(80).required(REQUIRED),
  phone: phoneWithExtension.required(REQUIRED),
});
export type OutsideAgent = InferType<typeof outsideAgent>;

export const buyersApi = defineEndpoints({
  saveProfile: {
    method: 'PUT',
    path: '/me/buyer-profile',
    summary: 'Save profile answers and the agent link. A field left out stays; null clears it.',
    access: 'consumer',
    input: answers.shape({
      agentCode,
      outsideAgent: outsideAgent
        .default(undefined)
        .notRequired()
        .when('agentCode', ([code], schema) =>
          code ? schema.oneOf([null], 'Give an agent code or an outside agent, not both.') : schema,
        ),
    }),
    output: buyerProfile,
    topics: ['accounts'],
  },
  renewAnonCode: {
    method: 'POST',
    path: '/me/anon-code',
    summary: 'Take a new anonymous code. Past visits keep the old one.',
    access: 'consumer',
    output: buyerProfile.pick(['anonCode']),
    topics: ['accounts'],
  },
});
