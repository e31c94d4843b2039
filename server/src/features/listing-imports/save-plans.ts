import { randomUUID } from 'node:crypto';
import { isOnMarket } from '@open-house/contract/listings/listing';
import { sql } from 'kysely';
import type { Context } from '../../services';
import { createOpenHouses } from '../events/create-event';
import { afterListingsChange } from '../listings/after-change';
import { explainClash } from '../listings/save-listing';
import { timeZoneOf } from '../listings/time-zone';
import { ALL_FACTS, type Home } from './facts';
import type { Plan } from './plan';

const fromExcluded = (columns: string[]): object =>
  Object.fromEntries(columns.map((column) => [column, sql.ref(`excluded.${column}`)]));

const factsOf = (home: Home): Home =>
  Object.fromEntries(ALL_FACTS.map((name) => [name, home[name]])) as Home;

/** The same few statements, however many listings there are. */
export async function savePlans(context: Context, agentId: string, plans: Plan[]): Promise<void> {
  const { db, now } = context;
  const writes = plans
    .filter(({ outcome }) => outcome !== 'unchanged')
    .map((plan) => ({ ...plan, id: plan.saved?.id ?? randomUUID() }));
  if (writes.length === 0) return;

  const listings = writes.map(({ id, home, saved, given }) => {
    const isRelisted = saved && isOnMarket(home.status) && !isOnMarket(saved.status);
    return {
      ...factsOf(home),
      id,
      agentId,
      mlsNumber: saved?.mlsNumber ?? given.mlsNumber ?? null,
      timeZone: timeZoneOf(home),
      relistedAt: isRelisted ? now : (saved?.relistedAt ?? null),
      createdAt: now,
      updatedAt: now,
    };
  });
  await db
    .insertInto('listings')
    .values(listings)
    .onConflict((conflict) =>
      conflict
        .column('id')
        .doUpdateSet(fromExcluded([...ALL_FACTS, 'timeZone', 'relistedAt', 'updatedAt'])),
    )
    .execute()
    .catch(explainClash);

  const imported = writes.map(({ id, imported, saved, openHouses }) => ({
    listingId: id,
    facts: JSON.stringify(imported),
    openHouses: JSON.stringify([
      ...(saved?.importedOpenHouses ?? []),
      ...openHouses.map(({ start }) => start),
    ]),
  }));
  await db
    .insertInto('importedFacts')
    .values(imported)
    .onConflict((conflict) =>
      conflict.column('listingId').doUpdateSet(fromExcluded(['facts', 'openHouses'])),
    )
    .execute();

  await createOpenHouses(
    context,
    writes.flatMap(({ id, openHouses }) =>
      openHouses.map((span) => ({ ...span, listing: { id, agentId } })),
    ),
  );
  await afterListingsChange(
    context,
    writes.map(({ id }) => id),
  );
}
