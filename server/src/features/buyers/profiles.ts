import { ANON_CODE_LENGTH, type BuyerProfile } from '@open-house/contract/buyers/buyer-profile';
import { sql, type Updateable } from 'kysely';
import { claimUniqueCode } from '../../access/codes';
import { batchCalls } from '../../db/batch-calls';
import type { Tables } from '../../db/database';
import { announce } from '../../live/announce';
import { lookUp } from '../../db/look-up';
import { prepare } from '../../db/prepare';
import type { Context } from '../../services';
import { agentContactOf } from '../agents/agent-contact';

const insertCodes = prepare(
  ({ codes }: { codes: string[] }) => sql<{ code: string }>`
    insert into anon_codes (code) select unnest(${codes}::text[]) on conflict do nothing returning code
  `,
);

const claimCode = batchCalls(async ({ db }, codes: string[]) => {
  const free = new Set((await insertCodes(db, { codes })).map(({ code }) => code));
  return codes.map((code) => (free.delete(code) ? code : undefined));
});

export function issueAnonCode(context: Context): Promise<string> {
  return claimUniqueCode(ANON_CODE_LENGTH, (code) => claimCode(context, code));
}

const findProfile = lookUp((wanted, db) =>
  db
    .selectFrom('buyerProfiles')
    .selectAll()
    .select(['userId as id', agentContactOf('buyerProfiles.agentId').as('agent')])
    .where('userId', '=', wanted),
);

export async function findBuyerProfile(
  context: Context,
  userId: string,
): Promise<BuyerProfile | null> {
  return (await findProfile(context, userId)) ?? null;
}

/** Someone can reach a door before profile setup; they then get a profile with no answers. */
export async function ensureBuyerProfile(context: Context, userId: string): Promise<BuyerProfile> {
  const profile = await findBuyerProfile(context, userId);
  if (profile) return profile;
  await context.db
    .insertInto('buyerProfiles')
    .values({ userId, anonCode: await issueAnonCode(context) })
    .onConflict((conflict) => conflict.column('userId').doNothing())
    .execute();
  return ensureBuyerProfile(context, userId);
}

export async function updateBuyerProfile(
  context: Context,
  userId: string,
  changes: Updateable<Tables['buyerProfiles']>,
): Promise<void> {
  await context.db
    .updateTable('buyerProfiles')
    // With the key, there is something to set even when every answer was skipped.
    .set({ ...changes, userId })
    .where('userId', '=', userId)
    .execute();
  await announce(context, 'accounts', [userId]);
}

export async function renewAnonCode(context: Context, userId: string): Promise<string> {
  const anonCode = await issueAnonCode(context);
  await updateBuyerProfile(context, userId, { anonCode });
  return anonCode;
}
