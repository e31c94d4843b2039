import { accountsApi } from '@open-house/contract/accounts/endpoints';
import { where } from '../../../test/simulation/facts';

export const commands = {
  async signUp({ cast, pick, admit, newText }) {
    const role = pick(['buyer', 'agent']);
    admit(await cast[role]({ displayName: newText(`New ${role}`) }));
  },

  deleteAccount: ({ rows, pick, as }) =>
    as(pick(where(rows.users, { isAdmin: false, isSuspended: false })).id)(
      accountsApi.deleteAccount,
    ),
};

export const weights = { signUp: 3, deleteAccount: 1 };
