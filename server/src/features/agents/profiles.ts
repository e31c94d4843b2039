import type { Selectable } from 'kysely';
import type { Tables } from '../../db/database';
import type { Context } from '../../services';

export function findAgentProfile(
  { db }: Context,
  userId: string,
): Promise<Selectable<Tables['agentProfiles']> | undefined> {
  return db.selectFrom('agentProfiles').selectAll().where('userId', '=', userId).executeTakeFirst();
}

export async function clientIdsOf({ db }: Context, agentId: string): Promise<string[]> {
  const clients = await db
    .selectFrom('buyerProfiles')
    .select('userId')
    .where('agentId', '=', agentId)
    .execute();
  return clients.map(({ userId }) => userId);
}
