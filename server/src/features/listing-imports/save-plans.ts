import { randomUUID } from 'node:crypto';
import { isOnMarket } from '@open-house/contract/listings/listing';
import { idsOf } from '../../db/any-of';
import { saveRows } from '../../db/save-rows';
import type { Context } from '../../services';
import { createOpenHouses } from '../events/create-event';
import { saveListingRows } from '../listings/save-listing';
import { timeZoneOf } from '../listings/time-zone';
import { teamOfNewListings } from '../teams/paused-seat';
import { ALL_FACTS, type Home } from './facts';
import type { Plan } from './plan';

const factsOf = (home: Home): Home =>
  Object.fromEntries(ALL_FACTS.map((name) => [name, home[name]])) as Home;

/** The same few statements, however many listings there are. Gives the ids of those written. */
export async function savePlans(
  context: Context,
  agentId: string,
  plans: Plan[],
): Promise<string[]> {
  const { now } = context;
  const writes = plans
    .filter(({ outcome }) => outcome !== 'unchanged')
    .map((plan) => ({ id: plan.saved?.id ?? randomUUID(), ...plan }));
  if (writes.length === 0) return [];

  const teamId = await teamOfNewListings(context, agentId);
  const listings = writes.map(({ id, home, saved, given }) => {
    const isRelisted = saved && isOnMarket(home.status) && !isOnMarket(saved.status);
    return {
      id,
      agentId,
      teamId,
      ...factsOf(home),
      mlsNumber: saved?.mlsNumber ?? given.mlsNumber ?? null,
      timeZone: timeZoneOf(home),
      relistedAt: isRelisted ? now : (saved?.relistedAt ?? null),
      createdAt: now,
      updatedAt: now,
    };
  });
  await saveListingRows(context, listings, [...ALL_FACTS, 'timeZone', 'relistedAt', 'updatedAt']);

  const imported = writes.map(({ id, imported, saved, openHouses }) => ({
    listingId: id,
    facts: imported,
    openHouses: [...(saved?.importedOpenHouses ?? []), ...openHouses.map(({ start }) => start)],
  }));
  await saveRows(context, 'importedFacts', imported, {
    key: 'listingId',
    changing: ['facts', 'openHouses'],
  });

  await createOpenHouses(
    context,
    writes.flatMap(({ id, openHouses }) =>
      openHouses.map((span) => ({ ...span, listing: { id, agentId } })),
    ),
  );
  return idsOf(writes);
}
