import { hash } from 'node:crypto';
import { sql } from 'kysely';
import { announce } from '../../live/announce';
import { atomically, type Context } from '../../services';
import type { Consent } from './tables';

/** Not keyed by the server's secret: changing that must not forget who opted out. */
export const hashPhone = (agentId: string, phone: string): string =>
  hash('sha256', agentId + phone, 'base64url');

export function storeConsent(
  request: Context,
  consent: Omit<Consent, 'givenAt'> & { agentId: string; phone: string },
): Promise<void> {
  return atomically(request, async (context) => {
    await context.db
      .insertInto('textConsents')
      .values({ ...consent, givenAt: context.now })
      .execute();
    await announce(context, 'contacts', [consent.agentId]);
  });
}

export function storeOptOut(request: Context, agentId: string, phone: string): Promise<void> {
  return atomically(request, async (context) => {
    const { db, now: optedOutAt } = context;
    await db
      .insertInto('textOptOuts')
      .values({ agentId, phoneHash: hashPhone(agentId, phone), optedOutAt })
      .onConflict((conflict) =>
        conflict.columns(['agentId', 'phoneHash']).doUpdateSet({ optedOutAt }),
      )
      .execute();
    await announce(context, 'contacts', [agentId]);
  });
}

/** From a file, which may be stale: an opt-out that is known already keeps its time. */
export async function adoptOptOuts(
  { db, now }: Context,
  agentId: string,
  phones: string[],
): Promise<void> {
  await sql`
    insert into text_opt_outs (agent_id, phone_hash, opted_out_at)
    select ${agentId}, unnest(${phones.map((phone) => hashPhone(agentId, phone))}::text[]), ${now}
    on conflict do nothing
  `.execute(db);
}
