import { ApiError } from '@open-house/contract/core/errors';
import { DAY, later, MINUTE, type Instant } from '@open-house/contract/core/time';
import { announce } from '../../live/announce';
import { atomically } from '../../services';
import { setFeedColumns } from '../listings/feed-columns';
import { loadListing, lockListing } from '../listings/load-listing';
import type { ListingRow } from '../listings/tables';
import { whoMay } from '../parties/parties';
import { savePhoto } from '../photos/save-photo';
import { fetchPage } from './connection';
import { downloadPhoto, type Setback } from './download-photo';
import { lookUpUrl } from './queries';
import { mediaOf } from './read-record';
import type { FeedContext } from './resource';
import { properties } from './save-homes';
import type { HomeLink, Medium, Walk } from './tables';
import { advance } from './walks';

const MOST_REFUSALS = 5;
const FIRST_WAIT = 5 * MINUTE;
const SIGNED_LINKS_LAST = 45 * MINUTE;
const SETBACKS: Record<Setback, string> = {
  down: "A photo's host did not answer.",
  refused: "A photo's host refused to send it.",
};

async function freshMedia(
  context: FeedContext,
  link: HomeLink,
  { mlsNumber }: ListingRow,
): Promise<Medium[]> {
  const { feed, now } = context;
  if (feed.kind !== 'mlsgrid' || !mlsNumber || later(link.readAt, SIGNED_LINKS_LAST) > now)
    return link.media;
  const { records } = await fetchPage(
    context,
    properties,
    lookUpUrl(feed, properties, 'ListingId', [mlsNumber]),
  );
  const fields = records.find(({ key }) => key === link.key)?.fields;
  return fields ? mediaOf(fields) : link.media;
}

function unlessUnreadable(error: unknown): undefined {
  if (!(error instanceof ApiError)) throw error;
}

/**
 * A host that fails once is not asked for the rest, so one that hangs costs one deadline. Each try
 * starts at another photo, so that one that always fails holds back no other.
 */
async function copyMedia(
  context: FeedContext,
  link: HomeLink,
  media: Medium[],
): Promise<{ copies: HomeLink['copies']; setback?: Setback }> {
  const copies = new Map(link.copies.map((copy) => [copy.id, copy]));
  const inOrder = (): HomeLink['copies'] => media.flatMap(({ id }) => copies.get(id) ?? []);
  const missing = media.filter(({ id }) => !copies.has(id));
  const first = link.photoTries % missing.length;
  for (const { id, url } of [...missing.slice(first), ...missing.slice(0, first)]) {
    const bytes = await downloadPhoto(context, url);
    if (bytes === 'unusable') continue;
    if (typeof bytes === 'string') return { copies: inOrder(), setback: bytes };
    const photo = await savePhoto(context, bytes, null).catch(unlessUnreadable);
    if (photo) copies.set(id, { id, photoId: photo.id });
  }
  return { copies: inOrder() };
}

function nextTryAt(now: Instant, { photoTries }: HomeLink, setback?: Setback): Instant | null {
  if (!setback || (setback === 'refused' && photoTries + 1 >= MOST_REFUSALS)) return null;
  return later(now, Math.min(FIRST_WAIT * 4 ** photoTries, DAY));
}

const photoIdsOf = (copies: HomeLink['copies']): string[] => copies.map(({ photoId }) => photoId);

const hasOwnPhotos = ({ agentId, photos }: ListingRow, { copies }: HomeLink): boolean =>
  agentId !== null && photos.length > 0 && photos.join() !== photoIdsOf(copies).join();

/** Copies one home's photos, the latest to arrive first. False when none is waiting. */
export async function copyNextPhotos(job: FeedContext, walk: Walk): Promise<boolean> {
  const { now } = job;
  const due = await job.db
    .selectFrom('feedHomes')
    .selectAll()
    .where('photosDueAt', '<=', now)
    .orderBy('photosDueAt', 'desc')
    .limit(1)
    .executeTakeFirst();
  if (!due) return false;
  const { listingId, photoTries } = due;
  const before = await loadListing(job, listingId);
  // A copy that the listing no longer shows may have been pruned.
  const link = {
    ...due,
    copies: due.copies.filter(({ photoId }) => before.photos.includes(photoId)),
  };
  const { copies, setback } = hasOwnPhotos(before, due)
    ? { copies: due.copies }
    : await copyMedia(job, link, await freshMedia(job, link, before));

  await atomically(job, async (context) => {
    const listing = await lockListing(context, listingId);
    if (!hasOwnPhotos(listing, due) && !hasOwnPhotos(before, due))
      await setFeedColumns(context, [listingId], { photos: photoIdsOf(copies) });
    const photosDueAt = nextTryAt(now, due, setback);
    await context.db
      .updateTable('feedHomes')
      .set({ copies: JSON.stringify(copies), photosDueAt, photoTries: photoTries + 1 })
      .where('listingId', '=', listingId)
      .execute();
    await advance(context, walk, setback ? { lastError: SETBACKS[setback] } : { syncedAt: now });
    await announce(context, 'listings', whoMay(listing, 'view'), listingId);
  });
  return true;
}
