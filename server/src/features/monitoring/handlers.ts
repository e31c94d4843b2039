import { DAY, dayOf, later, type Instant } from '@open-house/contract/core/time';
import { LOG_DAYS, monitoringApi } from '@open-house/contract/monitoring/endpoints';
import { sql } from 'kysely';
import { admin, anyone } from '../../access/roles';
import { readPage } from '../../db/paging';
import { defineFeature } from '../../http/feature';
import type { Job } from '../../jobs/job';
import { recordBatch } from './record-batch';

const cutOff = (now: Instant): Instant => later(now, -LOG_DAYS * DAY);

export const pruneLogs: Job<unknown> = {
  name: 'prune-logs',
  schedule: '23 7 * * *',
  async run({ db, now }) {
    await db.deleteFrom('appErrors').where('lastSeenAt', '<=', cutOff(now)).execute();
    await db
      .deleteFrom('screenViews')
      .where('day', '<=', dayOf(cutOff(now), 'UTC'))
      .execute();
  },
};

export const monitoring = defineFeature(monitoringApi, {
  access: { anyone, admin },
  handlers: {
    record: (context) => recordBatch(context, context.input),

    errors: ({ db, input: { cursor } }) =>
      readPage(db.selectFrom('appErrors').selectAll(), {
        by: 'lastSeenAt',
        id: 'id',
        direction: 'desc',
        cursor,
      }),

    screenViews: async ({ db, now }) => ({
      screens: await db
        .selectFrom('screenViews')
        .select(['route', sql<number>`sum(views)::bigint`.as('views')])
        .where('day', '>', dayOf(cutOff(now), 'UTC'))
        .groupBy('route')
        .orderBy('views', 'desc')
        .orderBy('route')
        .limit(100)
        .execute(),
    }),
  },
  jobs: [pruneLogs],
});
