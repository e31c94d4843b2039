import { NOT_FOUND, refuse } from '@open-house/contract/core/errors';
import { moderationApi, type ModerationCase } from '@open-house/contract/moderation/endpoints';
import { sql } from 'kysely';
import { admin } from '../../access/roles';
import { lockRow } from '../../db/locks';
import { nestedRow } from '../../db/nested';
import { readPage } from '../../db/paging';
import { emit } from '../../domain-events';
import { defineFeature } from '../../http/feature';
import { atomically } from '../../services';
import { audit } from '../audit/audit';
import { hidingDecided } from './domain-events';

const ITS_REPORTS = sql`from abuse_reports where case_id = moderation_cases.id`;

const DETAILS = [
  nestedRow<ModerationCase['author']>(
    sql`select id, display_name, is_suspended from users where id = moderation_cases.author_id`,
  ).as('author'),
  sql<number>`(select count(*) ${ITS_REPORTS})`.as('reportCount'),
  sql<ModerationCase['latestReports']>`to_json(array(
    select json_build_object('id', id, 'reason', reason, 'note', note) ${ITS_REPORTS}
    order by created_at desc, id limit 5
  ))`.as('latestReports'),
];

export const moderation = defineFeature(moderationApi, {
  access: { admin },
  handlers: {
    cases({ db, input }) {
      const status = input.status ?? 'open';
      const cases = db.selectFrom('moderationCases').selectAll().select(DETAILS);
      return readPage(cases.where('status', '=', status), {
        by: 'openedAt',
        id: 'id',
        direction: status === 'open' ? 'asc' : 'desc',
        cursor: input.cursor,
      });
    },

    decide: (request) =>
      atomically(request, async (context) => {
        const {
          db,
          params,
          input: { status },
        } = context;
        const earlier =
          (await lockRow(context, 'moderationCases', params.caseId)) ?? refuse(NOT_FOUND);
        const { id, kind, subjectId, authorId } = earlier;
        if (earlier.status === status) return;
        await db.updateTable('moderationCases').set({ status }).where('id', '=', id).execute();

        const [wasHidden, isHidden] = [earlier.status === 'hidden', status === 'hidden'];
        if (wasHidden !== isHidden)
          await emit(context, hidingDecided, { kind, subjectId, isHidden });
        const verb = isHidden ? 'Hid' : wasHidden ? 'Restored' : 'Dismissed the reports of';
        await audit(context, { action: `${verb} a ${kind}`, aboutUserId: authorId });
      }),
  },
});
