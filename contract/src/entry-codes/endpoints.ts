import { object } from 'yup';
import { defineEndpoints } from '../core/endpoint';
import { yesNo } from '../core/fields';
import { pageInput, reply } from '../core/reply';
import { namedAgent } from '../showings/showing-request';

const UNCHECKED = 'Confirm that you know that their license has not been checked.';

export const entryCodesApi = defineEndpoints({
  state: {
    method: 'GET',
    path: '/showing-requests/:requestId/entry-code',
    summary: 'Whether the home has an entry code, and whether it is released to an agent by link',
    access: 'requestParty',
    output: object({ hasCode: reply.flag, isReleased: reply.flag, mayRelease: reply.flag }),
    topics: ['requests'],
  },
  look: {
    method: 'POST',
    path: '/showing-requests/:requestId/entry-code/looks',
    summary: 'The code, from an hour before your showing until its end. Each look is logged.',
    access: 'attendingAgent',
    output: object({ entryCode: reply.text }),
  },
  release: {
    method: 'PUT',
    path: '/showing-requests/:requestId/entry-code/release',
    summary: 'Let an agent by link see the code, for this showing',
    access: 'requestManager',
    input: object({ knowsLicenseIsUnchecked: yesNo.required(UNCHECKED).isTrue(UNCHECKED) }),
    topics: ['requests'],
  },
  withhold: {
    method: 'DELETE',
    path: '/showing-requests/:requestId/entry-code/release',
    summary: 'Take that back',
    access: 'requestManager',
    topics: ['requests'],
  },
  looks: {
    method: 'GET',
    path: '/listings/:listingId/entry-code-looks',
    summary: "Who has looked at a home's entry code, the latest first",
    access: 'listingAgent',
    input: pageInput,
    output: reply.page(object({ id: reply.text, agent: namedAgent, lookedAt: reply.text })),
    topics: ['requests'],
  },
});
