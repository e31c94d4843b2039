import { object, type InferType } from 'yup';
import { ROLES, user } from '../accounts/user';
import { defineEndpoints } from '../core/endpoint';
import { choice, CHOOSE_ONE, text } from '../core/fields';
import { pageInput, reply } from '../core/reply';
import { valuesOf } from '../core/words';

/** An account as an admin sees it: without the buyer's profile, whose code must not meet a name. */
const listedUser = user.omit([
  'emailToProve',
  'hasPausedLinks',
  'agentProfile',
  'buyerProfile',
  'team',
]);
export type ListedUser = InferType<typeof listedUser>;

export const adminApi = defineEndpoints({
  users: {
    method: 'GET',
    path: '/admin/users',
    summary:
      'Accounts, newest first, by the start of a name, a surname or an email, or by a phone number',
    access: 'admin',
    input: pageInput.shape({ search: text(254) }),
    output: reply.page(listedUser),
    topics: ['admin'],
  },
  setRole: {
    method: 'PUT',
    path: '/admin/users/:userId/role',
    summary: "Change a role. A former agent's listings are withdrawn and their clients unlinked.",
    access: 'admin',
    input: object({ role: choice(valuesOf(ROLES)).required(CHOOSE_ONE) }),
    topics: ['admin', 'accounts'],
  },
});
