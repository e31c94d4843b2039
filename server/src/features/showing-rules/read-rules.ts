import { DEFAULT_RULES, type ShowingRules } from '@open-house/contract/showing-rules/rules';
import type { Context } from '../../services';

export async function readRules({ db }: Context, listingId: string): Promise<ShowingRules> {
  const row = await db
    .selectFrom('showingRules')
    .selectAll()
    .where('listingId', '=', listingId)
    .executeTakeFirst();
  if (!row) return DEFAULT_RULES;
  const { encryptedEntryCode, ...rules } = row;
  return { ...rules, hasEntryCode: encryptedEntryCode !== null };
}
