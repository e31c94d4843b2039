import { object } from 'yup';
import { defineEndpoints } from '../core/endpoint';
import { refusal } from '../core/errors';
import { reply } from '../core/reply';

export const LINK_IS_THEIRS = refusal(
  409,
  'link_is_theirs',
  'Only a showing that your side entered for an agent has a link for you to pass on.',
);

export const showingLinksApi = defineEndpoints({
  issue: {
    method: 'POST',
    path: '/showing-requests/:requestId/link',
    summary: 'The private link of an agent, inspector or appraiser whose visit your side entered',
    access: 'requestManager',
    output: object({ url: reply.text }),
  },
});
