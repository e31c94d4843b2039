import { array, object, type InferType } from 'yup';
import { defineEndpoints } from '../core/endpoint';
import { refusal } from '../core/errors';
import { choice, CHOOSE_ONE, instant, REQUIRED, text } from '../core/fields';
import { phone } from '../core/phone';
import { pageInput, reply } from '../core/reply';
import { state, STATE_NAMES } from '../core/states';
import { valuesOf } from '../core/words';
import { AGENT_STATUSES, agentCode, agentProfile } from './agent-profile';

export const OUTSIDE_REGIONS = refusal(
  422,
  'outside_regions',
  "Agent tools aren't offered in that state yet.",
);
export const APPLICATION_CHANGED = refusal(
  409,
  'application_changed',
  'The agent has just changed these details. Check them again.',
);

const CHOOSE_A_STATE = 'Choose at least one state.';

const status = choice(valuesOf(AGENT_STATUSES));
export const rejectionReason = text(500);

const application = agentProfile.shape({
  /** The agent's user id. */
  id: reply.text,
  displayName: reply.text,
  email: reply.textOrNull,
  appliedAt: reply.text,
  /** Another verified agent gave the same license number in the same state. */
  isLicenseInUse: reply.flag,
});
export type Application = InferType<typeof application>;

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
  preview: {
    method: 'GET',
    path: '/agent-preview',
    summary: 'The verified agent who has this code',
    access: 'signedIn',
    input: object({ agentCode: agentCode.required(REQUIRED) }),
    output: agentProfile.pick(['brokerage', 'photoId']).shape({ id: reply.text, name: reply.text }),
  },
  applications: {
    method: 'GET',
    path: '/admin/agents',
    summary: 'The verification queue, oldest first, or the agents of another status, newest first',
    access: 'admin',
    input: pageInput.shape({ status }),
    output: reply.page(application),
    topics: ['admin'],
  },
  setStatus: {
    method: 'PUT',
    path: '/admin/agents/:userId/status',
    summary: 'Verify or reject an agent. With `appliedAt`, only if that application still stands.',
    access: 'admin',
    isSlow: true,
    input: object({
      status: status.required(CHOOSE_ONE),
      reason: rejectionReason,
      appliedAt: instant,
    }),
    topics: ['admin'],
  },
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
});
