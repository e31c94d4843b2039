import { object } from 'yup';
import { defineEndpoints } from '../core/endpoint';
import { choice, CHOOSE_ONE, REQUIRED, text } from '../core/fields';
import { phone } from '../core/phone';
import { state } from '../core/states';
import { valuesOf } from '../core/words';
import { AGENT_STATUSES, agentProfile } from './agent-profile';

export const agentsApi = defineEndpoints({
  saveProfile: {
    method: 'PUT',
    path: '/me/agent-profile',
    summary: 'Apply for verification, or change the details',
    access: 'agent',
    input: object({
      licenseNo: text(40).required(REQUIRED),
      memberId: text(40).required(REQUIRED),
      state: state.required(CHOOSE_ONE),
      brokerage: text(120).required(REQUIRED),
      phone: phone.required(REQUIRED),
    }),
    output: agentProfile,
    topics: ['accounts'],
  },
  setStatus: {
    method: 'PUT',
    path: '/admin/agents/:userId/status',
    summary: 'Verify or reject an agent',
    access: 'admin',
    input: object({
      status: choice(valuesOf(AGENT_STATUSES)).required(CHOOSE_ONE),
      reason: text(500),
    }),
    topics: ['admin'],
  },
});
