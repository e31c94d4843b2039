import { mortgageFaults, type Mortgage } from '@open-house/contract/closings/mortgage';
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
import type { SaleGrant } from './access';
import { notifyOthers, updateSale, type Sale } from './sale';
import {
  deleteMilestone,
  insertMilestones,
  milestonesOf,
  updateMilestone,
  type NewMilestone,
} from './steps';

/** The lender's deadlines as steps, so that they get the same reminders and calendar as the rest. */
export function lenderSteps({ mortgage, closingOn }: Sale): NewMilestone[] {
  if (!mortgage.financed) return [];
  const disclosure: NewMilestone = {
    kind: 'closing_disclosure',
    title: 'Closing Disclosure to the buyer',
    due: disclosureDeadlines(closingOn).receiveBy,
    done: hasSent(mortgage, 'closing_disclosure'),
    followsClosing: true,
  };
  if (!mortgage.appliedOn) return [disclosure];
  const estimate: NewMilestone = {
    kind: 'loan_estimate',
    title: 'Loan Estimate to the buyer',
    due: estimateDueOn(mortgage.appliedOn, mortgage),
    done: hasSent(mortgage, 'loan_estimate'),
    followsClosing: false,
  };
  return [estimate, disclosure];
}

async function syncLenderSteps(context: Context, sale: Sale): Promise<void> {
  const present = await milestonesOf(context, sale);
  for (const kind of ['loan_estimate', 'closing_disclosure']) {
    const step = present.find((each) => each.kind === kind);
    const wanted = lenderSteps(sale).find((each) => each.kind === kind);
    if (step && wanted)
      await updateMilestone(context, sale, step, { ...wanted, title: step.title });
    else if (step) await deleteMilestone(context, step);
    else if (wanted) await insertMilestones(context, sale, [wanted]);
  }
}

/** A usual step that the agent has ticked or renamed is theirs, and stays. */
async function followFinancing(context: Context, sale: Sale): Promise<void> {
  const present = await milestonesOf(context, sale);
  for (const usual of usualLoanSteps(sale.state, sale)) {
    const step = present.find(({ kind, title }) => kind === 'step' && title === usual.title);
    if (sale.mortgage.financed && !step)
      await insertMilestones(context, sale, [{ ...usual, kind: 'step' }]);
    if (!sale.mortgage.financed && step && !step.done) await deleteMilestone(context, step);
  }
}

export function riskOf(context: Context, sale: Sale): string | null {
  return readMortgageClock(sale.mortgage, sale.closingOn, todayAt(context, sale)).risk;
}

export async function saveMortgage(
  context: Context & SaleGrant & { input: Mortgage },
): Promise<void> {
  const faults = mortgageFaults(context.input, todayAt(context, context.sale));
  const [firstFault] = Object.values(faults);
  if (firstFault) refuse({ ...INVALID, message: firstFault }, faults);

  const sale = await updateSale(context, context.sale, { mortgage: context.input });
  await syncLenderSteps(context, sale);
  if (sale.mortgage.financed !== context.sale.mortgage.financed)
    await followFinancing(context, sale);
  const risk = riskOf(context, sale);
  if (risk && risk !== riskOf(context, context.sale))
    await notifyOthers(context, sale, { title: `Closing at risk: ${sale.address}`, body: risk });
}
