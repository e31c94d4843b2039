import { DAY } from '@open-house/contract/core/time';
import { REPORT_REASONS, type AbuseReport } from '@open-house/contract/moderation/abuse-report';
import { adminIds, announceToAdmins } from '../../access/admins';
import { rateLimit, type RateLimit } from '../../access/rate-limit';
import { anyOf } from '../../db/any-of';
import { atomically, type Context } from '../../services';
import { notify } from '../notifications/notify';

const REPORTS_FILED: RateLimit = { name: 'abuse-report', tries: 100, per: DAY };

/** A guest has no account, and is counted by their network address. */
export type AbuseRequest = Context & { input: AbuseReport; ip: string };

interface ReportedThing {
  /** The noun that admins read, such as "listing". */
  kind: string;
  subjectId: string;
  text: string;
  /** Null for an author whom the reporter knows only by a code, so that no admin learns more. */
  authorId: string | null;
  /** A screen where anyone can see it. */
  route?: string;
}

/** True if that opened the case, for the first time or again after a dismissal. */
async function openCase({ db, now }: Context, thing: ReportedThing): Promise<boolean> {
  const opening = { ...thing, status: 'open', openedAt: now } as const;
  const opened = await db
    .insertInto('moderationCases')
    .values(opening)
    .onConflict((conflict) =>
      conflict
        .columns(['kind', 'subjectId'])
        .doUpdateSet(opening)
        .where('moderationCases.status', '=', 'dismissed'),
    )
    .returning('id')
    .executeTakeFirst();
  return opened !== undefined;
}

/** For the handler of an endpoint whose rule shows that the caller can see the thing. */
export async function fileReport(request: AbuseRequest, thing: ReportedThing): Promise<void> {
  const { kind, subjectId } = thing;
  const { reason, note = null } = request.input;
  await rateLimit(request, REPORTS_FILED, request.caller?.id ?? request.ip);
  await atomically(request, async (context) => {
    const { db, caller, now } = context;
    const isOpened = await openCase(context, thing);
    const caseId = db
      .selectFrom('moderationCases')
      .select('id')
      .where((eb) => eb.and({ kind, subjectId }));
    const report = { reason, note, createdAt: now };
    await db
      .insertInto('abuseReports')
      .values({ ...report, caseId, reporterId: caller?.id })
      .onConflict((conflict) => conflict.columns(['caseId', 'reporterId']).doUpdateSet(report))
      .execute();
    if (isOpened) {
      await notify(context, await adminIds(context), {
        type: 'abuse_reported',
        title: `A ${kind} was reported`,
        body: REPORT_REASONS[reason],
        route: '/admin/moderation',
        data: {},
      });
    }
    await announceToAdmins(context);
  });
}

/** For things that are being erased, whose text must not live on in the queue. */
export async function dropCases(
  context: Context,
  kind: string,
  subjectIds: string[],
): Promise<void> {
  const dropped = await context.db
    .deleteFrom('moderationCases')
    .where('kind', '=', kind)
    .where('subjectId', '=', anyOf(subjectIds))
    .returning('id')
    .execute();
  if (dropped.length > 0) await announceToAdmins(context);
}
