import { NOT_FOUND, refuse } from '@open-house/contract/core/errors';
import { GUEST_LEFT_FEEDBACK } from '@open-house/contract/hosting/endpoints';
import { atomically, type Context } from '../../services';
import type { GuardedEvent } from '../events/access';
import { lockVisit } from '../visits/lock-visit';
import { removeVisit } from '../visits/remove-visit';

/** Only what the host's own device entered. A visitor's own sign-in or feedback is never theirs to erase. */
export function removeGuest(request: Context, event: GuardedEvent, visitId: string): Promise<void> {
  return atomically(request, async (context) => {
    const entry = await lockVisit(context, visitId);
    if (!entry?.enteredByHost || entry.eventId !== event.id) refuse(NOT_FOUND);
    const feedback = await context.db
      .selectFrom('feedback')
      .select('id')
      .where('visitId', '=', visitId)
      .executeTakeFirst();
    if (feedback) refuse(GUEST_LEFT_FEEDBACK);
    await removeVisit(context, event, visitId);
  });
}
