import type { DatedStep } from '@open-house/contract/closings/usual-steps';
import { MILESTONE_KINDS } from '@open-house/contract/closings/milestone';
import { sql } from 'kysely';
import { anyOf, idsOf } from '../../db/any-of';
import type { Context } from '../../services';
import type { GuardedClosing } from './guarded-closing';
import { dueOn } from './reminders';
import type { MilestoneRow } from './tables';

export type NewMilestone = DatedStep & Partial<MilestoneRow>;

/** In the order of the timeline, with those that are private to either side. */
export function milestonesOf(
  { db }: Context,
  ...closings: { id: string }[]
): Promise<MilestoneRow[]> {
  return db
    .selectFrom('milestones')
    .selectAll()
    .where('closingId', '=', anyOf(idsOf(closings)))
    .orderBy('due')
    .orderBy(sql`array_position(${MILESTONE_KINDS}::text[], kind)`)
    .orderBy('time')
    .orderBy('followsClosing')
    .orderBy('title')
    .execute();
}

export function insertMilestones(
  context: Context,
  closing: GuardedClosing,
  steps: NewMilestone[],
): Promise<MilestoneRow[]> {
  const { id: closingId, listingId } = closing;
  return context.db
    .insertInto('milestones')
    .values(
      steps.map((step) => ({
        ...step,
        ...dueOn(context, closing, step.due),
        closingId,
        listingId,
      })),
    )
    .returningAll()
    .execute();
}

/** A new date starts its reminders over. */
export function updateMilestone(
  context: Context,
  closing: GuardedClosing,
  step: Pick<MilestoneRow, 'id' | 'due'>,
  changes: Partial<MilestoneRow>,
): Promise<MilestoneRow> {
  const { due = step.due } = changes;
  return context.db
    .updateTable('milestones')
    .set({ ...changes, ...(due !== step.due && dueOn(context, closing, due)) })
    .where('id', '=', step.id)
    .returningAll()
    .executeTakeFirstOrThrow();
}

export async function deleteMilestone({ db }: Context, step: MilestoneRow): Promise<void> {
  await db.deleteFrom('milestones').where('id', '=', step.id).execute();
}
