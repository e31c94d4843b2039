import { DAY, later } from '@open-house/contract/core/time';
import { sql } from 'kysely';
import { anyOf } from '../../db/any-of';
import { lockName } from '../../db/locks';
import { fanOut } from '../../jobs/fan-out';
import type { Job } from '../../jobs/job';
import { atomically, type Context } from '../../services';
import { notifyOnce } from '../notifications/notify-once';
import { emailVisitors } from '../visits/tell-visitors';
import { followerIds, isEarlierVisit } from './followers';
import { noticeOf } from './notices';
import type { News } from './tables';

/** Of each kind, for one home. */
export const MOST_NEWS_A_DAY = 5;

export const newsDelivery: Job<{ newsId: string; userIds: string[] }> = {
  name: 'home-news-delivery',
  lane: 'bulk',
  run: (job, { newsId, userIds }) =>
    atomically(job, async (context) => {
      const news = await context.db
        .selectFrom('homeNews')
        .selectAll()
        .where('id', '=', newsId)
        .executeTakeFirst();
      const notice = news && (await noticeOf(context, news));
      if (!notice) return;
      await notifyOnce(context, userIds, notice, {
        table: 'homeNewsReaders',
        column: 'newsId',
        id: newsId,
      });
    }),
};

async function isOneTooMany({ db, now }: Context, news: News): Promise<boolean> {
  const recent = await db
    .selectFrom('homeNews')
    .select('id')
    .where('listingId', '=', news.listingId)
    .where('cutFromId', news.cutFromId === null ? 'is' : 'is not', null)
    .where('spreadAt', '>', later(now, -DAY))
    .execute();
  return recent.length >= MOST_NEWS_A_DAY;
}

async function spreadOnce(context: Context, news: News): Promise<void> {
  await lockName(context, `home-news:${news.listingId}`);
  const notice = !(await isOneTooMany(context, news)) && (await noticeOf(context, news));
  const isFirst = await context.db
    .updateTable('homeNews')
    .set(notice ? { spreadAt: context.now } : { isCurrent: false })
    .where((eb) => eb.and({ id: news.id, spreadAt: null }))
    .returning('id')
    .executeTakeFirst();
  if (!notice || !isFirst) return;
  await fanOut(context, newsDelivery, {
    ids: sql`select follower.id from home_news news, lateral ${followerIds} follower where news.id = ${news.id}`,
    as: 'userIds',
    alongWith: { newsId: news.id },
  });
  await emailVisitors(
    context,
    sql`exists (select from home_news news where news.id = ${news.id} and ${isEarlierVisit})`,
    notice,
  );
}

export const newsFanOut: Job<{ newsIds: string[] }> = {
  name: 'home-news-fan-out',
  lane: 'bulk',
  async run(job, { newsIds }) {
    // Most homes of a file or a feed have no follower, and cost nothing more.
    const awaited = await job.db
      .selectFrom('homeNews as news')
      .selectAll()
      .where('id', '=', anyOf(newsIds))
      .where(
        sql<boolean>`(exists (select from visits where ${isEarlierVisit}) or exists ${followerIds})`,
      )
      .orderBy('at')
      .execute();
    for (const news of awaited) await atomically(job, (context) => spreadOnce(context, news));
  },
};
