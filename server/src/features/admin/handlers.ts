import { adminApi } from '@open-house/contract/admin/endpoints';
import { parsePhone } from '@open-house/contract/core/phone';
import { sql, type RawBuilder } from 'kysely';
import { announceToAdmins } from '../../access/admins';
import * as roles from '../../access/roles';
import { lockUser } from '../../access/users';
import { readPage } from '../../db/paging';
import { emit } from '../../domain-events';
import { defineFeature } from '../../http/feature';
import { atomically } from '../../services';
import { ACCOUNT_COLUMNS, updateUser } from '../accounts/users';
import { retireAgent } from '../agents/retire-agent';
import { endAgentLink } from '../buyers/agent-link';
import { leaveHousehold } from '../households/membership';
import { becameAgent } from './domain-events';

function matches(search: string): RawBuilder<boolean> {
  const wordsSoFar = sql`(nullif(plainto_tsquery('simple', plain_name(${search}))::text, '') || ':*')::tsquery`;
  return sql`(
    starts_with(plain_name(display_name), plain_name(${search}))
    or to_tsvector('simple', plain_name(display_name)) @@ ${wordsSoFar}
    or starts_with(email, ${search.toLowerCase()})
    or phone = ${parsePhone(search)}
  )`;
}

export const admin = defineFeature(adminApi, {
  access: { admin: roles.admin },
  handlers: {
    users({ db, input: { search, cursor } }) {
      const everyone = db.selectFrom('users').select(ACCOUNT_COLUMNS);
      return readPage(search ? everyone.where(matches(search)) : everyone, {
        by: 'createdAt',
        id: 'id',
        direction: 'desc',
        cursor,
      });
    },

    setRole: (request) =>
      atomically(request, async (context) => {
        const { role } = context.input;
        const user = await lockUser(context, context.params.userId);
        if (user.role === role) return;
        if (user.role === 'agent') await retireAgent(context, user);
        // An agent has no screen on which to end the links that they made as a buyer.
        if (role === 'agent') {
          await leaveHousehold(context, user);
          await endAgentLink(context, user.id, user);
          await emit(context, becameAgent, { user });
        }
        await updateUser(context, user.id, { role });
        await announceToAdmins(context);
      }),
  },
});
