import { decrypt, encrypt } from '../../access/encryption';
import { anyOf } from '../../db/any-of';
import type { Context } from '../../services';

const purposeOf = (listingId: string): string => `entry-code:${listingId}`;

export const encryptEntryCode = (context: Context, listingId: string, code: string): string =>
  encrypt(context, purposeOf(listingId), code);

export const decryptEntryCode = (
  context: Context,
  listingId: string,
  encrypted?: string | null,
): string | null => (encrypted ? decrypt(context, purposeOf(listingId), encrypted) : null);

/** Only `entry-codes` may show it to anyone. */
export async function readEntryCode(context: Context, listingId: string): Promise<string | null> {
  const rules = await context.db
    .selectFrom('showingRules')
    .select('encryptedEntryCode as encrypted')
    .where('listingId', '=', listingId)
    .executeTakeFirst();
  return decryptEntryCode(context, listingId, rules?.encrypted);
}

export async function eraseEntryCodes({ db }: Context, listingIds: string[]): Promise<void> {
  await db
    .updateTable('showingRules')
    .set({ encryptedEntryCode: null })
    .where('listingId', '=', anyOf(listingIds))
    .execute();
}
