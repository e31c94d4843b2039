import { AGENT_CODE_LENGTH } from '../agents/agent-profile';
import { defineEndpoints } from '../core/endpoint';
import { refusal } from '../core/errors';
import { shortCode } from '../core/fields';
import { answers, buyerProfile } from './buyer-profile';

export const UNKNOWN_AGENT_CODE = refusal(
  422,
  'unknown_agent_code',
  'No verified agent has that code.',
);

export const buyersApi = defineEndpoints({
  saveProfile: {
    method: 'PUT',
    path: '/me/buyer-profile',
    summary: 'Save profile answers and the agent link. A field left out stays; null clears it.',
    access: 'consumer',
    input: answers.shape({ agentCode: shortCode(AGENT_CODE_LENGTH) }),
    output: buyerProfile,
    topics: ['accounts'],
  },
});
