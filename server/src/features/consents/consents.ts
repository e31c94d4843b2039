import { announce } from '../../live/announce';
import { atomically, type Context } from '../../services';
import type { Consent } from './tables';

export function storeConsent(
  request: Context,
  consent: Omit<Consent, 'givenAt'> & { agentId: string; phone: string },
): Promise<void> {
  return atomically(request, async (context) => {
    await context.db
      .insertInto('textConsents')
      .values({ ...consent, givenAt: context.now })
      .execute();
    await announce(context, 'contacts', [consent.agentId]);
  });
}
