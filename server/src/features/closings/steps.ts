import {
  MAX_STEPS,
  OWNER_CANNOT_SEE,
  SET_BY_THE_CLOSING,
  TOO_MANY_STEPS,
} from '@open-house/contract/closings/closing';
import type { closingsApi } from '@open-house/contract/closings/endpoints';
import {
  describeDue,
  isSetByHand,
  type Step,
  type StepInput,
} from '@open-house/contract/closings/step';
import { roleOf, sideOf } from '@open-house/contract/closings/roles';
import { NOT_YET } from '@open-house/contract/core/days';
import type { Input } from '@open-house/contract/core/endpoint';
import { refuse, refuseField } from '@open-house/contract/core/errors';
import { dotted } from '@open-house/contract/core/words';
import { findCreated } from '../../db/find-created';
import type { Context } from '../../services';
import { todayAt } from '../listings/today-at';
import { loadStep, visibleSteps, type ClosingGrant } from './access';
import type { GuardedClosing } from './guarded-closing';
import { deleteStep, insertSteps, updateStep } from './step-rows';
import type { StepRow } from './tables';
import { tell } from './tell';

export type StepRequest = Context & ClosingGrant & { params: { milestoneId: string } };
type StepChanges = Input<typeof closingsApi.editStep>;
type Settings = Pick<Step, 'owner' | 'privateTo' | 'followsClosing' | 'followsAcceptance'>;

/** Of the closing and the lender's steps, nobody sets these. */
const SET_BY_HAND = ['due', 'privateTo', 'followsClosing', 'followsAcceptance'] as const;

function setByHand(step: StepRow): StepRow {
  return isSetByHand(step.kind) ? step : refuse(SET_BY_THE_CLOSING);
}

/** Choosing one date to follow lets go of the other. */
function settingsFrom({ rights }: ClosingGrant, input: StepChanges, step?: Settings): Settings {
  const side = sideOf(rights.yourRole);
  const owner = input.owner ?? step?.owner ?? (input.amount ? 'buyer' : roleOf(rights));
  const isPrivate = !rights.mayKeep || (input.isPrivate ?? Boolean(step?.privateTo));
  if (isPrivate && sideOf(owner) !== side) refuseField('owner', OWNER_CANNOT_SEE);
  const followsClosing =
    input.followsClosing ?? Boolean(!input.followsAcceptance && step?.followsClosing);
  const followsAcceptance =
    !followsClosing && Boolean(input.followsAcceptance ?? step?.followsAcceptance);
  return { owner, privateTo: isPrivate ? side : null, followsClosing, followsAcceptance };
}

function tellOwner(context: Context & ClosingGrant, step: StepRow): Promise<void> {
  const { closing } = context;
  const body = dotted(closing.address, describeDue(step));
  return tell(context, closing, { step, only: 'owner', title: `Yours to do: ${step.title}`, body });
}

export async function addStep(
  context: Context & ClosingGrant & { input: StepInput & { id?: string } },
): Promise<void> {
  const { closing, input } = context;
  const { id, title, due, time, amount } = input;
  if (await findCreated(context, 'milestones', id, { closingId: closing.id })) return;
  if ((await visibleSteps(context)).length >= MAX_STEPS) refuse(TOO_MANY_STEPS);
  const added = await insertSteps(context, closing, [
    {
      id,
      kind: amount ? 'deposit' : 'step',
      title,
      due,
      time,
      amount,
      ...settingsFrom(context, input),
    },
  ]);
  for (const step of added) await tellOwner(context, step);
}

export async function editStep(context: StepRequest & { input: StepChanges }): Promise<void> {
  const { closing, input } = context;
  const before = await loadStep(context, context.params.milestoneId);
  if (input.doneOn && input.doneOn > todayAt(context, closing)) refuseField('doneOn', NOT_YET);
  const changes = {
    ...settingsFrom(context, input, before),
    title: input.title,
    due: input.due ?? before.due,
    time: input.time,
    amount: before.kind === 'deposit' ? input.amount : null,
    doneOn: before.done ? (input.doneOn ?? before.doneOn) : null,
  };
  if (SET_BY_HAND.some((field) => changes[field] !== before[field])) setByHand(before);
  const step = await updateStep(context, closing, before, changes);

  if (step.owner !== before.owner) await tellOwner(context, step);
  if (step.due !== before.due || step.time !== before.time)
    await tell(context, closing, {
      step,
      title: `${step.title} moved to ${describeDue(step)}`,
      body: dotted(closing.address, `It was ${describeDue(before)}.`),
    });
}

/** Everyone who sees a deposit hears that it has arrived. */
export async function setDone(
  context: Context & { closing: GuardedClosing },
  step: StepRow,
  { done, isByKeeper }: { done: boolean; isByKeeper: boolean },
): Promise<void> {
  const { closing } = context;
  if (setByHand(step).done === done) return;
  await updateStep(context, closing, step, {
    done,
    doneOn: done ? todayAt(context, closing) : null,
  });
  const news = { step, body: closing.address };
  if (done && step.kind === 'deposit')
    await tell(context, closing, { ...news, title: `Received: ${step.title}` });
  else if (done && !isByKeeper)
    await tell(context, closing, { ...news, title: `Done: ${step.title}`, only: 'keepers' });
}

export async function tickStep(context: StepRequest & { input: { done: boolean } }): Promise<void> {
  const { input, rights } = context;
  await setDone(context, await loadStep(context, context.params.milestoneId), {
    ...input,
    isByKeeper: rights.mayKeep,
  });
}

export async function removeStep(context: StepRequest): Promise<void> {
  const { closing } = context;
  const step = setByHand(await loadStep(context, context.params.milestoneId));
  await deleteStep(context, step);
  if (!step.done)
    await tell(context, closing, {
      step,
      only: 'owner',
      title: `No longer needed: ${step.title}`,
      body: closing.address,
    });
}
