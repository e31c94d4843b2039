import { newMortgage } from '@open-house/contract/closings/mortgage';
import { sideOf } from '@open-house/contract/closings/roles';
import { emit } from '../../domain-events';
import type { Context } from '../../services';
import { cancelInvitations } from '../invitations/invitations';
import { buyingSideCleared } from './domain-events';
import { updateClosing, type GuardedClosing } from './guarded-closing';
import { deleteStep, stepsOf, updateStep } from './step-rows';
import { replaceMortgage } from './mortgage';

/** Whoever joins next learns nothing of the buyers who have gone. */
export async function clearBuyingSide(context: Context, closing: GuardedClosing): Promise<void> {
  await replaceMortgage(context, closing, newMortgage(closing.mortgage.financed));
  await updateClosing(context, closing, { price: null, buyerOnOffer: null, outsideAgent: null });
  for (const step of await stepsOf(context, closing)) {
    if (step.privateTo === 'buying') await deleteStep(context, step);
    else if (step.isInContract || sideOf(step.owner) === 'buying')
      await updateStep(context, closing, step, { done: false, doneOn: null, amount: null });
  }
  await cancelInvitations(context, { subjectId: closing.id });
  await emit(context, buyingSideCleared, closing);
}
