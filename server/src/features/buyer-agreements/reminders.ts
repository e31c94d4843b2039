import { isInForce } from '@open-house/contract/buyer-agreements/agreement';
import { addDays, dayInWords, type Day } from '@open-house/contract/core/days';
import { DAY, dayOf, type Instant } from '@open-house/contract/core/time';
import { fromWallClock } from '@open-house/contract/core/wall-clock';
import { sql } from 'kysely';
import { isWithinLimit, type RateLimit } from '../../access/rate-limit';
import { idsOf } from '../../db/any-of';
import { drain } from '../../jobs/drain';
import type { Job } from '../../jobs/job';
import type { Context } from '../../services';
import { EASTERN } from '../listings/time-zone';
import { notify } from '../notifications/notify';
import type { GuardedRequest } from '../showings/read-requests';
import { findAgreements, isBetween, type Agreement } from './read-agreements';

const DAYS_OF_NOTICE = [7, 1];
const BATCH = 200;

/** A tour books many showings for one day. */
const WARNINGS: RateLimit = { name: 'agreement-warning', tries: 1, per: DAY };

export function nextReminder(endsOn: Day, now: Instant): Instant | null {
  const times = DAYS_OF_NOTICE.map((days) =>
    fromWallClock(`${addDays(endsOn, -days)}T12:00`, EASTERN),
  );
  return times.find((time) => time > now) ?? null;
}

async function hasOneInForce(
  context: Context,
  { agentId, buyerId }: { agentId: string; buyerId: string },
  day: Day,
): Promise<boolean> {
  const agreements = await findAgreements(context, isBetween(agentId, buyerId));
  return agreements.some((agreement) => isInForce(agreement, day));
}

async function remind(context: Context, agreement: Agreement): Promise<void> {
  const { id, agentId, buyerId, endsOn } = agreement;
  await context.db
    .updateTable('buyerAgreements')
    .set({ remindAt: nextReminder(endsOn, context.now) })
    .where('id', '=', id)
    .execute();
  if (!agreement.isLinked || (await hasOneInForce(context, agreement, addDays(endsOn, 1)))) return;
  const ending = {
    type: 'agreement_due',
    data: {},
    body: `Its last day is ${dayInWords(endsOn)}.`,
  } as const;
  await notify(context, [agentId], {
    ...ending,
    title: `Your agreement with ${agreement.buyerName} ends soon`,
    route: `/agreements?buyerId=${buyerId}`,
    aboutUserId: buyerId,
  });
  await notify(context, agreement.coveredIds, {
    ...ending,
    title: `Your agreement with ${agreement.agentName} ends soon`,
    route: '/agreements',
    aboutUserId: agentId,
  });
}

async function remindBatch(context: Context): Promise<number> {
  const due = await context.db
    .selectFrom('buyerAgreements')
    .select('id')
    .where('remindAt', '<=', context.now)
    .limit(BATCH)
    .forUpdate()
    .skipLocked()
    .execute();
  for (const agreement of await findAgreements(context, sql`agreement.id = any(${idsOf(due)})`))
    await remind(context, agreement);
  return due.length;
}

export const agreementReminders: Job<unknown> = {
  name: 'agreement-reminders',
  schedule: '2 * * * *',
  run: (context) => drain(context, remindBatch),
};

/** Only the buyer's own agent hears of it, and the showing stands. */
export async function warnIfUncovered(context: Context, request: GuardedRequest): Promise<void> {
  const { agentId, buyerId, showing, listing } = request;
  if (!agentId || !buyerId || !showing) return;
  const day = dayOf(showing.start, listing.timeZone);
  if (await hasOneInForce(context, { agentId, buyerId }, day)) return;
  if (!(await isWithinLimit(context, WARNINGS, [agentId, buyerId, day].join()))) return;
  await notify(context, [agentId], {
    type: 'agreement_due',
    title: `No buyer agreement with ${request.buyerName}`,
    body: `You have a showing together on ${dayInWords(day)}, and need a written agreement before it.`,
    route: `/agreements?buyerId=${buyerId}`,
    data: {},
    aboutUserId: buyerId,
  });
}
