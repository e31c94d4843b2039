import { NOT_YOUR_CLIENT } from '@open-house/contract/agents/agent-profile';
import { refuse } from '@open-house/contract/core/errors';
import type { Selectable } from 'kysely';
import type { Tables } from '../../db/database';
import { announce } from '../../live/announce';
import { atomically, type Context } from '../../services';
import { holdPhotos } from '../photos/prune';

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

export async function requireClient(
  context: Context,
  agentId: string,
  buyerId: string,
): Promise<void> {
  if (!(await clientIdsOf(context, agentId)).includes(buyerId)) refuse(NOT_YOUR_CLIENT);
}

export function setAgentPhoto(
  request: Context,
  agentId: string,
  photoId: string | null,
): Promise<void> {
  return atomically(request, async (context) => {
    if (photoId) await holdPhotos(context, 'photoId', [photoId]);
    await context.db
      .updateTable('agentProfiles')
      .set({ photoId })
      .where('userId', '=', agentId)
      .execute();
    await announce(context, 'accounts', [agentId]);
  });
}
