import { refuse, refuseField } from '@open-house/contract/core/errors';
import {
  CLAIMED_BY_ANOTHER,
  NO_FEED_EMAIL,
  NO_SUCH_MEMBER,
  type FeedClaim,
} from '@open-house/contract/listing-feed/endpoints';
import { sql } from 'kysely';
import type { SignedIn } from '../../access/roles';
import { anyOf, idsOf } from '../../db/any-of';
import { on, type Subscription } from '../../domain-events';
import { enqueue, enqueueEach, type Job } from '../../jobs/job';
import { atomically, type Context } from '../../services';
import { suspensionChanged } from '../accounts/domain-events';
import { redeemCode, sendCode } from '../accounts/one-time-codes';
import { agentRetired, agentVerified } from '../agents/domain-events';
import { audit } from '../audit/audit';
import { findClaimants } from './arrivals';
import { handOverHomes } from './hand-over';
import { feedSync } from './jobs';
import { toMemberId } from './members';
import { followOpenHouses } from './open-houses';
import { forgetVersions } from './records';
import { lockFeed } from './resource';

interface ClaimFacts {
  memberId: string;
  homes: number;
  email: string | null;
  claimantId: string | null;
}

function readClaimFacts({ db }: Context, agentId: string): Promise<ClaimFacts> {
  const isTheirs = sql`member_id = upper(agent_profiles.member_id)`;
  return db
    .selectFrom('agentProfiles')
    .select([
      sql<string>`upper(member_id)`.as('memberId'),
      sql<number>`(select count(*) from feed_homes where ${isTheirs} and is_offered)`.as('homes'),
      sql<string | null>`(select agent_id from feed_claims where ${isTheirs})`.as('claimantId'),
      sql<string | null>`coalesce(
        (select min(email) from feed_members where ${isTheirs}),
        (select agent_email from feed_homes where ${isTheirs} and agent_email is not null order by read_at desc limit 1)
      )`.as('email'),
    ])
    .where('userId', '=', agentId)
    .executeTakeFirstOrThrow();
}

export async function readClaim(context: Context & SignedIn): Promise<FeedClaim> {
  const { email, claimantId, ...facts } = await readClaimFacts(context, context.caller.id);
  return {
    ...facts,
    hasFeed: context.operator.feed !== undefined,
    claimedBy: claimantId === null ? null : claimantId === context.caller.id ? 'you' : 'another',
    emailHint: email?.replace(/(?<=^.).*(?=@)/, '•••') ?? null,
  };
}

async function codeUse(context: Context & SignedIn): Promise<Parameters<typeof sendCode>[1]> {
  const userId = context.caller.id;
  const { email, claimantId } = await readClaimFacts(context, userId);
  if ((claimantId ?? userId) !== userId) refuse(CLAIMED_BY_ANOTHER);
  return { purpose: 'claimListings', to: email ?? refuse(NO_FEED_EMAIL), userId };
}

/** Call it under `lockFeed`. */
async function saveClaim(context: Context, agentId: string): Promise<{ homes: number }> {
  const { memberId, homes, claimantId } = await readClaimFacts(context, agentId);
  await context.db
    .insertInto('feedClaims')
    .values({ memberId, agentId })
    .onConflict((conflict) => conflict.column('memberId').doUpdateSet({ agentId }))
    .execute();
  await handOverHomes(context, memberId, agentId, claimantId === agentId ? null : claimantId);
  return { homes };
}

export async function sendClaimCode(
  context: Parameters<typeof sendCode>[0] & SignedIn,
): Promise<{ notice: string }> {
  return sendCode(context, await codeUse(context));
}

export async function claimByCode(
  request: Context & SignedIn,
  code: string,
): Promise<{ homes: number }> {
  return redeemCode(request, { ...(await codeUse(request)), code }, async (context) => {
    await lockFeed(context);
    // Someone else may have claimed it while this one waited its turn.
    await codeUse(context);
    return saveClaim(context, context.caller.id);
  });
}

export function grantClaim(
  request: Context,
  { email, memberId }: { email: string; memberId: string },
): Promise<{ homes: number }> {
  return atomically(request, async (context) => {
    await lockFeed(context);
    const agent = await context.db
      .selectFrom('users')
      .innerJoin('agentProfiles', 'userId', 'id')
      .select(['id', 'memberId'])
      .where('email', '=', email)
      .where('status', '=', 'verified')
      .executeTakeFirst();
    if (!agent || toMemberId(agent.memberId) !== toMemberId(memberId))
      refuseField('memberId', NO_SUCH_MEMBER);
    await audit(context, { action: "Granted the feed's listings", aboutUserId: agent.id });
    return saveClaim(context, agent.id);
  });
}

/** The homes that they lead are withdrawn. The feed then brings back those still for sale. */
async function endClaims(context: Context, agentId: string): Promise<void> {
  const { db } = context;
  await db.deleteFrom('feedClaims').where('agentId', '=', agentId).execute();
  const led = await db
    .selectFrom('feedHomes')
    .innerJoin('listings', 'listings.id', 'listingId')
    .select(sql<string>`'Property/' || key`.as('id'))
    .where('agentId', '=', agentId)
    .execute();
  if (led.length === 0) return;
  await forgetVersions(context, sql`id = ${anyOf(idsOf(led))}`);
  await enqueue(context, feedSync, { sweeps: true });
}

/** Takes up the homes and open houses that came while their agent could not act. */
export const resumeClaim: Job<{ memberId: string }> = {
  name: 'resume-feed-claim',
  lane: 'bulk',
  run: (job, { memberId }) =>
    atomically(job, async (context) => {
      await lockFeed(context);
      const agentId = (await findClaimants(context, [memberId])).get(memberId)?.agentId;
      if (!agentId) return;
      await handOverHomes(context, memberId, agentId);
      const homes = await context.db
        .selectFrom('feedHomes')
        .select('key')
        .where('memberId', '=', memberId)
        .execute();
      await followOpenHouses(
        context,
        homes.map(({ key }) => key),
        true,
      );
    }),
};

async function resumeClaims(context: Context, agentId: string): Promise<void> {
  const claims = await context.db
    .selectFrom('feedClaims')
    .select('memberId')
    .where('agentId', '=', agentId)
    .execute();
  await enqueueEach(context, resumeClaim, claims);
}

export const followAgents: Subscription[] = [
  on(agentRetired, (context, { agent }) => endClaims(context, agent.id)),
  on(agentVerified, (context, { agent }) => resumeClaims(context, agent.id)),
  on(suspensionChanged, async (context, { userId, isSuspended }) => {
    if (!isSuspended) await resumeClaims(context, userId);
  }),
];
