// Which listing each of the feed's homes is.
import { anyOf } from '../../db/any-of';
import { saveRows } from '../../db/save-rows';
import type { Context } from '../../services';
import type { Write } from '../listing-imports/save-plans';
import { setFeedColumns } from '../listings/feed-columns';
import type { FeedHome } from './read-record';
import type { HomeLink, Medium } from './tables';

export type FeedWrite = Write & { source: FeedHome };

export async function findLinks(
  { db }: Context,
  by: 'key' | 'listingId',
  values: string[],
): Promise<Map<string, HomeLink>> {
  const links = await db
    .selectFrom('feedHomes')
    .selectAll()
    .where(by, '=', anyOf(values))
    .execute();
  return new Map(links.map((link) => [link[by], link]));
}

const pictures = (media: Medium[] = []): string => media.map(({ id }) => id).join();

/** The photos of a home that left the market are not ours to show, unless its agent is here. */
const losesPhotos = ({ agentId, source }: FeedWrite): boolean => !agentId && !source.isOffered;

export async function saveLinks(context: Context, writes: FeedWrite[]): Promise<void> {
  const { now } = context;
  const earlier = await findLinks(
    context,
    'listingId',
    writes.flatMap(({ saved }) => saved?.id ?? []),
  );
  const links = writes.map((write) => {
    const { key, isOffered, isGone } = write.source;
    const link = earlier.get(write.id);
    const { memberId, agentEmail } = (isGone && link) || write.source;
    const kept = losesPhotos(write) ? undefined : link;
    const media = isOffered ? write.source.media : (kept?.media ?? []);
    const photosDueAt =
      pictures(media) === pictures(kept?.media) ? (kept?.photosDueAt ?? null) : now;
    return {
      listingId: write.id,
      key,
      memberId,
      agentEmail,
      isOffered,
      readAt: now,
      media,
      copies: kept?.copies ?? [],
      photosDueAt,
      photoTries: 0,
    };
  });
  await saveRows(context, 'feedHomes', links, {
    key: 'listingId',
    changing: [
      'key',
      'memberId',
      'agentEmail',
      'isOffered',
      'readAt',
      'media',
      'copies',
      'photosDueAt',
      'photoTries',
    ],
  });
  await setFeedColumns(
    context,
    writes.filter(losesPhotos).map(({ id }) => id),
    { photos: [] },
  );
}

/** They stay their agents' own listings, which the feed no longer follows. */
export async function unlink(context: Context, listingIds: string[]): Promise<void> {
  await context.db.deleteFrom('feedHomes').where('listingId', '=', anyOf(listingIds)).execute();
  await setFeedColumns(context, listingIds, { feedCredit: null });
}
