import { object } from 'yup';
import { defineEndpoints } from '../core/endpoint';
import { refusal } from '../core/errors';
import { text } from '../core/fields';
import { pageInput, reply } from '../core/reply';
import { eventSpan, timeSpan } from '../events/span';
import { blockedTime, proposal } from './proposal';

export const MAX_OPEN_PROPOSALS = 20;
export const MAX_BLOCKED_TIMES = 200;

export const PROPOSAL_ANSWERED = refusal(
  409,
  'proposal_answered',
  'This proposal has already been answered or withdrawn.',
);
export const OVERLAPS_OPEN_HOUSE = refusal(
  409,
  'overlaps_open_house',
  'Part of that time already has an open house. Move that one, or decline this.',
);
export const TOO_MANY_PROPOSALS = refusal(
  409,
  'too_many_proposals',
  `${MAX_OPEN_PROPOSALS} proposals already wait for your agent. Withdraw one first.`,
);
export const TOO_MANY_BLOCKED_TIMES = refusal(
  409,
  'too_many_blocked_times',
  `A home can have ${MAX_BLOCKED_TIMES} coming blocked times. Remove one first.`,
);

export const proposalsApi = defineEndpoints({
  propose: {
    method: 'POST',
    path: '/listings/:listingId/proposals',
    summary: 'Propose an open house time to your agent',
    access: 'listingSeller',
    input: eventSpan.shape({ note: text(500) }),
    output: proposal,
    topics: ['requests'],
  },
  ofListing: {
    method: 'GET',
    path: '/listings/:listingId/proposals',
    summary: 'Your proposals for a home, newest first',
    access: 'listingSeller',
    input: pageInput,
    output: reply.page(proposal),
    topics: ['requests', 'events'],
  },
  inbox: {
    method: 'GET',
    path: '/me/inbox/proposals',
    summary: 'The proposals that wait for you, soonest first',
    access: 'agentOrAssistant',
    input: pageInput,
    output: reply.page(proposal),
    topics: ['requests'],
  },
  accept: {
    method: 'POST',
    path: '/proposals/:proposalId/accept',
    summary: 'Publish the proposed open house',
    access: 'proposalAgent',
    output: proposal,
    topics: ['requests', 'events'],
  },
  decline: {
    method: 'POST',
    path: '/proposals/:proposalId/decline',
    summary: 'Decline a proposal, and say why',
    access: 'proposalAgent',
    input: object({ reason: text(500).required('Tell the seller why.') }),
    output: proposal,
    topics: ['requests'],
  },
  withdraw: {
    method: 'DELETE',
    path: '/proposals/:proposalId',
    summary: 'Take back a proposal that has no answer yet',
    access: 'proposer',
    topics: ['requests'],
  },
  blockedTimes: {
    method: 'GET',
    path: '/listings/:listingId/blocked-times',
    summary: 'All the coming times when a home cannot be shown',
    access: 'signedInViewer',
    output: reply.page(blockedTime),
    topics: ['requests'],
  },
  block: {
    method: 'POST',
    path: '/listings/:listingId/blocked-times',
    summary: 'Keep buyers from picking a time',
    access: 'listingCoordinator',
    input: timeSpan,
    output: blockedTime.shape({ coversEvent: reply.flag }),
    topics: ['requests'],
  },
  unblock: {
    method: 'DELETE',
    path: '/listings/:listingId/blocked-times/:blockedTimeId',
    summary: 'Free a blocked time',
    access: 'listingCoordinator',
    topics: ['requests'],
  },
});
