import { sql } from 'kysely';
import { anyOf, idsOf } from '../../db/any-of';
import type { Context } from '../../services';
import type { Owners, Write } from '../listing-imports/save-plans';
import { loadSavedHomes } from '../listing-imports/saved-homes';
import { mightBeAmong, mightBeAt, recordsOf } from '../listings/identity';
import { teamOfNewListings } from '../teams/paused-seat';
import { findLinks } from './links';
import { NOBODY, planArrival, planChange } from './plan-home';
import type { FeedHome } from './read-record';

/** By member ID, the agents who have claimed it and can take a new listing now. */
export async function findClaimants(
  context: Context,
  memberIds: string[],
): Promise<Map<string, Owners>> {
  const claims = await context.db
    .selectFrom('feedClaims')
    .innerJoin('agentProfiles', 'userId', 'agentId')
    .innerJoin('users', 'users.id', 'agentId')
    .select(['feedClaims.memberId', 'agentId'])
    .where('feedClaims.memberId', '=', anyOf(memberIds))
    .where('status', '=', 'verified')
    .where('isSuspended', '=', false)
    .execute();
  const claimants = new Map<string, Owners>();
  for (const { memberId, agentId } of claims)
    claimants.set(memberId, { agentId, teamId: await teamOfNewListings(context, agentId) });
  return claimants;
}

/** For keys that are new to us. Each is a new listing, unless its agent already has the home here. */
export async function planArrivals(
  context: Context,
  homes: FeedHome[],
  claimants: Map<string, Owners>,
): Promise<Map<FeedHome, Write | string>> {
  const identities = homes.map(({ given }) => ({
    ...given?.filledIn,
    mlsNumber: given?.mlsNumber,
  }));
  const agentIds = [...claimants.values()].flatMap(({ agentId }) => agentId ?? []);
  // `is true` keeps PostgreSQL off the agents' indexes, where old statistics show few such homes.
  const nearby = await loadSavedHomes(
    context,
    sql`(((agent_id is null) is true and ${mightBeAt(identities)}) or (agent_id = ${anyOf(agentIds)} and ${mightBeAmong(identities)}))`,
  );
  const links = await findLinks(context, 'listingId', idsOf(nearby));
  const free = new Set(nearby.filter(({ id }) => !links.get(id)?.isOffered));

  const plans = new Map<FeedHome, Write | string>();
  for (const home of homes) {
    if (!home.given) continue;
    const owners = claimants.get(home.memberId) ?? NOBODY;
    const { filledIn, mlsNumber } = home.given;
    const own = [...free].filter(({ id, agentId }) =>
      owners.agentId
        ? agentId === owners.agentId
        : !agentId && links.get(id)?.memberId === home.memberId,
    );
    const [saved] = recordsOf({ ...filledIn, mlsNumber }, own, () => true);
    const plan = saved
      ? planChange(home, saved, context.now)
      : planArrival(home, home.given, owners, context.now);
    if (saved) free.delete(saved);
    plans.set(home, plan);
  }
  return plans;
}
