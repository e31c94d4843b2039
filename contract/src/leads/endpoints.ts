import { object, type InferType } from 'yup';
import { defineEndpoints } from '../core/endpoint';
import { CHOOSE_ONE, id } from '../core/fields';
import { pageInput, reply } from '../core/reply';

/** A named visitor who left a way to reach them. */
const lead = object({
  /** The visit's id. */
  id: reply.text,
  name: reply.text,
  phone: reply.textOrNull,
  textConsent: reply.flag,
  email: reply.textOrNull,
  emailConsent: reply.flag,
  address: reply.text,
  checkedInAt: reply.text,
  agentId: reply.text,
  agentName: reply.text,
});
export type Lead = InferType<typeof lead>;

export const leadsApi = defineEndpoints({
  ofTeam: {
    method: 'GET',
    path: '/teams/:teamId/leads',
    summary: "The leads from the team's listings, newest first. An agent gets their own.",
    access: 'teamAgent',
    input: pageInput.shape({ agentId: id }),
    output: reply.page(lead),
    topics: ['contacts'],
  },
  reassign: {
    method: 'PUT',
    path: '/teams/:teamId/leads/:visitId/agent',
    summary: 'Give a lead to another agent, with their contact and their consent',
    access: 'teamLead',
    input: object({ agentId: id.required(CHOOSE_ONE) }),
    topics: ['contacts'],
  },
});
