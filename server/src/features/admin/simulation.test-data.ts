import { adminApi } from '@open-house/contract/admin/endpoints';
import { adminOf, where } from '../../../test/simulation/facts';

const setSuspended =
  (isSuspended) =>
  ({ rows, pick, as }) => {
    const { id: userId } = pick(where(rows.users, { isAdmin: false, isSuspended: !isSuspended }));
    return as(adminOf(rows))(adminApi.setSuspended, { userId, isSuspended });
  };

export const commands = {
  changeRole({ rows, pick, as }) {
    const { id: userId, role } = pick(where(rows.users, { isAdmin: false }));
    return as(adminOf(rows))(adminApi.setRole, {
      userId,
      role: role === 'agent' ? 'buyer' : 'agent',
    });
  },
  suspend: setSuspended(true),
  liftSuspension: setSuspended(false),
};

export const weights = { changeRole: 1, suspend: 1, liftSuspension: 8 };
