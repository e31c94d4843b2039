import { isOnMarket } from '@open-house/contract/listings/listing';
import { sql } from 'kysely';
import { anyOf, idsOf } from '../../db/any-of';
import type { Context } from '../../services';
import { readAgentRegions } from '../agents/regions';
import { savePlans, type Owners } from '../listing-imports/save-plans';
import { loadSavedHomes, type SavedHome } from '../listing-imports/saved-homes';
import { afterListingsChange } from '../listings/after-change';
import { findClaimants, planArrivals } from './arrivals';
import { withFreeNumbers } from './free-numbers';
import { handOverHomes } from './hand-over';
import { findLinks, saveLinks, unlink, type FeedWrite } from './links';
import { findMembers } from './members';
import { followOpenHouses } from './open-houses';
import { planChange } from './plan-home';
import { readProperty, type FeedHome } from './read-record';
import { FOR_GOOD, textOf, type Outcomes, type Resource } from './resource';
import { tellAgents } from './tell-agents';
import { followWithholding } from './withhold';

/** Otherwise each home of the first load would pass for new when its wording next changed. */
const mattersToBuyers = ({ saved, home, hiddenFor }: FeedWrite): boolean =>
  saved?.price !== home.price ||
  saved.status !== home.status ||
  saved.hiddenFor.length !== hiddenFor.length;

const endsClaimedHome = ({ agentId, saved, home }: FeedWrite): boolean =>
  agentId !== null && saved !== undefined && isOnMarket(saved.status) && !isOnMarket(home.status);

async function saveWrites(context: Context, writes: FeedWrite[], isNews: boolean): Promise<void> {
  if (writes.length === 0) return;
  const changed = await savePlans(context, await withFreeNumbers(context, writes));
  await saveLinks(context, writes);
  await followWithholding(context, changed);
  await tellAgents(context, idsOf(changed.filter(endsClaimedHome)), 'ended');
  const news = isNews ? changed.filter(mattersToBuyers) : [];
  await afterListingsChange(context, idsOf(changed.filter((write) => !news.includes(write))), {
    isNews: false,
  });
  await afterListingsChange(context, idsOf(news));
  await followOpenHouses(
    context,
    changed.map(({ source }) => source.key),
    isNews,
  );
}

/** Those who lead these homes, but have since been given another role. */
async function findFormerAgents({ db }: Context, homes: SavedHome[]): Promise<string[]> {
  const former = await db
    .selectFrom('users')
    .select('id')
    .where('id', '=', anyOf(homes.flatMap(({ agentId }) => agentId ?? [])))
    .where('role', '<>', 'agent')
    .execute();
  return idsOf(former);
}

/** A home that was here with no agent may have just become a claimant's. */
async function handOverToClaimants(
  context: Context,
  changes: FeedWrite[],
  claimants: Map<string, Owners>,
): Promise<void> {
  const unclaimed = changes.filter(({ agentId, source }) => !agentId && source.isOffered);
  for (const [memberId, { agentId }] of claimants)
    if (agentId && unclaimed.some(({ source }) => source.memberId === memberId))
      await handOverHomes(context, memberId, agentId);
}

export const properties: Resource = {
  name: 'Property',
  keyField: 'ListingKey',

  async save(context, records, { isFirstLoad }) {
    const regions = await readAgentRegions(context);
    const members = await findMembers(
      context,
      records.map(({ fields }) => textOf(fields?.ListAgentKey)),
    );
    const homes = records.map((record) => readProperty(record, regions, members));
    const claimants = await findClaimants(
      context,
      homes.map(({ memberId }) => memberId),
    );
    const links = await findLinks(
      context,
      'key',
      homes.map(({ key }) => key),
    );
    const linkedIds = [...links.values()].map(({ listingId }) => listingId);
    const linked = new Map(
      (await loadSavedHomes(context, sql`id = ${anyOf(linkedIds)}`)).map((saved) => [
        saved.id,
        saved,
      ]),
    );
    const formerAgents = await findFormerAgents(context, [...linked.values()]);

    const changes: FeedWrite[] = [];
    const arriving: FeedHome[] = [];
    const reassigned: string[] = [];
    const abandoned: string[] = [];
    for (const home of homes) {
      const link = links.get(home.key);
      const saved = link && linked.get(link.listingId);
      const agentId = home.isOffered && saved?.agentId;
      const isAbandoned = agentId && formerAgents.includes(agentId);
      // Its next agent must not come by this one's visitors.
      const hasOtherAgent =
        agentId &&
        home.memberId &&
        home.memberId !== link?.memberId &&
        claimants.get(home.memberId)?.agentId !== agentId;
      if (saved && !isAbandoned && !hasOtherAgent) {
        changes.push({ ...planChange(home, saved, context.now), source: home });
        continue;
      }
      if (saved) (isAbandoned ? abandoned : reassigned).push(saved.id);
      if (home.isOffered) arriving.push(home);
    }
    await unlink(context, [...reassigned, ...abandoned]);
    await tellAgents(context, reassigned, 'reassigned');
    // These go first, so that a listing that ends on this page is free for its relisting.
    await saveWrites(context, changes, true);
    await handOverToClaimants(context, changes, claimants);

    const outcomes: Outcomes = new Map(
      homes.map(({ key, problem }) => [key, { problem: problem && textOf(problem) }]),
    );
    const arrivals: FeedWrite[] = [];
    for (const [source, plan] of await planArrivals(context, arriving, claimants)) {
      if (typeof plan === 'string') outcomes.set(source.key, { problem: textOf(plan) });
      else arrivals.push({ ...plan, source });
    }
    await saveWrites(context, arrivals, !isFirstLoad);

    for (const { home, source } of [...changes, ...arrivals])
      if (isOnMarket(home.status)) outcomes.set(source.key, FOR_GOOD);
    return outcomes;
  },
};
