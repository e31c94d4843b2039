import { defineEndpoints } from '../core/endpoint';
import { choice } from '../core/fields';
import { invitationInput, newInvitation } from '../invitations/invitation';
import { reply } from '../core/reply';
import { household, householdPreview } from './household';

/** All that changes when someone joins or leaves. */
export const HOUSEHOLD_TOPICS = ['households', 'accounts', 'favorites', 'saved-searches'] as const;

export const householdsApi = defineEndpoints({
  mine: {
    method: 'GET',
    path: '/me/household',
    summary: 'Those whom you shop with, and how many of your invitations are unused',
    access: 'consumer',
    output: household.shape({ openInvitations: reply.number }),
    topics: ['households'],
  },
  invite: {
    method: 'POST',
    path: '/me/household-invites',
    summary: 'Make a one-time code with which someone joins your household',
    access: 'consumer',
    output: newInvitation.shape({ url: reply.text }),
    topics: ['households'],
  },
  cancelInvites: {
    method: 'DELETE',
    path: '/me/household-invites',
    summary: 'Cancel your unused invitations',
    access: 'consumer',
    topics: ['households'],
  },
  preview: {
    method: 'POST',
    path: '/me/household-previews',
    summary: 'Whom a code would have you shop with, and their agent. The code stays good.',
    access: 'consumer',
    input: invitationInput,
    output: householdPreview,
  },
  join: {
    method: 'POST',
    path: '/me/household-links',
    summary: 'Join a household. If each side has an agent of its own, say whose to keep.',
    access: 'consumer',
    input: invitationInput.shape({ keepAgent: choice(['theirs', 'yours'] as const) }),
    output: household,
    topics: HOUSEHOLD_TOPICS,
  },
  leave: {
    method: 'DELETE',
    path: '/me/household',
    summary: 'Leave, with your own favorites, votes, notes and searches',
    access: 'consumer',
    topics: HOUSEHOLD_TOPICS,
  },
});
