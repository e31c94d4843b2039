import type { FeedState } from '@open-house/contract/listing-feed/endpoints';
import { sql } from 'kysely';
import type { Context } from '../../services';
import { readWalks } from './walks';

const MOST_REASONS = 10;

export async function readFeedState(context: Context): Promise<FeedState> {
  const { db, now, operator } = context;
  const [walks, counts, skipped] = await Promise.all([
    readWalks(context),
    db
      .selectFrom('feedHomes')
      .leftJoin('feedClaims', 'feedClaims.memberId', 'feedHomes.memberId')
      .select([
        db.fn.countAll<number>().as('homes'),
        db.fn.count<number>('agentId').as('claimedHomes'),
        db.fn.count<number>('photosDueAt').as('homesAwaitingPhotos'),
      ])
      .where('isOffered', '=', true)
      .executeTakeFirstOrThrow(),
    db
      .selectFrom('feedRecords')
      .select([sql<string>`problem`.as('reason'), db.fn.countAll<number>().as('count')])
      .where('problem', 'is not', null)
      .groupBy('problem')
      .orderBy('count', 'desc')
      .limit(MOST_REASONS)
      .execute(),
  ]);
  return {
    ...counts,
    skipped,
    host: operator.feed ? new URL(operator.feed.url).host : null,
    resources: walks.map((walk) => ({
      ...walk,
      isWorking: walk.resource === 'Media' ? counts.homesAwaitingPhotos > 0 : walk.stage !== null,
      pausedUntil: walk.pausedUntil && walk.pausedUntil > now ? walk.pausedUntil : null,
    })),
  };
}
