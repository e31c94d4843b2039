import type { Context } from '../../services';

/** The team that an agent's listings may belong to. They stay in it until the transaction ends. */
export async function teamOfAgent({ db }: Context, agentId: string): Promise<string | null> {
  const member = await db
    .selectFrom('teamMembers')
    .select('teamId')
    .where((eb) => eb.and({ userId: agentId, leftAt: null }))
    .where('seat', '<>', 'assistant')
    .forShare()
    .executeTakeFirst();
  return member?.teamId ?? null;
}
