import { object } from 'yup';
import { ROLES } from '../closings/roles';
import { defineEndpoints } from '../core/endpoint';
import { choice, CHOOSE_ONE } from '../core/fields';
import { reply } from '../core/reply';
import { valuesOf } from '../core/words';
import { linkRequest, newLink } from '../private-links/private-link';
import { participant } from './participant';

const topics = ['closings', 'private-links'] as const;

export const closingLinksApi = defineEndpoints({
  participants: {
    method: 'GET',
    path: '/closings/:closingId/participants',
    summary: 'Those who take part in a closing by private link',
    access: 'closingParty',
    output: object({ participants: reply.list(participant) }),
    topics,
  },
  invite: {
    method: 'POST',
    path: '/closings/:closingId/participants',
    summary:
      'Give an attorney, the lender or an outside agent a link, in place of any that they had',
    access: 'closingSideAgent',
    input: linkRequest.shape({ role: choice(valuesOf(ROLES)).required(CHOOSE_ONE) }),
    output: newLink,
    topics,
  },
  remove: {
    method: 'DELETE',
    path: '/closings/:closingId/participants/:participantId',
    summary: 'Remove someone whom your side invited, and turn their link off',
    access: 'participantsInviter',
    topics,
  },
  download: {
    method: 'GET',
    path: '/closing-links/:linkToken/files/:closingFileId',
    summary: "One of a closing's files, for whoever holds a link that shows it",
    access: 'closingLinkHolder',
    download: 'application/pdf',
  },
});
