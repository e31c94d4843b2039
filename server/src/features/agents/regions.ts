import { DEFAULT_AGENT_REGIONS } from '@open-house/contract/agents/regions';
import type { Context } from '../../services';

/** The states that agents may join from, as postal codes. */
export async function readAgentRegions({ db }: Context): Promise<string[]> {
  const setting = await db
    .selectFrom('settings')
    .select('value')
    .where('name', '=', 'agent_regions')
    .executeTakeFirst();
  return setting?.value ?? DEFAULT_AGENT_REGIONS;
}

export async function saveAgentRegions({ db }: Context, states: string[]): Promise<void> {
  const value = JSON.stringify([...new Set(states)]);
  await db
    .insertInto('settings')
    .values({ name: 'agent_regions', value })
    .onConflict((conflict) => conflict.column('name').doUpdateSet({ value }))
    .execute();
}
