import { object } from 'yup';
import { defineEndpoints } from '../core/endpoint';
import { email, REQUIRED } from '../core/fields';

export const consentsApi = defineEndpoints({
  optOutOfEmail: {
    method: 'POST',
    path: '/email-opt-outs',
    summary: 'Record that an address asked for no more email. Only its owner can undo that.',
    access: 'verifiedAgent',
    input: object({ email: email.required(REQUIRED) }),
    topics: ['contacts'],
  },
});
