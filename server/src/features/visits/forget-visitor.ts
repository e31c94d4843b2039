import { emit } from '../../domain-events';
import { announce } from '../../live/announce';
import type { Context } from '../../services';
import { selectGuardedEvents, watchersOf } from '../events/access';
import { forgetEmailsOf } from '../guest-emails/guest-emails';
import { visitsUntied } from './domain-events';
import { untieVisits } from './owners';

/** Only of named visits: a hint about an anonymous one would tie it to this deletion. */
async function announceLostName(context: Context, buyerId: string): Promise<void> {
  const visited = context.db.selectFrom('visits').select('eventId').where('buyerId', '=', buyerId);
  const events = await selectGuardedEvents(context).where('events.id', 'in', visited).execute();
  for (const topic of ['visits', 'reports', 'contacts'] as const)
    await announce(context, topic, events.flatMap(watchersOf));
}

export async function forgetVisitor(context: Context, buyerId: string): Promise<void> {
  await announceLostName(context, buyerId);
  const visitIds = await untieVisits(context, buyerId);
  await forgetEmailsOf(context, visitIds);
  await emit(context, visitsUntied, { visitIds });
}
