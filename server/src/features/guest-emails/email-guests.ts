import { sql, type RawBuilder } from 'kysely';
import { enqueueRows, type Job } from '../../jobs/job';
import { sendOrRetry } from '../../senders/send-message';
import type { Context } from '../../services';
import type { LinkNews } from '../private-links/send-news';
import { unsubscribeHeaders } from '../private-links/unsubscribe-page';
import { mailedUrl, pagePurposeOf, STOP_EMAILS } from './mailed-links';

/** The address is read only now, so the queue never holds it and an unsubscribe stops what waits. */
export const guestEmailDelivery: Job<LinkNews & { guestEmailId: string }> = {
  name: 'guest-email',
  lane: 'bulk',
  maxAttempts: 11,
  async run(context, { guestEmailId, title, body }) {
    const email = await context.db
      .selectFrom('guestEmails')
      .selectAll()
      .where('id', '=', guestEmailId)
      .executeTakeFirst();
    if (!email?.address) return;
    const stopUrl = mailedUrl(context, STOP_EMAILS, email);
    await sendOrRetry(context, {
      channel: 'email',
      to: email.address,
      subject: title,
      text: [
        body,
        `Your page: ${mailedUrl(context, pagePurposeOf(email), email)}`,
        `Open House keeps this address from the home's agents and sellers.\nStop emails about this home: ${stopUrl}`,
      ].join('\n\n'),
      headers: unsubscribeHeaders(stopUrl),
    });
  },
};

/** Mails each confirmed address once. `among` is a condition on a row named `guest_emails`. */
export function emailGuests(
  context: Context,
  among: RawBuilder<boolean>,
  { title, body }: LinkNews,
): Promise<void> {
  return enqueueRows(
    context,
    guestEmailDelivery,
    sql`
      select distinct on (address) 0 as priority,
        json_build_object('guestEmailId', id, 'title', ${title}::text, 'body', ${body}::text) as payload
      from guest_emails where address is not null and confirmed_at is not null and ${among}
      order by address, left_at desc
    `,
  );
}
