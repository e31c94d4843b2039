import { isOnMarket } from '@open-house/contract/listings/listing';
import { sql } from 'kysely';
import { anyOf, idsOf } from '../../db/any-of';
import { emit } from '../../domain-events';
import type { Context } from '../../services';
import { isComing } from '../events/read-events';
import { dismissHosts, setHost } from '../events/set-host';
import { factsOf, type Facts } from '../listing-imports/facts';
import { savePlans } from '../listing-imports/save-plans';
import { loadSavedHomes, type SavedHome } from '../listing-imports/saved-homes';
import { afterListingsChange } from '../listings/after-change';
import { changeLeadAgent, tellOfNewLead } from '../listings/change-lead-agent';
import { listingsMerged } from '../listings/domain-events';
import { isSameNumber, mightBeAmong, recordsOf } from '../listings/identity';
import { setListingStatus } from '../listings/status';
import { isForDisplay } from '../listings/withheld';
import { withFreeNumbers } from './free-numbers';
import { planChange, rowOf } from './plan-home';
import { tellAgents } from './tell-agents';

/** Does to an agent's listing what the feed's record of `home` would. */
async function follow(context: Context, home: SavedHome, listing: SavedHome): Promise<void> {
  if (!home.feedCredit) return;
  const facts: Facts = Object.fromEntries(
    Object.entries(factsOf(home)).filter(([, value]) => (value ?? '') !== ''),
  );
  const record = {
    given: rowOf(facts, listing.id === home.id ? undefined : (home.mlsNumber ?? undefined)),
    credit: home.feedCredit,
    isGone: false,
    isOffered: isOnMarket(home.status),
    mayDisplay: isForDisplay(home),
  };
  await savePlans(
    context,
    await withFreeNumbers(context, [planChange(record, listing, context.now)]),
  );
}

/** The agent's own record has their sellers and visitors, so it is the one that stays. */
async function mergeInto(context: Context, home: SavedHome, own: SavedHome): Promise<void> {
  await follow(context, home, own);
  await context.db
    .updateTable('feedHomes')
    .set({ listingId: own.id, photosDueAt: context.now, photoTries: 0 })
    .where('listingId', '=', home.id)
    .execute();
  await emit(context, listingsMerged, { fromId: home.id, intoId: own.id });
  await setListingStatus(context, home, 'withdrawn');
}

async function hostComingEvents(
  context: Context,
  listingIds: string[],
  agentId: string,
): Promise<void> {
  const unhosted = await context.db
    .selectFrom('events')
    .select(['id', 'listingId'])
    .where('listingId', '=', anyOf(listingIds))
    .where('hostId', 'is', null)
    .where(isComing(context.now))
    .execute();
  for (const event of unhosted) await setHost(context, event, agentId);
}

/** Gives an agent a member's homes that nobody has, or that `formerId` had by an earlier claim. */
export async function handOverHomes(
  context: Context,
  memberId: string,
  agentId: string,
  formerId: string | null = null,
): Promise<void> {
  const homes = await loadSavedHomes(
    context,
    sql`id in (select listing_id from feed_homes where member_id = ${memberId}) and (agent_id is null or agent_id = ${formerId})`,
  );
  const own = new Set(
    await loadSavedHomes(
      context,
      sql`agent_id = ${agentId} and feed_credit is null and ${mightBeAmong(homes)}`,
    ),
  );
  const isFree = (one: SavedHome): boolean =>
    !homes.some(({ mlsNumber }) => isSameNumber(mlsNumber, one.mlsNumber));

  await tellAgents(context, idsOf(homes.filter((home) => home.agentId)), 'granted');

  const taken: SavedHome[] = [];
  const kept: SavedHome[] = [];
  for (const home of homes) {
    const [same] = isOnMarket(home.status) ? recordsOf(home, [...own], isFree) : [];
    if (same && own.delete(same)) await mergeInto(context, home, same);
    (same ? kept : taken).push(same ?? home);
  }
  await changeLeadAgent(context, idsOf(taken), agentId);
  await tellOfNewLead(context, idsOf(taken));
  for (const home of taken) await follow(context, home, { ...home, agentId });
  if (formerId) await dismissHosts(context, [formerId], { listingIds: idsOf(taken) });
  const listingIds = idsOf([...taken, ...kept]);
  await hostComingEvents(context, listingIds, agentId);
  await afterListingsChange(context, listingIds, { isNews: false });
}
