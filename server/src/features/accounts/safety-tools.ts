import type { Context } from '../../services';

/** Such an agent keeps the safety tools: a lapse of verification must not leave them unguarded. */
export async function hasHostedOrShown({ db }: Context, agentId: string): Promise<boolean> {
  const hosted = await db
    .selectFrom('events')
    .select('id')
    .where((eb) => eb.or({ hostId: agentId, formerHostId: agentId }))
    .unionAll(db.selectFrom('relievedHosts').select('eventId as id').where('agentId', '=', agentId))
    .unionAll(db.selectFrom('showingRequests').select('id').where('agentId', '=', agentId))
    .unionAll(db.selectFrom('tours').select('id').where('agentId', '=', agentId))
    .limit(1)
    .executeTakeFirst();
  return hosted !== undefined;
}
