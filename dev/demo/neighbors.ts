// Plain listings around each of the demo's homes, so that the map is worth opening.
import { randomUUID } from 'node:crypto';
import { DAY, later } from '@open-house/contract/core/time';
import type { Insertable } from 'kysely';
import type { Tables } from '../../server/src/db/database';
import { afterListingsChange } from '../../server/src/features/listings/after-change';
import { saveListingRows } from '../../server/src/features/listings/save-listing';
import { atomically } from '../../server/src/services';
import { cycle } from './cycle';
import type { Demo, DemoHome } from './demo';

type Row = Insertable<Tables['listings']> & { id: string };

const NEIGHBORS_EACH = 10;
const GOLDEN_ANGLE = 2.4;
// prettier-ignore
const STREETS = [
  'Bayberry Lane', 'Fenwick Street', 'Hollis Court', 'Juniper Way', 'Marlow Avenue', 'Orchard Bend',
  'Pruitt Road', 'Sexton Place', 'Thistle Street', 'Vesper Terrace', 'Wren Drive',
];

const inThousands = (dollars: number): string => `${Math.round(dollars / 1000)}000`;

function neighborOf({ listing }: DemoHome, n: number, agentId: string, now: string): Row {
  const { city, state, zip, timeZone, type, beds, baths, squareFeet } = listing;
  const scale = cycle([0.62, 0.85, 1.1, 0.74, 1.3, 0.93, 1.18], n);
  const distance = 0.003 * Math.sqrt(1 + (n % NEIGHBORS_EACH));
  const listedAt = later(now, -(41 + (n % 50)) * DAY);
  return {
    ...{ agentId, city, state, zip, timeZone, type, baths },
    id: randomUUID(),
    address: `${n + 2} ${cycle(STREETS, n)}`,
    lat: Number(listing.lat) + distance * Math.sin(n * GOLDEN_ANGLE),
    lng: Number(listing.lng) + distance * Math.cos(n * GOLDEN_ANGLE),
    status: 'active',
    price: inThousands(Number(listing.price) * scale),
    beds: beds && Math.ceil(beds * scale),
    squareFeet: squareFeet && Math.round(squareFeet * scale),
    monthlyFees: type === 'condo' ? cycle(['280', '415', '660'], n) : null,
    parkingSpaces: type === 'land' ? null : n % 3,
    createdAt: listedAt,
    updatedAt: listedAt,
  };
}

/** They go in together, as a file's rows do. One in six has since cut its price. */
export async function addNeighbors({ server, homes, people, now }: Demo): Promise<void> {
  const rows = homes.all.flatMap((home, index) => {
    const lister = home.agent === people.agent ? cycle(people.otherAgents, 0) : home.agent;
    const alike = homes.all.filter(
      ({ listing: { type, state } }) =>
        type === home.listing.type && (state === 'FL') === (home.listing.state === 'FL'),
    );
    return Array.from({ length: NEIGHBORS_EACH }, (_, turn) => {
      const n = index * NEIGHBORS_EACH + turn;
      const { photos, description } = cycle(alike, n).listing;
      return { ...neighborOf(home, n, lister.id, now), photos, description };
    });
  });
  const cuts = rows
    .filter((_, n) => n % 6 === 0)
    .map((row) => ({
      ...row,
      price: inThousands(Number(row.price) * 0.95),
      updatedAt: later(now, -3 * DAY),
    }));
  await atomically({ ...server, now }, async (context) => {
    for (const batch of [rows, cuts]) await saveListingRows(context, batch, ['price', 'updatedAt']);
    await afterListingsChange(
      context,
      rows.map(({ id }) => id),
    );
  });
}
