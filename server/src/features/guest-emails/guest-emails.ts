import { DAY, later, type Instant } from '@open-house/contract/core/time';
import { sql } from 'kysely';
import { anyOf } from '../../db/any-of';
import type { Job } from '../../jobs/job';
import type { Context } from '../../services';
import { derivedToken } from '../private-links/issue-link';
import type { PrivateLink } from '../private-links/open-link';
import { pagePurposeOf } from './mailed-links';
import type { GuestEmail } from './tables';

const UNCONFIRMED_KEPT = 14 * DAY;
const CONFIRMED_KEPT = 365 * DAY;

/** The address that this very link was mailed to. Any other link to the same page learns of none. */
export async function findMailedTo(
  context: Context,
  { subjectId, token }: PrivateLink,
): Promise<GuestEmail | undefined> {
  const left = await context.db
    .selectFrom('guestEmails')
    .selectAll()
    .where('subjectId', '=', subjectId)
    .execute();
  return left.find((email) => derivedToken(context, pagePurposeOf(email), email.id) === token);
}

export async function confirmEmail({ db, now }: Context, { id }: GuestEmail): Promise<void> {
  await db
    .updateTable('guestEmails')
    .set({ confirmedAt: now })
    .where((eb) => eb.and({ id, confirmedAt: null }))
    .execute();
}

/** Erases the address wherever it was left for the same home. */
export async function unsubscribe({ db }: Context, guestEmailId: string): Promise<void> {
  await sql`
    update guest_emails set address = null
    where (listing_id, address) = (select listing_id, address from guest_emails where id = ${guestEmailId})
  `.execute(db);
}

export async function forgetEmailsOf({ db }: Context, visitIds: string[]): Promise<void> {
  await db.deleteFrom('guestEmails').where('visitId', '=', anyOf(visitIds)).execute();
}

/** Every other address that was left on the same page. */
export async function forgetEmailsBeside(
  { db }: Context,
  { id, subjectId }: GuestEmail,
): Promise<void> {
  await db
    .deleteFrom('guestEmails')
    .where('subjectId', '=', subjectId)
    .where('id', '<>', id)
    .execute();
}

/** A batch of the confirmed addresses of visits made by then. Each is handed out once. */
export async function takeEmailsToRemind(
  { db }: Context,
  madeBy: Instant,
): Promise<{ id: string; home: string }[]> {
  const { rows } = await sql<{ id: string; home: string }>`
    with due as (
      select guest_emails.id from guest_emails join visits on visits.id = visit_id
      where awaits_reminder and confirmed_at is not null and visit_id is not null
        and checked_in_at <= ${madeBy}
      limit 200 for update of guest_emails skip locked
    )
    update guest_emails set awaits_reminder = false from due, listings
    where guest_emails.id = due.id and listings.id = guest_emails.listing_id
    returning guest_emails.id, listings.address as home
  `.execute(db);
  return rows;
}

export const pruneGuestEmails: Job<unknown> = {
  name: 'prune-guest-emails',
  schedule: '43 4 * * *',
  async run({ db, now }) {
    await sql`
      update guest_emails set address = null
      where address is not null and left_at < ${later(now, -UNCONFIRMED_KEPT)}
        and (confirmed_at is null or left_at < ${later(now, -CONFIRMED_KEPT)})
    `.execute(db);
  },
};
