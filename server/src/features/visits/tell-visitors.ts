import { sql, type RawBuilder } from 'kysely';
import { anyOf } from '../../db/any-of';
import type { Context } from '../../services';
import { emailGuests } from '../guest-emails/email-guests';
import { notify, type Notice } from '../notifications/notify';
import type { LinkNews } from '../private-links/send-news';
import { claims } from './owners';

/** Mails those visitors who confirmed an address and have no account. `among` is of a row named `visits`. */
export function emailVisitors(
  context: Context,
  among: RawBuilder<boolean>,
  news: LinkNews,
): Promise<void> {
  return emailGuests(
    context,
    sql`exists (select from visits where visits.id = guest_emails.visit_id and ${among})
      and not exists (select from ${claims} claim where claim.visit_id = guest_emails.visit_id)`,
    news,
  );
}

/**
 * Tells whoever made these visits, once each: an account in the app, a guest at a confirmed address,
 * and anyone else not at all. It gives no result, since the selling side must not learn which.
 */
export async function tellVisitors(
  context: Context,
  visitIds: string[],
  notice: Notice,
): Promise<void> {
  const owned = await context.db
    .selectFrom(claims.as('claims'))
    .select('buyerId')
    .where('visitId', '=', anyOf(visitIds))
    .execute();
  await notify(
    context,
    owned.map(({ buyerId }) => buyerId),
    notice,
  );
  await emailVisitors(context, sql`visits.id = ${anyOf(visitIds)}`, notice);
}
