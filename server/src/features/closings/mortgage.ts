import { isDeepStrictEqual } from 'node:util';
import {
  MORTGAGE_CHANGED,
  mortgageFaults,
  type Mortgage,
} from '@open-house/contract/closings/mortgage';
import {
  disclosureDeadlines,
  estimateDueOn,
  hasSent,
  readMortgageClock,
} from '@open-house/contract/closings/mortgage-clock';
import { usualLoanSteps } from '@open-house/contract/closings/usual-steps';
import { INVALID, refuse } from '@open-house/contract/core/errors';
import type { Context } from '../../services';
import { todayAt } from '../listings/today-at';
import { updateClosing, type GuardedClosing } from './guarded-closing';
import { deleteStep, insertSteps, stepsOf, updateStep, type NewStep } from './step-rows';
import { tell } from './tell';

/** The lender's deadlines as steps, so that they get the same reminders and calendar as the rest. */
export function lenderSteps({ mortgage, closingOn }: GuardedClosing): NewStep[] {
  if (!mortgage.financed) return [];
  const disclosure: NewStep = {
    kind: 'closing_disclosure',
    title: 'Closing Disclosure to the buyer',
    owner: 'lender',
    due: disclosureDeadlines(closingOn).receiveBy,
    done: hasSent(mortgage, 'closing_disclosure'),
    followsClosing: true,
  };
  if (!mortgage.appliedOn) return [disclosure];
  const estimate: NewStep = {
    kind: 'loan_estimate',
    title: 'Loan Estimate to the buyer',
    owner: 'lender',
    due: estimateDueOn(mortgage.appliedOn, mortgage),
    done: hasSent(mortgage, 'loan_estimate'),
    followsClosing: false,
  };
  return [estimate, disclosure];
}

async function syncLenderSteps(context: Context, closing: GuardedClosing): Promise<void> {
  const present = await stepsOf(context, closing);
  for (const kind of ['loan_estimate', 'closing_disclosure']) {
    const step = present.find((each) => each.kind === kind);
    const wanted = lenderSteps(closing).find((each) => each.kind === kind);
    if (step && wanted)
      await updateStep(context, closing, step, { due: wanted.due, done: wanted.done });
    else if (step) await deleteStep(context, step);
    else if (wanted) await insertSteps(context, closing, [wanted]);
  }
}

/** A usual step that the agent has ticked or renamed is theirs, and stays. */
async function followFinancing(context: Context, closing: GuardedClosing): Promise<void> {
  const present = await stepsOf(context, closing);
  for (const usual of usualLoanSteps(closing.state, closing)) {
    const step = present.find(({ kind, title }) => kind === 'step' && title === usual.title);
    if (closing.mortgage.financed && !step)
      await insertSteps(context, closing, [{ ...usual, isInContract: true }]);
    if (!closing.mortgage.financed && step && !step.done) await deleteStep(context, step);
  }
}

export function riskOf(context: Context, closing: GuardedClosing): string | null {
  return readMortgageClock(closing.mortgage, closing.closingOn, todayAt(context, closing)).risk;
}

/** With the steps that follow from it. */
export async function replaceMortgage(
  context: Context,
  before: GuardedClosing,
  facts: Mortgage,
): Promise<GuardedClosing> {
  const mortgage = { ...facts, revision: before.mortgage.revision + 1 };
  const closing = await updateClosing(context, before, { mortgage });
  await syncLenderSteps(context, closing);
  if (mortgage.financed !== before.mortgage.financed) await followFinancing(context, closing);
  return closing;
}

/** Gives whether anything changed. */
export async function saveMortgage(
  context: Context & { closing: GuardedClosing; input: Mortgage },
): Promise<boolean> {
  const { input } = context;
  const { revision } = context.closing.mortgage;
  // A save whose reply was lost is sent again.
  if (isDeepStrictEqual({ ...input, revision }, context.closing.mortgage)) return false;
  if ((input.revision ?? revision) !== revision) refuse(MORTGAGE_CHANGED);
  const faults = mortgageFaults(input, todayAt(context, context.closing));
  const [firstFault] = Object.values(faults);
  if (firstFault) refuse({ ...INVALID, message: firstFault }, faults);

  const closing = await replaceMortgage(context, context.closing, input);
  const risk = riskOf(context, closing);
  if (risk && risk !== riskOf(context, context.closing))
    await tell(context, closing, {
      title: `Closing at risk: ${closing.address}`,
      body: risk,
    });
  return true;
}
