// One request's worth of each stage of a walk. What it saves commits with the walk's new place.
import { DAY, HOUR, later } from '@open-house/contract/core/time';
import { atomically } from '../../services';
import { FeedError, fetchPage } from './connection';
import { changesUrl, keysUrl, lookUpUrl } from './queries';
import { findMissing, markSeen, saveRecords } from './records';
import type { FeedContext, FeedRecord, Resource } from './resource';
import type { Walk } from './tables';
import { advance } from './walks';

const SWEEP_EVERY = 6 * HOUR;
const KEYS_PER_LOOK_UP = 20;
const USUAL_REMOVALS = { count: 10, share: 0.2 };

type Stage = (context: FeedContext, resource: Resource, walk: Walk) => Promise<void>;

/** Oldest first. One from the future would put the cursor past every real change. */
function timestampsOf({ now }: FeedContext, { cursor }: Walk, records: FeedRecord[]): string[] {
  return [cursor ?? '', ...records.map(({ modified }) => modified)]
    .filter((stamp) => Date.parse(stamp) < Date.parse(now) + DAY)
    .sort((a, b) => Date.parse(a) - Date.parse(b));
}

function afterChanges({ now }: FeedContext, { sweepDueAt, sweep, loadedAt }: Walk): Partial<Walk> {
  if (sweepDueAt > now) return { stage: null, syncedAt: now, loadedAt: loadedAt ?? now };
  return { stage: 'sweep', syncedAt: now, sweep: sweep + 1, sweepDueAt: later(now, SWEEP_EVERY) };
}

const changes: Stage = async (job, resource, walk) => {
  const url = walk.nextLink ?? changesUrl(job.feed, resource, walk.cursor, !walk.loadedAt);
  const { records, nextLink } = await fetchPage(job, resource, url);
  await atomically(job, async (context) => {
    await saveRecords(context, resource, walk, records);
    const cursor = timestampsOf(context, walk, records).at(-1);
    await advance(context, walk, {
      cursor,
      nextLink,
      ...(!nextLink && afterChanges(context, walk)),
    });
  });
};

const sweep: Stage = async (job, resource, walk) => {
  const { records, nextLink } = await fetchPage(
    job,
    resource,
    walk.nextLink ?? keysUrl(job.feed, resource),
  );
  await atomically(job, async (context) => {
    // The cursor goes back to the oldest change that was missed.
    const [cursor] = timestampsOf(context, walk, await markSeen(context, walk, records));
    await advance(context, walk, { cursor, nextLink, stage: nextLink ? 'sweep' : 'removals' });
  });
};

/** Pages that go by `$skip` can pass a record by, so it is asked for by name before it is removed. */
async function lookUp(
  context: FeedContext,
  resource: Resource,
  keys: string[],
): Promise<FeedRecord[]> {
  const gone = keys.map((key) => ({ key, modified: '', fields: null }));
  // MLS Grid cannot be asked by key.
  if (context.feed.kind === 'mlsgrid') return gone;
  try {
    const { records, nextLink } = await fetchPage(
      context,
      resource,
      lookUpUrl(context.feed, resource, resource.keyField, keys),
    );
    const found = records.filter(({ key }) => keys.includes(key));
    if (nextLink && found.length > 0) return found;
    return gone.map((record) => found.find(({ key }) => key === record.key) ?? record);
  } catch (error) {
    if (error instanceof FeedError && error.status === 400) return gone;
    throw error;
  }
}

const removals: Stage = async (job, resource, walk) => {
  const { missing, live } = await findMissing(job, walk);
  const usual = Math.max(Math.min(USUAL_REMOVALS.count, live - 1), live * USUAL_REMOVALS.share, 1);
  if (missing.length === 0 || missing.length > Math.max(usual, walk.allowedRemovals))
    return advance(job, walk, {
      stage: 'changes',
      sweptAt: job.now,
      heldRemovals: missing.length,
      allowedRemovals: 0,
    });
  const records = await lookUp(job, resource, missing.slice(0, KEYS_PER_LOOK_UP));
  await atomically(job, async (context) => {
    await saveRecords(context, resource, walk, records);
    await advance(context, walk, {});
  });
};

export const STAGES = { changes, sweep, removals };
