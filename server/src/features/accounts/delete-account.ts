import { announceToAdmins } from '../../access/admins';
import type { Named } from '../../access/users';
import { emit } from '../../domain-events';
import { announce } from '../../live/announce';
import { atomically, type Context } from '../../services';
import { findAgentProfile } from '../agents/profiles';
import { retireAgent } from '../agents/retire-agent';
import { tellAgentOfDeletion } from '../buyers/agent-link';
import { releasePhoto } from '../photos/prune';
import { accountDeleted } from './domain-events';

async function leaveAsAgent(context: Context, agent: Named): Promise<void> {
  const profile = await findAgentProfile(context, agent.id);
  if (!profile) return;
  await retireAgent(context, agent);
  await releasePhoto(context, profile.photoId);
}

/**
 * Every part runs for every account, since its role may have changed. The schema's `on delete`
 * rules remove or unlink all the rest.
 */
export function deleteAccount(request: Context, userId: string): Promise<void> {
  return atomically(request, async (context) => {
    const { db } = context;
    // The full lock holds off new rows that refer to the account, such as a check-in under way.
    const user = await db
      .selectFrom('users')
      .select(['id', 'displayName'])
      .where('id', '=', userId)
      .forUpdate()
      .executeTakeFirst();
    if (!user) return;
    await emit(context, accountDeleted, { user });
    await tellAgentOfDeletion(context, userId);
    await leaveAsAgent(context, user);
    await db.deleteFrom('users').where('id', '=', userId).execute();
    await announce(context, 'accounts', [userId]);
    await announceToAdmins(context);
  });
}
