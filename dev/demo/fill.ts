import { DAY, later } from '@open-house/contract/core/time';
import { systemClock } from '../../server/src/services';
import { startLocalServer, type LocalServer } from '../local-server';
import { ManualClock } from '../stand-ins/manual-clock';
import { addClosing } from './closing';
import { addDesk } from './desk';
import { addDoor } from './door';
import { addHomes } from './homes';
import { addHousehold } from './household';
import { ensureLiveEvent } from './live-event';
import { addMessages } from './messages';
import { addModeration } from './moderation';
import { addOffers } from './offers';
import { addNeighbors } from './neighbors';
import { addOpenHouses } from './open-houses';
import { addPeople } from './people';
import { addReports } from './reports';
import { addSafety } from './safety';
import { addScheduling } from './scheduling';
import { addShopping } from './shopping';
import { addShowings } from './showings';
import { addTeam } from './team';
import { addTours } from './tours';

async function fill(server: LocalServer, clock: ManualClock, pictureWidth?: number): Promise<void> {
  const now = clock.now();
  clock.set(later(now, -40 * DAY));
  const stage = { server, clock, now, people: await addPeople(server) };
  const homes = await addHomes(stage, pictureWidth);
  const demo = { ...stage, homes, comingEvents: await addOpenHouses(stage, homes) };
  for (const addShare of [
    addNeighbors,
    addShopping,
    addHousehold,
    addScheduling,
    addShowings,
    addTours,
    addDoor,
    addMessages,
    addReports,
    addDesk,
    addOffers,
    addClosing,
    addModeration,
    addSafety,
    addTeam,
  ]) {
    clock.set(now);
    await addShare(demo);
  }
  clock.set(now);
}

/** Acts out the demo through the API of a server whose clock can be turned back. */
export async function fillIfEmpty(
  databaseUrl: string,
  { pictureWidth }: { pictureWidth?: number } = {},
): Promise<void> {
  const clock = new ManualClock(systemClock.now());
  const server = await startLocalServer({ databaseUrl, clock });
  try {
    const anyUser = await server.db.selectFrom('users').select('id').limit(1).executeTakeFirst();
    if (!anyUser) await fill(server, clock, pictureWidth);
    // The demo agent may have been changed or deleted since, which should not stop the server.
    await ensureLiveEvent(server).catch((error: Error) =>
      console.warn(`No demo open house is live: ${error.message}`),
    );
  } finally {
    await server.close();
  }
}
