import { announce } from '../../live/announce';
import { atomically, type Context } from '../../services';
import type { Consent } from './tables';

export function storeConsent(
  request: Context,
  consent: Omit<Consent, 'givenAt'> & { agentId: string },
): Promise<void> {
  return atomically(request, async (context) => {
    await context.db
      .insertInto('consents')
      .values({ ...consent, givenAt: context.now })
      .execute();
    await announce(context, 'contacts', [consent.agentId]);
  });
}
