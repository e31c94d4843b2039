import type { Instant } from '@open-house/contract/core/time';
import { keepToQuota } from './connection';
import { members } from './members';
import { openHouses } from './open-houses';
import { copyNextPhotos } from './photos';
import type { FeedContext } from './resource';
import { properties } from './save-homes';
import { STAGES } from './stages';
import { pause, readWalks } from './walks';

const RESOURCES = [members, properties, openHouses];

/** Does the next piece of work. Gives the times at which there may be more. */
export async function takeStep(context: FeedContext): Promise<Instant[]> {
  const { now } = context;
  const free = (await readWalks(context)).filter(({ pausedUntil }) => (pausedUntil ?? now) <= now);
  const walk =
    free.find(({ stage }) => stage === 'changes') ??
    free.find(({ stage, resource }) => stage ?? resource === 'Media');
  if (!walk) return [];
  const resource = RESOURCES.find(({ name }) => name === walk.resource);
  try {
    if (resource && walk.stage) await STAGES[walk.stage](context, resource, walk);
    else if (!(await copyNextPhotos(context, walk))) return [];
    return [now];
  } catch (error) {
    return [now, await pause({ ...context, now: context.clock.now() }, walk, error)];
  } finally {
    // Another process may take the next step.
    await keepToQuota(context.feed);
  }
}
