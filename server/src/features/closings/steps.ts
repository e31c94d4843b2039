import {
  MAX_STEPS,
  SET_BY_THE_CLOSING,
  TOO_MANY_STEPS,
} from '@open-house/contract/closings/closing';
import type { closingsApi } from '@open-house/contract/closings/endpoints';
import type { Milestone, StepInput } from '@open-house/contract/closings/milestone';
import { dayInWords } from '@open-house/contract/core/days';
import type { Input } from '@open-house/contract/core/endpoint';
import { NOT_FOUND, refuse } from '@open-house/contract/core/errors';
import { dotted } from '@open-house/contract/core/words';
import { findCreated } from '../../db/find-created';
import type { Context } from '../../services';
import type { ClosingGrant } from './access';
import { dueOn } from './reminders';
import { notifyOthers, type GuardedClosing } from './guarded-closing';

type StepRequest = Context & ClosingGrant & { params: { milestoneId: string } };

export type NewMilestone = Pick<Milestone, 'kind' | 'title' | 'due' | 'followsClosing'> &
  Partial<Pick<Milestone, 'done' | 'followsAcceptance'>>;

export function milestonesOf({ db }: Context, closing: GuardedClosing): Promise<Milestone[]> {
  return db.selectFrom('milestones').selectAll().where('closingId', '=', closing.id).execute();
}

export async function insertMilestones(
  context: Context,
  closing: GuardedClosing,
  steps: NewMilestone[],
): Promise<void> {
  const { id: closingId, listingId } = closing;
  await context.db
    .insertInto('milestones')
    .values(
      steps.map((step) => ({
        ...step,
        ...dueOn(context, closing, step.due),
        closingId,
        listingId,
      })),
    )
    .execute();
}

/** A new date starts its reminders over. */
export async function updateMilestone(
  context: Context,
  closing: GuardedClosing,
  step: Milestone,
  changes: Partial<NewMilestone>,
): Promise<void> {
  const { due = step.due } = changes;
  await context.db
    .updateTable('milestones')
    .set({ ...changes, ...(due !== step.due && dueOn(context, closing, due)) })
    .where('id', '=', step.id)
    .execute();
}

export async function deleteMilestone({ db }: Context, step: Milestone): Promise<void> {
  await db.deleteFrom('milestones').where('id', '=', step.id).execute();
}

async function loadStep({ db, params, closing }: StepRequest): Promise<Milestone> {
  const step = await db
    .selectFrom('milestones')
    .selectAll()
    .where('id', '=', params.milestoneId)
    .where('closingId', '=', closing.id)
    .executeTakeFirst();
  return step ?? refuse(NOT_FOUND);
}

/** Of the closing and the lender's steps, the agent sets only the name. */
function setByAgent(step: Milestone): Milestone {
  return step.kind === 'step' ? step : refuse(SET_BY_THE_CLOSING);
}

type Anchor = Pick<Milestone, 'followsClosing' | 'followsAcceptance'>;

/** Choosing one date to follow lets go of the other. */
function anchorOf(input: Pick<StepInput, keyof Anchor>, step?: Anchor): Anchor {
  const followsClosing =
    input.followsClosing ?? (!input.followsAcceptance && step?.followsClosing) ?? false;
  const followsAcceptance = input.followsAcceptance ?? step?.followsAcceptance ?? false;
  return { followsClosing, followsAcceptance: followsAcceptance && !followsClosing };
}

export async function addStep(
  context: Context & ClosingGrant & { input: StepInput & { id?: string } },
): Promise<void> {
  const { closing, input } = context;
  if (await findCreated(context, 'milestones', input.id, { closingId: closing.id })) return;
  if ((await milestonesOf(context, closing)).length >= MAX_STEPS) refuse(TOO_MANY_STEPS);
  await insertMilestones(context, closing, [{ ...input, kind: 'step', ...anchorOf(input) }]);
}

export async function editStep(
  context: StepRequest & { input: Input<typeof closingsApi.editStep> },
): Promise<void> {
  const { closing, input } = context;
  const step = await loadStep(context);
  const due = input.due ?? step.due;
  const anchor = anchorOf(input, step);
  const isRescheduled =
    due !== step.due ||
    anchor.followsClosing !== step.followsClosing ||
    anchor.followsAcceptance !== step.followsAcceptance;
  await updateMilestone(context, closing, isRescheduled ? setByAgent(step) : step, {
    title: input.title,
    due,
    ...anchor,
  });
  if (due !== step.due)
    await notifyOthers(context, closing, {
      title: `${input.title} moved to ${dayInWords(due)}`,
      body: dotted(closing.address, `It was ${dayInWords(step.due)}.`),
    });
}

export async function tickStep(context: StepRequest & { input: { done: boolean } }): Promise<void> {
  await updateMilestone(
    context,
    context.closing,
    setByAgent(await loadStep(context)),
    context.input,
  );
}

export async function removeStep(context: StepRequest): Promise<void> {
  await deleteMilestone(context, setByAgent(await loadStep(context)));
}
