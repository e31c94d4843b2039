import { ROLES } from '@open-house/contract/accounts/user';
import { ADMIN_NOT_SUSPENDED, adminApi } from '@open-house/contract/admin/endpoints';
import { refuse } from '@open-house/contract/core/errors';
import { parsePhone } from '@open-house/contract/core/phone';
import { countOf } from '@open-house/contract/core/words';
import { sql, type RawBuilder } from 'kysely';
import * as roles from '../../access/roles';
import { lockUser } from '../../access/users';
import { readPage } from '../../db/paging';
import { emit } from '../../domain-events';
import { defineFeature } from '../../http/feature';
import { discardDeadJobs, readQueues, retryFailedJobs } from '../../jobs/queues';
import { atomically, type Context } from '../../services';
import { suspensionChanged } from '../accounts/domain-events';
import { ACCOUNT_COLUMNS, updateUser } from '../accounts/users';
import { retireAgent } from '../agents/retire-agent';
import { audit } from '../audit/audit';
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

const auditedJobChange =
  (verb: string, change: (context: Context, name: string) => Promise<number>) =>
  (request: Context & { input: { name: string } }): Promise<{ count: number }> =>
    atomically(request, async (context) => {
      const { name } = context.input;
      const count = await change(context, name);
      if (count > 0)
        await audit(context, { action: `${verb} ${countOf(count, 'job')}`, detail: name });
      return { count };
    });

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
        await audit(context, {
          action: 'Changed a role',
          aboutUserId: user.id,
          detail: `${ROLES[user.role]} to ${role}`,
        });
      }),

    setSuspended: (request) =>
      atomically(request, async (context) => {
        const { isSuspended } = context.input;
        const user = await lockUser(context, context.params.userId);
        if (user.isSuspended === isSuspended) return;
        if (user.isAdmin) refuse(ADMIN_NOT_SUSPENDED);
        await updateUser(context, user.id, { isSuspended });
        await emit(context, suspensionChanged, { userId: user.id, isSuspended });
        const action = isSuspended ? 'Suspended an account' : 'Lifted a suspension';
        await audit(context, { action, aboutUserId: user.id });
      }),

    jobs: async (context) => ({ queues: await readQueues(context) }),
    retryJobs: auditedJobChange('Retried', retryFailedJobs),
    discardJobs: auditedJobChange('Discarded', discardDeadJobs),
  },
});
