import type { DatedStep } from '@open-house/contract/closings/usual-steps';
import { STEP_KINDS } from '@open-house/contract/closings/step';
import { sql } from 'kysely';
import { anyOf, idsOf } from '../../db/any-of';
import type { Context } from '../../services';
import type { GuardedClosing } from './guarded-closing';
import { dueOn } from './reminders';
import type { StepRow } from './tables';

export type NewStep = DatedStep & Partial<StepRow>;

/** In the order of the timeline, with those that are private to either side. */
export function stepsOf({ db }: Context, ...closings: { id: string }[]): Promise<StepRow[]> {
  return db
    .selectFrom('milestones')
    .selectAll()
    .where('closingId', '=', anyOf(idsOf(closings)))
    .orderBy('due')
    .orderBy(sql`array_position(${STEP_KINDS}::text[], kind)`)
    .orderBy('time')
    .orderBy('followsClosing')
    .orderBy('title')
    .execute();
}

export function insertSteps(
  context: Context,
  closing: GuardedClosing,
  steps: NewStep[],
): Promise<StepRow[]> {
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
export function updateStep(
  context: Context,
  closing: GuardedClosing,
  step: Pick<StepRow, 'id' | 'due'>,
  changes: Partial<StepRow>,
): Promise<StepRow> {
  const { due = step.due } = changes;
  return context.db
    .updateTable('milestones')
    .set({ ...changes, ...(due !== step.due && dueOn(context, closing, due)) })
    .where('id', '=', step.id)
    .returningAll()
    .executeTakeFirstOrThrow();
}

export async function deleteStep({ db }: Context, step: StepRow): Promise<void> {
  await db.deleteFrom('milestones').where('id', '=', step.id).execute();
}
