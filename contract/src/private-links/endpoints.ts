import { defineEndpoints } from '../core/endpoint';
import { id, text } from '../core/fields';
import { pageInput, reply } from '../core/reply';
import { issuedLink } from './private-link';

export const privateLinksApi = defineEndpoints({
  list: {
    method: 'GET',
    path: '/private-links',
    summary: 'The private links that you issued, the latest first',
    access: 'agent',
    input: pageInput.shape({ subjectId: id, purpose: text(50) }),
    output: reply.page(issuedLink),
    topics: ['private-links', 'listings'],
  },
  revoke: {
    method: 'DELETE',
    path: '/private-links/:linkId',
    summary: 'Revoke a private link that you issued',
    access: 'linkIssuer',
    topics: ['private-links'],
  },
});
