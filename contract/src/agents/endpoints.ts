import { array, object } from 'yup';
import { defineEndpoints } from '../core/endpoint';
import { choice, CHOOSE_ONE, REQUIRED, text } from '../core/fields';
import { phone } from '../core/phone';
import { reply } from '../core/reply';
import { state, STATE_NAMES } from '../core/states';
import { valuesOf } from '../core/words';
import { AGENT_STATUSES, agentProfile } from './agent-profile';

const CHOOSE_A_STATE = 'Choose at least one state.';

export const agentsApi = defineEndpoints({
  regions: {
    method: 'GET',
    path: '/settings/agent_regions',
    summary: 'The states that agents may join from',
    access: 'anyone',
    output: object({ states: reply.list(reply.text) }),
    topics: ['admin'],
  },
  saveRegions: {
    method: 'PUT',
    path: '/admin/settings/agent_regions',
    summary: 'Change the states that agents may join from',
    access: 'admin',
    input: object({
      states: array(state.required(CHOOSE_ONE))
        .min(1, CHOOSE_A_STATE)
        .max(Object.keys(STATE_NAMES).length, 'Name each state once.')
        .required(CHOOSE_A_STATE),
    }),
    topics: ['admin'],
  },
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
