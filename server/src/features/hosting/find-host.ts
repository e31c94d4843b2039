import type { Host } from '@open-house/contract/hosting/endpoints';
import type { Context } from '../../services';

export type ReachableHost = Host & { phone: string };

/** An agent as visitors meet them. Nobody, once their account is deleted. */
export function findHost(
  { db }: Context,
  agentId: string | null,
): Promise<ReachableHost | undefined> {
  return db
    .selectFrom('agentProfiles')
    .innerJoin('users', 'users.id', 'agentProfiles.userId')
    .select(['displayName as name', 'brokerage', 'photoId', 'agentProfiles.phone'])
    .where('userId', '=', agentId)
    .executeTakeFirst();
}
