import { randomUUID } from 'node:crypto';
import { isSameSpan } from '@open-house/contract/events/span';
import { isOnMarket } from '@open-house/contract/listings/listing';
import { saveRows } from '../../db/save-rows';
import type { Context } from '../../services';
import { cancelEvents } from '../events/cancel-events';
import { moveOpenHouse } from '../events/change-event';
import { createOpenHouses } from '../events/create-event';
import { saveListingRows } from '../listings/save-listing';
import type { ListingRow } from '../listings/tables';
import { timeZoneOf } from '../listings/time-zone';
import { ALL_FACTS, factsOf } from './facts';
import type { Plan } from './plan';

/** Whose a listing is if it is new. One that exists stays whose it was. */
export type Owners = Pick<ListingRow, 'agentId' | 'teamId'>;

export type Write = Plan & Owners & Pick<ListingRow, 'id' | 'feedCredit' | 'hiddenFor'>;

export const toWrite = (plan: Plan, owners: Owners): Write => ({
  ...plan,
  ...owners,
  id: plan.saved?.id ?? randomUUID(),
  feedCredit: plan.saved?.feedCredit ?? null,
  hiddenFor: plan.saved?.hiddenFor ?? [],
});

const formerNumberOf = ({ saved, mlsNumber }: Plan): string[] =>
  saved?.mlsNumber && saved.mlsNumber !== mlsNumber ? [saved.mlsNumber] : [];

/** Also where nothing changes, since a fact that now agrees with the file follows it from here on. */
function rememberImported(context: Context, writes: Write[]): Promise<void> {
  const rows = writes
    .filter(({ agentId }) => agentId)
    .filter(
      ({ outcome, imported, saved }) =>
        outcome !== 'unchanged' ||
        ALL_FACTS.some((name) => imported[name] !== saved?.imported?.[name]),
    )
    .map((write) => {
      const { id, imported, saved, openHouses, moves } = write;
      const unmoved = (saved?.importedOpenHouses ?? []).filter(
        (span) => !moves.some(({ event }) => isSameSpan(event, span)),
      );
      return {
        listingId: id,
        facts: imported,
        openHouses: [...unmoved, ...moves.map(({ to }) => to), ...openHouses],
        formerNumbers: [...(saved?.formerNumbers ?? []), ...formerNumberOf(write)],
      };
    });
  return saveRows(context, 'importedFacts', rows, {
    key: 'listingId',
    changing: ['facts', 'openHouses', 'formerNumbers'],
  });
}

/** The same few statements, however many listings there are. Gives those that changed. */
export async function savePlans<Planned extends Write>(
  context: Context,
  plans: Planned[],
): Promise<Planned[]> {
  const { now } = context;
  const writes = plans.filter(({ outcome }) => outcome !== 'unchanged');
  const listings = writes.map((write) => {
    const { id, agentId, teamId, mlsNumber, feedCredit, hiddenFor, home, saved } = write;
    const wasAway = saved && (!isOnMarket(saved.status) || formerNumberOf(write).length > 0);
    return {
      id,
      agentId,
      teamId,
      ...factsOf(home),
      mlsNumber,
      feedCredit,
      hiddenFor,
      timeZone: timeZoneOf(home),
      relistedAt: wasAway && isOnMarket(home.status) ? now : (saved?.relistedAt ?? null),
      createdAt: now,
      updatedAt: now,
    };
  });
  await saveListingRows(context, listings, [
    ...ALL_FACTS,
    'mlsNumber',
    'feedCredit',
    'hiddenFor',
    'timeZone',
    'relistedAt',
    'updatedAt',
  ]);
  await rememberImported(context, plans);

  await createOpenHouses(
    context,
    writes.flatMap((listing) => listing.openHouses.map((span) => ({ ...span, listing }))),
  );
  for (const { event, to } of writes.flatMap(({ moves }) => moves))
    await moveOpenHouse(context, event, to);
  const cancellations = writes.flatMap((write) => write.cancellations);
  if (cancellations.length > 0) await cancelEvents(context, cancellations);
  return writes;
}
