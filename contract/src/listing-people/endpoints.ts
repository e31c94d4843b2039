import { object } from 'yup';
import { defineEndpoints } from '../core/endpoint';
import { refusal } from '../core/errors';
import { id, REQUIRED } from '../core/fields';
import { reply } from '../core/reply';
import { invitationInput, newInvitation } from '../invitations/invitation';
import { listingBrief } from '../listings/listing';
import { listingAgent, listingPeople } from './listing-people';

export const LEAD_MUST_HAND_OVER = refusal(
  409,
  'lead_must_hand_over',
  'Make a co-agent the lead agent before you leave.',
);
export const NOT_A_CO_AGENT = refusal(
  422,
  'not_a_co_agent',
  'Only a verified co-agent of this listing can become its lead agent.',
);

export const listingPeopleApi = defineEndpoints({
  list: {
    method: 'GET',
    path: '/listings/:listingId/people',
    summary: "A listing's agents and sellers, and its unused invitations",
    access: 'listingSide',
    output: listingPeople,
    topics: ['listings'],
  },
  sellersAgents: {
    method: 'GET',
    path: '/me/listing-agents',
    summary: 'The agents of the homes that you are selling',
    access: 'consumer',
    output: reply.page(listingAgent.shape({ id: reply.text })),
    topics: ['listings'],
  },
  inviteCoAgent: {
    method: 'POST',
    path: '/listings/:listingId/co-agent-invites',
    summary: 'Make a one-time code that links one co-agent',
    access: 'listingAgent',
    output: newInvitation,
    topics: ['listings'],
  },
  joinAsCoAgent: {
    method: 'POST',
    path: '/me/co-agent-links',
    summary: "Become a listing's co-agent",
    access: 'verifiedAgent',
    input: invitationInput,
    output: object({ listing: listingBrief }),
    topics: ['listings'],
  },
  cancelInvitation: {
    method: 'DELETE',
    path: '/listings/:listingId/invitations/:invitationId',
    summary: "Cancel a seller's or a co-agent's unused invitation",
    access: 'listingAgent',
    topics: ['listings'],
  },
  remove: {
    method: 'DELETE',
    path: '/listings/:listingId/people/:userId',
    summary: 'Remove one seller or co-agent',
    access: 'listingLead',
    topics: ['listings', 'events'],
  },
  leave: {
    method: 'DELETE',
    path: '/me/listings/:listingId',
    summary: 'Leave a listing of which you are a seller or a co-agent',
    access: 'listingSide',
    topics: ['listings', 'events', 'reports'],
  },
  handOver: {
    method: 'PUT',
    path: '/listings/:listingId/lead-agent',
    summary: 'Make a co-agent the lead agent, and stay on as a co-agent',
    access: 'listingLead',
    input: object({ agentId: id.required(REQUIRED) }),
    topics: ['listings'],
  },
});
