import { describeDue } from '@open-house/contract/closings/step';
import { ROLES } from '@open-house/contract/closings/roles';
import { addDays, distanceInWords, type Day } from '@open-house/contract/core/days';
import { HOUR, later, type Instant } from '@open-house/contract/core/time';
import { fromWallClock } from '@open-house/contract/core/wall-clock';
import { dotted } from '@open-house/contract/core/words';
import { sql } from 'kysely';
import { idsOf } from '../../db/any-of';
import { drain } from '../../jobs/drain';
import type { Job } from '../../jobs/job';
import type { Context } from '../../services';
import { todayAt } from '../listings/today-at';
import type { News } from './domain-events';
import { isUnderWay, loadClosings, type GuardedClosing } from './guarded-closing';
import type { StepRow } from './tables';
import { tellEach } from './tell';

const DAYS_OF_NOTICE = 2;
const BATCH = 200;

interface Reminder {
  news?: News;
  nextAt: Instant | null;
}

const SILENCE: Reminder = { nextAt: null };

const morningOf = (day: Day, { timeZone }: GuardedClosing): Instant =>
  fromWallClock(`${day}T09:00`, timeZone);

/** A step's date with its first reminder. That waits an hour, for an agent who is still ticking. */
export function dueOn(
  { now }: Context,
  closing: GuardedClosing,
  due: Day,
): { due: Day; remindAt: Instant } {
  const planned = morningOf(addDays(due, -DAYS_OF_NOTICE), closing);
  const soonest = later(now, HOUR);
  return { due, remindAt: planned > soonest ? planned : soonest };
}

function reminderOf(context: Context, closing: GuardedClosing, step: StepRow): Reminder {
  const { title, due } = step;
  const today = todayAt(context, closing);
  const isMissed = due < today;
  return {
    news: {
      closing,
      step,
      type: isMissed ? 'milestone_overdue' : 'milestone_due',
      title: `${isMissed ? 'Overdue' : `Due ${distanceInWords(due, today)}`}: ${title}`,
      body: dotted(closing.address, describeDue(step), ROLES[step.owner]),
    },
    nextAt: isMissed ? null : morningOf(addDays(due, 1), closing),
  };
}

async function remindBatch(context: Context): Promise<number> {
  const { db, now } = context;
  const steps = await db
    .selectFrom('milestones')
    .innerJoin('closings', 'closings.id', 'milestones.closingId')
    .innerJoin('listings', 'listings.id', 'closings.listingId')
    .selectAll('milestones')
    .select(isUnderWay.as('isUnderWay'))
    .where(sql<boolean>`not done and remind_at <= ${now}`)
    // A reminder waits while its closing is on hold, and is dropped once that has ended.
    .where((eb) => eb('closings.status', '<>', 'open').or(isUnderWay))
    .limit(BATCH)
    .forUpdate('milestones')
    .skipLocked()
    .execute();
  const closings = await loadClosings(
    context,
    steps.flatMap((step) => (step.isUnderWay ? [step.closingId] : [])),
  );
  const reminders = steps.map((step) => {
    const closing = closings.find(({ id }) => id === step.closingId);
    return closing ? reminderOf(context, closing, step) : SILENCE;
  });
  await tellEach(
    context,
    reminders.flatMap(({ news }) => news ?? []),
  );
  await sql`
    update milestones set remind_at = next.at
    from unnest(
      ${idsOf(steps)}::uuid[], ${reminders.map(({ nextAt }) => nextAt)}::timestamptz[]
    ) as next (id, at)
    where milestones.id = next.id
  `.execute(db);
  return steps.length;
}

export const stepReminders: Job<unknown> = {
  name: 'milestone-reminders',
  schedule: '*/15 * * * *',
  run: (context) => drain(context, remindBatch),
};
