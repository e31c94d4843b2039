import { ANON_CODE_LENGTH, type BuyerProfile } from '@open-house/contract/buyers/buyer-profile';
import type { Updateable } from 'kysely';
import { claimUniqueCode } from '../../access/codes';
import type { Tables } from '../../db/database';
import { announce } from '../../live/announce';
import { lookUp } from '../../db/look-up';
import type { Context } from '../../services';
import { agentContactOf } from '../agents/agent-contact';

export async function issueAnonCode({ db }: Context): Promise<string> {
  const issued = await claimUniqueCode(ANON_CODE_LENGTH, (code) =>
    db
      .insertInto('anonCodes')
      .values({ code })
      .onConflict((conflict) => conflict.doNothing())
      .returning('code')
      .executeTakeFirst(),
  );
  return issued.code;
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
