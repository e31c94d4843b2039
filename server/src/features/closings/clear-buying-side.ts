import { newMortgage } from '@open-house/contract/closings/mortgage';
import { emit } from '../../domain-events';
import type { Context } from '../../services';
import { cancelInvitations } from '../invitations/invitations';
import { buyingSideCleared } from './domain-events';
import type { GuardedClosing } from './guarded-closing';
import { replaceMortgage } from './mortgage';

/** Whoever joins next learns nothing of the buyers who have gone. */
export async function clearBuyingSide(context: Context, closing: GuardedClosing): Promise<void> {
  await replaceMortgage(context, closing, newMortgage(closing.mortgage.financed));
  await context.db
    .updateTable('milestones')
    .set({ done: false })
    .where('closingId', '=', closing.id)
    .execute();
  await cancelInvitations(context, { subjectId: closing.id });
  await emit(context, buyingSideCleared, closing);
}
