import { announce } from '../../live/announce';
import type { Context } from '../../services';

type Which = ({ id: string } | { subjectId: string } | { issuerId: string }) & {
  /** A purpose's name. */
  purpose?: string;
};

export async function revokeLinks(context: Context, which: Which): Promise<void> {
  const revoked = await context.db
    .updateTable('privateLinks')
    .set({ revokedAt: context.now, sendTo: null })
    .where((eb) => eb.and({ ...which, revokedAt: null }))
    .returning('issuerId')
    .execute();
  const issuers = revoked.map(({ issuerId }) => issuerId);
  await announce(context, 'private-links', issuers);
}

/** The rows stay, so that whoever holds one is told that it was turned off. */
export async function forgetIssuer(context: Context, issuerId: string): Promise<void> {
  await revokeLinks(context, { issuerId });
  await context.db
    .updateTable('privateLinks')
    .set({ issuerId: null, recipient: null })
    .where('issuerId', '=', issuerId)
    .execute();
}
