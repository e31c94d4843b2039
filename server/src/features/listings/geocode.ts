import { sql } from 'kysely';
import { anyOf } from '../../db/any-of';
import { emit } from '../../domain-events';
import { batchesOf } from '../../jobs/batches';
import { enqueue, type Job } from '../../jobs/job';
import { announce } from '../../live/announce';
import { atomically, type Context } from '../../services';
import { listingsChanged } from './domain-events';
import type { ListingRow } from './tables';
import { timeZoneOf } from './time-zone';

const LISTINGS_PER_JOB = 50;
/** After this many failures in a row, the service itself is taken to be down. */
const FAILURES_TO_STOP = 3;

type Home = Pick<ListingRow, 'id' | 'address' | 'city' | 'state' | 'zip' | 'lat' | 'lng'>;

type Locating = Context & { isNews: boolean };

/** Fills only what is missing, and only if nobody has changed the home's place meanwhile. */
async function locate(job: Locating, home: Home): Promise<void> {
  const match = await job.geocoder.locate(home);
  if (!match) return;
  const { id, address, city, state, zip, lat, lng } = home;
  const found = { zip: zip ?? (match.zip || null), lat: lat ?? match.lat, lng: lng ?? match.lng };
  await atomically(job, async (context) => {
    await context.db
      .updateTable('listings')
      .set({ ...found, timeZone: timeZoneOf(found) })
      .where((eb) => eb.and({ id, address, city, state, zip, lat }))
      .execute();
    if (context.isNews) await emit(context, listingsChanged, { listingIds: [id] });
  });
}

/** Goes on past an address that fails. Gives the last failure, if any. */
async function locateEach(context: Locating, homes: Home[]): Promise<Error | undefined> {
  let failure: Error | undefined;
  let failuresInARow = 0;
  for (const home of homes) {
    try {
      await locate(context, home);
      failuresInARow = 0;
    } catch (error) {
      failure = error as Error;
      if (++failuresInARow === FAILURES_TO_STOP) break;
    }
  }
  return failure;
}

export const geocodeListings: Job<{ listingIds: string[]; isNews?: boolean }> = {
  name: 'geocode-listings',
  maxAttempts: 12,
  isSerial: true,
  async run(context, { listingIds, isNews = true }) {
    const homes = await context.db
      .selectFrom('listings')
      .select(['id', 'address', 'city', 'state', 'zip', 'lat', 'lng', 'agentId'])
      .where('id', '=', anyOf(listingIds))
      .where((eb) => eb.or({ lat: null, zip: null }))
      // So that a few bad addresses do not stop every attempt at the same place.
      .orderBy(sql`random()`)
      .execute();
    const failure = await locateEach({ ...context, isNews }, homes);
    await announce(
      context,
      'listings',
      homes.map(({ agentId }) => agentId),
    );
    if (failure) throw failure;
  },
};

/** In the background, so that a slow or dead geocoder never holds up a save. */
export async function geocodeLater(
  context: Context,
  listingIds: string[],
  isNews: boolean,
): Promise<void> {
  for (const batch of batchesOf(listingIds, LISTINGS_PER_JOB)) {
    // One home typed by hand goes ahead of an import's thousands.
    await enqueue(
      context,
      geocodeListings,
      { listingIds: batch, isNews },
      { priority: batch.length },
    );
  }
}
