import { DEFAULT_RULES, type ShowingRules } from '@open-house/contract/showing-rules/rules';
import type { Context } from '../../services';
import { decryptEntryCode } from './entry-code';

export async function readRules(context: Context, listingId: string): Promise<ShowingRules> {
  const row = await context.db
    .selectFrom('showingRules')
    .selectAll()
    .where('listingId', '=', listingId)
    .executeTakeFirst();
  if (!row) return DEFAULT_RULES;
  const { encryptedEntryCode, ...rules } = row;
  return {
    ...rules,
    hasEntryCode: decryptEntryCode(context, listingId, encryptedEntryCode) !== null,
  };
}
